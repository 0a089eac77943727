import {
    profilePageSchema,
    profileSchema,
    profileUpdateSchema,
    tradeListSchema,
    userSchema,
    userSearchQuerySchema,
    uuidSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import type { App } from '../../http/types';
import { serializeUser } from '../auth/serialize-user';
import { searchProfiles } from './repository';
import { getVisibleProfile, updateProfile } from './service';
import { findTradeList } from './trade-list';

const userParamsSchema = z.object({ id: uuidSchema });

export function registerProfileRoutes(app: App, dependencies: Dependencies): void {
    const { database, mediaStorage } = dependencies;

    app.get(
        '/users',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Find collectors by the start of their handle',
                querystring: userSearchQuerySchema,
                response: { 200: profilePageSchema },
            },
        },
        ({ viewer, query }) => searchProfiles(dependencies, viewer?.id, query)
    );

    app.get(
        '/users/:id',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Get a profile',
                params: userParamsSchema,
                response: { 200: profileSchema },
            },
        },
        ({ viewer, params }) => getVisibleProfile(dependencies, viewer?.id, params.id)
    );

    app.get(
        '/users/:id/trade-list',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Get the spares and wanted items of a collector who shows them',
                params: userParamsSchema,
                response: { 200: tradeListSchema },
            },
        },
        async ({ viewer, params }) => {
            const owner = await getVisibleProfile(dependencies, viewer?.id, params.id);
            if (!owner.showsTradeList) {
                throw new ApiError('not_found', `user ${owner.id} shows no trade list`);
            }
            return findTradeList(database, viewer?.id, owner.id);
        }
    );

    app.patch(
        '/me',
        {
            config: { access: 'signedIn', rateLimit: { max: 60, windowSeconds: 600 } },
            schema: {
                summary: 'Edit the profile',
                body: profileUpdateSchema,
                response: { 200: userSchema },
            },
        },
        async (request) => {
            const user = await updateProfile(dependencies, getSignedInUser(request), request.body);
            return serializeUser(user, mediaStorage);
        }
    );
}
