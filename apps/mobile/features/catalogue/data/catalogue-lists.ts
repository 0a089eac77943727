import type { CatalogueChange } from '@boxling/contract';
import type { Catalogue } from '../rules/catalogue';
import { listBrandSeries, listBrands, listSeriesItems } from '../rules/listings';
import type { CatalogueState } from './catalogue-cache';
import type { CatalogueTransport } from './transport';

/** The brands (empty `parentId`), the series of a brand, or the items of a series. */
export type CatalogueList = { entity: 'brand' | 'series' | 'item'; parentId: string };

export function getListKey({ entity, parentId }: CatalogueList): string {
    return `${entity}/${parentId}`;
}

export function isListCached(state: CatalogueState, list: CatalogueList): boolean {
    if (state.loadedListKeys.includes(getListKey(list))) return true;
    if (!state.isComplete) return false;
    const { brands, series } = state.catalogue;
    return (
        list.entity === 'brand' || (list.entity === 'series' ? brands : series).has(list.parentId)
    );
}

/**
 * A cached entry that the server no longer lists was archived, moved or deleted. It is treated as
 * archived, which keeps it in collections, until the change list tells which.
 */
function addUnlistedAsArchived<Entry extends { id: string; isArchived: boolean }>(
    listedEntries: readonly Entry[],
    cachedEntries: readonly Entry[]
): Entry[] {
    const listedIds = new Set(listedEntries.map(({ id }) => id));
    const unlistedEntries = cachedEntries.filter(({ id }) => !listedIds.has(id));
    return listedEntries.concat(unlistedEntries.map((entry) => ({ ...entry, isArchived: true })));
}

/** Fetches `list` and returns the changes that make the cached list equal to it. */
export async function fetchListChanges(
    transport: CatalogueTransport,
    { entity, parentId }: CatalogueList,
    catalogue: Catalogue
): Promise<CatalogueChange[]> {
    if (entity === 'brand') {
        const brands = addUnlistedAsArchived(await transport.fetchBrands(), listBrands(catalogue));
        return brands.map((brand) => ({ type: 'brand', brand }));
    }
    if (entity === 'series') {
        const listedSeries = await transport.fetchBrandSeries(parentId);
        const allSeries = addUnlistedAsArchived(listedSeries, listBrandSeries(catalogue, parentId));
        return allSeries.map((series) => ({ type: 'series', series }));
    }
    const [listedItems, parent] = await Promise.all([
        transport.fetchSeriesItems(parentId),
        catalogue.series.get(parentId) ?? transport.fetchSeries(parentId),
    ]);
    const brand =
        catalogue.brands.get(parent.brandId) ?? (await transport.fetchBrand(parent.brandId));
    const secretCount = listedItems.filter((item) => item.isSecret).length;
    const series = { ...parent, secretCount, itemCount: listedItems.length - secretCount };
    const items = addUnlistedAsArchived(listedItems, listSeriesItems(catalogue, parentId));
    return [
        { type: 'brand', brand },
        { type: 'series', series },
        ...items.map((item): CatalogueChange => ({ type: 'item', item })),
    ];
}
