import type { KeyValueStorage } from '@/lib/stored-table';

export type MemoryStorage = KeyValueStorage & {
    entries: Map<string, string>;
    /** A write that would exceed this total length of values fails and changes nothing. */
    capacity: number;
    isReadable: boolean;
    /** Every entry written so far, in order. */
    writes: [key: string, value: string][];
};

export function getStoredLength(entries: Iterable<[string, string]>): number {
    return Array.from(entries).reduce((total, [, value]) => total + value.length, 0);
}

export function createMemoryStorage(entries: Iterable<[string, string]> = []): MemoryStorage {
    const storage: MemoryStorage = {
        entries: new Map(entries),
        capacity: Number.POSITIVE_INFINITY,
        isReadable: true,
        writes: [],
        getAllKeys: async () => Array.from(storage.entries.keys()),
        async multiGet(keys) {
            if (!storage.isReadable) throw new Error('disk I/O error');
            return keys.map((key) => [key, storage.entries.get(key) ?? null]);
        },
        async multiSet(newEntries) {
            const isFull =
                Number.isFinite(storage.capacity) &&
                getStoredLength(new Map([...storage.entries, ...newEntries])) > storage.capacity;
            if (isFull) throw new Error('database or disk is full');
            for (const [key, value] of newEntries) storage.entries.set(key, value);
            storage.writes.push(...newEntries);
        },
        async multiRemove(keys) {
            for (const key of keys) storage.entries.delete(key);
        },
    };
    return storage;
}
