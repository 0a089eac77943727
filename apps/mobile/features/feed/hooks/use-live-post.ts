import type { Comment, Post } from '@boxling/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { findListedEntry } from '@/lib/paged-cache';
import { type PagedQuery, usePagedQuery } from '@/lib/use-paged-query';
import { useSocketEvent, useSocketRoom } from '@/lib/use-socket';
import { addCachedComment, loadPost, QUERY_KEYS, refreshComments, refreshPost } from '../cache';
import { orderComments } from '../rules/lists';

type LivePost = {
    post: Post | undefined;
    error: Error | null;
    comments: PagedQuery<Comment>;
    reload: () => void;
};

/** Loads a post and its comments, and keeps both current through the post's socket room. */
export function useLivePost(postId: string): LivePost {
    const { data, error } = useQuery({
        queryKey: QUERY_KEYS.forPost(postId),
        queryFn: ({ signal }) => loadPost(postId, signal),
        staleTime: 0,
    });
    // Signing in resets the cache. Keeping the post keeps the screen, and a typed comment, in place.
    const [post, setPost] = useState(() => findListedEntry<Post>(QUERY_KEYS.postLists, postId));
    if (data && data !== post) setPost(data);

    const comments = usePagedQuery<Comment>({
        queryKey: QUERY_KEYS.forComments(postId),
        url: `/posts/${postId}/comments`,
    });
    const entries = useMemo(() => orderComments(comments.entries), [comments.entries]);

    function reloadPostAndComments(): void {
        refreshPost(postId);
        refreshComments(postId);
    }

    function refreshPostAndComments(): void {
        refreshPost(postId);
        comments.refresh();
    }

    useSocketRoom('post', postId, reloadPostAndComments);
    useSocketEvent('comment:new', (comment) => {
        if (comment.postId === postId) addCachedComment(comment);
    });
    useSocketEvent('post:change', (change) => {
        if (change.postId === postId) reloadPostAndComments();
    });

    return {
        post,
        error,
        comments: { ...comments, entries, refresh: refreshPostAndComments },
        reload: reloadPostAndComments,
    };
}
