import type { IncomingHttpHeaders } from 'node:http';
import type { App } from './types';

/** The server sends only JSON and images, which a browser must neither run nor frame. */
const SECURITY_HEADERS = {
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': 'max-age=31536000',
    'x-content-type-options': 'nosniff',
};

function hasBody(headers: IncomingHttpHeaders): boolean {
    return headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
}

export function registerHeaderHook(app: App): void {
    app.addHook('onRequest', async ({ headers }, reply) => {
        reply.headers(SECURITY_HEADERS);
        // axios and others name a content type without sending a body, which Fastify would refuse.
        if (!hasBody(headers)) delete headers['content-type'];
    });
}
