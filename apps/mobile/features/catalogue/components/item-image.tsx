import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RemoteImage } from '@/components/remote-image';
import { mixColors, useTheme } from '@/theme';
import { useSeriesTint } from '../hooks/use-series-tint';
import { ImagePlaceholder } from './image-placeholder';

type ItemImageProps = {
    item: Pick<Item, 'seriesId' | 'imageUrls' | 'hasTransparentImage'>;
    isMuted?: boolean;
    style?: StyleProp<ViewStyle>;
};

/** An item's thumbnail: a cut-out stands on the series colour, and an opaque photo fills the frame. */
export function ItemImage({ item, isMuted = false, style }: ItemImageProps): ReactElement {
    const { colors } = useTheme();
    const tintColor = useSeriesTint(item.seriesId);
    const backgroundColor = isMuted ? mixColors(colors.card, colors.inset, 0.55) : tintColor;
    return (
        <View style={[styles.frame, { backgroundColor }, style]}>
            <RemoteImage
                url={item.imageUrls[0]}
                contentFit={item.hasTransparentImage ? 'contain' : 'cover'}
                fallback={<ImagePlaceholder backgroundColor={backgroundColor} />}
                style={[
                    item.hasTransparentImage ? styles.cutOut : StyleSheet.absoluteFill,
                    isMuted && styles.muted,
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
    cutOut: { flex: 1 },
    muted: { opacity: 0.45 },
});
