import { postSchema, postWriteSchema, uuidSchema } from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { idempotencyHeadersSchema } from './idempotency';
import { getPost } from './repository';
import { createPost, deletePost } from './service';

const paramsSchema = z.object({ id: uuidSchema });

export function registerPostRoutes(app: App, dependencies: Dependencies): void {
    app.post(
        '/posts',
        {
            config: { access: 'withHandle', rateLimit: { max: 30, windowSeconds: 3600 } },
            schema: {
                summary: 'Publish a post; a repeated Idempotency-Key returns the first post',
                headers: idempotencyHeadersSchema,
                body: postWriteSchema,
                response: { 200: postSchema, 201: postSchema },
            },
        },
        async (request, reply) => {
            const { resource, isReplay } = await createPost(dependencies, {
                ...request.body,
                authorId: getSignedInUser(request).id,
                idempotencyKey: request.headers['idempotency-key'],
            });
            return reply.status(isReplay ? 200 : 201).send(resource);
        }
    );

    app.get(
        '/posts/:id',
        {
            config: { access: 'public' },
            schema: { summary: 'Get a post', params: paramsSchema, response: { 200: postSchema } },
        },
        ({ params, viewer }) => getPost(dependencies, params.id, viewer?.id)
    );

    app.delete(
        '/posts/:id',
        {
            config: { access: 'signedIn', rateLimit: { max: 120, windowSeconds: 60 } },
            schema: {
                summary: 'Replace a post by a placeholder, as its author or a moderator',
                params: paramsSchema,
            },
        },
        async (request, reply) => {
            await deletePost(dependencies, request.params.id, getSignedInUser(request));
            app.realtime.publishPostChange(request.params.id);
            return reply.status(204).send();
        }
    );
}
