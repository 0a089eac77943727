import { eq, sql } from 'drizzle-orm';
import { type Executor, runTransaction } from '../../database/client';
import { media, signInCodes, socketAttachments, type UserRow, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { computeSha256 } from '../../hash';
import { lockAllFollows, subtractFollowsOfUser } from '../follows/repository';
import { deleteUnusedMedia } from '../media/service';
import { eraseUserContent } from '../posts/removal';

/**
 * Foreign keys delete the sessions, ownership, follows and blocks with the user's row, and
 * anonymise the posts, comments and reports.
 */
async function deleteUserRows(transaction: Executor, { id, email }: UserRow): Promise<void> {
    await transaction.delete(users).where(eq(users.id, id));
    await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, computeSha256(email)));
    await transaction
        .delete(socketAttachments)
        .where(sql`position(${Buffer.from(id)} in ${socketAttachments.payload}) > 0`);
}

/** Deletes an account with each of its uploads that no remaining post or catalogue entry shows. */
export async function deleteAccount(
    dependencies: StorageDependencies,
    user: UserRow,
    { eraseContent }: { eraseContent: boolean }
): Promise<void> {
    const uploadIds = await runTransaction(dependencies.database, async (transaction) => {
        await lockAllFollows(transaction);
        // This lock holds back every new row that would reference the user.
        await transaction.select().from(users).where(eq(users.id, user.id)).for('update');

        await subtractFollowsOfUser(transaction, user.id);
        const uploads = await transaction
            .select({ id: media.id })
            .from(media)
            .where(eq(media.uploaderId, user.id));
        if (eraseContent) await eraseUserContent(transaction, user.id);
        await deleteUserRows(transaction, user);
        return uploads.map(({ id }) => id);
    });
    await deleteUnusedMedia(dependencies, uploadIds);
}
