import type { Brand, Item, Series } from '@boxling/contract';
import { memoizeByIdentity } from '@/lib/memoize';
import { normalizeSearchText } from '@/lib/search-text';
import type { Task } from '@/lib/time-slices';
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

export type IndexedSeries = { series: Series; name: IndexedName; items: IndexedItems };

export function indexName(name: string): IndexedName {
    const text = normalizeSearchText(name);
    return { paddedText: ` ${text} `, compactText: text.replace(/ /g, '') };
}

export const indexEntry = memoizeByIdentity(
    (entry: Brand | Series): IndexedName => indexName(entry.name)
);

/** Indexes the items of one series. A catalogue change re-indexes only the series it touches. */
const indexItems = memoizeByIdentity((items: readonly Item[]): IndexedItems => {
    const entries = items.map((item) => {
        const { paddedText, compactText } = indexName(item.name);
        return { paddedText, compactText, item };
    });
    return { entries, joinedText: entries.map(({ compactText }) => compactText).join(' ') };
});

const indexesByCatalogue = new WeakMap<Catalogue, IndexedSeries[]>();

/** Indexes the listed series, in natural order. Reuses what an earlier task has indexed. */
export function* indexCatalogue(catalogue: Catalogue): Task<IndexedSeries[]> {
    const cachedIndex = indexesByCatalogue.get(catalogue);
    if (cachedIndex) return cachedIndex;
    const index: IndexedSeries[] = [];
    for (const series of sortAllSeries(catalogue.series)) {
        if (series.isArchived) continue;
        const items = indexItems(listSeriesItems(catalogue, series.id));
        index.push({ series, name: indexEntry(series), items });
        yield;
    }
    indexesByCatalogue.set(catalogue, index);
    return index;
}
