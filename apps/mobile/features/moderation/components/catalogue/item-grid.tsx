import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/list';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { RADIUS, SCREEN_MARGIN } from '@/theme';
import { useOpenEntry } from '../../hooks/use-open-entry';
import { ItemTile, TILE_COLUMN_COUNT, TILE_GAP } from './item-tile';

const SKELETON_KEYS = Array.from({ length: 2 * TILE_COLUMN_COUNT }, (_, index) => index);

export function ItemGrid({ items }: { items: readonly Item[] }): ReactElement {
    const openEntry = useOpenEntry();
    return (
        <List
            data={items}
            keyExtractor={({ id }) => id}
            numColumns={TILE_COLUMN_COUNT}
            renderItem={({ item, index }) => (
                <View style={[styles.cell, styles.itemCell]}>
                    <ItemTile item={item} index={index} onPress={() => openEntry(item)} />
                </View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.grid}
        />
    );
}

export function ItemGridSkeleton(): ReactElement {
    return (
        <SkeletonGroup style={[styles.grid, styles.skeletonGrid]}>
            {SKELETON_KEYS.map((key) => (
                <View key={key} style={[styles.cell, styles.skeletonCell]}>
                    <Skeleton height={156} radius={RADIUS.card} />
                </View>
            ))}
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    grid: { paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2, paddingBottom: TILE_GAP },
    cell: { paddingHorizontal: TILE_GAP / 2, paddingBottom: TILE_GAP },
    itemCell: { flex: 1 },
    skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
    skeletonCell: { width: '33.33%' },
});
