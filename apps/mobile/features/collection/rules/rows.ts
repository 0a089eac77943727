import type { Item } from '@boxling/contract';
import type { TrackedSeries } from '@/features/catalogue';
import { memoizeByIdentity } from '@/lib/memoize';

export const SEGMENTS = ['owned', 'wanted', 'missing'] as const;
export type Segment = (typeof SEGMENTS)[number];

/** A segment, or the Owned segment narrowed to spares. */
export type CollectionView = Segment | 'spares';

/** A series card is split into rows, so that a long series is virtualised too. */
export type CollectionRow = { tracked: TrackedSeries } & (
    | { type: 'header' }
    | { type: 'items'; startIndex: number; endIndex: number }
    | { type: 'footer'; hiddenCount: number; hasOdds: boolean }
);

export type RowOptions = {
    view: CollectionView;
    columnCount: number;
    expandedSeriesIds: ReadonlySet<string>;
};

/** The series that a list lays out at first, and adds each time it is scrolled to its end. */
export const SERIES_PAGE_SIZE = 100;

/** The items that a card shows until it is expanded; a multiple of every column count. */
const COLLAPSED_ITEM_COUNT = 24;

const ITEM_LIST_NAMES = {
    owned: 'ownedItems',
    spares: 'spareItems',
    wanted: 'wantedItems',
} as const;

export function getSegment(view: CollectionView): Segment {
    return view === 'spares' ? 'owned' : view;
}

// Computed on demand: the missing items far outnumber the records, and few are on screen.
const listMissingItems = memoizeByIdentity((tracked: TrackedSeries): readonly Item[] => {
    if (tracked.missingItemCount === 0) return [];
    const ownedItems = new Set(tracked.ownedItems);
    return tracked.regularItems.filter((item) => !ownedItems.has(item));
});

function getViewItems(tracked: TrackedSeries, view: CollectionView): readonly Item[] {
    return view === 'missing' ? listMissingItems(tracked) : tracked[ITEM_LIST_NAMES[view]];
}

export function countViewItems(tracked: TrackedSeries, view: CollectionView): number {
    return view === 'missing' ? tracked.missingItemCount : getViewItems(tracked, view).length;
}

export function getRowKey(row: CollectionRow): string {
    return `${row.tracked.series.id}/${row.type === 'items' ? row.startIndex : row.type}`;
}

export function getRowItems(row: CollectionRow, view: CollectionView): readonly Item[] {
    if (row.type !== 'items') return [];
    return getViewItems(row.tracked, view).slice(row.startIndex, row.endIndex);
}

export function listViewItemIds(
    trackedSeries: readonly TrackedSeries[],
    view: CollectionView
): string[] {
    return trackedSeries.flatMap((tracked) => getViewItems(tracked, view).map(({ id }) => id));
}

export function buildCollectionRows(
    trackedSeries: readonly TrackedSeries[],
    { view, columnCount, expandedSeriesIds }: RowOptions
): CollectionRow[] {
    const rows: CollectionRow[] = [];
    for (const tracked of trackedSeries) {
        const itemCount = countViewItems(tracked, view);
        if (itemCount === 0) continue;
        const isExpanded = expandedSeriesIds.has(tracked.series.id);
        const shownCount = isExpanded ? itemCount : Math.min(itemCount, COLLAPSED_ITEM_COUNT);

        rows.push({ tracked, type: 'header' });
        for (let startIndex = 0; startIndex < shownCount; startIndex += columnCount) {
            rows.push({ tracked, type: 'items', startIndex, endIndex: startIndex + columnCount });
        }
        // The odds of a partly downloaded series would be wrong.
        const hasOdds = view === 'missing' && itemCount === tracked.progress.missingCount;
        rows.push({ tracked, type: 'footer', hiddenCount: itemCount - shownCount, hasOdds });
    }
    return rows;
}
