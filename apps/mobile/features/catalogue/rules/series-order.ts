import type { Series } from '@boxling/contract';
import { memoizeByIdentity } from '@/lib/memoize';
import { sortByName } from '@/lib/natural-order';
import { compareClosestFirst, getOwnedFraction } from './progress';
import type { TrackedSeries } from './tracked-series';

export const SERIES_SORT_ORDERS = ['newest', 'name', 'progress'] as const;
export type SeriesSortOrder = (typeof SERIES_SORT_ORDERS)[number];

const sortSeriesByName = memoizeByIdentity((series: readonly Series[]): readonly Series[] =>
    sortByName(series, ({ name }) => name)
);

/** A series without a release year sorts as the oldest. */
function compareNewestFirst(left: Series, right: Series): number {
    return (right.releaseYear ?? 0) - (left.releaseYear ?? 0);
}

const sortSeriesByYear = memoizeByIdentity((series: readonly Series[]): readonly Series[] =>
    sortSeriesByName(series).slice().sort(compareNewestFirst)
);

/** Ties keep their natural name order. */
export function sortSeries(
    series: readonly Series[],
    order: SeriesSortOrder,
    trackedSeries: readonly TrackedSeries[]
): readonly Series[] {
    if (order === 'name') return sortSeriesByName(series);
    if (order === 'newest') return sortSeriesByYear(series);
    const fractions = new Map(
        trackedSeries.map((tracked) => [tracked.series.id, getOwnedFraction(tracked.progress)])
    );
    return sortSeriesByName(series)
        .slice()
        .sort((left, right) => (fractions.get(right.id) ?? 0) - (fractions.get(left.id) ?? 0));
}

export const TRACKED_SORT_ORDERS = ['closest', 'recent', 'name', 'newest'] as const;
export type TrackedSortOrder = (typeof TRACKED_SORT_ORDERS)[number];

type TrackedComparator = (left: TrackedSeries, right: TrackedSeries) => number;

const TRACKED_COMPARATORS: Record<Exclude<TrackedSortOrder, 'name'>, TrackedComparator> = {
    closest: (left, right) => compareClosestFirst(left.progress, right.progress),
    recent: (left, right) => right.updatedAt - left.updatedAt,
    newest: (left, right) => compareNewestFirst(left.series, right.series),
};

/** `trackedSeries` must be in natural name order, which ties then keep. */
export function sortTrackedSeries(
    trackedSeries: readonly TrackedSeries[],
    order: TrackedSortOrder
): readonly TrackedSeries[] {
    return order === 'name'
        ? trackedSeries
        : trackedSeries.slice().sort(TRACKED_COMPARATORS[order]);
}

const ALMOST_THERE_MIN_FRACTION = 0.5;
const ALMOST_THERE_MAX_COUNT = 10;

/** Returns the unfinished series that are at least half owned, closest to completion first. */
export function listAlmostThereSeries(trackedSeries: readonly TrackedSeries[]): readonly Series[] {
    return trackedSeries
        .filter(({ progress }) => progress.missingCount > 0)
        .filter(({ progress }) => getOwnedFraction(progress) >= ALMOST_THERE_MIN_FRACTION)
        .sort((left, right) => compareClosestFirst(left.progress, right.progress))
        .slice(0, ALMOST_THERE_MAX_COUNT)
        .map(({ series }) => series);
}
