import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '@/components/segmented-control';
import { computeCollectionTotals, type TrackedSeries } from '@/features/catalogue';
import { useSelection } from '@/lib/use-selection';
import { SCREEN_MARGIN } from '@/theme';
import { useListedSeries } from '../hooks/use-listed-series';
import { type CollectionView, getSegment, SEGMENTS } from '../rules/rows';
import { CollectionList } from './collection-list';
import { EmptyView } from './empty-view';
import { ListHeader } from './list-header';
import { SelectionActions } from './selection-actions';

const SEGMENT_TOTAL_NAMES = {
    owned: 'figureCount',
    wanted: 'wantedCount',
    missing: 'missingCount',
} as const;

export function CollectionContent({
    trackedSeries,
}: {
    trackedSeries: readonly TrackedSeries[];
}): ReactElement {
    const { t } = useTranslation('collection');
    const totals = useMemo(() => computeCollectionTotals(trackedSeries), [trackedSeries]);
    const [view, setView] = useState<CollectionView>(totals.figureCount > 0 ? 'owned' : 'wanted');
    const listedSeries = useListedSeries(trackedSeries, view);
    const selection = useSelection();
    const isSelecting = selection.selectedIds !== null;

    function changeView(nextView: CollectionView): void {
        selection.endSelection();
        setView(nextView);
    }

    return (
        <>
            <SegmentedControl
                options={SEGMENTS.map((segment) => ({
                    value: segment,
                    label: `${t(`segments.${segment}`)} ${totals[SEGMENT_TOTAL_NAMES[segment]]}`,
                }))}
                value={getSegment(view)}
                onChange={changeView}
                style={styles.segments}
            />
            <CollectionList
                key={getSegment(view)}
                trackedSeries={listedSeries}
                view={view}
                selection={selection}
                emptyState={<EmptyView view={view} ownsItems={totals.figureCount > 0} />}
                header={
                    <ListHeader
                        view={view}
                        totals={totals}
                        seriesCount={listedSeries.length}
                        selection={selection}
                        onChangeView={changeView}
                    />
                }
            />
            {isSelecting && (
                <SelectionActions trackedSeries={listedSeries} view={view} selection={selection} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    segments: { marginHorizontal: SCREEN_MARGIN, marginBottom: 4 },
});
