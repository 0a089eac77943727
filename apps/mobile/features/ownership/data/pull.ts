import { createSyncedRecord, rebaseEdit, resolveConflict } from '../rules/conflicts';
import { type ClockMeasurement, correctEditTime } from '../rules/edit-time';
import type { OwnershipRecord } from '../rules/ownership';
import { resetAttempts } from '../rules/retry';
import type { LocalOwnership } from './local-ownership';
import type { OwnershipState } from './ownership-state';
import type { OwnershipTransport } from './transport';

type Download = {
    records: ReadonlyMap<string, OwnershipRecord>;
    cursor: string;
    clockOffsetMs: number;
    isReset: boolean;
};

async function downloadRecords(
    transport: OwnershipTransport,
    startCursor: string | null,
    getTime: () => number
): Promise<Download> {
    const records = new Map<string, OwnershipRecord>();
    let cursor = startCursor;
    let isReset = false;
    for (;;) {
        const requestTime = performance.now();
        const page = await transport.fetchPage(cursor);
        const midpointTime = Math.round(getTime() - (performance.now() - requestTime) / 2);
        for (const entry of page.data) records.set(entry.itemId, createSyncedRecord(entry));
        isReset ||= page.isReset;
        if (page.nextCursor === null) {
            const clockOffsetMs = Date.parse(page.serverTime) - midpointTime;
            return { records, cursor: page.syncCursor, clockOffsetMs, isReset };
        }
        cursor = page.nextCursor;
    }
}

/** Corrects the queued changes with what the download shows of the server and its clock. */
function correctQueue(
    state: OwnershipState,
    download: Download,
    measurement: ClockMeasurement
): Map<string, OwnershipRecord> {
    const corrected = new Map<string, OwnershipRecord>();
    for (const [itemId, record] of state.queue) {
        if (state.hasPulled) {
            const updatedAt = correctEditTime(record, measurement);
            if (updatedAt === record.updatedAt && record.deviceTime === undefined) continue;
            corrected.set(itemId, { ...record, updatedAt, deviceTime: undefined });
        } else {
            const { clockOffsetMs, serverTime } = measurement;
            corrected.set(itemId, {
                ...rebaseEdit(record, download.records.get(itemId)),
                updatedAt: Math.min(record.updatedAt + clockOffsetMs, serverTime),
                deviceTime: undefined,
            });
        }
    }
    return corrected;
}

/** Returns the synced records that a server restored from a backup no longer has. */
function findLostRecords(state: OwnershipState, download: Download): OwnershipRecord[] {
    if (!download.isReset) return [];
    return Array.from(state.records.values()).filter(
        ({ itemId, syncState, updatedAt }) =>
            syncState === 'synced' && updatedAt > (download.records.get(itemId)?.updatedAt ?? 0)
    );
}

/** Downloads the records written since the stored cursor and merges them in one update. */
export async function pullRecords(
    local: LocalOwnership,
    transport: OwnershipTransport,
    getTime: () => number
): Promise<void> {
    const download = await downloadRecords(transport, local.store.getState().cursor, getTime);
    const { cursor, clockOffsetMs } = download;
    const state = local.store.getState();
    const { deviceTime, steadySinceTime } = local.clock.readTime(state.clockOffsetMs);
    const serverTime = deviceTime + clockOffsetMs;
    const updates = correctQueue(state, download, {
        previousServerTime: state.pulledAt,
        serverTime,
        previousClockOffsetMs: state.clockOffsetMs,
        clockOffsetMs,
        steadySinceTime,
    });
    local.clock.resetTime(serverTime);
    for (const record of findLostRecords(state, download)) {
        updates.set(record.itemId, resetAttempts(record));
    }
    for (const [itemId, remote] of download.records) {
        const current = updates.get(itemId) ?? state.records.get(itemId);
        const resolved = resolveConflict(current, remote);
        if (resolved !== current) updates.set(itemId, resolved);
    }
    local.commitUpdates(Array.from(updates), {
        cursor,
        clockOffsetMs,
        pulledAt: serverTime,
        hasPulled: true,
    });
}
