import {
    codeRequestSchema,
    handleRequestSchema,
    LIMITS,
    sessionSchema,
    userSchema,
    verifyRequestSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getBearerToken, getSignedInUser } from '../../http/access';
import { getClientKey } from '../../http/rate-limit';
import type { App } from '../../http/types';
import { findOrCreateUser, setHandle } from './repository';
import { serializeUser } from './serialize-user';
import { createSession, deleteSession } from './sessions';
import { redeemSignInCode, sendSignInCode } from './sign-in-codes';

export function registerAuthRoutes(app: App, dependencies: Dependencies): void {
    const { database, mediaStorage } = dependencies;

    app.post(
        '/auth/code',
        {
            config: { access: 'anonymous', rateLimit: { max: 30, windowSeconds: 600 } },
            schema: {
                summary: 'Send a sign-in code to an e-mail address',
                body: codeRequestSchema,
                response: { 200: z.object({ expiresInSeconds: z.int() }) },
            },
        },
        async (request) => {
            await sendSignInCode(dependencies, request.body, getClientKey(request));
            return { expiresInSeconds: LIMITS.codeLifetimeMinutes * 60 };
        }
    );

    app.post(
        '/auth/verify',
        {
            config: { access: 'anonymous', rateLimit: { max: 100, windowSeconds: 600 } },
            schema: {
                summary: 'Exchange a code for a session; the first sign-in creates the account',
                body: verifyRequestSchema,
                response: { 200: sessionSchema },
            },
        },
        async ({ body }) => {
            await redeemSignInCode(dependencies, body);
            const user = await findOrCreateUser(database, body.email);
            const token = await createSession(dependencies, user.id);
            return { token, user: serializeUser(user, mediaStorage) };
        }
    );

    app.post(
        '/auth/sign-out',
        { config: { access: 'signedIn' }, schema: { summary: 'End the current session' } },
        async (request, reply) => {
            const token = getBearerToken(request);
            if (token) {
                await deleteSession(dependencies, token);
                app.realtime.disconnectSession(token);
            }
            return reply.status(204).send();
        }
    );

    app.get(
        '/me',
        {
            config: { access: 'signedIn' },
            schema: { summary: 'Get the signed-in account', response: { 200: userSchema } },
        },
        async (request) => serializeUser(getSignedInUser(request), mediaStorage)
    );

    app.post(
        '/me/handle',
        {
            config: { access: 'signedIn', rateLimit: { max: 30, windowSeconds: 600 } },
            schema: {
                summary: 'Set the handle',
                body: handleRequestSchema,
                response: { 200: userSchema },
            },
        },
        async (request) => {
            const user = await setHandle(database, getSignedInUser(request), request.body.handle);
            return serializeUser(user, mediaStorage);
        }
    );
}
