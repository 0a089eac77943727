import { type Database, runTransaction } from '../../database/client';
import { ApiError } from '../../http/errors';
import { isBlockedEitherWay } from '../blocks/repository';
import { deleteFollows, insertFollow, lockUserPair } from './repository';

/** Returns false when the follow already exists. */
export function followUser(
    database: Database,
    followerId: string,
    followeeId: string
): Promise<boolean> {
    return runTransaction(database, async (transaction) => {
        await lockUserPair(transaction, followerId, followeeId);
        if (await isBlockedEitherWay(transaction, followerId, followeeId)) {
            throw new ApiError('blocked', `a block prevents following user ${followeeId}`);
        }
        return insertFollow(transaction, followerId, followeeId);
    });
}

/** Returns false when there is no such follow. */
export function unfollowUser(
    database: Database,
    followerId: string,
    followeeId: string
): Promise<boolean> {
    return runTransaction(database, async (transaction) => {
        await lockUserPair(transaction, followerId, followeeId);
        return (await deleteFollows(transaction, [followerId], [followeeId])) > 0;
    });
}
