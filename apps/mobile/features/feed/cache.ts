import type { Comment, FeedTab, Post } from '@boxling/contract';
import type { QueryKey } from '@tanstack/react-query';
import { updatePages } from '@/lib/paged-cache';
import { restartQuery } from '@/lib/query-cache';
import { queryClient } from '@/lib/query-client';
import { fetchPost } from './api';

export const QUERY_KEYS = {
    postLists: ['posts'],
    feeds: ['posts', 'feed'],
    forFeed: (tab: FeedTab): QueryKey => ['posts', 'feed', tab],
    forUserPosts: (userId: string): QueryKey => ['posts', 'user', userId],
    forItemPosts: (itemId: string): QueryKey => ['posts', 'item', itemId],
    forPost: (postId: string): QueryKey => ['post', postId],
    forComments: (postId: string): QueryKey => ['comments', postId],
};

function updateListedPost(post: Post): void {
    updatePages<Post>(QUERY_KEYS.postLists, (posts) =>
        posts.map((listedPost) => (listedPost.id === post.id ? post : listedPost))
    );
}

/** Fetches a post and copies it into every list that shows it. */
export async function loadPost(postId: string, signal: AbortSignal): Promise<Post> {
    const post = await fetchPost(postId, signal);
    updateListedPost(post);
    return post;
}

/** Takes the post, and with it the comment count, from the server. A failure keeps the cache. */
export async function refreshPost(postId: string): Promise<void> {
    const queryKey = QUERY_KEYS.forPost(postId);
    queryClient.cancelQueries({ queryKey });
    // A request that takes the query's signal would be aborted when the post's screen closes.
    const post = await queryClient
        .query({ queryKey, queryFn: () => fetchPost(postId), staleTime: 0 })
        .catch(() => null);
    // A request that a later one replaces resolves to the cached post.
    if (post && queryClient.isFetching({ queryKey }) === 0) updateListedPost(post);
}

export function refreshComments(postId: string): void {
    restartQuery(QUERY_KEYS.forComments(postId));
}

export function invalidateFeeds(): void {
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.feeds });
}

export function addCachedPost(post: Post): void {
    removeCachedPost(post.id);
    updatePages<Post>(QUERY_KEYS.feeds, (posts, pageIndex) =>
        pageIndex === 0 ? [post, ...posts] : posts
    );
    queryClient.invalidateQueries({ queryKey: QUERY_KEYS.postLists });
}

export function removeCachedPost(postId: string): void {
    updatePages<Post>(QUERY_KEYS.postLists, (posts) => posts.filter(({ id }) => id !== postId));
}

export function removeCachedPostsOfAuthor(userId: string): void {
    updatePages<Post>(QUERY_KEYS.postLists, (posts) =>
        posts.filter(({ authorId }) => authorId !== userId)
    );
}

/** The cache can hold a comment twice or on any page; `orderComments` corrects both. */
export function addCachedComment(comment: Comment): void {
    updatePages<Comment>(QUERY_KEYS.forComments(comment.postId), (comments, pageIndex) =>
        pageIndex === 0 ? [...comments, comment] : comments
    );
    refreshPost(comment.postId);
}

export function markCachedCommentDeleted({ id, postId }: Comment): void {
    const placeholder = { authorId: null, author: null, text: '', deleted: true };
    updatePages<Comment>(QUERY_KEYS.forComments(postId), (comments) =>
        comments.map((comment) => (comment.id === id ? { ...comment, ...placeholder } : comment))
    );
    refreshPost(postId);
}
