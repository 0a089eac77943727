import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
    useAnimatedScrollHandler,
    useAnimatedStyle,
    useSharedValue,
} from 'react-native-reanimated';
import { FormScrollView } from '@/components/form-scroll-view';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';

/** Leaves room for the title's error, and as much of the preview in view as possible. */
const KEYBOARD_CLEARANCE = 32;

type BuilderScrollViewProps = { preview: ReactNode; children: ReactNode };

/**
 * While the keyboard is open, `preview` stays in place and `children` scroll over its lower part,
 * so that the poster's title remains visible as it is typed.
 */
export function BuilderScrollView({ preview, children }: BuilderScrollViewProps): ReactElement {
    const styles = useStyles();
    const { progress: keyboardProgress } = useReanimatedKeyboardAnimation();
    const scrollOffset = useSharedValue(0);
    const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
        scrollOffset.set(Math.max(0, contentOffset.y));
    });
    const previewStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: scrollOffset.get() * keyboardProgress.get() }],
    }));

    return (
        <FormScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            onScroll={handleScroll}
            contentContainerStyle={styles.content}
        >
            <Animated.View testID="poster-preview-area" style={previewStyle}>
                {preview}
            </Animated.View>
            <View style={styles.panel}>{children}</View>
        </FormScrollView>
    );
}

const useStyles = createThemedStyles((colors) => ({
    content: { gap: 6, paddingTop: 4, paddingBottom: 0, paddingHorizontal: 0 },
    panel: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 8, backgroundColor: colors.background },
}));
