import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { createThemedStyles } from '@/theme';
import { useCropAccessibility } from '../hooks/use-crop-accessibility';
import { type CropControlProps, PHOTO_PADDING, useCropGesture } from '../hooks/use-crop-gesture';
import { FrameCorners } from './frame-corners';

/** The adjustable frame, and the shade over the rest of the photo. */
export function CropOverlay(props: CropControlProps): ReactElement {
    const styles = useStyles();
    const { gesture, liveRect } = useCropGesture(props);
    const accessibilityProps = useCropAccessibility(props);
    const { width, height } = props.photoSize;

    const topStyle = useAnimatedStyle(() => ({ height: liveRect.get().y * height }));
    const leftStyle = useAnimatedStyle(() => ({ width: liveRect.get().x * width }));
    const frameStyle = useAnimatedStyle(() => ({
        width: liveRect.get().w * width,
        height: liveRect.get().h * height,
    }));

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.touchArea}>
                <View style={props.photoSize}>
                    <Animated.View style={[styles.shade, topStyle]} />
                    <View style={styles.frameRow}>
                        <Animated.View style={[styles.shade, leftStyle]} />
                        <Animated.View {...accessibilityProps} style={[styles.frame, frameStyle]}>
                            <FrameCorners color="overlayForeground" />
                        </Animated.View>
                        <View style={[styles.shade, styles.remainder]} />
                    </View>
                    <View style={[styles.shade, styles.remainder]} />
                </View>
            </View>
        </GestureDetector>
    );
}

const useStyles = createThemedStyles((colors) => ({
    touchArea: { position: 'absolute', padding: PHOTO_PADDING },
    shade: { backgroundColor: colors.overlay },
    remainder: { flex: 1 },
    frameRow: { flexDirection: 'row', zIndex: 1 },
    frame: { zIndex: 1, borderWidth: 1, borderColor: colors.overlayForeground },
}));
