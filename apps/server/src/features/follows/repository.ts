import { and, eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { lockUsers } from '../../database/lock-users';
import { follows, users } from '../../database/schema';
import { ApiError } from '../../http/errors';

/** Serialises the changes between two users. Throws unless they are different and have handles. */
export async function lockUserPair(
    transaction: Executor,
    userId: string,
    otherUserId: string
): Promise<void> {
    if (userId === otherUserId) {
        throw new ApiError('invalid_request', 'userId must not be the id of this account');
    }
    const rows = await lockUsers(transaction, [userId, otherUserId]);
    if (rows.filter(({ handle }) => handle !== null).length < 2) {
        throw new ApiError('not_found', `no user has id ${otherUserId}`);
    }
}

async function addToCount(
    transaction: Executor,
    column: 'followerCount' | 'followingCount',
    userIds: string[],
    difference: number
): Promise<void> {
    await transaction
        .update(users)
        .set({ [column]: sql`${users[column]} + ${difference}` })
        .where(isAnyOf(users.id, userIds));
}

/** Returns false when the follow already exists. The caller holds `lockUserPair`. */
export async function insertFollow(
    transaction: Executor,
    followerId: string,
    followeeId: string
): Promise<boolean> {
    const { rowCount } = await transaction
        .insert(follows)
        .values({ followerId, followeeId })
        .onConflictDoNothing();
    if (rowCount === 0) return false;
    await addToCount(transaction, 'followingCount', [followerId], 1);
    await addToCount(transaction, 'followerCount', [followeeId], 1);
    return true;
}

/**
 * Deletes the follows from one user to several, or from several to one, and returns their count.
 * The caller holds `lockUsers` on all of them.
 */
export async function deleteFollows(
    transaction: Executor,
    followerIds: string[],
    followeeIds: string[]
): Promise<number> {
    const rows = await transaction
        .delete(follows)
        .where(
            and(isAnyOf(follows.followerId, followerIds), isAnyOf(follows.followeeId, followeeIds))
        )
        .returning({ followerId: follows.followerId, followeeId: follows.followeeId });
    if (rows.length === 0) return 0;
    const formerFollowerIds = [...new Set(rows.map(({ followerId }) => followerId))];
    const formerFolloweeIds = [...new Set(rows.map(({ followeeId }) => followeeId))];
    await addToCount(transaction, 'followingCount', formerFollowerIds, -formerFolloweeIds.length);
    await addToCount(transaction, 'followerCount', formerFolloweeIds, -formerFollowerIds.length);
    return rows.length;
}

/** Lists up to `limit` of the users who follow `userId` or are followed by that user. */
export async function listFollowPeerIds(
    executor: Executor,
    userId: string,
    limit: number
): Promise<string[]> {
    const rows = await unionAll(
        executor
            .select({ id: follows.followerId })
            .from(follows)
            .where(eq(follows.followeeId, userId)),
        executor
            .select({ id: follows.followeeId })
            .from(follows)
            .where(eq(follows.followerId, userId))
    ).limit(limit);
    return rows.map(({ id }) => id);
}
