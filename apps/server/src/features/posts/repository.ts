import type { Post, PostTag } from '@boxling/contract';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../database/conditions';
import { definePreparedQuery, type PlaceholderValues } from '../../database/prepared-query';
import { type PostRow, posts, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { isNotBlocked } from '../blocks/repository';
import type { MediaStorage } from '../media/storage';
import { AUTHOR_COLUMNS, type AuthorRow, serializeAuthor } from './authors';
import type { Sequenced } from './paging';

type PhotoRow = { mediaId: string; width: number; height: number };
type TagRow = Omit<PostTag, 'imageUrl'> & { mediaId: string | null };

const PHOTOS_OF_POST = sql<PhotoRow[]>`(
    select coalesce(json_agg(json_build_object(
        'mediaId', media.id, 'width', media.width, 'height', media.height
    ) order by post_photos.position), '[]')
    from post_photos
    join media on media.id = post_photos.media_id
    where post_photos.post_id = posts.id
)`;

const TAGS_OF_POST = sql<TagRow[]>`(
    select coalesce(json_agg(json_build_object(
        'itemId', items.id, 'name', items.name,
        'seriesName', (select name from series where id = items.series_id),
        'mediaId', (select media_id from item_images where item_id = items.id and position = 0)
    ) order by post_tags.position), '[]')
    from post_tags
    join items on items.id = post_tags.item_id
    where post_tags.post_sequence = posts.sequence
)`;

type PostDetails = Omit<PostRow, 'authorId' | 'idempotencyKey'> & {
    author: AuthorRow | null;
    photos: PhotoRow[];
    tags: TagRow[];
};

function serializePost(row: PostDetails, mediaStorage: MediaStorage): Post {
    const { photos, tags } = row;
    return {
        id: row.id,
        text: row.text,
        photoUrls: photos.map(({ mediaId }) => mediaStorage.getUrl(mediaId)),
        photoSizes: photos.map(({ width, height }) => ({ width, height })),
        itemIds: tags.map(({ itemId }) => itemId),
        tags: tags.map(({ itemId, name, seriesName, mediaId }) => ({
            itemId,
            name,
            seriesName,
            imageUrl: mediaId && mediaStorage.getUrl(mediaId),
        })),
        commentCount: row.commentCount,
        createdAt: row.createdAt.toISOString(),
        deleted: row.isDeleted,
        ...serializeAuthor(row.isDeleted ? null : row.author, mediaStorage),
    };
}

/** Defines one query for the posts that match `condition`, newest first. */
export function definePostQuery(
    name: string,
    condition: SQL | undefined
): (dependencies: StorageDependencies, values: PlaceholderValues) => Promise<Sequenced<Post>[]> {
    const { id, sequence, text, commentCount, isDeleted, createdAt } = posts;
    const columns = { id, sequence, text, commentCount, isDeleted, createdAt };
    const selectRows = definePreparedQuery(name, (executor) =>
        executor
            .select({
                ...columns,
                author: AUTHOR_COLUMNS,
                photos: PHOTOS_OF_POST,
                tags: TAGS_OF_POST,
            })
            .from(posts)
            .leftJoin(users, eq(users.id, posts.authorId))
            .where(condition)
            .orderBy(desc(posts.sequence))
    );
    return async ({ database, mediaStorage }, values) => {
        const rows = await selectRows(database, values);
        return rows.map((row) => ({
            sequence: row.sequence,
            entry: serializePost(row, mediaStorage),
        }));
    };
}

const selectPostsByIds = definePostQuery(
    'posts_by_ids',
    isAnyOf(posts.id, sql.placeholder('postIds'))
);

/** Returns the posts of `postIds`, newest first, regardless of blocks. */
export async function findPosts(
    dependencies: StorageDependencies,
    postIds: string[]
): Promise<Post[]> {
    return (await selectPostsByIds(dependencies, { postIds })).map(({ entry }) => entry);
}

/** Matches the post of the placeholder `postId`, unless a block hides it from the viewer. */
export const IS_VISIBLE_POST = and(
    eq(posts.id, sql.placeholder('postId')),
    isNotBlocked(posts.authorId)
);

const selectVisiblePost = definePostQuery('visible_post', IS_VISIBLE_POST);

export function createPostNotFoundError(postId: string): ApiError {
    return new ApiError('not_found', `no post has id ${postId}`);
}

export async function getPost(
    dependencies: StorageDependencies,
    postId: string,
    viewerId: string | undefined
): Promise<Post> {
    const [row] = await selectVisiblePost(dependencies, { postId, viewerId });
    if (!row) throw createPostNotFoundError(postId);
    return row.entry;
}
