import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { type OwnershipRow, ownership, users } from '../../database/schema';

export type OwnershipRecord = Omit<OwnershipRow, 'version'>;

export function findRecords(
    executor: Executor,
    userId: string,
    itemIds: string[]
): Promise<OwnershipRecord[]> {
    return executor
        .select()
        .from(ownership)
        .where(and(eq(ownership.userId, userId), isAnyOf(ownership.itemId, itemIds)));
}

export function listRecordsAfter(
    executor: Executor,
    userId: string,
    version: number,
    limit: number
): Promise<OwnershipRow[]> {
    return executor
        .select()
        .from(ownership)
        .where(and(eq(ownership.userId, userId), gt(ownership.version, version)))
        .orderBy(ownership.version)
        .limit(limit);
}

/** Stores `records` under new versions. The caller holds `lockUsers`, so they commit in order. */
export async function saveRecords(
    transaction: Executor,
    records: OwnershipRecord[]
): Promise<void> {
    if (records.length === 0) return;
    // One JSON parameter is several times faster to build than six parameters for each record.
    await transaction.execute(sql`
        insert into ownership (user_id, item_id, status, quantity, note, updated_at)
        select * from json_to_recordset(${JSON.stringify(records)}) as record(
            "userId" uuid, "itemId" text, status ownership_status,
            quantity integer, note text, "updatedAt" timestamptz
        )
        on conflict (user_id, item_id) do update set
            status = excluded.status, quantity = excluded.quantity, note = excluded.note,
            updated_at = excluded.updated_at, version = excluded.version
    `);
}

export async function addToOwnedCount(
    transaction: Executor,
    userIds: string[],
    difference: number
): Promise<void> {
    if (difference === 0) return;
    await transaction
        .update(users)
        .set({ ownedCount: sql`${users.ownedCount} + ${difference}` })
        .where(isAnyOf(users.id, userIds));
}
