import type { Item, Series } from '@boxling/contract';
import type { OwnershipRecords } from '@/features/ownership';
import { type Catalogue, EMPTY_CATALOGUE, NO_ITEMS } from './catalogue';
import { sortAllSeries } from './listings';
import {
    compareClosestFirst,
    countProgress,
    getOwnedFraction,
    isRegularItem,
    type SeriesProgress,
} from './progress';

/** A series with at least one owned or wanted item. Lists keep the moderator's order. */
export type TrackedSeries = {
    series: Series;
    progress: SeriesProgress;
    ownedItems: Item[];
    wantedItems: Item[];
    /** The unowned regular items; empty unless an item of the series is owned. */
    missingItems: Item[];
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
    records: OwnershipRecords
) => readonly TrackedSeries[];

const NO_RECORDS: OwnershipRecords = new Map();
const ALMOST_THERE_MIN_FRACTION = 0.5;
const ALMOST_THERE_MAX_COUNT = 10;

function computeTrackedSeries(
    catalogue: Catalogue,
    seriesId: string,
    records: OwnershipRecords
): TrackedSeries | undefined {
    const series = catalogue.series.get(seriesId);
    if (!series) return undefined;
    const items = catalogue.itemsBySeries.get(seriesId) ?? NO_ITEMS;
    const ownedItems: Item[] = [];
    const wantedItems: Item[] = [];
    const unownedItems: Item[] = [];
    const spareItems: Item[] = [];
    let copyCount = 0;
    let updatedAt = 0;
    for (const item of items) {
        const record = records.get(item.id);
        if (record?.status !== 'owned' && isRegularItem(item)) unownedItems.push(item);
        if (!record || record.status === 'none') continue;
        (record.status === 'owned' ? ownedItems : wantedItems).push(item);
        if (record.quantity > 1) spareItems.push(item);
        copyCount += record.quantity;
        updatedAt = Math.max(updatedAt, record.updatedAt);
    }
    if (ownedItems.length === 0 && wantedItems.length === 0) return undefined;
    const missingItems = ownedItems.length > 0 ? unownedItems : [];
    const progress = countProgress(series, items, ownedItems);
    return {
        series,
        progress,
        ownedItems,
        wantedItems,
        missingItems,
        spareItems,
        copyCount,
        updatedAt,
    };
}

/** A change of sync state alone does not count as a change. */
function findSeriesWithChangedRecords(
    catalogue: Catalogue,
    previousRecords: OwnershipRecords,
    records: OwnershipRecords
): Set<string> {
    const seriesIds = new Set<string>();
    function addSeriesOf(itemId: string): void {
        const item = catalogue.items.get(itemId);
        if (item) seriesIds.add(item.seriesId);
    }
    let retainedCount = 0;
    records.forEach((record, itemId) => {
        const previous = previousRecords.get(itemId);
        if (previous) retainedCount += 1;
        const isUnchanged =
            previous === record ||
            (previous?.updatedAt === record.updatedAt &&
                previous.status === record.status &&
                previous.quantity === record.quantity);
        if (!isUnchanged) addSeriesOf(itemId);
    });
    if (retainedCount === previousRecords.size) return seriesIds;
    for (const itemId of previousRecords.keys()) {
        if (!records.has(itemId)) addSeriesOf(itemId);
    }
    return seriesIds;
}

/** Returns the series whose entry or item list differs between two catalogue snapshots. */
function findEditedSeriesIds(previous: Catalogue, catalogue: Catalogue): string[] {
    if (previous === catalogue) return [];
    return Array.from(catalogue.series.keys()).filter(
        (seriesId) =>
            previous.series.get(seriesId) !== catalogue.series.get(seriesId) ||
            previous.itemsBySeries.get(seriesId) !== catalogue.itemsBySeries.get(seriesId)
    );
}

/**
 * Creates a selector of the tracked series in natural order. After a change it recomputes only the
 * affected series; the others keep their identity, so their rows do not re-render.
 */
export function createTrackedSeriesSelector(): TrackedSeriesSelector {
    const trackedById = new Map<string, TrackedSeries | undefined>();
    let previous = { catalogue: EMPTY_CATALOGUE, records: NO_RECORDS };
    let result: readonly TrackedSeries[] = [];

    return (catalogue, records) => {
        if (catalogue === previous.catalogue && records === previous.records) return result;
        const changedSeriesIds = new Set([
            ...findSeriesWithChangedRecords(catalogue, previous.records, records),
            ...findEditedSeriesIds(previous.catalogue, catalogue),
        ]);
        const isUnchanged =
            changedSeriesIds.size === 0 && catalogue.series === previous.catalogue.series;
        previous = { catalogue, records };
        if (isUnchanged) return result;
        for (const seriesId of changedSeriesIds) {
            trackedById.set(seriesId, computeTrackedSeries(catalogue, seriesId, records));
        }
        result = sortAllSeries(catalogue.series)
            .map((series) => trackedById.get(series.id))
            .filter((tracked) => tracked !== undefined);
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
        missingCount: sumCounts(({ missingItems }) => missingItems.length),
    };
}
