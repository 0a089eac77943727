import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DownloadFailure } from '@/components/download-failure';
import { EmptyState } from '@/components/empty-state';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { refreshCollection, useBrowseAction, useCollectionStatus } from '@/features/catalogue';
import { createThemedStyles, MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '@/theme';
import { CARD_PADDING, TILE_GAP, useGridLayout } from '../hooks/use-grid-layout';

/** The loading, offline, error or empty state of a collection with nothing to list. */
export function CollectionPlaceholder(): ReactElement {
    const { t } = useTranslation('collection');
    const navigation = useNavigation();
    const status = useCollectionStatus();
    const browseAction = useBrowseAction(t('browse'));

    if (status === 'loading') return <CollectionSkeleton />;
    if (status !== 'ready') {
        return (
            <DownloadFailure
                status={status}
                message={t(`failure.${status}`)}
                onRetry={refreshCollection}
            />
        );
    }
    return (
        <EmptyState
            title={t('empty.all.title')}
            message={t('empty.all.message')}
            action={browseAction}
            secondaryAction={{
                label: t('menu.import'),
                onPress: () => navigation.navigate('ImportSpreadsheet'),
            }}
        />
    );
}

function CollectionSkeleton(): ReactElement {
    const styles = useStyles();
    const { columnCount, tileWidth } = useGridLayout();
    const columns = Array.from({ length: columnCount }, (_, column) => column);
    return (
        <SkeletonGroup style={styles.skeleton}>
            <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.field} />
            <Skeleton height={68} radius={RADIUS.card} />
            {[150, 110, 170].map((titleWidth) => (
                <View key={titleWidth} style={styles.card}>
                    <Skeleton width={titleWidth} height={18} />
                    <Skeleton height={6} />
                    <View style={styles.tiles}>
                        {columns.map((column) => (
                            <Skeleton
                                key={column}
                                width={tileWidth}
                                height={tileWidth}
                                radius={RADIUS.field}
                            />
                        ))}
                    </View>
                </View>
            ))}
        </SkeletonGroup>
    );
}

const useStyles = createThemedStyles((colors) => ({
    skeleton: { flex: 1, gap: 12, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
    card: {
        gap: 12,
        padding: CARD_PADDING,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
    },
    tiles: { flexDirection: 'row', gap: TILE_GAP },
}));
