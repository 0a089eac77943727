/** Names that differ only in case, spacing or character width have the same key. */
export function createNameKey(name: string): string {
    return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}
