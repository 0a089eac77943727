import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';
import type { PagedData } from './use-paged-query';

/** Applies `update` to every loaded page of the lists whose key starts with `keyPrefix`. */
export function updatePages<Entry>(
    keyPrefix: QueryKey,
    update: (entries: Entry[], pageIndex: number) => Entry[]
): void {
    for (const { queryKey, state } of queryClient
        .getQueryCache()
        .findAll({ queryKey: keyPrefix })) {
        queryClient.setQueryData<PagedData<Entry>>(
            queryKey,
            (list) =>
                list && {
                    ...list,
                    pages: list.pages.map((page, index) => ({
                        ...page,
                        data: update(page.data, index),
                    })),
                },
            // A local edit must not make a stale list count as fresh.
            { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt }
        );
    }
}

/** Returns the entry with `id` from any loaded list whose key starts with `keyPrefix`. */
export function findListedEntry<Entry extends { id: string }>(
    keyPrefix: QueryKey,
    id: string
): Entry | undefined {
    return queryClient
        .getQueriesData<PagedData<Entry>>({ queryKey: keyPrefix })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap((page) => page.data)
        .find((entry) => entry.id === id);
}
