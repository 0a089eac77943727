import { emailSchema } from '@boxling/contract';
import { z } from 'zod';
import {
    createSmtpMailer,
    type Mail,
    type Mailer,
} from '../../apps/server/src/features/auth/mailer';
import { ApiError } from '../../apps/server/src/http/errors';
import type { App } from '../../apps/server/src/http/types';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

export type DevMailer = Mailer & { lastCodes: Map<string, string | undefined> };

/** Prints each sign-in code, or sends the mail when `SMTP_URL` is set. */
export function createDevMailer(): DevMailer {
    const { SMTP_URL, MAIL_FROM } = process.env;
    const smtpMailer = SMTP_URL && createSmtpMailer(SMTP_URL, MAIL_FROM || 'hello@boxling.test');
    const lastCodes: DevMailer['lastCodes'] = new Map();
    return {
        lastCodes,
        async send(mail: Mail): Promise<void> {
            const code = mail.subject.match(/\d+/)?.[0];
            lastCodes.set(mail.to, code);
            if (smtpMailer) await smtpMailer.send(mail);
            else console.log(`Sign-in code for ${mail.to}: ${code}`);
        },
    };
}

/** Lets a test on the same machine read the last code that was sent to an address. */
export function registerSignInCodeRoute(app: App, mailer: DevMailer): void {
    app.get(
        '/dev/sign-in-code',
        {
            // Without CORS headers, a web page in the developer's browser cannot read a code.
            config: { access: 'anonymous', cors: false },
            schema: { hide: true, querystring: z.object({ email: emailSchema }) },
        },
        async ({ query, socket }) => {
            if (!LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '')) {
                throw new ApiError('forbidden', 'the client must connect over loopback');
            }
            const code = mailer.lastCodes.get(query.email);
            if (!code) throw new ApiError('not_found', 'no code was sent to this address');
            return { code };
        }
    );
}
