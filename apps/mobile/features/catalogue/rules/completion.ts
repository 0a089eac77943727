import type { Series } from '@boxling/contract';
import type { OwnershipRecords } from '@/features/ownership';
import type { Catalogue } from './catalogue';
import { listSeriesItems } from './listings';
import { computeSeriesProgress, isRegularItem } from './progress';

/** Returns the series that became complete when `acquiredItemIds` were marked owned. */
export function findCompletedSeries(
    catalogue: Catalogue,
    records: OwnershipRecords,
    acquiredItemIds: readonly string[]
): Series[] {
    const affectedSeries = new Set<Series>();
    for (const itemId of acquiredItemIds) {
        const item = catalogue.items.get(itemId);
        const series = item && isRegularItem(item) && catalogue.series.get(item.seriesId);
        if (series) affectedSeries.add(series);
    }
    return Array.from(affectedSeries).filter(
        (series) =>
            computeSeriesProgress(series, listSeriesItems(catalogue, series.id), records).isComplete
    );
}
