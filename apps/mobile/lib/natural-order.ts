import { normalizeSearchText } from './search-text';

const PADDED_NUMBER_LENGTH = 12;

/** Replaces `Intl.Collator`, which makes a native call per comparison in Hermes. */
function getSortKey(name: string): string {
    return normalizeSearchText(name).replace(/\d+/g, (digits) =>
        digits.padStart(PADDED_NUMBER_LENGTH, '0')
    );
}

function compareKeys(left: string, right: string): number {
    return Number(left > right) - Number(left < right);
}

/** Orders "Series 2" before "Series 10", ignoring case and accents. */
export function compareNames(left: string, right: string): number {
    return compareKeys(getSortKey(left), getSortKey(right));
}

/** Returns a copy of `entries` in the order of `compareNames`, computing each key once. */
export function sortByName<Entry>(
    entries: Iterable<Entry>,
    getName: (entry: Entry) => string
): Entry[] {
    return Array.from(entries, (entry) => ({ entry, key: getSortKey(getName(entry)) }))
        .sort((left, right) => compareKeys(left.key, right.key))
        .map(({ entry }) => entry);
}
