import type { Brand, Series } from '@boxling/contract';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showActionSheet } from '@/components/action-sheet';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { List } from '@/components/list';
import { ListGroup } from '@/components/list-group';
import { Screen } from '@/components/screen';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useBottomInset } from '@/components/use-bottom-inset';
import { usePullToRefresh } from '@/lib/use-pull-to-refresh';
import { useScrollReset } from '@/lib/use-scroll-reset';
import { RADIUS, SCREEN_MARGIN } from '@/theme';
import { BrandLogo } from '../components/brand-logo';
import { SeriesCard } from '../components/browse/series-card';
import { LoadFailure } from '../components/load-failure';
import { SeriesRow } from '../components/series-row';
import { useBrand } from '../hooks/use-catalogue';
import { useCompleteSeriesCount, useSortedSeries } from '../hooks/use-progress';
import { type LoadStatus, useBrandSeries } from '../hooks/use-resources';
import { SERIES_SORT_ORDERS, type SeriesSortOrder } from '../rules/series-order';

const LOGO_SIZE = 60;

export function BrandScreen({ route }: StaticScreenProps<{ brandId: string }>): ReactElement {
    const { t } = useTranslation('catalogue');
    const brand = useBrand(route.params.brandId);
    const { data, status, refresh } = useBrandSeries(route.params.brandId);
    const [sortOrder, setSortOrder] = useState<SeriesSortOrder>('newest');
    const [isHeadingHidden, setIsHeadingHidden] = useState(false);
    const seriesList = useSortedSeries(data, sortOrder);
    const refreshProps = usePullToRefresh(refresh);
    const listRef = useScrollReset<Series>(sortOrder);
    const paddingBottom = useBottomInset();

    function showSortMenu(): void {
        showActionSheet({
            title: t('sort.title'),
            actions: SERIES_SORT_ORDERS.map((order) => ({
                label: t(`sort.${order}`),
                isSelected: order === sortOrder,
                onPress: () => setSortOrder(order),
            })),
        });
    }

    return (
        <Screen>
            <Header title={isHeadingHidden ? brand?.name : undefined}>
                {seriesList.length > 1 && (
                    <IconButton
                        icon="swap-vertical"
                        label={t('sort.title')}
                        onPress={showSortMenu}
                    />
                )}
            </Header>
            <List
                ref={listRef}
                data={seriesList}
                keyExtractor={(series) => series.id}
                getItemType={(series) => (series.coverUrl ? 'card' : 'row')}
                maintainVisibleContentPosition={{ disabled: true }}
                onScroll={(event) =>
                    setIsHeadingHidden(event.nativeEvent.contentOffset.y > LOGO_SIZE)
                }
                contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
                ListHeaderComponent={brand && <BrandHeading brand={brand} />}
                ListEmptyComponent={<EmptySeriesList status={status} onRetry={refresh} />}
                renderItem={({ item: series }) => <SeriesEntry series={series} />}
                {...refreshProps}
            />
        </Screen>
    );
}

function BrandHeading({ brand }: { brand: Brand }): ReactElement {
    const { t } = useTranslation('catalogue');
    const completeCount = useCompleteSeriesCount(brand.id);
    return (
        <View style={styles.heading}>
            <BrandLogo brand={brand} size={LOGO_SIZE} />
            <View style={styles.names}>
                <Text role="heading" variant="largeTitle" isCompact>
                    {brand.name}
                </Text>
                <Text variant="footnote" color="mutedForeground">
                    {t('seriesCount', { count: brand.seriesCount })}
                    {completeCount > 0 && ` · ${t('completeCount', { count: completeCount })}`}
                </Text>
            </View>
        </View>
    );
}

/** A series without a cover takes a compact row, so that a long text-only list stays scannable. */
function SeriesEntry({ series }: { series: Series }): ReactElement {
    const navigation = useNavigation();
    if (series.coverUrl) return <SeriesCard series={series} isLarge style={styles.entry} />;
    return (
        <ListGroup style={styles.entry}>
            <SeriesRow
                series={series}
                detail={series.releaseYear?.toString()}
                onPress={() => navigation.navigate('Series', { seriesId: series.id })}
            />
        </ListGroup>
    );
}

function EmptySeriesList({
    status,
    onRetry,
}: {
    status: LoadStatus;
    onRetry: () => void;
}): ReactElement {
    const { t } = useTranslation('catalogue');
    if (status === 'loading') {
        return (
            <SkeletonGroup>
                <Skeleton height={246} radius={RADIUS.card} style={styles.entry} />
                <Skeleton height={246} radius={RADIUS.card} />
            </SkeletonGroup>
        );
    }
    if (status !== 'ready') return <LoadFailure status={status} onRetry={onRetry} isInline />;
    return <EmptyState title={t('emptyBrand.title')} message={t('emptyBrand.message')} isInline />;
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 14,
        paddingTop: 4,
        paddingBottom: 16,
    },
    names: { flex: 1 },
    entry: { marginBottom: 12 },
});
