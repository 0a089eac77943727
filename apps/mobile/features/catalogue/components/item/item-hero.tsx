import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ImagePager } from '@/components/image-pager';
import { useSeriesTint } from '../../hooks/use-series-tint';
import { ImagePlaceholder } from '../image-placeholder';

export function hasOpaqueImage(item: Item): boolean {
    return item.imageUrls.length > 0 && !item.hasTransparentImage;
}

/** A cut-out stands on the series colour below the status bar; an opaque photo fills the frame. */
export function ItemHero({ item, height }: { item: Item; height: number }): ReactElement {
    const { width } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const backgroundColor = useSeriesTint(item.seriesId);
    const isOpaque = hasOpaqueImage(item);
    const paddingTop = isOpaque ? 0 : insets.top;
    const placeholder = <ImagePlaceholder backgroundColor={backgroundColor} />;
    return (
        <View style={[styles.hero, { height, backgroundColor, paddingTop }]}>
            {item.imageUrls.length === 0 ? (
                placeholder
            ) : (
                <ImagePager
                    urls={item.imageUrls}
                    label={item.name}
                    width={width}
                    height={height - paddingTop}
                    indicator="dots"
                    contentFit={isOpaque ? 'cover' : 'contain'}
                    fallback={placeholder}
                    pageStyle={!isOpaque && styles.page}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    hero: { alignItems: 'center', justifyContent: 'center' },
    page: { paddingTop: 8, paddingBottom: 32 },
});
