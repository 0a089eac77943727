import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useItemDetails } from '@/features/catalogue';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus';
import { fetchTradeList } from '../api';
import { TRADE_LIST_KEY } from '../cache';
import { buildTradeSections, type TradeSection } from '../rules/trade-sections';

export type TradeListQuery = {
    /** Undefined until the list has loaded, and for a user who does not show it. */
    sections: TradeSection[] | undefined;
    error: unknown;
    refresh: () => void;
};

export function useTradeList(userId: string, isShown: boolean): TradeListQuery {
    const { data, error, refetch } = useQuery({
        queryKey: [TRADE_LIST_KEY, userId],
        queryFn: ({ signal }) => fetchTradeList(userId, signal),
        enabled: isShown,
    });
    // The matches depend on the viewer's collection, which other screens change.
    useRefetchOnFocus(TRADE_LIST_KEY, userId);

    const tradeList = isShown ? data : undefined;
    const entries = tradeList ? [...tradeList.spares, ...tradeList.wanted] : [];
    const details = useItemDetails(entries.map(({ itemId }) => itemId));
    const sections = useMemo(
        () =>
            tradeList && details.status === 'ready'
                ? buildTradeSections(tradeList, details.data)
                : undefined,
        [tradeList, details.status, details.data]
    );

    function refreshTradeList(): void {
        if (isShown) refetch();
        if (details.error) details.refresh();
    }

    return { sections, error: error ?? details.error, refresh: refreshTradeList };
}
