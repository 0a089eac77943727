import { and, eq, or, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/client';
import { definePreparedQuery } from '../../database/prepared-query';
import { blocks } from '../../database/schema';

/** The id of the account that a prepared query runs for. A visitor's is sent as null. */
export const VIEWER_ID = sql.placeholder('viewerId');

/** Matches the rows whose user is null, or has no block with `VIEWER_ID` in either direction. */
export function isNotBlocked(userIdColumn: SQLWrapper): SQL {
    return sql`(${userIdColumn} is null or ${userIdColumn} not in (
        select blocked_id from blocks where blocker_id = ${VIEWER_ID}
        union all
        select blocker_id from blocks where blocked_id = ${VIEWER_ID}
    ))`;
}

function matchBlock(
    blockerId: string | SQLWrapper,
    blockedId: string | SQLWrapper
): SQL | undefined {
    return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

const selectBlocksOfPair = definePreparedQuery('blocks_of_pair', (executor) => {
    const [userId, otherUserId] = [sql.placeholder('userId'), sql.placeholder('otherUserId')];
    return executor
        .select({ blockerId: blocks.blockerId })
        .from(blocks)
        .where(or(matchBlock(userId, otherUserId), matchBlock(otherUserId, userId)));
});

export async function isBlockedEitherWay(
    executor: Executor,
    userId: string,
    otherUserId: string
): Promise<boolean> {
    return (await selectBlocksOfPair(executor, { userId, otherUserId })).length > 0;
}

const selectHiddenUsers = definePreparedQuery('hidden_users', (executor) =>
    unionAll(
        executor
            .select({ id: blocks.blockedId })
            .from(blocks)
            .where(eq(blocks.blockerId, VIEWER_ID)),
        executor
            .select({ id: blocks.blockerId })
            .from(blocks)
            .where(eq(blocks.blockedId, VIEWER_ID))
    )
);

/** Lists the users whom `viewerId` has blocked or is blocked by. */
export async function listHiddenUserIds(executor: Executor, viewerId: string): Promise<string[]> {
    return (await selectHiddenUsers(executor, { viewerId })).map(({ id }) => id);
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
