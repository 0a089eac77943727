import type { Item, Series } from '@boxling/contract';
import type { TrackedSeries } from '@/features/catalogue';

export const SEGMENTS = ['owned', 'wanted', 'missing'] as const;
export type Segment = (typeof SEGMENTS)[number];

/** A segment, or the Owned segment narrowed to spares. */
export type CollectionView = Segment | 'spares';

/** A series card is split into rows, so that a long series is virtualised too. */
export type CollectionRow = { key: string } & (
    | { type: 'header'; series: Series }
    | { type: 'items'; items: readonly Item[] }
    | { type: 'footer'; series: Series; hiddenCount: number; hasOdds: boolean }
);

export type RowOptions = {
    view: CollectionView;
    columnCount: number;
    expandedSeriesIds: ReadonlySet<string>;
};

/** The items that a card shows until it is expanded; a multiple of every column count. */
export const COLLAPSED_ITEM_COUNT = 24;

const ITEM_LIST_NAMES = {
    owned: 'ownedItems',
    spares: 'spareItems',
    wanted: 'wantedItems',
    missing: 'missingItems',
} as const;

export function getSegment(view: CollectionView): Segment {
    return view === 'spares' ? 'owned' : view;
}

export function getViewItems(tracked: TrackedSeries, view: CollectionView): readonly Item[] {
    return tracked[ITEM_LIST_NAMES[view]];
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
        const { series, progress } = tracked;
        const items = getViewItems(tracked, view);
        if (items.length === 0) continue;
        const isExpanded = expandedSeriesIds.has(series.id);
        const shownItems = isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

        rows.push({ key: `${series.id}/header`, type: 'header', series });
        for (let start = 0; start < shownItems.length; start += columnCount) {
            const rowItems = shownItems.slice(start, start + columnCount);
            rows.push({ key: `${series.id}/${start}`, type: 'items', items: rowItems });
        }
        rows.push({
            key: `${series.id}/footer`,
            type: 'footer',
            series,
            hiddenCount: items.length - shownItems.length,
            // The odds of a partly downloaded series would be wrong.
            hasOdds: view === 'missing' && items.length === progress.missingCount,
        });
    }
    return rows;
}
