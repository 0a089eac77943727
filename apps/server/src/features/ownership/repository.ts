import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { itemMerges, items, type OwnershipRow, ownership, users } from '../../database/schema';

export type OwnershipRecord = Omit<OwnershipRow, 'version'>;

/**
 * Maps each of `itemIds` to itself or, when merged, to its target; unknown ids are left out. The
 * items cannot be deleted or merged until the transaction ends.
 */
export async function lockCurrentItemIds(
    transaction: Executor,
    itemIds: string[]
): Promise<Map<string, string>> {
    const rows = await transaction
        .select({ id: items.id })
        .from(items)
        .where(isAnyOf(items.id, itemIds))
        .orderBy(items.id)
        .for('key share');
    const currentIds = new Map(rows.map(({ id }) => [id, id]));
    const absentIds = itemIds.filter((id) => !currentIds.has(id));
    if (absentIds.length === 0) return currentIds;

    const merges = await transaction
        .select({ sourceId: itemMerges.sourceItemId, targetId: items.id })
        .from(itemMerges)
        .innerJoin(items, eq(items.id, itemMerges.targetItemId))
        .where(isAnyOf(itemMerges.sourceItemId, absentIds))
        .for('key share', { of: items });
    for (const { sourceId, targetId } of merges) currentIds.set(sourceId, targetId);
    return currentIds;
}

/** Serialises writes to these users' collections, so that their versions commit in order. */
export async function lockCollections(transaction: Executor, userIds: string[]): Promise<void> {
    await transaction
        .select({ id: users.id })
        .from(users)
        .where(isAnyOf(users.id, userIds))
        .orderBy(users.id)
        .for('no key update');
}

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

/** Stores `records` under new versions. The caller holds `lockCollections`. */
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
