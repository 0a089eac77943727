import type { Brand, Item, Series } from '@boxling/contract';

export type EntryKind = 'brand' | 'series' | 'item';

export type Entry = Brand | Series | Item;

export function isItem(entry: Entry): entry is Item {
    return 'seriesId' in entry;
}

export function isSeries(entry: Entry): entry is Series {
    return 'brandId' in entry;
}

/** Returns `items` in the order of `orderedIds`. An item that is not listed there goes last. */
export function applyItemOrder(items: readonly Item[], orderedIds: readonly string[]): Item[] {
    const indexesById = new Map(orderedIds.map((id, index) => [id, index]));
    const getIndex = ({ id, position }: Item): number =>
        indexesById.get(id) ?? orderedIds.length + position;
    return [...items].sort((left, right) => getIndex(left) - getIndex(right));
}
