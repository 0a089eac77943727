import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withSpring,
    withTiming,
} from 'react-native-reanimated';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE, MOTION } from '@/theme';
import { type ToggleStatus, useStatusToggle } from '../hooks/use-status-toggle';

export const STATUS_APPEARANCE = {
    owned: { onIcon: 'checkmark-circle', offIcon: 'checkmark-circle-outline', color: 'accent' },
    wanted: { onIcon: 'heart', offIcon: 'heart-outline', color: 'wishlist' },
} as const;

type OwnershipToggleProps = {
    item: Pick<Item, 'id' | 'name'>;
    status: ToggleStatus;
    iconSize?: number;
    style?: StyleProp<ViewStyle>;
};

export function OwnershipToggle({
    item,
    status,
    iconSize = 26,
    style,
}: OwnershipToggleProps): ReactElement {
    const { t } = useTranslation('catalogue');
    const { isOn, toggleStatus } = useStatusToggle(item.id, status);
    const { onIcon, offIcon, color } = STATUS_APPEARANCE[status];
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    function handlePress(): void {
        scale.set(withSequence(withTiming(1.3, { duration: 90 }), withSpring(1, MOTION.spring)));
        toggleStatus();
    }

    return (
        <Touchable
            role="checkbox"
            aria-checked={isOn}
            aria-label={t(`toggle.${status}`, { name: item.name })}
            onPress={handlePress}
            style={[styles.toggle, style]}
        >
            <Animated.View style={scaleStyle}>
                <Icon
                    name={isOn ? onIcon : offIcon}
                    size={iconSize}
                    color={isOn ? color : 'mutedForeground'}
                />
            </Animated.View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    toggle: {
        minWidth: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
