/** Returns a copy of `entries` with `entry` at `index`. */
export function moveEntry<Entry>(entries: readonly Entry[], entry: Entry, index: number): Entry[] {
    const others = entries.filter((other) => other !== entry);
    return [...others.slice(0, index), entry, ...others.slice(index)];
}
