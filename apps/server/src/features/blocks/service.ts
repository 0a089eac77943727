import { type Database, runTransaction } from '../../database/client';
import { deleteFollows, lockUserPair } from '../follows/repository';
import { insertBlock } from './repository';

/** Blocks a user, and ends the follows between the two in both directions. */
export function blockUser(database: Database, blockerId: string, blockedId: string): Promise<void> {
    return runTransaction(database, async (transaction) => {
        await lockUserPair(transaction, blockerId, blockedId);
        await insertBlock(transaction, blockerId, blockedId);
        await deleteFollows(transaction, [blockerId], [blockedId]);
        await deleteFollows(transaction, [blockedId], [blockerId]);
    });
}
