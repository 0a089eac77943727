import type { Page, Post } from '@boxling/contract';
import { type SQL, sql } from 'drizzle-orm';
import { posts } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { isNotBlocked, VIEWER_ID } from '../blocks/repository';
import { createSequencePage, parseSequenceCursor } from './paging';
import { definePostQuery } from './repository';

export const POST_PAGE_SIZE = 24;
/** A literal, because PostgreSQL would plan each execution anew for a parameter. */
const ROW_LIMIT = sql.raw(String(POST_PAGE_SIZE + 1));
/** The exclusive upper bound of the sequences on the page. */
const SEQUENCE_BOUND = sql.placeholder('sequenceBound');

/** A feed shows the placeholder of a deleted post to everyone but its author. */
const IS_LISTED_IN_FEED = sql`(is_deleted and author_id = ${VIEWER_ID}) is not true`;

type PageOptions = { viewerId: string | undefined; cursor: string | undefined };

/** `sequenceQuery` selects the sequences of a page. `Ids` holds its further placeholders. */
function definePostList<Ids = unknown>(
    name: string,
    sequenceQuery: SQL
): (dependencies: StorageDependencies, options: PageOptions & Ids) => Promise<Page<Post>> {
    const selectPosts = definePostQuery(
        name,
        sql`${posts.sequence} = any(array(${sequenceQuery}))`
    );
    return async (dependencies, options) => {
        const sequenceBound = parseSequenceCursor(options.cursor) ?? Number.MAX_SAFE_INTEGER;
        const rows = await selectPosts(dependencies, { ...options, sequenceBound });
        return createSequencePage(rows, POST_PAGE_SIZE);
    };
}

function selectMatchingSequences(condition: SQL): SQL {
    return sql`
        select sequence from posts
        where ${condition} and sequence < ${SEQUENCE_BOUND} and ${isNotBlocked(posts.authorId)}
        order by sequence desc limit ${ROW_LIMIT}`;
}

export const listLatestPosts = definePostList(
    'latest_posts',
    selectMatchingSequences(IS_LISTED_IN_FEED)
);

export const listUserPosts = definePostList<{ authorId: string }>(
    'user_posts',
    selectMatchingSequences(sql`author_id = ${sql.placeholder('authorId')} and not is_deleted`)
);

export const listItemPosts = definePostList<{ itemId: string }>(
    'item_posts',
    sql`
        select post_sequence from post_tags join posts on posts.sequence = post_sequence
        where item_id = ${sql.placeholder('itemId')} and post_sequence < ${SEQUENCE_BOUND}
            and ${isNotBlocked(posts.authorId)}
        order by post_sequence desc limit ${ROW_LIMIT}`
);

function selectNewest(column: SQL, authorIds: SQL, postsPerAuthor: SQL): SQL {
    return sql`
        select ${column} from (${authorIds}) as authors (id)
        cross join lateral (
            select author_id, sequence from posts
            where author_id = authors.id and sequence < ${SEQUENCE_BOUND} and ${IS_LISTED_IN_FEED}
            order by sequence desc limit ${postsPerAuthor}
        ) as newest
        order by sequence desc limit ${ROW_LIMIT}`;
}

const FOLLOWED_AUTHOR_IDS = sql`
    select followee_id from follows where follower_id = ${VIEWER_ID}
    union all select ${VIEWER_ID}::uuid`;

/**
 * Lists the posts of the viewer and of those whom the viewer follows. A page can hold only the
 * `ROW_LIMIT` authors who posted last, so the query reads one index entry of every author and more
 * only of those. It needs no block filter, because a block ends follows.
 */
export const listFollowingPosts = definePostList(
    'following_posts',
    selectNewest(
        sql`sequence`,
        selectNewest(sql`author_id`, FOLLOWED_AUTHOR_IDS, sql`1`),
        ROW_LIMIT
    )
);
