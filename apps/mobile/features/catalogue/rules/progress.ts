import type { Item, Series } from '@boxling/contract';
import type { OwnershipRecords } from '@/features/ownership';
import { memoizeByIdentity } from '@/lib/memoize';

/** Shown as "ownedCount / totalCount". An owned secret adds one to both. */
export type SeriesProgress = {
    ownedCount: number;
    totalCount: number;
    ownedSecretCount: number;
    missingCount: number;
    isComplete: boolean;
};

export type ItemFilter = 'all' | 'owned' | 'missing';

function isOwned(item: Item, records: OwnershipRecords): boolean {
    return records.get(item.id)?.status === 'owned';
}

/** True for the items that a complete series requires. */
export function isRegularItem(item: Item): boolean {
    return !item.isSecret && !item.isArchived;
}

export const listRegularItems = memoizeByIdentity((items: readonly Item[]): readonly Item[] =>
    items.filter(isRegularItem)
);

export function isListedSecret(item: Item): boolean {
    return item.isSecret && !item.isArchived;
}

/** Regular items of `series` that are not cached yet count as missing. */
export function countProgress(
    series: Pick<Series, 'itemCount'> | undefined,
    cachedRegularCount: number,
    ownedItems: readonly Item[]
): SeriesProgress {
    const ownedRegularCount = ownedItems.filter(isRegularItem).length;
    const ownedSecretCount = ownedItems.filter(isListedSecret).length;
    const regularCount = Math.max(series?.itemCount ?? 0, cachedRegularCount);
    return {
        ownedCount: ownedRegularCount + ownedSecretCount,
        totalCount: regularCount + ownedSecretCount,
        ownedSecretCount,
        missingCount: regularCount - ownedRegularCount,
        isComplete: regularCount > 0 && ownedRegularCount === regularCount,
    };
}

export function computeSeriesProgress(
    series: Pick<Series, 'itemCount'> | undefined,
    items: readonly Item[],
    records: OwnershipRecords
): SeriesProgress {
    return countProgress(
        series,
        listRegularItems(items).length,
        filterItems(items, 'owned', records)
    );
}

export function getOwnedFraction({ ownedCount, totalCount }: SeriesProgress): number {
    return totalCount === 0 ? 0 : ownedCount / totalCount;
}

/** Orders by fewest missing items, then by the larger owned fraction. */
export function compareClosestFirst(left: SeriesProgress, right: SeriesProgress): number {
    return (
        left.missingCount - right.missingCount || getOwnedFraction(right) - getOwnedFraction(left)
    );
}

export function filterItems(
    items: readonly Item[],
    filter: ItemFilter,
    records: OwnershipRecords
): readonly Item[] {
    if (filter === 'all') return items;
    if (filter === 'owned') return items.filter((item) => isOwned(item, records));
    return items.filter((item) => isRegularItem(item) && !isOwned(item, records));
}
