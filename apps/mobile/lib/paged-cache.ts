import type { QueryKey } from '@tanstack/react-query';
import { updateQueries } from './query-cache';
import { queryClient } from './query-client';
import type { PagedData } from './use-paged-query';

/** `updateQueries` for every loaded page of the lists whose key starts with `keyPrefix`. */
export function updatePages<Entry>(
    keyPrefix: QueryKey,
    update: (entries: Entry[], pageIndex: number) => Entry[]
): void {
    updateQueries<PagedData<Entry>>(keyPrefix, (list) => ({
        ...list,
        pages: list.pages.map((page, index) => ({ ...page, data: update(page.data, index) })),
    }));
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
