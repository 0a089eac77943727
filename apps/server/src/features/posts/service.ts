import type { Post, PostWrite } from '@boxling/contract';
import { and, eq, sql } from 'drizzle-orm';
import { type Executor, getOnlyRow, runTransaction } from '../../database/client';
import { postPhotos, posts, type UserRow } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { deleteUnusedMedia, resolveUploads } from '../media/service';
import { assertCanDelete, lockAuthor } from './authors';
import type { CreationResult } from './idempotency';
import { removePosts } from './removal';
import { createPostNotFoundError, getPost } from './repository';
import { insertTags } from './tags';

type NewPost = PostWrite & { authorId: string; idempotencyKey?: string };

async function insertPost(
    transaction: Executor,
    { photoUrls, itemIds, ...values }: NewPost & { createdAt: Date }
): Promise<{ postId: string; isReplay: boolean }> {
    const { authorId, idempotencyKey } = values;
    await lockAuthor(transaction, authorId);
    // A concurrent request with the same key waits here until the first one commits.
    const [post] = await transaction.insert(posts).values(values).onConflictDoNothing().returning();
    if (!post) {
        const hasSameKey = sql`${posts.idempotencyKey} = ${idempotencyKey}`;
        const rows = await transaction
            .select({ id: posts.id })
            .from(posts)
            .where(and(eq(posts.authorId, authorId), hasSameKey));
        return { postId: getOnlyRow(rows).id, isReplay: true };
    }

    const uploads = await resolveUploads(transaction, photoUrls, authorId);
    await transaction
        .insert(postPhotos)
        .values(uploads.map(({ id }, position) => ({ postId: post.id, position, mediaId: id })));
    await insertTags(transaction, post.sequence, itemIds);
    return { postId: post.id, isReplay: false };
}

export async function createPost(
    dependencies: StorageDependencies,
    newPost: NewPost
): Promise<CreationResult<Post>> {
    const { postId, isReplay } = await runTransaction(dependencies.database, (transaction) =>
        insertPost(transaction, { ...newPost, createdAt: dependencies.clock.now() })
    );
    return { resource: await getPost(dependencies, postId, newPost.authorId), isReplay };
}

export async function deletePost(
    dependencies: StorageDependencies,
    postId: string,
    user: UserRow
): Promise<void> {
    const { database } = dependencies;
    const [post] = await database.select().from(posts).where(eq(posts.id, postId));
    if (!post) throw createPostNotFoundError(postId);
    assertCanDelete(user, post.authorId);
    const mediaIds = await runTransaction(database, (transaction) =>
        removePosts(transaction, [postId])
    );
    await deleteUnusedMedia(dependencies, mediaIds);
}
