import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant =
    'primary' | 'secondary' | 'card' | 'accent' | 'wishlist' | 'destructive' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> = {
    primary: { background: 'foreground', content: 'inverseForeground' },
    secondary: { background: 'separator', content: 'foreground' },
    card: { background: 'card', content: 'foreground' },
    accent: { background: 'accent', content: 'inverseForeground' },
    wishlist: { background: 'wishlist', content: 'inverseForeground' },
    destructive: { background: 'destructive', content: 'inverseForeground' },
    link: { content: 'accent' },
};

/** Below this window width, two buttons fit side by side only with less padding and smaller text. */
const NARROW_WINDOW_WIDTH = 360;

const METRICS = {
    regular: { minHeight: 50, paddingHorizontal: 16, fontSize: 16, iconSize: 20 },
    small: { minHeight: 36, paddingHorizontal: 14, fontSize: 14, iconSize: 17 },
};

const NARROW_METRICS: typeof METRICS = {
    regular: { minHeight: 50, paddingHorizontal: 10, fontSize: 15, iconSize: 18 },
    small: { minHeight: 36, paddingHorizontal: 10, fontSize: 13, iconSize: 15 },
};

export type ButtonProps = Omit<TouchableProps, 'children'> & {
    label: string;
    variant?: ButtonVariant;
    size?: 'regular' | 'small';
    icon?: IconName;
    isLoading?: boolean;
};

export function Button({
    label,
    variant = 'primary',
    size = 'regular',
    icon,
    isLoading = false,
    disabled,
    style,
    ...props
}: ButtonProps): ReactElement {
    const { colors } = useTheme();
    const { background, content } = VARIANT_COLORS[variant];
    const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
    const { fontSize, iconSize, ...pillSize } = (isNarrow ? NARROW_METRICS : METRICS)[size];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            style={[styles.touchArea, style]}
            {...props}
        >
            <View
                style={[
                    styles.pill,
                    pillSize,
                    size === 'small' && styles.smallPill,
                    background ? { backgroundColor: colors[background] } : styles.link,
                ]}
            >
                {isLoading && <ActivityIndicator size="small" color={colors[content]} />}
                {icon && !isLoading && <Icon name={icon} size={iconSize} color={content} />}
                <Text
                    variant="bodyStrong"
                    color={content}
                    isCentered
                    style={[styles.label, { fontSize }]}
                >
                    {label}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    touchArea: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 7,
        paddingVertical: 4,
        // A label that wraps makes a rounded rectangle, which keeps its corners off the text.
        borderRadius: METRICS.regular.minHeight / 2,
    },
    smallPill: { marginVertical: (MIN_TOUCH_SIZE - METRICS.small.minHeight) / 2 },
    link: { paddingHorizontal: 4 },
    label: { flexShrink: 1 },
});
