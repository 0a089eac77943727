import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Chip } from '@/components/chip';
import { Text } from '@/components/text';
import type { CollectionTotals } from '@/features/catalogue';
import type { Selection } from '@/lib/use-selection';
import { type CollectionView, getSegment } from '../rules/rows';
import { CollectionNotices } from './collection-notices';
import { SortButton } from './sort-button';
import { TotalsCard } from './totals-card';

type ListHeaderProps = {
    view: CollectionView;
    totals: CollectionTotals;
    /** The number of series that `view` lists. */
    seriesCount: number;
    selection: Selection;
    onChangeView: (view: CollectionView) => void;
};

export function ListHeader({
    view,
    totals,
    seriesCount,
    selection,
    onChangeView,
}: ListHeaderProps): ReactElement {
    const { t } = useTranslation('collection');
    const segment = getSegment(view);
    if (seriesCount === 0 && view !== 'spares') return <CollectionNotices />;

    return (
        <>
            <CollectionNotices />
            {segment === 'owned' && <TotalsCard totals={totals} />}
            <View style={[styles.toolbar, segment === 'owned' && styles.toolbarWithChip]}>
                <View style={segment === 'owned' ? styles.chip : styles.summary}>
                    {segment === 'owned' ? (
                        <Chip
                            label={`${t('spares')} ${totals.spareCount}`}
                            isSelected={view === 'spares'}
                            onPress={() => onChangeView(view === 'spares' ? 'owned' : 'spares')}
                        />
                    ) : (
                        <Text variant="footnote" color="mutedForeground" isCompact>
                            {t(`summary.${segment}`, {
                                count: totals[`${segment}Count`],
                                seriesCount,
                            })}
                        </Text>
                    )}
                </View>
                {seriesCount > 0 && (
                    <View style={styles.actions}>
                        <SortButton segment={segment} />
                        <Button
                            variant="link"
                            size="small"
                            label={t('select')}
                            disabled={selection.selectedIds !== null}
                            onPress={() => selection.selectIds([])}
                        />
                    </View>
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
    toolbarWithChip: { marginBottom: 6 },
    chip: { flexGrow: 1, alignItems: 'flex-start' },
    summary: { flexGrow: 1, flexBasis: 100 },
    actions: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
