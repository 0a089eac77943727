import cors from '@fastify/cors';
import type { App } from '../../apps/server/src/http/types';

/** Lets the browser preview, which is served from another origin, call the API. */
export async function allowPreviewOrigin(app: App): Promise<void> {
    await app.register(cors, {
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['Date', 'Retry-After'],
        maxAge: 3600,
    });
    // The access and rate-limit hooks reject a request before the plugin's hook runs.
    app.addHook('onError', async (_request, reply) => {
        reply.header('access-control-allow-origin', '*');
    });
}
