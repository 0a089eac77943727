import {
    catalogueIdSchema,
    cursorQuerySchema,
    ownershipBatchResponseSchema,
    ownershipBatchSchema,
    ownershipPageSchema,
    ownershipSchema,
    ownershipWriteSchema,
} from '@boxling/contract';
import { z } from 'zod';
import { getOnlyRow } from '../../database/client';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import { ApiError } from '../../http/errors';
import type { App } from '../../http/types';
import { listOwnership, writeOwnership } from './service';

/** Fits a full batch of full-length notes in which JSON escapes every character. */
const BATCH_BODY_BYTES = 2 * 1024 * 1024;

export function registerOwnershipRoutes(app: App, dependencies: Dependencies): void {
    app.put(
        '/ownership/:itemId',
        {
            config: { access: 'signedIn' },
            schema: {
                summary: 'Write one record; returns the stored record, also when the write lost',
                params: z.object({ itemId: catalogueIdSchema }),
                body: ownershipWriteSchema,
                response: { 200: ownershipSchema },
            },
        },
        async (request) => {
            const changes = [{ ...request.body, itemId: request.params.itemId }];
            const result = getOnlyRow(
                await writeOwnership(dependencies, getSignedInUser(request).id, changes)
            );
            if ('error' in result) throw new ApiError(result.error.code, result.error.message);
            return result.ownership;
        }
    );

    app.post(
        '/ownership/batch',
        {
            config: { access: 'signedIn', rateLimit: { max: 600, windowSeconds: 60 } },
            bodyLimit: BATCH_BODY_BYTES,
            schema: {
                summary: 'Write several records; an unknown item fails only its own change',
                body: ownershipBatchSchema,
                response: { 200: ownershipBatchResponseSchema },
            },
        },
        async (request) => {
            const userId = getSignedInUser(request).id;
            return { results: await writeOwnership(dependencies, userId, request.body.changes) };
        }
    );

    app.get(
        '/me/ownership',
        {
            config: { access: 'signedIn' },
            schema: {
                summary: 'List the records written after a cursor',
                querystring: cursorQuerySchema,
                response: { 200: ownershipPageSchema },
            },
        },
        (request) => listOwnership(dependencies, getSignedInUser(request).id, request.query.cursor)
    );
}
