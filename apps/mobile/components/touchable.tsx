import type { ReactElement } from 'react';
import {
    Pressable,
    type PressableProps,
    type StyleProp,
    StyleSheet,
    type ViewStyle,
} from 'react-native';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a `Pressable` with a role and pressed and disabled styles. */
export function Touchable({
    style,
    disabled,
    role = 'button',
    ...props
}: TouchableProps): ReactElement {
    return (
        <Pressable
            role={role}
            disabled={disabled}
            style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
