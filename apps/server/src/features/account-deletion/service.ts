import { eq, sql } from 'drizzle-orm';
import { type Executor, runTransaction } from '../../database/client';
import { lockUsers } from '../../database/lock-users';
import { media, signInCodes, socketAttachments, type UserRow, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { computeSha256 } from '../../hash';
import { deleteFollows, listFollowPeerIds } from '../follows/repository';
import { deleteUnusedMedia } from '../media/service';
import { eraseUserContent } from '../posts/removal';

/** The most users whom one transaction of a deletion locks. */
export const FOLLOW_BATCH_SIZE = 500;

/** Returns true when the user has no follow left. None can be added until the transaction ends. */
async function deleteFollowBatch(transaction: Executor, userId: string): Promise<boolean> {
    const peerIds = await listFollowPeerIds(transaction, userId, FOLLOW_BATCH_SIZE);
    await lockUsers(transaction, [userId, ...peerIds]);
    await deleteFollows(transaction, [userId], peerIds);
    await deleteFollows(transaction, peerIds, [userId]);
    return (await listFollowPeerIds(transaction, userId, 1)).length === 0;
}

/**
 * Foreign keys delete the sessions, ownership and blocks with the user's row, and anonymise
 * the posts, comments and reports.
 */
async function deleteUserRows(transaction: Executor, { id, email }: UserRow): Promise<void> {
    await transaction.delete(users).where(eq(users.id, id));
    await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, computeSha256(email)));
    await transaction
        .delete(socketAttachments)
        .where(sql`position(${Buffer.from(id)} in ${socketAttachments.payload}) > 0`);
}

/**
 * Deletes an account with each of its uploads that no remaining post or catalogue entry shows.
 * Follows go in batches, and the account goes in the transaction of the last batch.
 */
export async function deleteAccount(
    dependencies: StorageDependencies,
    user: UserRow,
    { eraseContent }: { eraseContent: boolean }
): Promise<void> {
    let uploadIds: string[] | undefined;
    while (!uploadIds) {
        uploadIds = await runTransaction(dependencies.database, async (transaction) => {
            const isLastBatch = await deleteFollowBatch(transaction, user.id);
            if (!isLastBatch) return undefined;
            // This lock holds back every new row that would reference the user.
            await transaction.select().from(users).where(eq(users.id, user.id)).for('update');

            const uploads = await transaction
                .select({ id: media.id })
                .from(media)
                .where(eq(media.uploaderId, user.id));
            if (eraseContent) await eraseUserContent(transaction, user.id);
            await deleteUserRows(transaction, user);
            return uploads.map(({ id }) => id);
        });
    }
    await deleteUnusedMedia(dependencies, uploadIds);
}
