import type { Post, PostTag } from '@boxling/contract';
import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { isAnyOf } from '../../database/conditions';
import { posts, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { isNotBlocked } from '../blocks/repository';
import { AUTHOR_COLUMNS, serializeAuthor } from './authors';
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

/** Reads the posts that match `condition`, newest first, in one query. */
export async function selectPosts(
    { database, mediaStorage }: StorageDependencies,
    condition: SQL | undefined
): Promise<Sequenced<Post>[]> {
    const rows = await database
        .select({ post: posts, author: AUTHOR_COLUMNS, photos: PHOTOS_OF_POST, tags: TAGS_OF_POST })
        .from(posts)
        .leftJoin(users, eq(users.id, posts.authorId))
        .where(condition)
        .orderBy(desc(posts.sequence));
    return rows.map(({ post, author, photos, tags }) => ({
        sequence: post.sequence,
        entry: {
            id: post.id,
            ...serializeAuthor(post.isDeleted ? null : author, mediaStorage),
            text: post.text,
            photoUrls: photos.map(({ mediaId }) => mediaStorage.getUrl(mediaId)),
            photoSizes: photos.map(({ width, height }) => ({ width, height })),
            itemIds: tags.map(({ itemId }) => itemId),
            tags: tags.map(({ mediaId, ...tag }) => ({
                ...tag,
                imageUrl: mediaId && mediaStorage.getUrl(mediaId),
            })),
            commentCount: post.commentCount,
            createdAt: post.createdAt.toISOString(),
            deleted: post.isDeleted,
        },
    }));
}

/** Returns the posts of `postIds`, newest first, regardless of blocks. */
export async function findPosts(
    dependencies: StorageDependencies,
    postIds: string[]
): Promise<Post[]> {
    const rows = await selectPosts(dependencies, isAnyOf(posts.id, postIds));
    return rows.map(({ entry }) => entry);
}

/** Matches the post `postId` unless a block hides it from `viewerId`. */
export function isVisiblePost(postId: string, viewerId: string | undefined): SQL | undefined {
    return and(eq(posts.id, postId), isNotBlocked(viewerId, posts.authorId));
}

export function createPostNotFoundError(postId: string): ApiError {
    return new ApiError('not_found', `no post has id ${postId}`);
}

export async function getPost(
    dependencies: StorageDependencies,
    postId: string,
    viewerId: string | undefined
): Promise<Post> {
    const [row] = await selectPosts(dependencies, isVisiblePost(postId, viewerId));
    if (!row) throw createPostNotFoundError(postId);
    return row.entry;
}
