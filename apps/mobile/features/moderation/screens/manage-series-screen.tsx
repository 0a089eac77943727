import { type Item, LIMITS, type Series } from '@boxling/contract';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SeriesCover, useSeries, useSeriesItems } from '@/features/catalogue';
import { RADIUS, SCREEN_MARGIN } from '@/theme';
import { EntryHeading } from '../components/catalogue/entry-heading';
import { useSeriesSummary } from '../components/catalogue/entry-list';
import { ItemTile, TILE_COLUMN_COUNT, TILE_GAP } from '../components/catalogue/item-tile';
import { ResourceView } from '../components/catalogue/resource-view';
import { OfflineNotice } from '../components/offline-notice';
import { useImagePicker } from '../hooks/use-image-picker';
import { useOpenEntry } from '../hooks/use-open-entry';

function SeriesHeading({ series }: { series: Series }): ReactElement {
    return (
        <EntryHeading
            image={<SeriesCover series={series} style={styles.cover} />}
            name={series.name}
            summary={useSeriesSummary(series)}
        />
    );
}

function ItemGrid({ items }: { items: readonly Item[] }): ReactElement {
    const openEntry = useOpenEntry();
    return (
        <FlashList
            data={items}
            keyExtractor={({ id }) => id}
            numColumns={TILE_COLUMN_COUNT}
            renderItem={({ item, index }) => (
                <View style={styles.cell}>
                    <ItemTile item={item} index={index} onPress={() => openEntry(item)} />
                </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.grid}
        />
    );
}

export function ManageSeriesScreen({
    route,
}: StaticScreenProps<{ seriesId: string }>): ReactElement {
    const { seriesId } = route.params;
    const { t } = useTranslation('moderation');
    const navigation = useNavigation();
    const series = useSeries(seriesId);
    const items = useSeriesItems(seriesId);
    const { pickPhotos } = useImagePicker((images) =>
        navigation.navigate('AddItems', { seriesId, images })
    );

    return (
        <Screen>
            <Header>
                {items.data.length > 1 && (
                    <IconButton
                        icon="swap-vertical"
                        label={t('order.title')}
                        onPress={() => navigation.navigate('ReorderItems', { seriesId })}
                    />
                )}
                {series && (
                    <Button
                        size="small"
                        variant="card"
                        icon="pencil"
                        label={t('series.edit')}
                        onPress={() =>
                            navigation.navigate('EditSeries', { brandId: series.brandId, series })
                        }
                    />
                )}
            </Header>
            {series && <SeriesHeading series={series} />}
            <OfflineNotice />
            <ResourceView
                resource={items}
                emptyState={
                    <EmptyState
                        icon="images-outline"
                        title={t('item.emptyTitle')}
                        message={t('item.emptyMessage', { max: LIMITS.newItemCount })}
                    />
                }
            >
                <ItemGrid items={items.data} />
            </ResourceView>
            <BottomBar>
                <Button
                    icon="images-outline"
                    label={t('item.addFromPhotos')}
                    onPress={() => pickPhotos(LIMITS.newItemCount)}
                    style={styles.action}
                />
                <Button
                    variant="secondary"
                    label={t('item.addOne')}
                    onPress={() => navigation.navigate('EditItem', { seriesId })}
                    style={styles.action}
                />
            </BottomBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    cover: { width: 96, height: 64, borderRadius: RADIUS.field },
    grid: { paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2, paddingBottom: TILE_GAP },
    cell: { flex: 1, paddingHorizontal: TILE_GAP / 2, paddingBottom: TILE_GAP },
    action: { flexGrow: 1, flexShrink: 1 },
});
