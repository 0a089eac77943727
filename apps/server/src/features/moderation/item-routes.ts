import {
    catalogueIdSchema,
    createPageSchema,
    deletionResultSchema,
    itemInputSchema,
    itemMergeSchema,
    itemOrderSchema,
    itemSchema,
    itemUpdateSchema,
    newItemsSchema,
} from '@boxling/contract';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getSignedInUser } from '../../http/access';
import type { App } from '../../http/types';
import { getItem, listSeriesItems } from '../catalogue/repository';
import { deleteItem } from './delete-entries';
import { appendItems, editItem, mergeItem, reorderItems } from './edit-items';

const config = { access: 'moderator' } as const;
const params = z.object({ id: catalogueIdSchema });
const itemPageSchema = createPageSchema(itemSchema);

export function registerItemListEditRoutes(app: App, dependencies: Dependencies): void {
    const { database } = dependencies;

    app.post(
        '/series/:id/items',
        {
            config,
            schema: {
                summary: 'Append items; returns all items of the series',
                params,
                body: newItemsSchema,
                response: { 201: itemPageSchema },
            },
        },
        async (request, reply) => {
            const { id } = request.params;
            await appendItems(database, getSignedInUser(request).id, id, request.body.items);
            return reply.status(201).send(await listSeriesItems(dependencies, id));
        }
    );

    app.put(
        '/series/:id/item-order',
        {
            config,
            schema: {
                summary: 'Reorder the items of a series',
                params,
                body: itemOrderSchema,
                response: { 200: itemPageSchema },
            },
        },
        async ({ params: { id }, body }) => {
            await reorderItems(database, id, body);
            return listSeriesItems(dependencies, id);
        }
    );
}

export function registerItemEditRoutes(app: App, dependencies: Dependencies): void {
    const { database } = dependencies;

    app.put(
        '/items/:id',
        {
            config,
            schema: {
                summary: 'Replace every field of an item',
                params,
                body: itemInputSchema,
                response: { 200: itemSchema },
            },
        },
        async (request) => {
            const { id } = request.params;
            await editItem(database, getSignedInUser(request).id, id, request.body);
            return getItem(dependencies, id);
        }
    );

    app.patch(
        '/items/:id',
        {
            config,
            schema: {
                summary: 'Edit or move an item',
                params,
                body: itemUpdateSchema,
                response: { 200: itemSchema },
            },
        },
        async (request) => {
            const { id } = request.params;
            await editItem(database, getSignedInUser(request).id, id, request.body);
            return getItem(dependencies, id);
        }
    );

    app.post(
        '/items/:id/merge',
        {
            config,
            schema: {
                summary: 'Merge a duplicate into another item; returns that item',
                params,
                body: itemMergeSchema,
                response: { 200: itemSchema },
            },
        },
        async ({ params: { id }, body }) => {
            await mergeItem(database, id, body.targetItemId);
            return getItem(dependencies, body.targetItemId);
        }
    );

    app.delete(
        '/items/:id',
        {
            config,
            schema: {
                summary: 'Archive an item; it stays in collections and posts',
                params,
                response: { 200: deletionResultSchema },
            },
        },
        (request) => deleteItem(database, request.params.id)
    );
}
