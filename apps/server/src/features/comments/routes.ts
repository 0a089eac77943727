import {
    type Comment,
    commentSchema,
    commentWriteSchema,
    createPageSchema,
    cursorQuerySchema,
    uuidSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { idempotencyHeadersSchema } from '../posts/idempotency';
import { listComments } from './repository';
import { createComment, deleteComment } from './service';

const paramsSchema = z.object({ id: uuidSchema });

function announceComment({ realtime }: App, comment: Comment, postAuthorId: string | null): void {
    const { postId, author, text } = comment;
    realtime.publishComment(comment);
    if (postAuthorId && author?.handle && author.id !== postAuthorId) {
        realtime.publishPush(postAuthorId, {
            type: 'comment',
            postId,
            handle: author.handle,
            text,
        });
    }
}

export function registerCommentRoutes(app: App, dependencies: Dependencies): void {
    app.get(
        '/posts/:id/comments',
        {
            config: { access: 'public' },
            schema: {
                summary: 'List the comments of a post, oldest first',
                params: paramsSchema,
                querystring: cursorQuerySchema,
                response: { 200: createPageSchema(commentSchema) },
            },
        },
        ({ params, query, viewer }) =>
            listComments(dependencies, params.id, { viewerId: viewer?.id, cursor: query.cursor })
    );

    app.post(
        '/posts/:id/comments',
        {
            config: { access: 'withHandle', rateLimit: { max: 60, windowSeconds: 600 } },
            schema: {
                summary: 'Comment on a post; a repeated Idempotency-Key returns the first comment',
                params: paramsSchema,
                headers: idempotencyHeadersSchema,
                body: commentWriteSchema,
                response: { 200: commentSchema, 201: commentSchema },
            },
        },
        async (request, reply) => {
            const { resource, isReplay, postAuthorId } = await createComment(dependencies, {
                ...request.body,
                postId: request.params.id,
                author: getSignedInUser(request),
                idempotencyKey: request.headers['idempotency-key'],
            });
            if (!isReplay) announceComment(app, resource, postAuthorId);
            return reply.status(isReplay ? 200 : 201).send(resource);
        }
    );

    app.delete(
        '/comments/:id',
        {
            config: { access: 'signedIn', rateLimit: { max: 120, windowSeconds: 60 } },
            schema: {
                summary: 'Replace a comment by a placeholder, as its author or a moderator',
                params: paramsSchema,
            },
        },
        async (request, reply) => {
            const user = getSignedInUser(request);
            const postId = await deleteComment(dependencies, request.params.id, user);
            app.realtime.publishPostChange(postId);
            return reply.status(204).send();
        }
    );
}
