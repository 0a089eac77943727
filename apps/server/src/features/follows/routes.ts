import {
    cursorQuerySchema,
    profilePageSchema,
    relationParamsSchema,
    uuidSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { listRelatedProfiles } from '../profiles/related-profiles';
import { getVisibleProfile } from '../profiles/service';
import { followUser, unfollowUser } from './service';

const FOLLOW_RATE_LIMIT = { max: 200, windowSeconds: 3600 };

export function registerFollowRoutes(app: App, dependencies: Dependencies): void {
    const { database } = dependencies;

    app.put(
        '/follows/:userId',
        {
            config: { access: 'withHandle', rateLimit: FOLLOW_RATE_LIMIT },
            schema: { summary: 'Follow a collector', params: relationParamsSchema },
        },
        async (request, reply) => {
            const { id, handle } = getSignedInUser(request);
            const followeeId = request.params.userId;
            const isNewFollow = await followUser(database, id, followeeId);
            if (isNewFollow && handle !== null) {
                app.realtime.publishFollowCounts([followeeId, id]);
                app.realtime.publishPush(followeeId, { type: 'follow', userId: id, handle });
            }
            return reply.status(204).send();
        }
    );

    app.delete(
        '/follows/:userId',
        {
            config: { access: 'withHandle', rateLimit: FOLLOW_RATE_LIMIT },
            schema: { summary: 'Stop following a collector', params: relationParamsSchema },
        },
        async (request, reply) => {
            const { id } = getSignedInUser(request);
            const followeeId = request.params.userId;
            const wasFollowing = await unfollowUser(database, id, followeeId);
            if (wasFollowing) app.realtime.publishFollowCounts([followeeId, id]);
            return reply.status(204).send();
        }
    );

    for (const relation of ['followers', 'following'] as const) {
        app.get(
            `/users/:id/${relation}`,
            {
                config: { access: 'public' },
                schema: {
                    summary: `Get a collector's ${relation} list, latest first`,
                    params: z.object({ id: uuidSchema }),
                    querystring: cursorQuerySchema,
                    response: { 200: profilePageSchema },
                },
            },
            async ({ viewer, params, query }) => {
                const owner = await getVisibleProfile(dependencies, viewer?.id, params.id);
                return listRelatedProfiles(dependencies, relation, {
                    ownerId: owner.id,
                    viewerId: viewer?.id,
                    cursor: query.cursor,
                });
            }
        );
    }
}
