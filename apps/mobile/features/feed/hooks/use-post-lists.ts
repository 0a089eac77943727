import type { FeedTab, Post } from '@boxling/contract';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { queryClient } from '@/lib/query-client';
import { type PagedData, type PagedQuery, usePagedQuery } from '@/lib/use-paged-query';
import { QUERY_KEYS } from '../cache';

/** Also refetches a stale feed when its screen regains focus, unless the user has paged on. */
export function useFeedPosts(tab: FeedTab): PagedQuery<Post> {
    useFocusEffect(
        useCallback(() => {
            const queryKey = QUERY_KEYS.forFeed(tab);
            if (queryClient.getQueryData<PagedData<Post>>(queryKey)?.pages.length === 1) {
                queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
            }
        }, [tab])
    );
    return usePagedQuery({ queryKey: QUERY_KEYS.forFeed(tab), url: '/feed', params: { tab } });
}

export function useUserPosts(userId: string): PagedQuery<Post> {
    return usePagedQuery({
        queryKey: QUERY_KEYS.forUserPosts(userId),
        url: `/users/${userId}/posts`,
    });
}

export function useItemPosts(itemId: string): PagedQuery<Post> {
    return usePagedQuery({
        queryKey: QUERY_KEYS.forItemPosts(itemId),
        url: `/items/${itemId}/posts`,
    });
}
