import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '@/components/header';
import { List } from '@/components/list';
import { Screen } from '@/components/screen';
import { useBottomInset } from '@/components/use-bottom-inset';
import { useIsLargeText } from '@/components/use-is-large-text';
import { useCurrentUser } from '@/features/auth';
import { useOwnershipSelector } from '@/features/ownership';
import { useSelection } from '@/lib/use-selection';
import { SCREEN_MARGIN } from '@/theme';
import { EmptyGrid } from '../components/series/empty-grid';
import { ItemTile, TILE_MARGIN } from '../components/series/item-tile';
import { SelectionBar } from '../components/series/selection-bar';
import { SeriesActions } from '../components/series/series-actions';
import { SeriesMenuButton } from '../components/series/series-menu-button';
import { SeriesSummary } from '../components/series/series-summary';
import { SeriesTopBar } from '../components/series/series-top-bar';
import { useSeries } from '../hooks/use-catalogue';
import { useFilteredItems } from '../hooks/use-progress';
import { useSeriesItems } from '../hooks/use-resources';
import type { ItemFilter } from '../rules/progress';

const GRID_PADDING = SCREEN_MARGIN - TILE_MARGIN;
const COVER_ASPECT_RATIO = 1.9;
const PLACEHOLDER_COVER_HEIGHT = 130;

export function SeriesScreen({ route }: StaticScreenProps<{ seriesId: string }>): ReactElement {
    const { seriesId } = route.params;
    const { width } = useWindowDimensions();
    const columnCount = useIsLargeText() ? 2 : 3;
    const topInset = useSafeAreaInsets().top;
    const paddingBottom = useBottomInset() + GRID_PADDING;
    const series = useSeries(seriesId);
    const { data: items, status, refresh } = useSeriesItems(seriesId);
    const isStarted = useOwnershipSelector((records) =>
        items.some((item) => records.get(item.id)?.status === 'owned')
    );
    const [chosenFilter, setFilter] = useState<ItemFilter>('all');
    const filter = useCurrentUser() ? chosenFilter : 'all';
    const filteredItems = useFilteredItems(items, filter);
    const scrollOffset = useSharedValue(0);
    const selection = useSelection();
    const isSelecting = selection.selectedIds !== null;

    if (!series || series.isArchived) {
        return (
            <Screen>
                <Header />
                <EmptyGrid
                    status={status === 'ready' ? 'notFound' : status}
                    filter="all"
                    onRetry={refresh}
                />
            </Screen>
        );
    }

    const coverHeight =
        topInset + (series.coverUrl ? width / COVER_ASPECT_RATIO : PLACEHOLDER_COVER_HEIGHT);
    return (
        <Screen isFullBleed>
            <List
                data={filteredItems}
                numColumns={columnCount}
                keyExtractor={(item) => item.id}
                maintainVisibleContentPosition={{ disabled: true }}
                onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
                contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom }}
                ListHeaderComponentStyle={styles.header}
                ListHeaderComponent={
                    <SeriesSummary series={series} coverHeight={coverHeight}>
                        {items.length > 0 && (
                            <SeriesActions
                                seriesId={seriesId}
                                filter={filter}
                                onChangeFilter={setFilter}
                                isSelecting={isSelecting}
                                onToggleSelecting={
                                    isSelecting
                                        ? selection.endSelection
                                        : () => selection.selectIds([])
                                }
                            />
                        )}
                    </SeriesSummary>
                }
                ListEmptyComponent={<EmptyGrid status={status} filter={filter} onRetry={refresh} />}
                renderItem={({ item }) => (
                    <ItemTile
                        item={item}
                        mutesUnowned={isStarted && filter === 'all'}
                        isSelected={selection.selectedIds?.has(item.id)}
                        onSelect={selection.toggleId}
                    />
                )}
            />
            <SeriesTopBar
                series={series}
                scrollOffset={scrollOffset}
                coverHeight={coverHeight}
                action={<SeriesMenuButton items={items} />}
            />
            {isSelecting && <SelectionBar items={filteredItems} selection={selection} />}
        </Screen>
    );
}

const styles = StyleSheet.create({ header: { marginHorizontal: -GRID_PADDING } });
