import type { Item, Series } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { CompletionBadge, ProgressSummary, useBrand } from '@/features/catalogue';
import type { Selection } from '@/lib/use-selection';
import { createThemedStyles, RADIUS } from '@/theme';
import { CARD_PADDING, TILE_GAP, useGridLayout } from '../hooks/use-grid-layout';
import type { CollectionView } from '../rules/rows';
import { CollectionTile } from './collection-tile';
import { OddsButton } from './odds-button';

export const SeriesCardHeader = memo(function SeriesCardHeader({
    series,
}: {
    series: Series;
}): ReactElement {
    const { t } = useTranslation('collection');
    const navigation = useNavigation();
    const styles = useStyles();
    const brand = useBrand(series.brandId);

    if (series.isArchived) {
        return (
            <View style={[styles.card, styles.top, styles.header]}>
                <Text variant="headline" numberOfLines={3}>
                    {series.name}
                </Text>
                <Text variant="footnote" color="mutedForeground">
                    {t('archivedSeries')}
                </Text>
            </View>
        );
    }
    return (
        <View style={[styles.card, styles.top]}>
            <Touchable
                onPress={() => navigation.navigate('Series', { seriesId: series.id })}
                style={styles.header}
            >
                <ProgressSummary series={series} detail={brand?.name} isLarge />
                <CompletionBadge seriesId={series.id} style={styles.completionBadge} />
            </Touchable>
        </View>
    );
});

type SeriesCardItemsProps = { items: readonly Item[]; view: CollectionView; selection: Selection };

export function SeriesCardItems({ items, view, selection }: SeriesCardItemsProps): ReactElement {
    const styles = useStyles();
    const { tileWidth } = useGridLayout();
    // Keyed by column, so that a recycled row updates its tiles in place of mounting new ones.
    const cells = items.map((item, column) => ({ item, column }));
    return (
        <View style={[styles.card, styles.items]}>
            {cells.map(({ item, column }) => (
                <CollectionTile
                    key={column}
                    item={item}
                    view={view}
                    width={tileWidth}
                    isSelected={selection.selectedIds?.has(item.id)}
                    onSelect={selection.toggleId}
                />
            ))}
        </View>
    );
}

type SeriesCardFooterProps = {
    series: Series;
    hiddenCount: number;
    hasOdds: boolean;
    onExpand: (seriesId: string) => void;
    onOpenOdds: (series: Series) => void;
};

export const SeriesCardFooter = memo(function SeriesCardFooter({
    series,
    hiddenCount,
    hasOdds,
    onExpand,
    onOpenOdds,
}: SeriesCardFooterProps): ReactElement {
    const { t } = useTranslation('catalogue');
    const styles = useStyles();
    return (
        <View style={[styles.card, styles.bottom]}>
            {hiddenCount > 0 && (
                <Button
                    variant="link"
                    size="small"
                    label={t('showMore', { count: hiddenCount })}
                    onPress={() => onExpand(series.id)}
                />
            )}
            {hasOdds && <OddsButton seriesId={series.id} onPress={() => onOpenOdds(series)} />}
        </View>
    );
});

const useStyles = createThemedStyles((colors) => ({
    card: { paddingHorizontal: CARD_PADDING, backgroundColor: colors.card },
    top: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    header: { paddingTop: CARD_PADDING, paddingBottom: 4 },
    completionBadge: { alignSelf: 'flex-start', marginTop: 10 },
    items: { flexDirection: 'row', gap: TILE_GAP, paddingTop: 8, paddingBottom: 2 },
    bottom: {
        minHeight: RADIUS.card,
        marginBottom: 12,
        paddingTop: 4,
        paddingBottom: 10,
        borderBottomLeftRadius: RADIUS.card,
        borderBottomRightRadius: RADIUS.card,
    },
}));
