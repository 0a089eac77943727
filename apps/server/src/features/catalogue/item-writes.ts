import { isDeepStrictEqual } from 'node:util';
import { createItemNameKey } from '@boxling/contract';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { splitIntoBatches } from '../../database/batches';
import type { Executor } from '../../database/client';
import { type ItemRow, itemImages, items } from '../../database/schema';
import type { CatalogueEdit } from './edit-catalogue';
import { ITEM_MEDIA_IDS } from './entry-queries';

export type StoredItem = ItemRow & { mediaIds: string[] };
export type ItemValues = Omit<StoredItem, 'id' | 'nameKey' | 'isArchived'>;

/** Lists the items that match `condition`, archived ones last. */
export function findStoredItems(
    executor: Executor,
    condition: SQL | undefined
): Promise<StoredItem[]> {
    return executor
        .select({ ...getTableColumns(items), mediaIds: ITEM_MEDIA_IDS })
        .from(items)
        .where(condition)
        .orderBy(items.isArchived);
}

export function getNextPosition(seriesItems: ItemRow[]): number {
    return seriesItems.reduce((next, { position }) => Math.max(next, position + 1), 0);
}

async function insertImages(
    executor: Executor,
    owners: { id: string; mediaIds: string[] }[]
): Promise<void> {
    const rows = owners.flatMap(({ id, mediaIds }) =>
        mediaIds.map((mediaId, position) => ({ itemId: id, position, mediaId }))
    );
    for (const batch of splitIntoBatches(rows)) await executor.insert(itemImages).values(batch);
}

export async function insertItems(edit: CatalogueEdit, newItems: ItemValues[]): Promise<void> {
    for (const batch of splitIntoBatches(newItems)) {
        const rows = await edit.transaction
            .insert(items)
            .values(batch.map((values) => ({ ...values, nameKey: createItemNameKey(values.name) })))
            .returning({ id: items.id, seriesId: items.seriesId });
        await insertImages(
            edit.transaction,
            rows.map(({ id }, index) => ({ id, mediaIds: batch[index]?.mediaIds ?? [] }))
        );
        for (const row of rows) edit.markItem(row);
    }
}

/** Writes `values` to `stored`, restoring it if it is archived. Equal values write nothing. */
export async function updateItem(
    edit: CatalogueEdit,
    stored: StoredItem,
    values: ItemValues
): Promise<void> {
    const updated = {
        ...values,
        id: stored.id,
        nameKey: createItemNameKey(values.name),
        isArchived: false,
    };
    if (isDeepStrictEqual(updated, stored)) return;

    const { id, mediaIds, ...columns } = updated;
    await edit.transaction.update(items).set(columns).where(eq(items.id, id));
    if (!isDeepStrictEqual(mediaIds, stored.mediaIds)) {
        await edit.transaction.delete(itemImages).where(eq(itemImages.itemId, id));
        await insertImages(edit.transaction, [updated]);
    }
    edit.markItem(stored);
    edit.markItem(updated);
}

/** Gives each item of the series `seriesId` its index in `itemIds` as its position. */
export async function updatePositions(
    edit: CatalogueEdit,
    seriesId: string,
    itemIds: string[]
): Promise<void> {
    const { rows } = await edit.transaction.execute<{ id: string }>(sql`
        update items set position = ordered.number - 1
        from unnest(${sql.param(itemIds)}::text[]) with ordinality as ordered (id, number)
        where series_id = ${seriesId} and items.id = ordered.id and position <> ordered.number - 1
        returning items.id
    `);
    for (const { id } of rows) edit.markItem({ id, seriesId });
}
