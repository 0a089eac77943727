import type { Item } from '@boxling/contract';
import { distance } from 'fastest-levenshtein';
import type { Catalogue } from '@/features/catalogue';
import { createNameKeys, type NameKeys } from './name-keys';

export type NameEntry = NameKeys & { item: Item };

/** The items that are not archived, by three keys. */
export type NameIndex = Record<
    'byUnmarkedKey' | 'byBaseKey' | 'bySeriesId',
    Map<string, NameEntry[]>
>;

/** One typing error is tolerated per this many characters, up to `MAX_EDIT_DISTANCE`. */
const CHARACTERS_PER_EDIT = 4;
const MAX_EDIT_DISTANCE = 2;

function appendEntry(groups: Map<string, NameEntry[]>, key: string, entry: NameEntry): void {
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
}

export function buildNameIndex(catalogue: Catalogue): NameIndex {
    const index: NameIndex = {
        byUnmarkedKey: new Map(),
        byBaseKey: new Map(),
        bySeriesId: new Map(),
    };
    for (const item of catalogue.items.values()) {
        if (item.isArchived) continue;
        const entry = { item, ...createNameKeys(item.name) };
        appendEntry(index.byUnmarkedKey, entry.unmarkedKey, entry);
        appendEntry(index.byBaseKey, entry.baseKey, entry);
        appendEntry(index.bySeriesId, item.seriesId, entry);
    }
    return index;
}

/** Returns the items called `name`. A name marked as secret does not find a regular item. */
export function findSameNames(index: NameIndex, name: NameKeys): NameEntry[] {
    const { key, unmarkedKey } = name;
    const entries = index.byUnmarkedKey.get(unmarkedKey) ?? [];
    if (key === unmarkedKey) return entries;
    return entries.filter((entry) => entry.item.isSecret || entry.key !== unmarkedKey);
}

/** Returns the items whose name differs from `name` only in brackets. */
export function findNameVariants(index: NameIndex, name: NameKeys): NameEntry[] {
    return index.byBaseKey.get(name.baseKey) ?? [];
}

function isPartialName(typedKey: string, key: string): boolean {
    return key.length > typedKey.length ? key.includes(typedKey) : typedKey.includes(key);
}

function isTypingError(typedKey: string, key: string): boolean {
    const maxDistance = Math.min(
        MAX_EDIT_DISTANCE,
        Math.floor(typedKey.length / CHARACTERS_PER_EDIT)
    );
    return (
        Math.abs(typedKey.length - key.length) <= maxDistance &&
        (typedKey[0] === key[0] || typedKey.at(-1) === key.at(-1)) &&
        distance(typedKey, key) <= maxDistance
    );
}

/** Returns the items of a series whose name overlaps `name` or differs by a typing error. */
export function findSimilarNames(index: NameIndex, name: NameKeys, seriesId: string): NameEntry[] {
    const typedKey = name.unmarkedKey;
    return (index.bySeriesId.get(seriesId) ?? []).filter(
        ({ unmarkedKey }) =>
            isPartialName(typedKey, unmarkedKey) || isTypingError(typedKey, unmarkedKey)
    );
}
