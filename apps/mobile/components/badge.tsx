import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, RADIUS, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const TONE_COLORS = {
    card: { background: 'card', content: 'mutedForeground' },
    inset: { background: 'inset', content: 'foreground' },
    solid: { background: 'foreground', content: 'inverseForeground' },
    accent: { background: 'accentBackground', content: 'accent' },
    secret: { background: 'secretBackground', content: 'secretForeground' },
    destructive: { background: 'destructive', content: 'inverseForeground' },
    overlay: { background: 'overlay', content: 'overlayForeground' },
} as const satisfies Record<string, { background: ColorName; content: ColorName }>;

export type BadgeProps = {
    label: string;
    tone?: keyof typeof TONE_COLORS;
    size?: 'small' | 'regular';
    icon?: IconName;
    iconColor?: ColorName;
    style?: StyleProp<ViewStyle>;
};

export function Badge({
    label,
    tone = 'card',
    size = 'regular',
    icon,
    iconColor,
    style,
}: BadgeProps): ReactElement {
    const { colors } = useTheme();
    const { background, content } = TONE_COLORS[tone];
    const isSmall = size === 'small';
    return (
        <View style={[styles.badge, styles[size], { backgroundColor: colors[background] }, style]}>
            {icon && <Icon name={icon} size={isSmall ? 11 : 14} color={iconColor ?? content} />}
            <Text
                variant={isSmall ? 'captionStrong' : 'footnoteStrong'}
                color={content}
                isCompact
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
    small: { gap: 3, paddingHorizontal: 7, paddingVertical: 2 },
    regular: { gap: 5, paddingHorizontal: 10, paddingVertical: 5 },
    label: { flexShrink: 1 },
});
