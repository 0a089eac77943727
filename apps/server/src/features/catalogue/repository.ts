import type { Brand, Item, Page, Series } from '@boxling/contract';
import { and, eq, getTableColumns, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { brands, itemMerges, items, series } from '../../database/schema';
import { ApiError } from '../../http/errors';
import type { MediaStorage } from '../media/storage';

export type CatalogueSource = { database: Executor; mediaStorage: MediaStorage };

const compareNames = new Intl.Collator('en', { numeric: true }).compare;

/** The media ids of the selected item's images, in order. */
export const itemMediaIds = sql<string[]>`array(
    select media_id::text from item_images where item_id = items.id order by position
)`;

const isFirstImageTransparent = sql<boolean | null>`(
    select is_transparent from item_images join media on media.id = media_id
    where item_id = items.id and position = 0
)`;

export async function findBrands(
    { database, mediaStorage }: CatalogueSource,
    condition: SQL | undefined
): Promise<Brand[]> {
    const rows = await database.select().from(brands).where(condition);
    return rows.map((row) => ({
        id: row.id,
        name: row.name,
        logoUrl: row.logoMediaId && mediaStorage.getUrl(row.logoMediaId),
        sortName: row.sortName,
        seriesCount: row.seriesCount,
        isArchived: row.isArchived,
    }));
}

export async function findSeries(
    { database, mediaStorage }: CatalogueSource,
    condition: SQL | undefined
): Promise<Series[]> {
    const rows = await database.select().from(series).where(condition);
    return rows.map((row) => ({
        id: row.id,
        brandId: row.brandId,
        name: row.name,
        coverUrl: row.coverMediaId && mediaStorage.getUrl(row.coverMediaId),
        tintColor: row.tintColor,
        releaseYear: row.releaseYear,
        itemCount: row.itemCount,
        secretCount: row.secretCount,
        isArchived: row.isArchived,
    }));
}

export async function findItems(
    { database, mediaStorage }: CatalogueSource,
    condition: SQL | undefined
): Promise<Item[]> {
    const rows = await database
        .select({ ...getTableColumns(items), mediaIds: itemMediaIds, isFirstImageTransparent })
        .from(items)
        .where(condition)
        .orderBy(items.position);
    return rows.map((row) => ({
        id: row.id,
        seriesId: row.seriesId,
        name: row.name,
        imageUrls: row.mediaIds.map(mediaStorage.getUrl),
        hasTransparentImage: row.isFirstImageTransparent ?? false,
        isSecret: row.isSecret,
        rarityText: row.rarityText,
        embeddingId: row.id,
        position: row.position,
        isArchived: row.isArchived,
    }));
}

/** Returns the first of `rows`, which were looked up by `id`, or throws `not_found`. */
export function requireFound<Row>([row]: Row[], id: string): Row {
    if (!row) throw new ApiError('not_found', `the catalogue has no entry with id ${id}`);
    return row;
}

export async function getBrand(source: CatalogueSource, id: string): Promise<Brand> {
    return requireFound(await findBrands(source, eq(brands.id, id)), id);
}

export async function getSeries(source: CatalogueSource, id: string): Promise<Series> {
    return requireFound(await findSeries(source, eq(series.id, id)), id);
}

/** Returns the item with `id`, or the item that it was merged into. */
export async function getItem(source: CatalogueSource, id: string): Promise<Item> {
    const mergeTarget = source.database
        .select({ id: itemMerges.targetItemId })
        .from(itemMerges)
        .where(eq(itemMerges.sourceItemId, id));
    return requireFound(
        await findItems(source, eq(items.id, sql`coalesce(${mergeTarget}, ${id})`)),
        id
    );
}

export async function listBrands(source: CatalogueSource): Promise<Page<Brand>> {
    const data = await findBrands(source, not(brands.isArchived));
    data.sort((left, right) => compareNames(left.sortName, right.sortName));
    return { data, nextCursor: null };
}

export async function listBrandSeries(
    source: CatalogueSource,
    brandId: string
): Promise<Page<Series>> {
    const data = await findSeries(source, and(eq(series.brandId, brandId), not(series.isArchived)));
    // An unknown parent is `not_found`, not an empty list.
    if (data.length === 0) await getBrand(source, brandId);
    data.sort((left, right) => compareNames(left.name, right.name));
    return { data, nextCursor: null };
}

export async function listSeriesItems(
    source: CatalogueSource,
    seriesId: string
): Promise<Page<Item>> {
    const data = await findItems(source, and(eq(items.seriesId, seriesId), not(items.isArchived)));
    if (data.length === 0) await getSeries(source, seriesId);
    return { data, nextCursor: null };
}
