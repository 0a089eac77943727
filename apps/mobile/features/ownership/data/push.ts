import { ERROR_STATUSES, type OwnershipResult, type OwnershipWrite } from '@boxling/contract';
import { ApiError } from '@/lib/api-error';
import { createSyncedRecord, resolveConflict } from '../rules/conflicts';
import type { OwnershipRecord, OwnershipRecords } from '../rules/ownership';
import { addFailedAttempt } from '../rules/retry';
import type { RecordUpdate } from './ownership-state';
import type { OwnershipTransport } from './transport';

/** The server's record after a write, or the HTTP status of the failure (null: no response). */
export type PushOutcome =
    | { sent: OwnershipRecord; stored: OwnershipRecord }
    | { sent: OwnershipRecord; httpStatus: number | null };

/** Statuses with which the server rejects a whole batch for one change, or for its size. */
const BATCH_REJECTION_STATUSES: (number | null)[] = [400, 413];

function createWrite({ status, quantity, note, updatedAt }: OwnershipRecord): OwnershipWrite {
    return { status, quantity, note, updatedAt: new Date(updatedAt).toISOString() };
}

function createOutcome(sent: OwnershipRecord, result: OwnershipResult | undefined): PushOutcome {
    if (!result) return { sent, httpStatus: null };
    if ('error' in result) return { sent, httpStatus: ERROR_STATUSES[result.error.code] };
    return { sent, stored: createSyncedRecord(result.ownership) };
}

export function getHttpStatus(error: unknown): number | null {
    return error instanceof ApiError ? error.status : null;
}

async function sendRequest(
    transport: OwnershipTransport,
    records: readonly OwnershipRecord[]
): Promise<PushOutcome[]> {
    const [sent] = records;
    if (sent && records.length === 1) {
        const ownership = await transport.putOwnership(sent.itemId, createWrite(sent));
        return [{ sent, stored: createSyncedRecord(ownership) }];
    }
    const results = await transport.postBatch(
        records.map((record) => ({ itemId: record.itemId, ...createWrite(record) }))
    );
    const resultsByItem = new Map(results.map((result) => [result.itemId, result]));
    return records.map((record) => createOutcome(record, resultsByItem.get(record.itemId)));
}

/** Sends `records`. A rejected batch is bisected, so that an invalid change blocks no other. */
export async function sendRecords(
    transport: OwnershipTransport,
    records: readonly OwnershipRecord[]
): Promise<PushOutcome[]> {
    try {
        return await sendRequest(transport, records);
    } catch (error) {
        const httpStatus = getHttpStatus(error);
        if (!BATCH_REJECTION_STATUSES.includes(httpStatus)) throw error;
        if (records.length === 1) return records.map((sent) => ({ sent, httpStatus }));
        const middleIndex = Math.ceil(records.length / 2);
        const firstOutcomes = await sendRecords(transport, records.slice(0, middleIndex));
        return firstOutcomes.concat(await sendRecords(transport, records.slice(middleIndex)));
    }
}

/** Returns the updates that `outcomes` cause. A record edited in flight stays pending. */
export function computePushUpdates(
    records: OwnershipRecords,
    outcomes: readonly PushOutcome[]
): RecordUpdate[] {
    const updates = new Map<string, OwnershipRecord | null>();
    const mergeTargets: OwnershipRecord[] = [];
    for (const outcome of outcomes) {
        const { itemId, updatedAt } = outcome.sent;
        const current = records.get(itemId);
        if (current?.updatedAt !== updatedAt) continue;
        if ('httpStatus' in outcome) {
            updates.set(itemId, addFailedAttempt(current, outcome.httpStatus));
        } else if (outcome.stored.itemId === itemId) {
            updates.set(itemId, outcome.stored);
        } else {
            updates.set(itemId, null);
            mergeTargets.push(outcome.stored);
        }
    }
    for (const stored of mergeTargets) {
        const current = updates.get(stored.itemId) ?? records.get(stored.itemId);
        updates.set(stored.itemId, resolveConflict(current, stored));
    }
    return Array.from(updates);
}
