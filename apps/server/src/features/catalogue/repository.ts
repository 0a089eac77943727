import type { Brand, Item, Page, Series } from '@boxling/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { brands, items, series } from '../../database/schema';
import { ApiError } from '../../http/errors';
import {
    type CatalogueSource,
    defineBrandQuery,
    defineItemQuery,
    defineSeriesQuery,
} from './entry-queries';

const compareNames = new Intl.Collator('en', { numeric: true }).compare;

const ID = sql.placeholder('id');
const CURRENT_ITEM_ID = sql`coalesce(
    (select target_item_id from item_merges where source_item_id = ${ID}), ${ID}
)`;

const selectBrand = defineBrandQuery('brand', eq(brands.id, ID));
const selectSeries = defineSeriesQuery('series', eq(series.id, ID));
const selectItem = defineItemQuery('item', eq(items.id, CURRENT_ITEM_ID));
const selectActiveBrands = defineBrandQuery('active_brands', not(brands.isArchived));
const selectBrandSeries = defineSeriesQuery(
    'brand_series',
    and(eq(series.brandId, ID), not(series.isArchived))
);
const selectSeriesItems = defineItemQuery(
    'series_items',
    and(eq(items.seriesId, ID), not(items.isArchived))
);

/** Returns the first of `rows`, which were looked up by `id`, or throws `not_found`. */
export function requireFound<Row>([row]: Row[], id: string): Row {
    if (!row) throw new ApiError('not_found', `the catalogue has no entry with id ${id}`);
    return row;
}

export async function getBrand(source: CatalogueSource, id: string): Promise<Brand> {
    return requireFound(await selectBrand(source, { id }), id);
}

export async function getSeries(source: CatalogueSource, id: string): Promise<Series> {
    return requireFound(await selectSeries(source, { id }), id);
}

/** Returns the item with `id`, or the item that it was merged into. */
export async function getItem(source: CatalogueSource, id: string): Promise<Item> {
    return requireFound(await selectItem(source, { id }), id);
}

export async function listBrands(source: CatalogueSource): Promise<Page<Brand>> {
    const data = await selectActiveBrands(source);
    data.sort((left, right) => compareNames(left.sortName, right.sortName));
    return { data, nextCursor: null };
}

export async function listBrandSeries(
    source: CatalogueSource,
    brandId: string
): Promise<Page<Series>> {
    const data = await selectBrandSeries(source, { id: brandId });
    // An unknown parent is `not_found`, not an empty list.
    if (data.length === 0) await getBrand(source, brandId);
    data.sort((left, right) => compareNames(left.name, right.name));
    return { data, nextCursor: null };
}

export async function listSeriesItems(
    source: CatalogueSource,
    seriesId: string
): Promise<Page<Item>> {
    const data = await selectSeriesItems(source, { id: seriesId });
    if (data.length === 0) await getSeries(source, seriesId);
    return { data, nextCursor: null };
}
