import type { DeletionResult } from '@boxling/contract';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { brands, itemImages, items, series } from '../../database/schema';
import { type CatalogueEdit, editCatalogue } from '../catalogue/edit-catalogue';
import { getActiveItem } from './edit-items';
import { getActiveBrand, getActiveSeries } from './edit-parents';

/** An item is in use while a post tags it, or a record of it has a status or a note. */
const IS_IN_USE = sql<boolean>`(
    exists (select from post_tags where item_id = items.id)
    or exists (select from ownership where item_id = items.id and (status <> 'none' or note <> ''))
)`;

/**
 * An unused item is archived too, because an offline phone may hold a mark of it that it has yet
 * to send. Only its images are deleted.
 */
async function archiveItems(edit: CatalogueEdit, condition: SQL): Promise<DeletionResult> {
    const rows = await edit.transaction
        .update(items)
        .set({ isArchived: true })
        .where(and(condition, not(items.isArchived)))
        .returning({ id: items.id, seriesId: items.seriesId, isInUse: IS_IN_USE });
    for (const row of rows) edit.markItem(row);

    const unusedIds = rows.filter(({ isInUse }) => !isInUse).map(({ id }) => id);
    await edit.transaction.delete(itemImages).where(isAnyOf(itemImages.itemId, unusedIds));
    return { archivedItemCount: rows.length - unusedIds.length };
}

async function archiveSeries(edit: CatalogueEdit, condition: SQL): Promise<DeletionResult> {
    const rows = await edit.transaction
        .update(series)
        .set({ isArchived: true })
        .where(condition)
        .returning();
    const ids = rows.map(({ id }) => id);
    for (const row of rows) edit.markSeries(row);
    return archiveItems(edit, isAnyOf(items.seriesId, ids));
}

export function deleteItem(database: Database, id: string): Promise<DeletionResult> {
    return editCatalogue(database, async (edit) => {
        await getActiveItem(edit.transaction, id);
        return archiveItems(edit, eq(items.id, id));
    });
}

export function deleteSeries(database: Database, id: string): Promise<DeletionResult> {
    return editCatalogue(database, async (edit) => {
        await getActiveSeries(edit.transaction, id);
        return archiveSeries(edit, eq(series.id, id));
    });
}

export function deleteBrand(database: Database, id: string): Promise<DeletionResult> {
    return editCatalogue(database, async (edit) => {
        edit.markBrand(await getActiveBrand(edit.transaction, id));
        await edit.transaction.update(brands).set({ isArchived: true }).where(eq(brands.id, id));
        return archiveSeries(edit, eq(series.brandId, id));
    });
}
