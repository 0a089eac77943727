import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '@/theme';

export function PostSkeleton(): ReactElement {
    const { width } = useWindowDimensions();
    return (
        <SkeletonGroup style={styles.group}>
            <View style={styles.row}>
                <Skeleton width={40} height={40} radius={RADIUS.pill} />
                <View style={styles.lines}>
                    <Skeleton width={120} height={14} />
                    <Skeleton width={72} height={11} />
                </View>
            </View>
            <Skeleton height={width} radius={0} />
            <View style={styles.row}>
                <View style={styles.lines}>
                    <Skeleton width="90%" height={14} />
                    <Skeleton width="55%" height={14} />
                </View>
            </View>
            <View style={styles.row}>
                <Skeleton width={136} height={MIN_TOUCH_SIZE} radius={RADIUS.pill} />
                <Skeleton width={120} height={MIN_TOUCH_SIZE} radius={RADIUS.pill} />
            </View>
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    group: { flex: 1, overflow: 'hidden' },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingVertical: 10,
        paddingHorizontal: SCREEN_MARGIN,
    },
    lines: { flex: 1, gap: 7 },
});
