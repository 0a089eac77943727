import type { TextStyle } from 'react-native';

export const FONTS = {
    regular: 'Inter_400Regular',
    semiBold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extraBold: 'Inter_800ExtraBold',
    poster: 'Anton_400Regular',
} as const;

export const TEXT_VARIANTS = {
    largeTitle: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
    title: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
    headline: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    label: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
    footnote: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    footnoteStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
    captionStrong: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Caps of the system text scale. `compact` is for text in bars and on top of thumbnails. */
export const MAX_FONT_SCALE = { content: 2, title: 1.8, compact: 1.3 } as const;
