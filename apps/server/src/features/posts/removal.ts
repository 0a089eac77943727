import { and, count, eq, inArray, not, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { comments, postPhotos, posts, postTags, reports } from '../../database/schema';

/** Every writer locks a post before its comments, and several posts in order of `sequence`. */
async function lockPosts(transaction: Executor, postIds: string[]): Promise<void> {
    await transaction
        .select({ id: posts.id })
        .from(posts)
        .where(isAnyOf(posts.id, postIds))
        .orderBy(posts.sequence)
        .for('no key update');
}

async function resolveReports(transaction: Executor, targetIds: string[]): Promise<void> {
    await transaction
        .update(reports)
        .set({ state: 'resolved' })
        .where(and(isAnyOf(reports.targetId, targetIds), eq(reports.state, 'open')));
}

/**
 * Reduces posts to placeholders and resolves their reports. Returns the ids of the unlinked
 * photos, to pass to `deleteUnusedMedia` after the commit.
 */
export async function removePosts(transaction: Executor, postIds: string[]): Promise<string[]> {
    const isRemovedPost = isAnyOf(posts.id, postIds);
    await lockPosts(transaction, postIds);
    await transaction.update(posts).set({ isDeleted: true, text: '' }).where(isRemovedPost);
    await resolveReports(transaction, postIds);

    const sequences = transaction
        .select({ sequence: posts.sequence })
        .from(posts)
        .where(isRemovedPost);
    await transaction.delete(postTags).where(inArray(postTags.postSequence, sequences));
    const photos = await transaction
        .delete(postPhotos)
        .where(isAnyOf(postPhotos.postId, postIds))
        .returning({ mediaId: postPhotos.mediaId });
    return photos.map(({ mediaId }) => mediaId);
}

/** Reduces comments to placeholders, resolves their reports and corrects the comment counts. */
export async function removeComments(transaction: Executor, commentIds: string[]): Promise<void> {
    const isRemovedComment = isAnyOf(comments.id, commentIds);
    const rows = await transaction
        .selectDistinct({ postId: comments.postId })
        .from(comments)
        .where(isRemovedComment);
    const postIds = rows.map(({ postId }) => postId);
    await lockPosts(transaction, postIds);
    await transaction.update(comments).set({ isDeleted: true, text: '' }).where(isRemovedComment);
    await resolveReports(transaction, commentIds);

    const remainingCount = transaction
        .select({ commentCount: count() })
        .from(comments)
        .where(and(eq(comments.postId, posts.id), not(comments.isDeleted)));
    await transaction
        .update(posts)
        .set({ commentCount: sql`${remainingCount}` })
        .where(isAnyOf(posts.id, postIds));
}

/**
 * Removes all posts and comments of an account whose row the transaction has locked for update.
 * Returns the ids of the unlinked photos, as `removePosts` does.
 */
export async function eraseUserContent(transaction: Executor, userId: string): Promise<string[]> {
    const postRows = await transaction
        .select({ id: posts.id })
        .from(posts)
        .where(eq(posts.authorId, userId));
    const commentRows = await transaction
        .select({ id: comments.id, postId: comments.postId })
        .from(comments)
        .where(eq(comments.authorId, userId));
    const postIds = postRows.map(({ id }) => id);
    const commentIds = commentRows.map(({ id }) => id);

    await lockPosts(transaction, [...postIds, ...commentRows.map(({ postId }) => postId)]);
    await removeComments(transaction, commentIds);
    return removePosts(transaction, postIds);
}
