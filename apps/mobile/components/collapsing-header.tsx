import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, {
    type SharedValue,
    useAnimatedReaction,
    useAnimatedStyle,
    withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import {
    type ColorName,
    createThemedStyles,
    MIN_TOUCH_SIZE,
    MOTION,
    SCREEN_MARGIN,
    useTheme,
} from '@/theme';
import { BackButton, HEADER_HEIGHT } from './header';

const SCRIM_FADE_HEIGHT = 28;

type CollapsingHeaderProps = {
    scrollOffset: SharedValue<number>;
    /** Height of the cover from the top of the screen. */
    coverHeight: number;
    /** Replaces the back button. */
    leading?: ReactNode;
    action?: ReactNode;
    /** Pass false for a cover whose top edge already contrasts with the status bar. */
    hasScrim?: boolean;
    /** The screen's colour, which the bar takes. */
    background?: ColorName;
    /** Shown between the buttons once the cover has scrolled away. */
    children: ReactNode;
};

/** Buttons that float over a cover image and gain an opaque bar when it scrolls away. */
export function CollapsingHeader({
    scrollOffset,
    coverHeight,
    leading = <BackButton />,
    action,
    hasScrim = true,
    background = 'background',
    children,
}: CollapsingHeaderProps): ReactElement {
    const styles = useStyles();
    const backgroundColor = useTheme().colors[background];
    const insets = useSafeAreaInsets();
    const [isCollapsed, setIsCollapsed] = useState(false);
    const height = insets.top + HEADER_HEIGHT;

    useAnimatedReaction(
        () => scrollOffset.get() > coverHeight - height,
        (isPastCover, wasPastCover) => {
            if (isPastCover !== wasPastCover) scheduleOnRN(setIsCollapsed, isPastCover);
        }
    );
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: withTiming(isCollapsed ? 1 : 0, { duration: MOTION.shortMs }),
    }));

    return (
        <View
            style={[
                styles.bar,
                !isCollapsed && styles.transparentBar,
                { height, paddingTop: insets.top },
            ]}
        >
            {hasScrim && <StatusBarScrim />}
            <Animated.View style={[styles.background, { backgroundColor }, fadeStyle]} />
            <View style={styles.action}>{leading}</View>
            <Animated.View style={[styles.content, fadeStyle]}>
                {isCollapsed && children}
            </Animated.View>
            <View style={styles.action}>{action}</View>
        </View>
    );
}

/** Fades the cover into the background colour, which the status bar's text contrasts with. */
function StatusBarScrim(): ReactElement {
    const styles = useStyles();
    const height = useSafeAreaInsets().top + SCRIM_FADE_HEIGHT;
    const background = colord(useTheme().colors.background);
    const getColor = (alpha: number): string => background.alpha(alpha).toRgbString();
    return (
        <LinearGradient
            colors={[getColor(0.75), getColor(0.65), getColor(0.5), getColor(0.18), getColor(0)]}
            style={[styles.scrim, { height }]}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: {
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: SCREEN_MARGIN - 2,
    },
    scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
    transparentBar: { pointerEvents: 'box-none' },
    background: {
        position: 'absolute',
        inset: 0,
        borderBottomWidth: 1,
        borderBottomColor: colors.separator,
        pointerEvents: 'none',
    },
    content: { flex: 1, pointerEvents: 'none' },
    action: { minWidth: MIN_TOUCH_SIZE },
}));
