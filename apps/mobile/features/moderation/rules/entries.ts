import type { Brand, Item, Series } from '@boxling/contract';

export type EntryKind = 'brand' | 'series' | 'item';

export type Entry = Brand | Series | Item;

export function isItem(entry: Entry): entry is Item {
    return 'seriesId' in entry;
}

export function isSeries(entry: Entry): entry is Series {
    return 'brandId' in entry;
}

/** Omits the unchanged fields, which another moderator may have edited since `original` was read. */
export function pickChangedFields<Fields extends Record<string, unknown>>(
    fields: Fields,
    original: NoInfer<Fields>
): Partial<Fields> {
    const changedEntries = Object.entries(fields).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name])
    );
    return Object.fromEntries(changedEntries) as Partial<Fields>;
}
