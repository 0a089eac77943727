import { isDeepStrictEqual } from 'node:util';
import { createNameKey } from '@boxling/contract';
import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import { splitIntoBatches } from '../../database/batches';
import type { Executor } from '../../database/client';
import { type ItemRow, itemImages, items } from '../../database/schema';
import type { CatalogueEdit } from './edit-catalogue';
import { itemMediaIds } from './repository';

export type StoredItem = ItemRow & { mediaIds: string[] };
export type ItemValues = Omit<StoredItem, 'id' | 'nameKey' | 'isArchived'>;

/** Lists the items that match `condition`, archived ones last. */
export function findStoredItems(
    executor: Executor,
    condition: SQL | undefined
): Promise<StoredItem[]> {
    return executor
        .select({ ...getTableColumns(items), mediaIds: itemMediaIds })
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
            .values(batch.map((values) => ({ ...values, nameKey: createNameKey(values.name) })))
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
        nameKey: createNameKey(values.name),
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

/** Keeps collectors from tracking or tagging the matching items until the transaction ends. */
export function lockItems(transaction: Executor, condition: SQL | undefined): Promise<ItemRow[]> {
    return transaction.select().from(items).where(condition).orderBy(items.id).for('update');
}
