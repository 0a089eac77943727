import type { Brand, Item, Series } from '@boxling/contract';
import { memoizeByIdentity } from '@/lib/memoize';
import { sortByName } from '@/lib/natural-order';
import { type Catalogue, NO_ITEMS } from './catalogue';

function isListed(entry: { isArchived: boolean }): boolean {
    return !entry.isArchived;
}

const sortListedBrands = memoizeByIdentity((brands: Catalogue['brands']): readonly Brand[] =>
    sortByName(brands.values(), (brand) => brand.sortName).filter(isListed)
);

const filterListedItems = memoizeByIdentity((items: readonly Item[]): readonly Item[] =>
    items.filter(isListed)
);

/** Returns every series in natural order, including archived ones. */
export const sortAllSeries = memoizeByIdentity((series: Catalogue['series']): readonly Series[] =>
    sortByName(series.values(), ({ name }) => name)
);

export function listBrands(catalogue: Catalogue): readonly Brand[] {
    return sortListedBrands(catalogue.brands);
}

export function listBrandSeries(catalogue: Catalogue, brandId: string): readonly Series[] {
    return sortAllSeries(catalogue.series).filter(
        (series) => series.brandId === brandId && isListed(series)
    );
}

export function listSeriesItems(catalogue: Catalogue, seriesId: string): readonly Item[] {
    return filterListedItems(catalogue.itemsBySeries.get(seriesId) ?? NO_ITEMS);
}
