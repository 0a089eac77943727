import type { TrackedSeries } from './tracked-series';

export type CollectionTotals = {
    figureCount: number;
    copyCount: number;
    spareCount: number;
    completeSeriesCount: number;
    secretCount: number;
    wantedCount: number;
    missingCount: number;
};

export function computeCollectionTotals(trackedSeries: readonly TrackedSeries[]): CollectionTotals {
    const totals: CollectionTotals = {
        figureCount: 0,
        copyCount: 0,
        spareCount: 0,
        completeSeriesCount: 0,
        secretCount: 0,
        wantedCount: 0,
        missingCount: 0,
    };
    for (const tracked of trackedSeries) {
        totals.figureCount += tracked.ownedItems.length;
        totals.copyCount += tracked.copyCount;
        totals.spareCount += tracked.copyCount - tracked.ownedItems.length;
        totals.completeSeriesCount += Number(tracked.progress.isComplete);
        totals.secretCount += tracked.secretCount;
        totals.wantedCount += tracked.wantedItems.length;
        totals.missingCount += tracked.missingItemCount;
    }
    return totals;
}
