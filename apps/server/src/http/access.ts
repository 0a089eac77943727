import type { FastifyRequest } from 'fastify';
import type { UserRow } from '../database/schema';
import type { Dependencies } from '../dependencies';
import { findSessionUser } from '../features/auth/sessions';
import { ApiError } from './errors';
import type { App } from './types';

/** `anonymous` and `public` admit everyone; only `public` looks up the viewer. */
export type AccessLevel = 'anonymous' | 'public' | 'signedIn' | 'withHandle' | 'moderator';

declare module 'fastify' {
    interface FastifyContextConfig {
        access?: AccessLevel;
    }
    interface FastifyRequest {
        /** The account of the bearer token, or null without a valid token. */
        viewer: UserRow | null;
    }
}

export function getBearerToken(request: FastifyRequest): string | undefined {
    return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function getSignedInUser(request: FastifyRequest): UserRow {
    if (!request.viewer) throw new ApiError('unauthenticated', 'a valid bearer token is required');
    return request.viewer;
}

function assertAccess(request: FastifyRequest, access: AccessLevel): void {
    if (access === 'public') return;
    const user = getSignedInUser(request);
    if (access === 'withHandle' && user.handle === null) {
        throw new ApiError('handle_required', 'set a handle with POST /me/handle first');
    }
    if (access === 'moderator' && user.role !== 'moderator') {
        throw new ApiError('forbidden', 'the moderator role is required');
    }
}

/** Enforces each route's `config.access`, and rejects the registration of a route without one. */
export function registerAccessControl(app: App, dependencies: Dependencies): void {
    app.decorateRequest('viewer', null);

    app.addHook('onRoute', ({ method, url, config }) => {
        // A CORS preflight carries no credentials.
        if (config?.access || method === 'OPTIONS') return;
        throw new Error(`route ${method} ${url} declares no config.access`);
    });

    app.addHook('onRequest', async (request) => {
        // Only preflights and unknown routes have no access level.
        const { access = 'anonymous' } = request.routeOptions.config;
        if (access === 'anonymous') return;
        const token = getBearerToken(request);
        request.viewer = token ? await findSessionUser(dependencies, token) : null;
        assertAccess(request, access);
    });
}
