import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/theme';

const PULSE_DURATION_MS = 800;

type SkeletonGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Pulses the `Skeleton` blocks inside it and announces them as one loading element. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
    const { t } = useTranslation();
    const opacity = useSharedValue(1);
    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
    }, [opacity]);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t('loading')}
            style={[style, pulseStyle]}
        >
            {children}
        </Animated.View>
    );
}

type SkeletonProps = {
    width?: DimensionValue;
    height?: DimensionValue;
    radius?: number;
    style?: StyleProp<ViewStyle>;
};

export function Skeleton({ width, height, radius = 6, style }: SkeletonProps): ReactElement {
    const { colors } = useTheme();
    return (
        <View
            style={[
                { width, height, borderRadius: radius, backgroundColor: colors.separator },
                style,
            ]}
        />
    );
}
