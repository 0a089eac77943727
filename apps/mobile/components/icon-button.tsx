import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
    icon: IconName;
    label: string;
    color?: ColorName;
    background?: ColorName | 'none';
};

export function IconButton({
    icon,
    label,
    color = 'foreground',
    background = 'card',
    style,
    ...props
}: IconButtonProps): ReactElement {
    const { colors } = useTheme();
    return (
        <Touchable aria-label={label} style={[styles.touchArea, style]} {...props}>
            <View
                style={[
                    styles.circle,
                    background !== 'none' && { backgroundColor: colors[background] },
                ]}
            >
                <Icon name={icon} color={color} />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
    circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
