import type { Brand, Item, Series } from '@boxling/contract';
import { normalizeSearchText } from '@/lib/search-text';
import { memoizeByIdentity } from './memoize';

export type IndexedName = {
    /** The normalized name with a space at each end, so that every word has two boundaries. */
    paddedText: string;
    /** The normalized name without spaces, so that "spiderman" finds "Spider-Man". */
    compactText: string;
};

export type IndexedItem = IndexedName & { item: Item };

export function indexName(name: string): IndexedName {
    const text = normalizeSearchText(name);
    return { paddedText: ` ${text} `, compactText: text.replace(/ /g, '') };
}

export const indexEntry = memoizeByIdentity(
    (entry: Brand | Series): IndexedName => indexName(entry.name)
);

/** Indexes the items of one series. A catalogue change re-indexes only the series it touches. */
export const indexItems = memoizeByIdentity((items: readonly Item[]): IndexedItem[] =>
    items.map((item) => {
        const { paddedText, compactText } = indexName(item.name);
        return { paddedText, compactText, item };
    })
);
