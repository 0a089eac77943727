import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { createThemedStyles, RADIUS } from '@/theme';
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
    const styles = useStyles();
    if (status === 'loading') {
        return (
            <SkeletonGroup style={styles.grid}>
                {SKELETON_TILE_KEYS.map((key) => (
                    <View key={key} style={styles.cell}>
                        <View style={styles.tile}>
                            <Skeleton height={128} radius={0} />
                            <Skeleton width="64%" height={12} style={styles.line} />
                            <Skeleton width="48%" height={20} style={styles.line} />
                        </View>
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

const useStyles = createThemedStyles((colors) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '33.33%', padding: TILE_MARGIN },
    tile: {
        gap: 10,
        paddingBottom: 12,
        overflow: 'hidden',
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    line: { alignSelf: 'center' },
}));
