import { LIMITS, uploadedMediaSchema, uuidSchema } from '@boxling/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import { readUploadedFile } from '../../http/multipart';
import type { App } from '../../http/types';
import { storeImage } from './service';

/** sharp runs on Node's four pool threads, which file reads, gzip and DNS lookups also need. */
const UPLOAD_CONCURRENCY = 2;

const IMAGE_HEADERS = {
    'content-type': 'image/webp',
    'cache-control': 'public, max-age=31536000, immutable',
    'cross-origin-resource-policy': 'cross-origin',
};

export function registerMediaRoutes(app: App, dependencies: Dependencies): void {
    const { mediaStorage } = dependencies;
    const limitConcurrency = pLimit(UPLOAD_CONCURRENCY);

    app.post(
        '/media',
        {
            config: { access: 'signedIn', rateLimit: { max: 300, windowSeconds: 3600 } },
            schema: {
                summary: 'Upload one image in the multipart field "file"',
                consumes: ['multipart/form-data'],
                response: { 201: uploadedMediaSchema },
            },
        },
        async (request, reply) => {
            const source = await readUploadedFile(request, LIMITS.uploadBytes);
            const { id, width, height } = await limitConcurrency(() =>
                storeImage(dependencies, source, getSignedInUser(request).id)
            );
            return reply.status(201).send({ url: mediaStorage.getUrl(id), width, height });
        }
    );

    app.get(
        '/media/:id/:size.webp',
        {
            config: { access: 'anonymous' },
            schema: {
                summary: 'Download an image',
                params: z.object({ id: uuidSchema, size: z.enum(['thumbnail', 'large']) }),
            },
        },
        async ({ params }, reply) => {
            const content = await mediaStorage.read(params.id, params.size);
            if (!content) throw new ApiError('not_found', `no image has id ${params.id}`);
            return reply.headers(IMAGE_HEADERS).send(content);
        }
    );
}
