import { createTransport } from 'nodemailer';

/** Shorter than the phone's request timeout, so that it receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 10_000;

export type Mail = { to: string; subject: string; text: string; html: string };
export type Mailer = { send(mail: Mail): Promise<void> };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
    const transport = createTransport({
        url: smtpUrl,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        async send(mail: Mail): Promise<void> {
            await transport.sendMail({
                ...mail,
                from,
                headers: { 'Auto-Submitted': 'auto-generated' },
            });
        },
    };
}
