import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, MOTION, RADIUS } from '@/theme';
import { ListRow, type ListRowProps } from './list-row';

const THUMB_TRAVEL = 20;

type SwitchRowProps = Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'disabled'> & {
    isOn: boolean;
    onChange: (isOn: boolean) => void;
};

/** A row that is one switch: the whole row is the touch target and the accessibility element. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
    const styles = useStyles();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION.shortMs }) },
        ],
    }));
    return (
        <ListRow
            role="switch"
            aria-label={props.title}
            aria-checked={isOn}
            accessibilityHint={props.subtitle}
            onPress={() => onChange(!isOn)}
            trailing={
                <View style={[styles.track, isOn && styles.trackOn]}>
                    <Animated.View style={[styles.thumb, thumbStyle]} />
                </View>
            }
            {...props}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    track: { width: 50, padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.track },
    trackOn: { backgroundColor: colors.accent },
    thumb: {
        width: 26,
        height: 26,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.overlayForeground,
        boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)',
    },
}));
