import { and, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { blocks } from '../../database/schema';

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

function matchBlock(blockerId: string, blockedId: string): SQL | undefined {
    return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

export async function hasBlocked(
    executor: Executor,
    blockerId: string,
    blockedId: string
): Promise<boolean> {
    return (await executor.$count(blocks, matchBlock(blockerId, blockedId))) > 0;
}

export async function insertBlock(
    executor: Executor,
    blockerId: string,
    blockedId: string
): Promise<void> {
    await executor.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function deleteBlock(
    executor: Executor,
    blockerId: string,
    blockedId: string
): Promise<void> {
    await executor.delete(blocks).where(matchBlock(blockerId, blockedId));
}
