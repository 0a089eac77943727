import type { Brand, Item, Series } from '@boxling/contract';

export type EntryKind = 'brand' | 'series' | 'item';

export type Entry = Brand | Series | Item;

export function isItem(entry: Entry): entry is Item {
    return 'seriesId' in entry;
}

export function isSeries(entry: Entry): entry is Series {
    return 'brandId' in entry;
}

/** Returns `entries` with `entry` at `index`. */
export function moveEntry<Value>(entries: readonly Value[], entry: Value, index: number): Value[] {
    const others = entries.filter((other) => other !== entry);
    return [...others.slice(0, index), entry, ...others.slice(index)];
}
