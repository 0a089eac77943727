import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '@/components/skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_MARGIN } from '@/theme';
import { fitPosterSize } from '../rules/geometry';
import { POSTER_BACKGROUNDS } from '../rules/poster';
import { usePreviewBounds } from './poster-preview';

export function BuilderSkeleton(): ReactElement {
    const previewSize = fitPosterSize('post', usePreviewBounds());
    return (
        <SkeletonGroup style={styles.content}>
            <Skeleton {...previewSize} style={styles.preview} />
            <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.field} />
            <View style={styles.swatches}>
                {POSTER_BACKGROUNDS.map((background) => (
                    <Skeleton key={background} width={32} height={32} radius={RADIUS.pill} />
                ))}
            </View>
            <Skeleton height={152} radius={RADIUS.card} />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    content: {
        flex: 1,
        gap: 14,
        overflow: 'hidden',
        paddingTop: 4,
        paddingHorizontal: SCREEN_MARGIN,
    },
    preview: { alignSelf: 'center' },
    swatches: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: 5 },
});
