import type { TextStyle } from 'react-native';

export const FONTS = {
    regular: 'Inter_400Regular',
    semiBold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extraBold: 'Inter_800ExtraBold',
    poster: 'Anton_400Regular',
} as const;

/**
 * The family selects the font file. The weight is for the characters that the file lacks, such as
 * Chinese and Japanese, which the system's font draws.
 */
export const FONT_STYLES = {
    regular: { fontFamily: FONTS.regular, fontWeight: '400' },
    semiBold: { fontFamily: FONTS.semiBold, fontWeight: '600' },
    bold: { fontFamily: FONTS.bold, fontWeight: '700' },
    extraBold: { fontFamily: FONTS.extraBold, fontWeight: '800' },
    poster: { fontFamily: FONTS.poster, fontWeight: '400' },
} as const satisfies Record<keyof typeof FONTS, TextStyle>;

export const TEXT_VARIANTS = {
    largeTitle: { ...FONT_STYLES.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
    title: { ...FONT_STYLES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
    headline: { ...FONT_STYLES.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    label: { ...FONT_STYLES.regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    body: { ...FONT_STYLES.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { ...FONT_STYLES.semiBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
    footnote: { ...FONT_STYLES.regular, fontSize: 13, lineHeight: 18 },
    footnoteStrong: { ...FONT_STYLES.semiBold, fontSize: 13, lineHeight: 18 },
    caption: { ...FONT_STYLES.regular, fontSize: 11, lineHeight: 14 },
    captionStrong: { ...FONT_STYLES.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Caps of the system text scale. `compact` is for text in bars and on top of thumbnails. */
export const MAX_FONT_SCALE = { content: 2, title: 1.8, compact: 1.3 } as const;
