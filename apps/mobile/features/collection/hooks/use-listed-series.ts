import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { sortTrackedSeries, type TrackedSeries } from '@/features/catalogue';
import { onItemsAcquired } from '@/features/ownership';
import { type CollectionView, countViewItems, getSegment } from '../rules/rows';
import { useSortOrder } from '../store';

type PinnedOrder = { listKey: string; indexById: ReadonlyMap<string, number> };

/**
 * Returns the series that `view` lists, in the chosen sort order. Marking an item owned pins the
 * order until the user leaves the list, so that the tapped card does not move out of sight.
 */
export function useListedSeries(
    trackedSeries: readonly TrackedSeries[],
    view: CollectionView
): readonly TrackedSeries[] {
    const sortOrder = useSortOrder(getSegment(view));
    const isFocused = useIsFocused();
    const listKey = `${view}/${sortOrder}/${isFocused}`;
    const [pinnedOrder, setPinnedOrder] = useState<PinnedOrder | null>(null);
    if (pinnedOrder && pinnedOrder.listKey !== listKey) setPinnedOrder(null);

    const listedSeries = useMemo(() => {
        const seriesWithItems = trackedSeries.filter(
            (tracked) => countViewItems(tracked, view) > 0
        );
        if (!pinnedOrder) return sortTrackedSeries(seriesWithItems, sortOrder);
        const { indexById } = pinnedOrder;
        const getIndex = ({ series }: TrackedSeries): number =>
            indexById.get(series.id) ?? indexById.size;
        return seriesWithItems.sort((left, right) => getIndex(left) - getIndex(right));
    }, [trackedSeries, view, sortOrder, pinnedOrder]);

    useEffect(() => {
        if (pinnedOrder) return;
        return onItemsAcquired(() => {
            const indexById = new Map(listedSeries.map(({ series }, index) => [series.id, index]));
            setPinnedOrder({ listKey, indexById });
        });
    }, [pinnedOrder, listedSeries, listKey]);

    return listedSeries;
}
