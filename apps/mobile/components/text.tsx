import { type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant, useTheme } from '@/theme';
import { CompactTextContext } from './compact-text-context';

export type TextProps = NativeTextProps & {
    variant?: TextVariant;
    color?: ColorName;
    isCentered?: boolean;
    /** Uses digits of equal width, so that a changing count does not shift. */
    isTabular?: boolean;
    /** Limits the system text scale, for text in bars and on top of thumbnails. */
    isCompact?: boolean;
};

export function Text({
    variant = 'body',
    color = 'foreground',
    isCentered,
    isTabular,
    isCompact,
    style,
    ...props
}: TextProps): ReactElement {
    const { colors } = useTheme();
    const isInBar = useContext(CompactTextContext);
    const variantScale = variant === 'title' || variant === 'largeTitle' ? 'title' : 'content';
    return (
        <NativeText
            maxFontSizeMultiplier={MAX_FONT_SCALE[isCompact || isInBar ? 'compact' : variantScale]}
            style={[
                TEXT_VARIANTS[variant],
                { color: colors[color] },
                isCentered && styles.centered,
                isTabular && styles.tabular,
                style,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    centered: { textAlign: 'center' },
    tabular: { fontVariant: ['tabular-nums'] },
});
