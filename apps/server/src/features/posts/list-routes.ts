import {
    catalogueIdSchema,
    createPageSchema,
    cursorQuerySchema,
    feedQuerySchema,
    postSchema,
    uuidSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { listFollowingPosts, listItemPosts, listLatestPosts, listUserPosts } from './lists';

const response = { 200: createPageSchema(postSchema) };

export function registerPostListRoutes(app: App, dependencies: Dependencies): void {
    app.get(
        '/feed',
        {
            config: { access: 'public' },
            schema: {
                summary: 'List posts, newest first; the tab "following" requires sign-in',
                querystring: feedQuerySchema,
                response,
            },
        },
        (request) => {
            const { tab, cursor } = request.query;
            return tab === 'following'
                ? listFollowingPosts(dependencies, {
                      viewerId: getSignedInUser(request).id,
                      cursor,
                  })
                : listLatestPosts(dependencies, { viewerId: request.viewer?.id, cursor });
        }
    );

    app.get(
        '/users/:id/posts',
        {
            config: { access: 'public' },
            schema: {
                summary: 'List the posts of a collector, newest first',
                params: z.object({ id: uuidSchema }),
                querystring: cursorQuerySchema,
                response,
            },
        },
        ({ params, query, viewer }) =>
            listUserPosts(dependencies, {
                authorId: params.id,
                viewerId: viewer?.id,
                cursor: query.cursor,
            })
    );

    app.get(
        '/items/:id/posts',
        {
            config: { access: 'public' },
            schema: {
                summary: 'List the posts that tag an item, newest first',
                params: z.object({ id: catalogueIdSchema }),
                querystring: cursorQuerySchema,
                response,
            },
        },
        ({ params, query, viewer }) =>
            listItemPosts(dependencies, {
                itemId: params.id,
                viewerId: viewer?.id,
                cursor: query.cursor,
            })
    );
}
