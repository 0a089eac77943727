import type { Page } from '@boxling/contract';
import {
    CancelledError,
    type InfiniteData,
    infiniteQueryOptions,
    type QueryKey,
    useInfiniteQuery,
    useMutation,
    useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { showErrorToast } from '@/components/toast';
import { api } from './api';

/** What the query cache holds under the key of a paged query. */
export type PagedData<Entry> = InfiniteData<Page<Entry>, string | null>;

type PagedQueryOptions = {
    queryKey: QueryKey;
    /** Path of an API call that returns `{ data, nextCursor }`. */
    url: string;
    params?: Record<string, string>;
};

export type PagedQuery<Entry> = {
    entries: Entry[];
    /** State of the first page; it stays `success` when a later request fails. */
    status: 'pending' | 'error' | 'success';
    error: Error | null;
    nextPageStatus: 'none' | 'available' | 'error';
    isRefreshing: boolean;
    /** For `onEndReached`. It does not repeat a request that has failed. */
    loadMore: () => void;
    /** For pull to refresh. It replaces all pages by the first, or keeps them and shows a toast. */
    refresh: () => void;
    /** Repeats the request that has failed. */
    retry: () => void;
};

export function usePagedQuery<Entry>({
    queryKey,
    url,
    params,
}: PagedQueryOptions): PagedQuery<Entry> {
    const queryClient = useQueryClient();

    const options = infiniteQueryOptions<
        Page<Entry>,
        Error,
        PagedData<Entry>,
        QueryKey,
        string | null
    >({
        queryKey,
        queryFn: async ({ pageParam: cursor, signal }) =>
            (await api.get<Page<Entry>>(url, { params: { ...params, cursor }, signal })).data,
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
    });
    const { data, status, error, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
        useInfiniteQuery(options);

    const refreshMutation = useMutation({
        // The query makes the request, so that a cache update or reset applies to it too.
        mutationFn: () => {
            queryClient.cancelQueries({ queryKey, exact: true });
            return queryClient.infiniteQuery({ ...options, pages: 1, staleTime: 0 });
        },
        onError: (refreshError) => {
            if (!(refreshError instanceof CancelledError)) showErrorToast(refreshError);
        },
    });

    const entries = useMemo(() => data?.pages.flatMap((page) => page.data) ?? [], [data]);
    const availability = hasNextPage ? 'available' : 'none';
    const nextPageStatus = isFetchNextPageError ? 'error' : availability;

    async function loadMore(): Promise<void> {
        if (nextPageStatus !== 'available') return;
        const result = await fetchNextPage({ cancelRefetch: false });
        // A refetch of the loaded pages replaces the request, and `onEndReached` does not repeat it.
        const isReplaced =
            result.data?.pages.length === data?.pages.length && !result.isFetchNextPageError;
        if (isReplaced && result.hasNextPage) await loadMore();
    }

    return {
        entries,
        status: data ? 'success' : status,
        error,
        nextPageStatus,
        isRefreshing: refreshMutation.isPending,
        loadMore,
        refresh: () => refreshMutation.mutate(),
        retry: () => (isFetchNextPageError ? fetchNextPage() : refetch()),
    };
}
