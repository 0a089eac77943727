import type { Comment, Page } from '@boxling/contract';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../database/conditions';
import { type CommentRow, comments, posts, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { isNotBlocked } from '../blocks/repository';
import type { MediaStorage } from '../media/storage';
import { AUTHOR_COLUMNS, type AuthorRow, serializeAuthor } from '../posts/authors';
import { createSequencePage, parseSequenceCursor, type Sequenced } from '../posts/paging';
import { createPostNotFoundError, isVisiblePost } from '../posts/repository';

export const COMMENT_PAGE_SIZE = 100;

export function serializeComment(
    row: CommentRow,
    author: AuthorRow | null,
    mediaStorage: MediaStorage
): Comment {
    return {
        id: row.id,
        postId: row.postId,
        ...serializeAuthor(row.isDeleted ? null : author, mediaStorage),
        text: row.text,
        createdAt: row.createdAt.toISOString(),
        deleted: row.isDeleted,
    };
}

async function selectComments(
    { database, mediaStorage }: StorageDependencies,
    condition: SQL | undefined,
    rowLimit: number
): Promise<Sequenced<Comment>[]> {
    const rows = await database
        .select({ comment: comments, author: AUTHOR_COLUMNS })
        .from(comments)
        .leftJoin(users, eq(users.id, comments.authorId))
        .where(condition)
        .orderBy(comments.sequence)
        .limit(rowLimit);
    return rows.map(({ comment, author }) => ({
        sequence: comment.sequence,
        entry: serializeComment(comment, author, mediaStorage),
    }));
}

/** Returns the comments of `commentIds`, oldest first, regardless of blocks. */
export async function findComments(
    dependencies: StorageDependencies,
    commentIds: string[]
): Promise<Comment[]> {
    const condition = isAnyOf(comments.id, commentIds);
    const rows = await selectComments(dependencies, condition, commentIds.length);
    return rows.map(({ entry }) => entry);
}

export async function listComments(
    dependencies: StorageDependencies,
    postId: string,
    { viewerId, cursor }: { viewerId: string | undefined; cursor: string | undefined }
): Promise<Page<Comment>> {
    const condition = and(
        eq(comments.postId, postId),
        gt(comments.sequence, parseSequenceCursor(cursor) ?? 0),
        isNotBlocked(viewerId, comments.authorId)
    );
    const postCount = await dependencies.database.$count(posts, isVisiblePost(postId, viewerId));
    if (postCount === 0) throw createPostNotFoundError(postId);
    const rows = await selectComments(dependencies, condition, COMMENT_PAGE_SIZE + 1);
    return createSequencePage(rows, COMMENT_PAGE_SIZE);
}
