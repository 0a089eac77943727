import { ownershipStatusSchema } from '@boxling/contract';
import { z } from 'zod';
import { createStoredTable, type KeyValueStorage, type StoredTable } from '@/lib/stored-table';
import type { OwnershipRecord } from '../rules/ownership';
import type { OwnershipState } from './ownership-state';

const FORMAT_VERSION = 1;

const headerSchema = z.object({
    cursor: z.string().nullable(),
    clockOffsetMs: z.number(),
    pulledAt: z.number().default(0),
    hasPulled: z.boolean(),
});
type OwnershipHeader = z.infer<typeof headerSchema>;

/** A row holds the value and its queue state, so one write stores both or neither. */
const rowSchema = z.tuple([
    z.string(),
    ownershipStatusSchema,
    z.number(),
    z.string(),
    z.number(),
    z.enum(['pending', 'synced', 'failed']),
    z.number(),
    z.number().optional(),
]);
type OwnershipRow = z.infer<typeof rowSchema>;

function encodeRecord(record: OwnershipRecord): OwnershipRow {
    const { itemId, status, quantity, note, updatedAt, syncState, attempts } = record;
    const row: OwnershipRow = [itemId, status, quantity, note, updatedAt, syncState, attempts];
    if (record.deviceTime !== undefined) row.push(record.deviceTime);
    return row;
}

export function decodeRecord(row: OwnershipRow): OwnershipRecord {
    const [itemId, status, quantity, note, updatedAt, syncState, attempts, deviceTime] = row;
    return { itemId, status, quantity, note, updatedAt, deviceTime, syncState, attempts };
}

export function createOwnershipTable(
    storage: KeyValueStorage,
    userId: string,
    getState: () => OwnershipState
): StoredTable<OwnershipHeader, OwnershipRow> {
    return createStoredTable({
        storage,
        keyPrefix: `boxling:ownership/${userId}/`,
        formatVersion: FORMAT_VERSION,
        headerSchema,
        rowsSchema: z.array(rowSchema),
        getHeader() {
            const { cursor, clockOffsetMs, pulledAt, hasPulled } = getState();
            return { cursor, clockOffsetMs, pulledAt, hasPulled };
        },
        getRow(itemId) {
            const record = getState().records.get(itemId);
            return record && encodeRecord(record);
        },
    });
}
