import type { Page, Post } from '@boxling/contract';
import { and, desc, eq, inArray, lt, not, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { posts, postTags } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { isNotBlocked } from '../blocks/repository';
import { createSequencePage, parseSequenceCursor } from './paging';
import { selectPosts } from './repository';

export const POST_PAGE_SIZE = 24;
const ROW_LIMIT = POST_PAGE_SIZE + 1;

type ListOptions = { viewerId: string | undefined; cursor: string | undefined };

/** Returns the exclusive upper bound of the sequences on the page of `cursor`. */
function getSequenceBound(cursor: string | undefined): number {
    return parseSequenceCursor(cursor) ?? Number.MAX_SAFE_INTEGER;
}

/** A feed shows the placeholder of a deleted post to everyone but its author. */
function isListedInFeed(viewerId: string | undefined): SQL | undefined {
    if (viewerId === undefined) return undefined;
    return sql`(not ${posts.isDeleted} or ${posts.authorId} is distinct from ${viewerId})`;
}

async function readPage(
    dependencies: StorageDependencies,
    sequenceQuery: SQLWrapper
): Promise<Page<Post>> {
    const rows = await selectPosts(dependencies, inArray(posts.sequence, sequenceQuery));
    return createSequencePage(rows, POST_PAGE_SIZE);
}

function listMatchingPosts(
    dependencies: StorageDependencies,
    condition: SQL | undefined,
    { viewerId, cursor }: ListOptions
): Promise<Page<Post>> {
    const isOnPage = lt(posts.sequence, getSequenceBound(cursor));
    const sequenceQuery = dependencies.database
        .select({ sequence: posts.sequence })
        .from(posts)
        .where(and(condition, isOnPage, isNotBlocked(viewerId, posts.authorId)))
        .orderBy(desc(posts.sequence))
        .limit(ROW_LIMIT);
    return readPage(dependencies, sequenceQuery);
}

export function listLatestPosts(
    dependencies: StorageDependencies,
    options: ListOptions
): Promise<Page<Post>> {
    return listMatchingPosts(dependencies, isListedInFeed(options.viewerId), options);
}

export function listUserPosts(
    dependencies: StorageDependencies,
    authorId: string,
    options: ListOptions
): Promise<Page<Post>> {
    const condition = and(eq(posts.authorId, authorId), not(posts.isDeleted));
    return listMatchingPosts(dependencies, condition, options);
}

/**
 * Lists the posts of the viewer and of those whom the viewer follows. A page can hold only the
 * `ROW_LIMIT` authors who posted last, so the query reads one index entry of every author and more
 * only of those. It needs no block filter, because a block ends follows.
 */
export function listFollowingPosts(
    dependencies: StorageDependencies,
    viewerId: string,
    cursor: string | undefined
): Promise<Page<Post>> {
    const isListed = and(lt(posts.sequence, getSequenceBound(cursor)), isListedInFeed(viewerId));
    const selectNewest = (column: SQL, authorIds: SQL, postsPerAuthor: number): SQL => sql`(
        select ${column} from ${authorIds} as authors (id)
        cross join lateral (
            select author_id, sequence from posts
            where author_id = authors.id and ${isListed}
            order by sequence desc limit ${postsPerAuthor}
        ) as newest
        order by sequence desc limit ${ROW_LIMIT}
    )`;

    const allAuthorIds = sql`(
        select followee_id from follows where follower_id = ${viewerId}
        union all select ${viewerId}::uuid
    )`;
    const pageAuthorIds = selectNewest(sql`author_id`, allAuthorIds, 1);
    return readPage(dependencies, selectNewest(sql`sequence`, pageAuthorIds, ROW_LIMIT));
}

export function listItemPosts(
    dependencies: StorageDependencies,
    itemId: string,
    { viewerId, cursor }: ListOptions
): Promise<Page<Post>> {
    const isOnPage = lt(postTags.postSequence, getSequenceBound(cursor));
    const sequenceQuery = dependencies.database
        .select({ sequence: postTags.postSequence })
        .from(postTags)
        .innerJoin(posts, eq(posts.sequence, postTags.postSequence))
        .where(and(eq(postTags.itemId, itemId), isOnPage, isNotBlocked(viewerId, posts.authorId)))
        .orderBy(desc(postTags.postSequence))
        .limit(ROW_LIMIT);
    return readPage(dependencies, sequenceQuery);
}
