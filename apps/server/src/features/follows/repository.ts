import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { follows, users } from '../../database/schema';
import { ApiError } from '../../http/errors';

/** Every write of a follow or block shares this advisory lock; an account deletion owns it. */
const FOLLOWS_LOCK = sql`hashtext('follows')`;

/**
 * Serialises the changes between two users. Rows are locked in order of id, so opposite requests
 * cannot deadlock. Throws unless they are two different users with handles.
 */
export async function lockUserPair(
    transaction: Executor,
    userId: string,
    otherUserId: string
): Promise<void> {
    if (userId === otherUserId) {
        throw new ApiError('invalid_request', 'userId must not be the id of this account');
    }
    await transaction.execute(sql`select pg_advisory_xact_lock_shared(${FOLLOWS_LOCK})`);
    const rows = await transaction
        .select({ handle: users.handle })
        .from(users)
        .where(inArray(users.id, [userId, otherUserId]))
        .orderBy(users.id)
        .for('no key update');
    if (rows.filter(({ handle }) => handle !== null).length < 2) {
        throw new ApiError('not_found', `no user has id ${otherUserId}`);
    }
}

/** Waits for the writes of follows and blocks in progress, and holds back new ones. */
export async function lockAllFollows(transaction: Executor): Promise<void> {
    await transaction.execute(sql`select pg_advisory_xact_lock(${FOLLOWS_LOCK})`);
}

async function addToFollowCounts(
    transaction: Executor,
    followerId: string,
    followeeId: string,
    difference: 1 | -1
): Promise<void> {
    await transaction
        .update(users)
        .set({ followingCount: sql`${users.followingCount} + ${difference}` })
        .where(eq(users.id, followerId));
    await transaction
        .update(users)
        .set({ followerCount: sql`${users.followerCount} + ${difference}` })
        .where(eq(users.id, followeeId));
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
    await addToFollowCounts(transaction, followerId, followeeId, 1);
    return true;
}

/** Returns false when there is no such follow. The caller holds `lockUserPair`. */
export async function deleteFollow(
    transaction: Executor,
    followerId: string,
    followeeId: string
): Promise<boolean> {
    const { rowCount } = await transaction
        .delete(follows)
        .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
    if (rowCount === 0) return false;
    await addToFollowCounts(transaction, followerId, followeeId, -1);
    return true;
}

/**
 * Subtracts the follows of `userId`, whose row is about to be deleted, from other users' counts.
 * The caller holds `lockAllFollows`.
 */
export async function subtractFollowsOfUser(transaction: Executor, userId: string): Promise<void> {
    const followeeIds = transaction
        .select({ id: follows.followeeId })
        .from(follows)
        .where(eq(follows.followerId, userId));
    const followerIds = transaction
        .select({ id: follows.followerId })
        .from(follows)
        .where(eq(follows.followeeId, userId));
    await transaction
        .update(users)
        .set({ followerCount: sql`${users.followerCount} - 1` })
        .where(inArray(users.id, followeeIds));
    await transaction
        .update(users)
        .set({ followingCount: sql`${users.followingCount} - 1` })
        .where(inArray(users.id, followerIds));
}
