import { useState } from 'react';

type RefreshProps = { refreshing: boolean; onRefresh: () => void };

/** Returns the list props that show a spinner while `refresh` runs. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshProps {
    const [isRefreshing, setIsRefreshing] = useState(false);
    return {
        refreshing: isRefreshing,
        onRefresh: () => {
            setIsRefreshing(true);
            refresh().finally(() => setIsRefreshing(false));
        },
    };
}
