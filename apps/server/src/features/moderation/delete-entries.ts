import type { DeletionResult } from '@boxling/contract';
import { and, eq, inArray, not, type SQL, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../database/client';
import { isAnyOf, isUnreferenced } from '../../database/conditions';
import { brands, items, ownership, series } from '../../database/schema';
import { type CatalogueEdit, editCatalogue } from '../catalogue/edit-catalogue';
import { lockItems } from '../catalogue/item-writes';
import { getActiveItem } from './edit-items';
import { getActiveBrand, getActiveSeries } from './edit-parents';

/** Deletes the rows that nothing references, archives the others, and returns their count. */
async function deleteOrArchive(
    transaction: Executor,
    table: typeof brands | typeof series | typeof items,
    ids: string[]
): Promise<number> {
    const isListed = isAnyOf(table.id, ids);
    await transaction.delete(table).where(and(isListed, isUnreferenced(table.id)));
    const { rowCount } = await transaction.update(table).set({ isArchived: true }).where(isListed);
    return rowCount ?? 0;
}

/** An item counts as tracked while some record of it has a status or a note. */
async function deleteTombstonesOfUntrackedItems(
    transaction: Executor,
    itemIds: string[]
): Promise<void> {
    const untrackedIds = transaction
        .select({ itemId: ownership.itemId })
        .from(ownership)
        .where(isAnyOf(ownership.itemId, itemIds))
        .groupBy(ownership.itemId)
        .having(sql`every(${ownership.status} = 'none' and ${ownership.note} = '')`);
    await transaction.delete(ownership).where(inArray(ownership.itemId, untrackedIds));
}

async function removeItems(edit: CatalogueEdit, condition: SQL): Promise<DeletionResult> {
    const { transaction } = edit;
    const rows = await lockItems(transaction, and(condition, not(items.isArchived)));
    const ids = rows.map(({ id }) => id);
    for (const row of rows) edit.markItem(row);

    await deleteTombstonesOfUntrackedItems(transaction, ids);
    return { archivedItemCount: await deleteOrArchive(transaction, items, ids) };
}

async function removeSeries(edit: CatalogueEdit, condition: SQL): Promise<DeletionResult> {
    const rows = await edit.transaction.select().from(series).where(condition);
    const ids = rows.map(({ id }) => id);
    for (const row of rows) edit.markSeries(row);

    const result = await removeItems(edit, isAnyOf(items.seriesId, ids));
    await deleteOrArchive(edit.transaction, series, ids);
    return result;
}

export function deleteItem(database: Database, id: string): Promise<DeletionResult> {
    return editCatalogue(database, async (edit) => {
        await getActiveItem(edit.transaction, id);
        return removeItems(edit, eq(items.id, id));
    });
}

export function deleteSeries(database: Database, id: string): Promise<DeletionResult> {
    return editCatalogue(database, async (edit) => {
        await getActiveSeries(edit.transaction, id);
        return removeSeries(edit, eq(series.id, id));
    });
}

export function deleteBrand(database: Database, id: string): Promise<DeletionResult> {
    return editCatalogue(database, async (edit) => {
        edit.markBrand(await getActiveBrand(edit.transaction, id));
        const result = await removeSeries(edit, eq(series.brandId, id));
        await deleteOrArchive(edit.transaction, brands, [id]);
        return result;
    });
}
