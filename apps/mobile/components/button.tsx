import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorName, MIN_TOUCH_SIZE, RADIUS, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonVariant =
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
    const isSmall = size === 'small';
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
                    styles[size],
                    background ? { backgroundColor: colors[background] } : styles.link,
                ]}
            >
                {isLoading && <ActivityIndicator size="small" color={colors[content]} />}
                {icon && !isLoading && (
                    <Icon name={icon} size={isSmall ? 17 : 20} color={content} />
                )}
                <Text
                    variant="bodyStrong"
                    color={content}
                    isCentered
                    style={isSmall ? styles.smallLabel : styles.regularLabel}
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
        borderRadius: RADIUS.pill,
    },
    regular: { minHeight: 50, paddingHorizontal: 16 },
    small: { minHeight: 36, paddingHorizontal: 14 },
    link: { paddingHorizontal: 4 },
    regularLabel: { flexShrink: 1, fontSize: 16 },
    smallLabel: { flexShrink: 1, fontSize: 14, lineHeight: 18 },
});
