import { createTransport } from 'nodemailer';

/** Shorter than the phone's request timeout, so that it receives `mail_unavailable`. */
const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export type Mail = { to: string; subject: string; text: string; html: string };
export type Mailer = { send(mail: Mail): Promise<void> };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
    const isLocalRelay = LOOPBACK_HOSTNAMES.includes(new URL(smtpUrl).hostname);
    const transport = createTransport({
        url: smtpUrl,
        // A local relay offers STARTTLS, but no authority certifies a loopback name.
        ...(isLocalRelay && { tls: { rejectUnauthorized: false } }),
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
