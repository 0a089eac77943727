import type { Item, Series } from '@boxling/contract';
import type { OwnershipRecord, OwnershipRecords, RecordSnapshot } from '@/features/ownership';
import { ImmutableMap } from '@/lib/immutable-map';
import { type Catalogue, compareItems, EMPTY_CATALOGUE, NO_ITEMS } from './catalogue';
import { sortAllSeries } from './listings';
import {
    compareClosestFirst,
    countProgress,
    getOwnedFraction,
    listRegularItems,
    type SeriesProgress,
} from './progress';

/** A series with at least one owned or wanted item. Lists keep the moderator's order. */
export type TrackedSeries = {
    series: Series;
    progress: SeriesProgress;
    ownedItems: Item[];
    wantedItems: Item[];
    regularItems: readonly Item[];
    /** The number of unowned `regularItems`; 0 unless an item of the series is owned. */
    missingItemCount: number;
    /** The owned items with a quantity above 1. */
    spareItems: Item[];
    copyCount: number;
    /** The time of the latest edit of an owned or wanted item, in epoch milliseconds. */
    updatedAt: number;
};

export type CollectionTotals = {
    figureCount: number;
    copyCount: number;
    spareCount: number;
    completeSeriesCount: number;
    secretCount: number;
    wantedCount: number;
    missingCount: number;
};

export type TrackedSeriesSelector = (
    catalogue: Catalogue,
    records: RecordSnapshot
) => readonly TrackedSeries[];

const NO_RECORDS: RecordSnapshot = new ImmutableMap();
const ALMOST_THERE_MIN_FRACTION = 0.5;
const ALMOST_THERE_MAX_COUNT = 10;

/** `candidateItems` must include every owned and wanted item of the series, in order. */
function computeTrackedSeries(
    catalogue: Catalogue,
    seriesId: string,
    candidateItems: readonly Item[],
    records: OwnershipRecords
): TrackedSeries | undefined {
    const ownedItems: Item[] = [];
    const wantedItems: Item[] = [];
    const spareItems: Item[] = [];
    let copyCount = 0;
    let updatedAt = 0;
    for (const item of candidateItems) {
        const record = records.get(item.id);
        if (!record || record.status === 'none') continue;
        (record.status === 'owned' ? ownedItems : wantedItems).push(item);
        if (record.quantity > 1) spareItems.push(item);
        copyCount += record.quantity;
        updatedAt = Math.max(updatedAt, record.updatedAt);
    }
    const series = catalogue.series.get(seriesId);
    if (!series || (ownedItems.length === 0 && wantedItems.length === 0)) return undefined;
    const regularItems = listRegularItems(catalogue.itemsBySeries.get(seriesId) ?? NO_ITEMS);
    const progress = countProgress(series, regularItems.length, ownedItems);
    const ownedRegularCount = progress.ownedCount - progress.ownedSecretCount;
    return {
        series,
        progress,
        ownedItems,
        wantedItems,
        regularItems,
        missingItemCount: ownedItems.length > 0 ? regularItems.length - ownedRegularCount : 0,
        spareItems,
        copyCount,
        updatedAt,
    };
}

/** A change of sync state alone does not count as a change. */
function isSameVersion(left: OwnershipRecord, right: OwnershipRecord): boolean {
    return (
        left.updatedAt === right.updatedAt &&
        left.status === right.status &&
        left.quantity === right.quantity
    );
}

/** Groups the items whose record changed by series id. */
function groupChangedItems(
    catalogue: Catalogue,
    previousRecords: RecordSnapshot,
    records: RecordSnapshot
): Map<string, Item[]> {
    const itemsBySeries = new Map<string, Item[]>();
    for (const itemId of records.listChangedIds(previousRecords, isSameVersion)) {
        const item = catalogue.items.get(itemId);
        if (!item) continue;
        const group = itemsBySeries.get(item.seriesId);
        if (group) group.push(item);
        else itemsBySeries.set(item.seriesId, [item]);
    }
    return itemsBySeries;
}

/**
 * Creates a selector of the tracked series in natural order. After an edit it recomputes only the
 * affected series; the others keep their identity.
 */
export function createTrackedSeriesSelector(): TrackedSeriesSelector {
    let previous = { catalogue: EMPTY_CATALOGUE, records: NO_RECORDS };
    // Has a key for every series, in natural order; setting a value keeps its position.
    const trackedById = new Map<string, TrackedSeries | undefined>();
    let result: readonly TrackedSeries[] = [];

    function resetCatalogue(catalogue: Catalogue): void {
        previous = { catalogue, records: NO_RECORDS };
        trackedById.clear();
        for (const { id } of sortAllSeries(catalogue.series)) trackedById.set(id, undefined);
        result = [];
    }

    return (catalogue, records) => {
        if (catalogue !== previous.catalogue) resetCatalogue(catalogue);
        if (records === previous.records) return result;
        const changedItemsBySeries = groupChangedItems(catalogue, previous.records, records);
        previous = { catalogue, records };
        if (changedItemsBySeries.size === 0) return result;
        changedItemsBySeries.forEach((changedItems, seriesId) => {
            // In a series that was not tracked, only the changed items can be owned or wanted.
            const candidateItems = trackedById.get(seriesId)
                ? (catalogue.itemsBySeries.get(seriesId) ?? NO_ITEMS)
                : changedItems.sort(compareItems);
            const tracked = computeTrackedSeries(catalogue, seriesId, candidateItems, records);
            trackedById.set(seriesId, tracked);
        });
        result = Array.from(trackedById.values()).filter((tracked) => tracked !== undefined);
        return result;
    };
}

/** Returns the unfinished series that are at least half owned, closest to completion first. */
export function listAlmostThereSeries(trackedSeries: readonly TrackedSeries[]): readonly Series[] {
    return trackedSeries
        .filter(({ progress }) => progress.missingCount > 0)
        .filter(({ progress }) => getOwnedFraction(progress) >= ALMOST_THERE_MIN_FRACTION)
        .sort((left, right) => compareClosestFirst(left.progress, right.progress))
        .slice(0, ALMOST_THERE_MAX_COUNT)
        .map(({ series }) => series);
}

export function computeCollectionTotals(trackedSeries: readonly TrackedSeries[]): CollectionTotals {
    function sumCounts(getCount: (tracked: TrackedSeries) => number): number {
        return trackedSeries.reduce((total, tracked) => total + getCount(tracked), 0);
    }
    const figureCount = sumCounts(({ ownedItems }) => ownedItems.length);
    const copyCount = sumCounts((tracked) => tracked.copyCount);
    return {
        figureCount,
        copyCount,
        spareCount: copyCount - figureCount,
        completeSeriesCount: sumCounts(({ progress }) => Number(progress.isComplete)),
        secretCount: sumCounts(
            ({ ownedItems }) => ownedItems.filter((item) => item.isSecret).length
        ),
        wantedCount: sumCounts(({ wantedItems }) => wantedItems.length),
        missingCount: sumCounts(({ missingItemCount }) => missingItemCount),
    };
}
