import { isDeepStrictEqual } from 'node:util';
import { createNameKey } from '@boxling/contract';
import { and, eq } from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../../database/client';
import { type BrandRow, brands, type SeriesRow, series } from '../../database/schema';
import type { CatalogueEdit } from './edit-catalogue';

export type BrandValues = Pick<BrandRow, 'name' | 'sortName' | 'logoMediaId'>;
export type SeriesValues = Pick<
    SeriesRow,
    'brandId' | 'name' | 'releaseYear' | 'coverMediaId' | 'tintColor'
>;

/** Prefers a brand that is not archived. */
export async function findBrandByName(
    executor: Executor,
    name: string
): Promise<BrandRow | undefined> {
    const [row] = await executor
        .select()
        .from(brands)
        .where(eq(brands.nameKey, createNameKey(name)))
        .orderBy(brands.isArchived);
    return row;
}

/** Prefers a series that is not archived. */
export async function findSeriesByName(
    executor: Executor,
    brandId: string,
    name: string
): Promise<SeriesRow | undefined> {
    const [row] = await executor
        .select()
        .from(series)
        .where(and(eq(series.brandId, brandId), eq(series.nameKey, createNameKey(name))))
        .orderBy(series.isArchived);
    return row;
}

/** Creates a brand, or updates and restores `stored`; returns its id. Equal values write nothing. */
export async function saveBrand(
    edit: CatalogueEdit,
    stored: BrandRow | undefined,
    values: BrandValues
): Promise<string> {
    const columns = { ...values, nameKey: createNameKey(values.name), isArchived: false };
    if (stored && isDeepStrictEqual({ ...stored, ...columns }, stored)) return stored.id;

    const row = getOnlyRow(
        await edit.transaction
            .insert(brands)
            .values({ ...columns, id: stored?.id })
            .onConflictDoUpdate({ target: brands.id, set: columns })
            .returning()
    );
    edit.markBrand(row);
    return row.id;
}

/** Creates a series, or updates and restores `stored`; returns its id. Equal values write nothing. */
export async function saveSeries(
    edit: CatalogueEdit,
    stored: SeriesRow | undefined,
    values: SeriesValues
): Promise<string> {
    const columns = { ...values, nameKey: createNameKey(values.name), isArchived: false };
    if (stored && isDeepStrictEqual({ ...stored, ...columns }, stored)) return stored.id;

    const row = getOnlyRow(
        await edit.transaction
            .insert(series)
            .values({ ...columns, id: stored?.id })
            .onConflictDoUpdate({ target: series.id, set: columns })
            .returning()
    );
    if (stored) edit.markSeries(stored);
    edit.markSeries(row);
    return row.id;
}
