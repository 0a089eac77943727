import { createStore, type StoreApi } from 'zustand/vanilla';
import { CACHE_KEY_PREFIX, eraseKeys, type KeyValueStorage } from '@/lib/stored-table';
import { rebaseEdit } from '../rules/conflicts';
import { type ClockReading, createEditTime } from '../rules/edit-time';
import {
    type AppliedEdit,
    applyOwnershipChange,
    isSameValue,
    type OwnershipEdit,
    type OwnershipRecord,
    type OwnershipRecords,
    type OwnershipValue,
    UNTRACKED,
} from '../rules/ownership';
import {
    applyRecordUpdates,
    INITIAL_OWNERSHIP_STATE,
    type OwnershipState,
    type RecordUpdate,
} from './ownership-state';
import { createOwnershipTable, decodeRecord } from './ownership-table';
import { createServerClock, type ServerClock } from './server-clock';

export type LocalOwnershipOptions = {
    userId: string;
    storage: KeyValueStorage;
    /** Returns the device's time in epoch milliseconds. */
    getTime(): number;
};

/** One account's records, in memory and in device storage. */
export type LocalOwnership = {
    store: StoreApi<OwnershipState>;
    clock: ServerClock;
    /** Resolves when device storage has been read; never rejects. */
    loaded: Promise<void>;
    /** Applies and queues `edits` synchronously; returns those that changed a value. */
    applyEdits(edits: readonly OwnershipEdit[]): AppliedEdit[];
    commitUpdates(updates: readonly RecordUpdate[], fields?: Partial<OwnershipState>): void;
    /** Stops writing to storage. */
    close(): void;
    erase(): Promise<void>;
};

function coalesceEdits(records: OwnershipRecords, edits: readonly OwnershipEdit[]): AppliedEdit[] {
    const editsByItem = new Map<string, AppliedEdit>();
    for (const edit of edits) {
        const { itemId } = edit;
        const before = records.get(itemId) ?? UNTRACKED;
        const after = applyOwnershipChange(editsByItem.get(itemId)?.after ?? before, edit);
        editsByItem.set(itemId, { itemId, before, after });
    }
    return Array.from(editsByItem.values()).filter((edit) => !isSameValue(edit.before, edit.after));
}

function createPendingRecord(
    itemId: string,
    { status, quantity, note }: OwnershipValue,
    reading: ClockReading,
    replaced: OwnershipRecord | undefined
): OwnershipRecord {
    const editTime = createEditTime(reading, replaced);
    return { itemId, status, quantity, note, ...editTime, syncState: 'pending', attempts: 0 };
}

export function createLocalOwnership(options: LocalOwnershipOptions): LocalOwnership {
    const { userId, storage, getTime } = options;
    const store = createStore<OwnershipState>(() => INITIAL_OWNERSHIP_STATE);
    const table = createOwnershipTable(storage, userId, store.getState);
    const clock = createServerClock(getTime);
    let isClosed = false;
    let isStorageReadable = true;

    async function loadRecords(): Promise<void> {
        const records = new Map<string, OwnershipRecord>();
        const { header, isIntact } = await table.load((rows) => {
            for (const row of rows) records.set(row[0], decodeRecord(row));
        });
        let latestTime = header?.pulledAt ?? 0;
        for (const { updatedAt } of records.values()) latestTime = Math.max(latestTime, updatedAt);
        clock.resetTime(latestTime + 1);
        // Edits made while loading could use neither the stored record nor the stored offset.
        const reading = clock.readTime(header?.clockOffsetMs ?? 0);
        for (const [itemId, edit] of store.getState().queue) {
            const stored = records.get(itemId);
            records.set(
                itemId,
                createPendingRecord(itemId, rebaseEdit(edit, stored), reading, stored)
            );
        }
        store.setState({
            ...applyRecordUpdates(store.getState(), Array.from(records)),
            ...header,
            // Without a cursor, the next pull restores the records of a lost shard.
            cursor: isIntact && header ? header.cursor : null,
            isLoaded: true,
        });
    }

    const loaded = loadRecords().catch(() => {
        isStorageReadable = false;
        store.setState({ isLoaded: true, hasSaveError: true });
    });

    async function saveRecords(itemIds: string[]): Promise<void> {
        await loaded;
        // Writing would replace shards whose queued changes could not be read.
        if (!isStorageReadable) return;
        try {
            await table.save(itemIds).catch(async () => {
                // Caches share the storage quota and must not keep the user's data out.
                await eraseKeys(storage, CACHE_KEY_PREFIX);
                await table.save(itemIds);
            });
            if (store.getState().hasSaveError) store.setState({ hasSaveError: false });
        } catch {
            store.setState({ hasSaveError: true });
        }
    }

    function commitUpdates(
        updates: readonly RecordUpdate[],
        fields: Partial<OwnershipState> = {}
    ): void {
        if (isClosed) return;
        store.setState({ ...applyRecordUpdates(store.getState(), updates), ...fields });
        void saveRecords(updates.map(([itemId]) => itemId));
    }

    function applyEdits(edits: readonly OwnershipEdit[]): AppliedEdit[] {
        const { records, clockOffsetMs } = store.getState();
        const reading = clock.readTime(clockOffsetMs);
        const appliedEdits = coalesceEdits(records, edits);
        commitUpdates(
            appliedEdits.map(({ itemId, after }) => [
                itemId,
                createPendingRecord(itemId, after, reading, records.get(itemId)),
            ])
        );
        return appliedEdits;
    }

    function stopWrites(): void {
        isClosed = true;
    }

    return {
        store,
        clock,
        loaded,
        applyEdits,
        commitUpdates,
        close: stopWrites,
        erase: () => loaded.then(table.erase),
    };
}
