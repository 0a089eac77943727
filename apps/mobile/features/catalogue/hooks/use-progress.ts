import type { Item, Series } from '@boxling/contract';
import { useOwnershipSelector, useOwnershipStore } from '@/features/ownership';
import { type BoxOdds, computeBoxOdds } from '../rules/box-odds';
import { listSeriesItems } from '../rules/listings';
import {
    computeSeriesProgress,
    filterItems,
    type ItemFilter,
    type SeriesProgress,
} from '../rules/progress';
import { listAlmostThereSeries, type SeriesSortOrder, sortSeries } from '../rules/series-order';
import type { TrackedSeries } from '../rules/tracked-series';
import { selectTrackedSeries, useCatalogueStore } from '../store';
import { useCatalogue, useSeries } from './use-catalogue';

function useCachedSeriesItems(seriesId: string): readonly Item[] {
    return useCatalogueStore(({ catalogue }) => listSeriesItems(catalogue, seriesId));
}

function useTrackedSeriesSelector<Value>(
    selectValue: (trackedSeries: readonly TrackedSeries[]) => Value
): Value {
    const catalogue = useCatalogue();
    return useOwnershipSelector((records) => selectValue(selectTrackedSeries(catalogue, records)));
}

/** Re-renders only when the progress of this series changes. */
export function useSeriesProgress(seriesId: string): SeriesProgress {
    const series = useSeries(seriesId);
    const items = useCachedSeriesItems(seriesId);
    return useOwnershipSelector((records) => computeSeriesProgress(series, items, records));
}

export function useBoxOdds(seriesId: string): BoxOdds | null {
    const items = useCachedSeriesItems(seriesId);
    return useOwnershipSelector((records) => computeBoxOdds(items, records));
}

export function useFilteredItems(items: readonly Item[], filter: ItemFilter): readonly Item[] {
    return useOwnershipSelector((records) => filterItems(items, filter, records));
}

/** The selector keeps an unchanged result, so the long list needs no shallow comparison. */
export function useTrackedSeries(): readonly TrackedSeries[] {
    const catalogue = useCatalogue();
    return useOwnershipStore(({ records }) => selectTrackedSeries(catalogue, records));
}

export function useAlmostThereSeries(): readonly Series[] {
    return useTrackedSeriesSelector(listAlmostThereSeries);
}

export function useCompleteSeriesCount(brandId: string): number {
    return useTrackedSeriesSelector(
        (trackedSeries) =>
            trackedSeries.filter(
                ({ series, progress }) => series.brandId === brandId && progress.isComplete
            ).length
    );
}

export function useSortedSeries(
    series: readonly Series[],
    order: SeriesSortOrder
): readonly Series[] {
    return useTrackedSeriesSelector((trackedSeries) => sortSeries(series, order, trackedSeries));
}
