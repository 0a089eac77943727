import { cursorQuerySchema, profilePageSchema, relationParamsSchema } from '@boxling/contract';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { listRelatedProfiles } from '../profiles/related-profiles';
import { deleteBlock } from './repository';
import { blockUser } from './service';

const BLOCK_RATE_LIMIT = { max: 100, windowSeconds: 3600 };

export function registerBlockRoutes(app: App, dependencies: Dependencies): void {
    const { database } = dependencies;

    app.put(
        '/blocks/:userId',
        {
            config: { access: 'withHandle', rateLimit: BLOCK_RATE_LIMIT },
            schema: { summary: 'Block a collector', params: relationParamsSchema },
        },
        async (request, reply) => {
            const { id } = getSignedInUser(request);
            await blockUser(database, id, request.params.userId);
            app.realtime.publishFollowCounts([id, request.params.userId]);
            return reply.status(204).send();
        }
    );

    app.delete(
        '/blocks/:userId',
        {
            config: { access: 'withHandle', rateLimit: BLOCK_RATE_LIMIT },
            schema: { summary: 'Unblock a collector', params: relationParamsSchema },
        },
        async (request, reply) => {
            await deleteBlock(database, getSignedInUser(request).id, request.params.userId);
            return reply.status(204).send();
        }
    );

    app.get(
        '/me/blocks',
        {
            config: { access: 'signedIn' },
            schema: {
                summary: 'List the collectors whom this account has blocked, latest first',
                querystring: cursorQuerySchema,
                response: { 200: profilePageSchema },
            },
        },
        async (request) => {
            const { id } = getSignedInUser(request);
            return listRelatedProfiles(dependencies, 'blocked', {
                ownerId: id,
                viewerId: id,
                cursor: request.query.cursor,
            });
        }
    );
}
