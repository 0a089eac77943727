import { LIMITS, type Series } from '@boxling/contract';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { SeriesCover, useSeries, useSeriesItems } from '@/features/catalogue';
import { RADIUS } from '@/theme';
import { EntryHeading } from '../components/catalogue/entry-heading';
import { useSeriesSummary } from '../components/catalogue/entry-list';
import { ItemGrid, ItemGridSkeleton } from '../components/catalogue/item-grid';
import { ResourceView } from '../components/catalogue/resource-view';
import { OfflineNotice } from '../components/offline-notice';
import { useImagePicker } from '../hooks/use-image-picker';

function SeriesHeading({ series }: { series: Series }): ReactElement {
    return (
        <EntryHeading
            image={<SeriesCover series={series} style={styles.cover} />}
            name={series.name}
            summary={useSeriesSummary(series)}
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
                        icon="create-outline"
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
                skeleton={<ItemGridSkeleton />}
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
    action: { flexGrow: 1, flexShrink: 1 },
});
