import type { Comment, CommentWrite } from '@boxling/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { type Executor, getOnlyRow, runTransaction } from '../../database/client';
import {
    type CommentRow,
    comments,
    type PostRow,
    posts,
    type UserRow,
} from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { isBlockedEitherWay } from '../blocks/repository';
import { assertCanDelete, lockAuthor } from '../posts/authors';
import type { CreationResult } from '../posts/idempotency';
import { removeComments } from '../posts/removal';
import { createPostNotFoundError } from '../posts/repository';
import { serializeComment } from './repository';

type NewComment = CommentWrite & { postId: string; author: UserRow; idempotencyKey?: string };

/** The lock serialises the comments of a post, so that they commit in order of `sequence`. */
async function lockCommentablePost(
    transaction: Executor,
    { postId, author }: NewComment
): Promise<PostRow> {
    const [post] = await transaction
        .select()
        .from(posts)
        .where(and(eq(posts.id, postId), not(posts.isDeleted)))
        .for('no key update');
    if (!post) throw createPostNotFoundError(postId);
    if (post.authorId && (await isBlockedEitherWay(transaction, post.authorId, author.id))) {
        throw new ApiError('blocked', `a block prevents comments on post ${postId}`);
    }
    return post;
}

async function findReplayedComment(
    transaction: Executor,
    { postId, author, idempotencyKey }: NewComment
): Promise<CommentRow | undefined> {
    if (idempotencyKey === undefined) return undefined;
    const [row] = await transaction
        .select()
        .from(comments)
        .where(
            and(
                eq(comments.authorId, author.id),
                eq(comments.postId, postId),
                eq(comments.idempotencyKey, idempotencyKey)
            )
        );
    return row;
}

async function insertComment(
    transaction: Executor,
    { author, ...values }: NewComment,
    createdAt: Date
): Promise<CommentRow> {
    await transaction
        .update(posts)
        .set({ commentCount: sql`${posts.commentCount} + 1` })
        .where(eq(posts.id, values.postId));
    return getOnlyRow(
        await transaction
            .insert(comments)
            .values({ ...values, authorId: author.id, createdAt })
            .returning()
    );
}

export function createComment(
    { database, mediaStorage, clock }: StorageDependencies,
    newComment: NewComment
): Promise<CreationResult<Comment> & { postAuthorId: string | null }> {
    return runTransaction(database, async (transaction) => {
        await lockAuthor(transaction, newComment.author.id);
        const post = await lockCommentablePost(transaction, newComment);
        const replayedRow = await findReplayedComment(transaction, newComment);
        const row = replayedRow ?? (await insertComment(transaction, newComment, clock.now()));
        return {
            resource: serializeComment(row, newComment.author, mediaStorage),
            isReplay: replayedRow !== undefined,
            postAuthorId: post.authorId,
        };
    });
}

/** Returns the id of the comment's post. */
export async function deleteComment(
    { database }: StorageDependencies,
    commentId: string,
    user: UserRow
): Promise<string> {
    const [comment] = await database.select().from(comments).where(eq(comments.id, commentId));
    if (!comment) throw new ApiError('not_found', `no comment has id ${commentId}`);
    assertCanDelete(user, comment.authorId);
    await runTransaction(database, (transaction) => removeComments(transaction, [commentId]));
    return comment.postId;
}
