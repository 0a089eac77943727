import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';

/** A subquery for the users whom `userId` has blocked or is blocked by. */
function selectHiddenUserIds(userId: string): SQL {
    return sql`
        select blocked_id as id from blocks where blocker_id = ${userId}
        union all
        select blocker_id from blocks where blocked_id = ${userId}`;
}

/**
 * Matches the rows whose user has no block with the viewer in either direction, and those whose
 * `userIdColumn` is null. There is no condition for a visitor.
 */
export function isNotBlocked(
    viewerId: string | undefined,
    userIdColumn: SQLWrapper
): SQL | undefined {
    if (viewerId === undefined) return undefined;
    return sql`(${userIdColumn} is null or ${userIdColumn} not in (${selectHiddenUserIds(viewerId)}))`;
}

export async function isBlockedEitherWay(
    executor: Executor,
    userId: string,
    otherUserId: string
): Promise<boolean> {
    const { rows } = await executor.execute(
        sql`select from (${selectHiddenUserIds(userId)}) hidden where id = ${otherUserId}`
    );
    return rows.length > 0;
}

export async function listHiddenUserIds(executor: Executor, userId: string): Promise<string[]> {
    const { rows } = await executor.execute<{ id: string }>(selectHiddenUserIds(userId));
    return rows.map(({ id }) => id);
}
