import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './query-client';

/**
 * Applies `update` to the data of every query whose key starts with `keyPrefix`. A response that is
 * in flight may predate the change, so `update` is applied to it too and must be idempotent.
 */
export function updateQueries<Data>(keyPrefix: QueryKey, update: (data: Data) => Data): void {
    for (const query of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
        function applyUpdate(): void {
            const { isInvalidated, dataUpdatedAt, error, status } = query.state;
            queryClient.setQueryData<Data>(query.queryKey, (data) => data && update(data), {
                // A local edit must not make stale data count as fresh.
                updatedAt: isInvalidated ? 0 : dataUpdatedAt,
            });
            // `setQueryData` clears the error, which would remove the Retry button of a failed page.
            if (error) query.setState({ error, status });
        }

        applyUpdate();
        if (query.state.fetchStatus === 'fetching') query.promise?.then(applyUpdate, () => {});
    }
}

/** Refetches `queryKey`. Invalidation alone would reuse a first request that is still in flight. */
export async function restartQuery(queryKey: QueryKey): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
}
