import { ImmutableMap } from '@/lib/immutable-map';
import type { OwnershipRecord, RecordSnapshot } from '../rules/ownership';

export type OwnershipState = {
    records: RecordSnapshot;
    /** The pending and failed records. One entry per item coalesces repeated edits. */
    queue: ReadonlyMap<string, OwnershipRecord>;
    cursor: string | null;
    /** Server time minus device time. */
    clockOffsetMs: number;
    /** The server's time at the last pull, in epoch milliseconds. */
    pulledAt: number;
    /** True once the device has downloaded the account's collection. */
    hasPulled: boolean;
    hasPullError: boolean;
    /** True once device storage has been read. */
    isLoaded: boolean;
    hasSaveError: boolean;
};

/** A null record deletes the item's entry. */
export type RecordUpdate = readonly [itemId: string, record: OwnershipRecord | null];

export const INITIAL_OWNERSHIP_STATE: OwnershipState = {
    records: new ImmutableMap(),
    queue: new Map(),
    cursor: null,
    clockOffsetMs: 0,
    pulledAt: 0,
    hasPulled: false,
    hasPullError: false,
    isLoaded: false,
    hasSaveError: false,
};

export function applyRecordUpdates(
    state: OwnershipState,
    updates: readonly RecordUpdate[]
): Pick<OwnershipState, 'records' | 'queue'> {
    if (updates.length === 0) return { records: state.records, queue: state.queue };
    const queue = new Map(state.queue);
    for (const [itemId, record] of updates) {
        if (record && record.syncState !== 'synced') queue.set(itemId, record);
        else queue.delete(itemId);
    }
    return { records: state.records.applyUpdates(updates), queue };
}

export type SyncCounts = { pendingCount: number; failedCount: number };

export function countQueue({ queue }: OwnershipState): SyncCounts {
    let failedCount = 0;
    for (const record of queue.values()) {
        if (record.syncState === 'failed') failedCount += 1;
    }
    return { pendingCount: queue.size - failedCount, failedCount };
}
