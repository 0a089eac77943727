import type { Comment, Page } from '@boxling/contract';
import { and, eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../database/conditions';
import { definePreparedQuery, type PlaceholderValues } from '../../database/prepared-query';
import { type CommentRow, comments, posts, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { isNotBlocked } from '../blocks/repository';
import type { MediaStorage } from '../media/storage';
import { AUTHOR_COLUMNS, type AuthorRow, serializeAuthor } from '../posts/authors';
import { createSequencePage, parseSequenceCursor, type Sequenced } from '../posts/paging';
import { createPostNotFoundError, IS_VISIBLE_POST } from '../posts/repository';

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

/** Defines a query for at most `rowLimit` of the comments that match `condition`, oldest first. */
function defineCommentQuery(
    name: string,
    condition: SQL | undefined
): (
    dependencies: StorageDependencies,
    values: PlaceholderValues & { rowLimit: number }
) => Promise<Sequenced<Comment>[]> {
    const selectRows = definePreparedQuery(name, (executor) =>
        executor
            .select({ ...getTableColumns(comments), author: AUTHOR_COLUMNS })
            .from(comments)
            .leftJoin(users, eq(users.id, comments.authorId))
            .where(condition)
            .orderBy(comments.sequence)
            .limit(sql.placeholder('rowLimit'))
    );
    return async ({ database, mediaStorage }, values) => {
        const rows = await selectRows(database, values);
        return rows.map((row) => ({
            sequence: row.sequence,
            entry: serializeComment(row, row.author, mediaStorage),
        }));
    };
}

const selectCommentsByIds = defineCommentQuery(
    'comments_by_ids',
    isAnyOf(comments.id, sql.placeholder('commentIds'))
);

/** Returns the comments of `commentIds`, oldest first, regardless of blocks. */
export async function findComments(
    dependencies: StorageDependencies,
    commentIds: string[]
): Promise<Comment[]> {
    const rows = await selectCommentsByIds(dependencies, {
        commentIds,
        rowLimit: commentIds.length,
    });
    return rows.map(({ entry }) => entry);
}

const selectVisiblePostId = definePreparedQuery('visible_post_id', (executor) =>
    executor.select({ id: posts.id }).from(posts).where(IS_VISIBLE_POST)
);

const selectPostComments = defineCommentQuery(
    'post_comments',
    and(
        eq(comments.postId, sql.placeholder('postId')),
        gt(comments.sequence, sql.placeholder('sequence')),
        isNotBlocked(comments.authorId)
    )
);

export async function listComments(
    dependencies: StorageDependencies,
    postId: string,
    { viewerId, cursor }: { viewerId: string | undefined; cursor: string | undefined }
): Promise<Page<Comment>> {
    const sequence = parseSequenceCursor(cursor) ?? 0;
    const values = { postId, viewerId, sequence, rowLimit: COMMENT_PAGE_SIZE + 1 };
    const [post] = await selectVisiblePostId(dependencies.database, values);
    if (!post) throw createPostNotFoundError(postId);
    return createSequencePage(await selectPostComments(dependencies, values), COMMENT_PAGE_SIZE);
}
