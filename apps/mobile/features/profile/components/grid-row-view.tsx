import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { Text } from '@/components/text';
import { PostThumbnail } from '@/features/feed';
import { SCREEN_MARGIN } from '@/theme';
import { COLUMN_COUNT, type GridRow } from '../rules/grid-rows';
import { TradeTile } from './trade-tile';

const POST_GAP = 1;
const TILE_GAP = 8;
const SKELETON_INDEXES = Array.from({ length: COLUMN_COUNT }, (_, index) => index);

function computeCellWidth(rowWidth: number, gap: number): number {
    return (rowWidth - gap * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
}

export function GridRowView({ row }: { row: GridRow }): ReactElement {
    const { t } = useTranslation('profile');
    const { width } = useWindowDimensions();

    if (row.type === 'heading') {
        return (
            <View style={styles.heading}>
                <Text role="heading" variant="headline">
                    {t(`trade.${row.section.kind}.title`)}
                </Text>
                <Text color="mutedForeground" isTabular>
                    {row.section.items.length}
                </Text>
            </View>
        );
    }
    if (row.type === 'items') {
        const tileWidth = computeCellWidth(width - 2 * SCREEN_MARGIN, TILE_GAP);
        return (
            <View style={styles.tileRow}>
                {row.items.map((tradeItem) => (
                    <TradeTile key={tradeItem.itemId} tradeItem={tradeItem} width={tileWidth} />
                ))}
            </View>
        );
    }
    return (
        <View style={styles.postRow}>
            {row.posts.map((post) => (
                <PostThumbnail key={post.id} post={post} size={computeCellWidth(width, POST_GAP)} />
            ))}
        </View>
    );
}

export function GridSkeleton(): ReactElement {
    return (
        <SkeletonGroup>
            {SKELETON_INDEXES.map((rowIndex) => (
                <View key={rowIndex} style={styles.postRow}>
                    {SKELETON_INDEXES.map((columnIndex) => (
                        <Skeleton key={columnIndex} radius={0} style={styles.skeletonCell} />
                    ))}
                </View>
            ))}
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: 'row',
        alignItems: 'baseline',
        gap: 8,
        paddingTop: 16,
        paddingBottom: 10,
        paddingHorizontal: SCREEN_MARGIN,
    },
    tileRow: {
        flexDirection: 'row',
        gap: TILE_GAP,
        paddingBottom: 12,
        paddingHorizontal: SCREEN_MARGIN,
    },
    postRow: { flexDirection: 'row', gap: POST_GAP, paddingTop: POST_GAP },
    skeletonCell: { flex: 1, aspectRatio: 1 },
});
