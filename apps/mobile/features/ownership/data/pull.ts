import { hasErrorCode } from '@/lib/api-error';
import { createSyncedRecord, rebaseEdit, resolveConflict } from '../rules/conflicts';
import type { OwnershipRecord } from '../rules/ownership';
import type { LocalOwnership } from './local-ownership';
import type { OwnershipState } from './ownership-state';
import type { OwnershipTransport } from './transport';

/** A smaller difference between two clock offsets can be network latency. */
const MIN_CLOCK_CHANGE_MS = 30_000;

type Download = {
    records: ReadonlyMap<string, OwnershipRecord>;
    cursor: string;
    clockOffsetMs: number;
};

async function downloadRecords(
    transport: OwnershipTransport,
    startCursor: string | null,
    getTime: () => number
): Promise<Download> {
    const records = new Map<string, OwnershipRecord>();
    let cursor = startCursor;
    for (;;) {
        const requestTime = getTime();
        const page = await transport.fetchPage(cursor);
        const midpointTime = Math.round((requestTime + getTime()) / 2);
        for (const entry of page.data) records.set(entry.itemId, createSyncedRecord(entry));
        if (page.nextCursor === null) {
            const clockOffsetMs = Date.parse(page.serverTime) - midpointTime;
            return { records, cursor: page.syncCursor, clockOffsetMs };
        }
        cursor = page.nextCursor;
    }
}

/** Corrects the queued changes with what the download shows of the server and its clock. */
function correctQueue(
    state: OwnershipState,
    download: Download,
    serverTime: number
): Map<string, OwnershipRecord> {
    const clockChangeMs = state.clockOffsetMs - download.clockOffsetMs;
    const corrected = new Map<string, OwnershipRecord>();
    for (const [itemId, record] of state.queue) {
        if (!state.hasPulled) {
            const updatedAt = Math.min(record.updatedAt + download.clockOffsetMs, serverTime);
            corrected.set(itemId, {
                ...rebaseEdit(record, download.records.get(itemId)),
                updatedAt,
            });
        } else if (record.updatedAt > serverTime && clockChangeMs >= MIN_CLOCK_CHANGE_MS) {
            // The device's clock was set forward before this edit was made.
            corrected.set(itemId, { ...record, updatedAt: record.updatedAt - clockChangeMs });
        }
    }
    return corrected;
}

/** Downloads the records written since the stored cursor and merges them in one update. */
export async function pullRecords(
    local: LocalOwnership,
    transport: OwnershipTransport,
    getTime: () => number
): Promise<void> {
    const download = await downloadRecords(transport, local.store.getState().cursor, getTime).catch(
        (error: unknown) => {
            if (!hasErrorCode(error, 'invalid_cursor')) throw error;
            return downloadRecords(transport, null, getTime);
        }
    );
    const { cursor, clockOffsetMs } = download;
    const state = local.store.getState();
    const updates = correctQueue(state, download, getTime() + clockOffsetMs);
    for (const [itemId, remote] of download.records) {
        const current = updates.get(itemId) ?? state.records.get(itemId);
        const resolved = resolveConflict(current, remote);
        if (resolved !== current) updates.set(itemId, resolved);
    }
    local.commitUpdates(Array.from(updates), { cursor, clockOffsetMs, hasPulled: true });
}
