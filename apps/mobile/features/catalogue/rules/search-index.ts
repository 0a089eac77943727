import type { Brand, Item, Series } from '@boxling/contract';
import { memoizeByIdentity } from '@/lib/memoize';
import { normalizeSearchText } from '@/lib/search-text';
import type { Catalogue } from './catalogue';
import { listSeriesItems, sortAllSeries } from './listings';

export type IndexedName = {
    /** The normalized name with a space at each end, so that every word has two boundaries. */
    paddedText: string;
    /** The normalized name without spaces, so that "spiderman" finds "Spider-Man". */
    compactText: string;
};

type IndexedItems = {
    entries: (IndexedName & { item: Item })[];
    /** Every `compactText`, so that one scan rules out a series with no matching item. */
    joinedText: string;
};

type IndexedSeries = { series: Series; name: IndexedName; items: IndexedItems };

export function indexName(name: string): IndexedName {
    const text = normalizeSearchText(name);
    return { paddedText: ` ${text} `, compactText: text.replace(/ /g, '') };
}

export const indexEntry = memoizeByIdentity(
    (entry: Brand | Series): IndexedName => indexName(entry.name)
);

/** Indexes the items of one series. A catalogue change re-indexes only the series it touches. */
export const indexItems = memoizeByIdentity((items: readonly Item[]): IndexedItems => {
    const entries = items.map((item) => {
        const { paddedText, compactText } = indexName(item.name);
        return { paddedText, compactText, item };
    });
    return { entries, joinedText: entries.map(({ compactText }) => compactText).join(' ') };
});

/** Indexes the listed series, in natural order. */
export const indexAllSeries = memoizeByIdentity((catalogue: Catalogue): IndexedSeries[] =>
    sortAllSeries(catalogue.series)
        .filter((series) => !series.isArchived)
        .map((series) => ({
            series,
            name: indexEntry(series),
            items: indexItems(listSeriesItems(catalogue, series.id)),
        }))
);
