import type { Page } from '@boxling/contract';
import {
    type InfiniteData,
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

    async function fetchPage(cursor: string | null, signal?: AbortSignal): Promise<Page<Entry>> {
        return (await api.get<Page<Entry>>(url, { params: { ...params, cursor }, signal })).data;
    }

    const { data, status, error, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
        useInfiniteQuery<Page<Entry>, Error, PagedData<Entry>, QueryKey, string | null>({
            queryKey,
            queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
            initialPageParam: null,
            getNextPageParam: (page) => page.nextCursor,
        });

    const refreshMutation = useMutation({
        mutationFn: async () => {
            const page = await fetchPage(null);
            await queryClient.cancelQueries({ queryKey, exact: true });
            queryClient.setQueryData(queryKey, { pages: [page], pageParams: [null] });
        },
        onError: showErrorToast,
    });

    const entries = useMemo(() => data?.pages.flatMap((page) => page.data) ?? [], [data]);
    const availability = hasNextPage ? 'available' : 'none';
    const nextPageStatus = isFetchNextPageError ? 'error' : availability;

    async function loadMore(): Promise<void> {
        if (nextPageStatus !== 'available') return;
        // A call during a refetch of the loaded pages only waits for that refetch.
        const result = await fetchNextPage({ cancelRefetch: false });
        if (result.data?.pages.length === data?.pages.length && !result.isFetchNextPageError) {
            fetchNextPage({ cancelRefetch: false });
        }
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
