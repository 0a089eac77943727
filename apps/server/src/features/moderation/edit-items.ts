import { isDeepStrictEqual } from 'node:util';
import {
    createItemNameKey,
    type ItemFields,
    type ItemOrder,
    type ItemUpdate,
} from '@boxling/contract';
import { and, eq, not } from 'drizzle-orm';
import type { Database, Executor } from '../../database/client';
import { itemMerges, items } from '../../database/schema';
import { ApiError } from '../../http/errors';
import { editCatalogue } from '../catalogue/edit-catalogue';
import {
    findStoredItems,
    getNextPosition,
    type ItemValues,
    insertItems,
    type StoredItem,
    updateItem,
    updatePositions,
} from '../catalogue/item-writes';
import { requireFound } from '../catalogue/repository';
import { parseMediaId } from '../media/service';
import { transferOwnership } from '../ownership/service';
import { moveTags } from '../posts/tags';
import { getActiveSeries } from './edit-parents';
import { resolveImages, resolveItemImages } from './images';

export async function getActiveItem(executor: Executor, id: string): Promise<StoredItem> {
    const isMatch = and(eq(items.id, id), not(items.isArchived));
    return requireFound(await findStoredItems(executor, isMatch), id);
}

async function getSeriesItems(executor: Executor, seriesId: string): Promise<StoredItem[]> {
    await getActiveSeries(executor, seriesId);
    return findStoredItems(executor, eq(items.seriesId, seriesId));
}

/** Appends `newItems`. One with the name of an archived item restores it, with its owners. */
export function appendItems(
    database: Database,
    moderatorId: string,
    seriesId: string,
    newItems: ItemFields[]
): Promise<void> {
    if (new Set(newItems.map(({ name }) => createItemNameKey(name))).size < newItems.length) {
        throw new ApiError('name_taken', 'two of the items have the same name');
    }
    return editCatalogue(database, async (edit) => {
        const seriesItems = await getSeriesItems(edit.transaction, seriesId);
        const nextPosition = getNextPosition(seriesItems);
        const allImageUrls = newItems.flatMap(({ imageUrls }) => imageUrls);
        await resolveImages(edit.transaction, moderatorId, allImageUrls, []);
        const itemsToInsert: ItemValues[] = [];
        for (const [index, { imageUrls, ...fields }] of newItems.entries()) {
            const mediaIds = imageUrls.map(parseMediaId);
            const values = { ...fields, seriesId, mediaIds, position: nextPosition + index };
            const nameKey = createItemNameKey(fields.name);
            const archived = seriesItems.find(
                (item) => item.isArchived && item.nameKey === nameKey
            );
            if (archived) {
                if (mediaIds.length === 0) values.mediaIds = archived.mediaIds;
                await updateItem(edit, archived, values);
            } else {
                itemsToInsert.push(values);
            }
        }
        await insertItems(edit, itemsToInsert);
    });
}

export function editItem(
    database: Database,
    moderatorId: string,
    id: string,
    update: ItemUpdate
): Promise<void> {
    return editCatalogue(database, async (edit) => {
        const { transaction } = edit;
        const stored = await getActiveItem(transaction, id);
        const { seriesId, name, isSecret, rarityText } = { ...stored, ...update };
        const mediaIds = await resolveItemImages(transaction, moderatorId, update, stored.mediaIds);
        const position =
            seriesId === stored.seriesId
                ? stored.position
                : getNextPosition(await getSeriesItems(transaction, seriesId));
        await updateItem(edit, stored, {
            seriesId,
            name,
            isSecret,
            rarityText,
            mediaIds,
            position,
        });
    });
}

export function reorderItems(
    database: Database,
    seriesId: string,
    { itemIds, previousItemIds }: ItemOrder
): Promise<void> {
    return editCatalogue(database, async (edit) => {
        const storedIds = (await getSeriesItems(edit.transaction, seriesId))
            .filter(({ isArchived }) => !isArchived)
            .sort((left, right) => left.position - right.position || (left.id < right.id ? -1 : 1))
            .map(({ id }) => id);
        if (previousItemIds && !isDeepStrictEqual(previousItemIds, storedIds))
            throw new ApiError('conflict', 'previousItemIds is not the stored order');
        const listedIds = new Set(itemIds);
        if (itemIds.length !== storedIds.length || storedIds.some((id) => !listedIds.has(id)))
            throw new ApiError('conflict', 'itemIds must list each item of the series once');
        await updatePositions(edit, seriesId, itemIds);
    });
}

/** Replaces the item `sourceId` by `targetId` in every collection and post, and deletes it. */
export function mergeItem(database: Database, sourceId: string, targetId: string): Promise<void> {
    if (sourceId === targetId)
        throw new ApiError('invalid_request', 'targetItemId must be another item');
    return editCatalogue(database, async (edit) => {
        const { transaction } = edit;
        const source = await getActiveItem(transaction, sourceId);
        const target = await getActiveItem(transaction, targetId);
        // This lock keeps collectors from tracking or tagging the item until the commit.
        await transaction.select().from(items).where(eq(items.id, sourceId)).for('update');

        await transferOwnership(transaction, sourceId, targetId);
        await moveTags(transaction, sourceId, targetId);
        await transaction
            .update(itemMerges)
            .set({ targetItemId: targetId })
            .where(eq(itemMerges.targetItemId, sourceId));
        await transaction
            .insert(itemMerges)
            .values({ sourceItemId: sourceId, targetItemId: targetId });
        await transaction.delete(items).where(eq(items.id, sourceId));
        edit.markItem(source);
        if (target.mediaIds.length === 0)
            await updateItem(edit, target, { ...target, mediaIds: source.mediaIds });
    });
}
