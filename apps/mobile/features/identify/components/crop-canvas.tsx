import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import type { LocalImage, Size } from '@/services/types';
import { PHOTO_PADDING } from '../hooks/use-crop-gesture';
import { type CropRect, fitSize } from '../rules/crop-rect';
import { CropOverlay } from './crop-overlay';

type CropCanvasProps = {
    photo: LocalImage;
    /** Undefined while the suggestion is computed. */
    rect: CropRect | undefined;
    isDisabled: boolean;
    onChange: (rect: CropRect) => void;
    onLoadEnd: () => void;
};

/** Fits the photo into the available space and lays the frame over it. */
export function CropCanvas({
    photo,
    rect,
    onLoadEnd,
    ...overlayProps
}: CropCanvasProps): ReactElement {
    const [availableSize, setAvailableSize] = useState<Size>();
    const photoSize = availableSize && fitSize(photo, availableSize);

    function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        setAvailableSize({
            width: Math.max(1, layout.width - 2 * PHOTO_PADDING),
            height: Math.max(1, layout.height - 2 * PHOTO_PADDING),
        });
    }

    return (
        <View testID="crop-canvas" onLayout={handleLayout} style={styles.canvas}>
            {photoSize && (
                <Image
                    testID="crop-photo"
                    source={{ uri: photo.uri }}
                    cachePolicy="none"
                    // Otherwise iOS decodes every pixel first: 190 MB for a 48-megapixel photo.
                    enforceEarlyResizing
                    onLoadEnd={onLoadEnd}
                    style={photoSize}
                />
            )}
            {photoSize && rect && (
                <CropOverlay rect={rect} photoSize={photoSize} {...overlayProps} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
