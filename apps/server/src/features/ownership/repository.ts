import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { definePreparedQuery, UNNAMED_STATEMENT } from '../../database/prepared-query';
import { type OwnershipRow, ownership, users } from '../../database/schema';

export type OwnershipRecord = Omit<OwnershipRow, 'version'>;

const IS_OF_USER = eq(ownership.userId, sql.placeholder('userId'));

/** A cached plan would compare each record of the collection with each of `itemIds`. */
const selectRecords = definePreparedQuery(UNNAMED_STATEMENT, (executor) =>
    executor
        .select()
        .from(ownership)
        .where(and(IS_OF_USER, isAnyOf(ownership.itemId, sql.placeholder('itemIds'))))
);

export function findRecords(
    executor: Executor,
    userId: string,
    itemIds: string[]
): Promise<OwnershipRecord[]> {
    return selectRecords(executor, { userId, itemIds });
}

const selectRecordsAfter = definePreparedQuery('ownership_after_version', (executor) =>
    executor
        .select()
        .from(ownership)
        .where(and(IS_OF_USER, gt(ownership.version, sql.placeholder('version'))))
        .orderBy(ownership.version)
        .limit(sql.placeholder('limit'))
);

export function listRecordsAfter(
    executor: Executor,
    userId: string,
    version: number,
    limit: number
): Promise<OwnershipRow[]> {
    return selectRecordsAfter(executor, { userId, version, limit });
}

const upsertRecords = definePreparedQuery('upsert_ownership', (executor) =>
    executor
        .insert(ownership)
        .select(sql`
            select *, nextval('ownership_version_seq')
            from json_to_recordset(${sql.placeholder('json')}) as record(
                "userId" uuid, "itemId" text, status ownership_status,
                quantity integer, note text, "updatedAt" timestamptz
            )`)
        .onConflictDoUpdate({
            target: [ownership.userId, ownership.itemId],
            set: {
                status: sql`excluded.status`,
                quantity: sql`excluded.quantity`,
                note: sql`excluded.note`,
                updatedAt: sql`excluded.updated_at`,
                version: sql`excluded.version`,
            },
        })
);

/** Stores `records` under new versions. The caller holds `lockUsers`, so they commit in order. */
export async function saveRecords(
    transaction: Executor,
    records: OwnershipRecord[]
): Promise<void> {
    if (records.length > 0) await upsertRecords(transaction, { json: JSON.stringify(records) });
}

const updateOwnedCounts = definePreparedQuery('update_owned_counts', (executor) =>
    executor
        .update(users)
        .set({ ownedCount: sql`${users.ownedCount} + ${sql.placeholder('difference')}` })
        .where(isAnyOf(users.id, sql.placeholder('userIds')))
);

export async function addToOwnedCount(
    transaction: Executor,
    userIds: string[],
    difference: number
): Promise<void> {
    if (difference !== 0) await updateOwnedCounts(transaction, { userIds, difference });
}
