import { and, eq, not, sql } from 'drizzle-orm';
import { type Database, type Executor, runTransaction } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { isUniqueViolation } from '../../database/errors';
import { brands, catalogueEntity, items, series } from '../../database/schema';
import { ApiError } from '../../http/errors';

/** One transaction on the catalogue. Each entry that it creates, changes or deletes is marked. */
export class CatalogueEdit {
    readonly transaction: Executor;
    readonly changedIds = {
        brand: new Set<string>(),
        series: new Set<string>(),
        item: new Set<string>(),
    };

    constructor(transaction: Executor) {
        this.transaction = transaction;
    }

    markBrand({ id }: { id: string }): void {
        this.changedIds.brand.add(id);
    }

    /** Also marks the brand, whose count can change. */
    markSeries({ id, brandId }: { id: string; brandId: string }): void {
        this.changedIds.series.add(id);
        this.changedIds.brand.add(brandId);
    }

    /** Also marks the series, whose counts can change. */
    markItem({ id, seriesId }: { id: string; seriesId: string }): void {
        this.changedIds.item.add(id);
        this.changedIds.series.add(seriesId);
    }
}

async function updateCounts({ transaction, changedIds }: CatalogueEdit): Promise<void> {
    const isInSeries = and(eq(items.seriesId, series.id), not(items.isArchived));
    await transaction
        .update(series)
        .set({
            itemCount: transaction.$count(items, and(isInSeries, not(items.isSecret))),
            secretCount: transaction.$count(items, and(isInSeries, eq(items.isSecret, true))),
        })
        .where(isAnyOf(series.id, [...changedIds.series]));

    const isInBrand = and(eq(series.brandId, brands.id), not(series.isArchived));
    await transaction
        .update(brands)
        .set({ seriesCount: transaction.$count(series, isInBrand) })
        .where(isAnyOf(brands.id, [...changedIds.brand]));
}

async function recordChanges({ transaction, changedIds }: CatalogueEdit): Promise<void> {
    for (const entity of catalogueEntity.enumValues) {
        if (changedIds[entity].size === 0) continue;
        await transaction.execute(sql`
            insert into catalogue_changes (entity, entity_id)
            select ${entity}, unnest(${sql.param([...changedIds[entity]])}::text[])
            on conflict (entity_id) do update set version = excluded.version
        `);
    }
}

/**
 * Runs `callback` as the only writer of the catalogue. Versions therefore commit in order, and a
 * phone that has seen one version has seen every lower one.
 */
export async function editCatalogue<Result>(
    database: Database,
    callback: (edit: CatalogueEdit) => Promise<Result>
): Promise<Result> {
    try {
        return await runTransaction(database, async (transaction) => {
            await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('catalogue'))`);
            const edit = new CatalogueEdit(transaction);
            const result = await callback(edit);
            await updateCounts(edit);
            await recordChanges(edit);
            return result;
        });
    } catch (error) {
        if (isUniqueViolation(error))
            throw new ApiError('name_taken', 'another entry of the same parent has this name');
        throw error;
    }
}
