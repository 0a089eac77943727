import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type ColorName, type TextVariant, useTheme } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { useIsLargeText } from './use-is-large-text';

/** Below this ratio of window width to font scale, a long word does not fit beside a tile. */
const MIN_SCALED_WIDTH_FOR_TILE = 180;

export type ListRowProps = Omit<TouchableProps, 'children'> & {
    title: string;
    titleVariant?: TextVariant;
    subtitle?: string;
    /** Secondary text at the trailing edge. */
    value?: string;
    leading?: ReactNode;
    /** Replaces the chevron of a pressable row; null removes it. */
    trailing?: ReactNode;
    isDestructive?: boolean;
};

export function ListRow({
    title,
    titleVariant = 'label',
    subtitle,
    value,
    leading,
    trailing,
    isDestructive,
    style,
    ...props
}: ListRowProps): ReactElement {
    const isLargeText = useIsLargeText();
    const hasChevron = props.onPress !== undefined && trailing === undefined;
    const content = (
        <>
            {leading}
            <View style={styles.text}>
                <Text
                    variant={titleVariant}
                    color={isDestructive ? 'destructive' : 'foreground'}
                    numberOfLines={isLargeText ? undefined : 3}
                >
                    {title}
                </Text>
                {subtitle !== undefined && (
                    <Text
                        variant="footnote"
                        color="mutedForeground"
                        numberOfLines={isLargeText ? undefined : 4}
                    >
                        {subtitle}
                    </Text>
                )}
                {value !== undefined && isLargeText && <Text color="mutedForeground">{value}</Text>}
            </View>
            {value !== undefined && !isLargeText && (
                <Text color="mutedForeground" numberOfLines={2} style={styles.value}>
                    {value}
                </Text>
            )}
            {trailing}
            {hasChevron && <Icon name="chevron-forward" size={18} color="mutedForeground" />}
        </>
    );
    if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
    return (
        <Touchable style={[styles.row, style]} {...props}>
            {content}
        </Touchable>
    );
}

/** The coloured square that leads a settings row. */
export function IconTile({
    icon,
    color,
}: {
    icon: IconName;
    color: ColorName;
}): ReactElement | null {
    const { colors } = useTheme();
    const { width, fontScale } = useWindowDimensions();
    if (width / fontScale < MIN_SCALED_WIDTH_FOR_TILE) return null;
    return (
        <View style={[styles.tile, { backgroundColor: colors[color] }]}>
            <Icon name={icon} size={17} color="overlayForeground" />
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 14,
        paddingVertical: 9,
    },
    text: { flex: 1 },
    value: { maxWidth: '45%', textAlign: 'right' },
    tile: {
        width: 28,
        height: 28,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 8,
    },
});
