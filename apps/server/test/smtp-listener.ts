import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export type SmtpListener = {
    url: string;
    port: number;
    messages: { recipients: string[]; source: string }[];
    close(): Promise<void>;
};

/**
 * Starts an SMTP server on loopback. Like a local relay, it offers STARTTLS with a self-signed
 * certificate. It refuses recipients whose address starts with "unknown".
 */
export async function startSmtpListener(requestedPort = 0): Promise<SmtpListener> {
    const messages: SmtpListener['messages'] = [];
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH'],
        disableReverseLookup: true,
        greetingDelay: 0,
        logger: false,
        onRcptTo({ address }, _session, callback): void {
            callback(address.startsWith('unknown') ? new Error(`No mailbox ${address}`) : null);
        },
        async onData(stream, { envelope }, callback): Promise<void> {
            const recipients = envelope.rcptTo.map(({ address }) => address);
            messages.push({ recipients, source: await text(stream) });
            callback();
        },
    });
    const server = smtp.listen(requestedPort, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    return {
        url: `smtp://127.0.0.1:${port}`,
        port,
        messages,
        close: () => new Promise((resolve) => smtp.close(resolve)),
    };
}
