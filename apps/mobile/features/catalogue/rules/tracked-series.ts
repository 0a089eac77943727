import type { Item, Series } from '@boxling/contract';
import type { OwnershipRecord, OwnershipRecords, RecordSnapshot } from '@/features/ownership';
import { ImmutableMap } from '@/lib/immutable-map';
import {
    type Catalogue,
    compareItems,
    EMPTY_CATALOGUE,
    groupItemsBySeries,
    NO_ITEMS,
} from './catalogue';
import { sortAllSeries } from './listings';
import { countProgress, listRegularItems, type SeriesProgress } from './progress';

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
    /** The number of owned secrets, archived ones included. */
    secretCount: number;
    /** The time of the latest edit of an owned or wanted item, in epoch milliseconds. */
    updatedAt: number;
};

type TrackedSeriesSelector = (
    catalogue: Catalogue,
    records: RecordSnapshot
) => readonly TrackedSeries[];

const NO_RECORDS: RecordSnapshot = new ImmutableMap();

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
    let secretCount = 0;
    let updatedAt = 0;
    for (const item of candidateItems) {
        const record = records.get(item.id);
        if (!record || record.status === 'none') continue;
        (record.status === 'owned' ? ownedItems : wantedItems).push(item);
        if (record.quantity > 1) spareItems.push(item);
        if (item.isSecret && record.status === 'owned') secretCount += 1;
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
        secretCount,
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

function listChangedItems(
    catalogue: Catalogue,
    previousRecords: RecordSnapshot,
    records: RecordSnapshot
): Item[] {
    return records
        .listChangedIds(previousRecords, isSameVersion)
        .map((itemId) => catalogue.items.get(itemId))
        .filter((item) => item !== undefined);
}

function isSameSeries(left: Catalogue, right: Catalogue, seriesId: string): boolean {
    return (
        left.series.get(seriesId) === right.series.get(seriesId) &&
        left.itemsBySeries.get(seriesId) === right.itemsBySeries.get(seriesId)
    );
}

/**
 * Creates a selector of the tracked series in natural order. After an edit or a catalogue change it
 * recomputes only the affected series; the others keep their identity.
 */
export function createTrackedSeriesSelector(): TrackedSeriesSelector {
    let catalogue = EMPTY_CATALOGUE;
    let records = NO_RECORDS;
    // Has a key for every series, in natural order; setting a value keeps its position.
    let trackedById = new Map<string, TrackedSeries | undefined>();
    let result: readonly TrackedSeries[] = [];

    function recomputeSeries(seriesId: string): TrackedSeries | undefined {
        const items = catalogue.itemsBySeries.get(seriesId) ?? NO_ITEMS;
        return computeTrackedSeries(catalogue, seriesId, items, records);
    }

    function updateCatalogue(nextCatalogue: Catalogue): void {
        const previous = { catalogue, trackedById };
        catalogue = nextCatalogue;
        trackedById = new Map();
        // With nothing to reuse, visiting every record is cheaper than visiting every item.
        if (result.length === 0) records = NO_RECORDS;
        for (const { id } of sortAllSeries(catalogue.series)) {
            const isReusable =
                records.size === 0 || isSameSeries(previous.catalogue, catalogue, id);
            trackedById.set(id, isReusable ? previous.trackedById.get(id) : recomputeSeries(id));
        }
    }

    /** Returns true if a series changed. */
    function updateRecords(nextRecords: RecordSnapshot): boolean {
        const changedItems = listChangedItems(catalogue, records, nextRecords);
        records = nextRecords;
        groupItemsBySeries(changedItems).forEach((items, seriesId) => {
            // In a series that was not tracked, only the changed items can be owned or wanted.
            const tracked = trackedById.get(seriesId)
                ? recomputeSeries(seriesId)
                : computeTrackedSeries(catalogue, seriesId, items.sort(compareItems), records);
            trackedById.set(seriesId, tracked);
        });
        return changedItems.length > 0;
    }

    return (nextCatalogue, nextRecords) => {
        const isCatalogueChanged = nextCatalogue !== catalogue;
        if (isCatalogueChanged) updateCatalogue(nextCatalogue);
        const isSeriesChanged = nextRecords !== records && updateRecords(nextRecords);
        if (isCatalogueChanged || isSeriesChanged) {
            result = Array.from(trackedById.values()).filter((tracked) => tracked !== undefined);
        }
        return result;
    };
}
