import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { RADIUS } from '@/theme';
import type { LoadStatus } from '../../hooks/use-resources';
import type { ItemFilter } from '../../rules/progress';
import { LoadFailure } from '../load-failure';
import { TILE_MARGIN } from './item-tile';

const SKELETON_TILE_KEYS = [1, 2, 3, 4, 5, 6];
const FILTER_ICONS = {
    all: undefined,
    owned: 'checkmark-circle-outline',
    missing: 'trophy-outline',
} as const;

type EmptyGridProps = { status: LoadStatus; filter: ItemFilter; onRetry: () => void };

/** What Series detail shows in place of tiles. */
export function EmptyGrid({ status, filter, onRetry }: EmptyGridProps): ReactElement {
    const { t } = useTranslation('catalogue');
    if (status === 'loading') {
        return (
            <SkeletonGroup style={styles.grid}>
                {SKELETON_TILE_KEYS.map((key) => (
                    <View key={key} style={styles.cell}>
                        <Skeleton height={190} radius={RADIUS.card} />
                    </View>
                ))}
            </SkeletonGroup>
        );
    }
    if (status !== 'ready') return <LoadFailure status={status} onRetry={onRetry} isInline />;
    return (
        <EmptyState
            icon={FILTER_ICONS[filter]}
            title={t(`series.empty.${filter}.title`)}
            message={t(`series.empty.${filter}.message`)}
            isInline
        />
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '33.33%', padding: TILE_MARGIN },
});
