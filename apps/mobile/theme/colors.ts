import { colord } from 'colord';

const LIGHT_COLORS = {
    background: '#F2F2F7',
    card: '#FFFFFF',
    /** Edge-to-edge photo screens, such as the feed and profiles. */
    canvas: '#FFFFFF',
    sheet: '#F2F2F7',
    /** A recessed area inside a card or on the canvas. */
    inset: '#F2F2F7',
    foreground: '#000000',
    /** Text on `foreground`, `accent`, `wishlist` or `destructive`. */
    inverseForeground: '#FFFFFF',
    mutedForeground: '#636366',
    separator: '#E6E6EB',
    track: '#DEDEE4',
    selectedSegment: '#FFFFFF',
    accent: '#112FED',
    accentBackground: '#E0E4FF',
    wishlist: '#E0204C',
    destructive: '#D02B1F',
    secretForeground: '#8A6100',
    secretBackground: '#FFE9A8',
    gold: '#E6AE25',
    /** Translucent backing for `overlayForeground` on top of a photo. */
    overlay: 'rgba(0, 0, 0, 0.6)',
    overlayForeground: '#FFFFFF',
    tileBlue: '#112FED',
    tilePurple: '#635FCB',
    tileGreen: '#1E9E68',
    tileOrange: '#E08600',
    tilePink: '#E0204C',
    tileRed: '#D92D20',
    tileGrey: '#636366',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
    ...LIGHT_COLORS,
    background: '#000000',
    card: '#1C1C1E',
    canvas: '#000000',
    sheet: '#101012',
    inset: '#28282A',
    foreground: '#FFFFFF',
    inverseForeground: '#000000',
    mutedForeground: '#A1A1A6',
    separator: '#323236',
    track: '#3A3A3E',
    selectedSegment: '#5A5A5F',
    accent: '#8C9BFF',
    accentBackground: '#1B1F3D',
    wishlist: '#FF5C7F',
    destructive: '#FF6B5E',
};

export const PALETTES: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Mixes `ratio` (0 to 1) of `tintColor` into `baseColor`, in sRGB. */
export function mixColors(baseColor: string, tintColor: string, ratio: number): string {
    const base = colord(baseColor).toRgb();
    const tint = colord(tintColor).toRgb();
    return colord({
        r: base.r + (tint.r - base.r) * ratio,
        g: base.g + (tint.g - base.g) * ratio,
        b: base.b + (tint.b - base.b) * ratio,
    }).toHex();
}
