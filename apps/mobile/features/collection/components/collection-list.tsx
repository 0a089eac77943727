import type { Series } from '@boxling/contract';
import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '@/components/list';
import { refreshCollection, type TrackedSeries } from '@/features/catalogue';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';
import type { Selection } from '@/lib/use-selection';
import { SCREEN_MARGIN } from '@/theme';
import { useGridLayout } from '../hooks/use-grid-layout';
import {
    buildCollectionRows,
    type CollectionRow,
    type CollectionView,
    getRowItems,
    getRowKey,
    SERIES_PAGE_SIZE,
} from '../rules/rows';
import { OddsSheet } from './odds-sheet';
import { SeriesCardFooter, SeriesCardHeader, SeriesCardItems } from './series-card';

type CollectionListProps = {
    trackedSeries: readonly TrackedSeries[];
    view: CollectionView;
    selection: Selection;
    header: ReactElement;
    emptyState: ReactElement;
};

export function CollectionList({
    trackedSeries,
    view,
    selection,
    header,
    emptyState,
}: CollectionListProps): ReactElement {
    const { columnCount } = useGridLayout();
    const [expandedSeriesIds, setExpandedSeriesIds] = useState<ReadonlySet<string>>(new Set());
    const [seriesLimit, setSeriesLimit] = useState(SERIES_PAGE_SIZE);
    const [oddsSheet, setOddsSheet] = useState<{ series: Series; isOpen: boolean } | null>(null);
    const refreshProps = usePullToRefresh(refreshCollection);
    const listRef = useRef<FlashListRef<CollectionRow>>(null);
    useScrollToTop(listRef);

    const rows = useMemo(
        () =>
            buildCollectionRows(trackedSeries.slice(0, seriesLimit), {
                view,
                columnCount,
                expandedSeriesIds,
            }),
        [trackedSeries, seriesLimit, view, columnCount, expandedSeriesIds]
    );
    const expandSeries = useCallback(
        (seriesId: string) => setExpandedSeriesIds((seriesIds) => new Set(seriesIds).add(seriesId)),
        []
    );
    const openOdds = useCallback((series: Series) => setOddsSheet({ series, isOpen: true }), []);

    function showNextPage(): void {
        if (seriesLimit < trackedSeries.length) setSeriesLimit(seriesLimit + SERIES_PAGE_SIZE);
    }

    function renderRow({ item: row }: { item: CollectionRow }): ReactElement {
        const { series } = row.tracked;
        if (row.type === 'header') return <SeriesCardHeader series={series} />;
        if (row.type === 'items')
            return (
                <SeriesCardItems items={getRowItems(row, view)} view={view} selection={selection} />
            );
        return (
            <SeriesCardFooter
                series={series}
                hiddenCount={row.hiddenCount}
                hasOdds={row.hasOdds}
                onExpand={expandSeries}
                onOpenOdds={openOdds}
            />
        );
    }

    return (
        <>
            <List
                ref={listRef}
                data={rows}
                keyExtractor={getRowKey}
                getItemType={(row) => row.type}
                renderItem={renderRow}
                onEndReached={showNextPage}
                onEndReachedThreshold={3}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={styles.content}
                ListHeaderComponent={header}
                ListEmptyComponent={emptyState}
                {...refreshProps}
            />
            {oddsSheet && (
                <OddsSheet
                    {...oddsSheet}
                    onClose={() => setOddsSheet({ ...oddsSheet, isOpen: false })}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
});
