import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorScheme, type Colors, PALETTES } from './colors';

type Theme = { scheme: ColorScheme; colors: Colors };

const THEMES: Record<ColorScheme, Theme> = {
    light: { scheme: 'light', colors: PALETTES.light },
    dark: { scheme: 'dark', colors: PALETTES.dark },
};

/** A screen that is always dark wraps itself in `<ColorSchemeContext value="dark">`. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): Theme {
    return THEMES[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each colour scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (colors: Colors) => Styles
): () => Styles {
    const sheets = {
        light: StyleSheet.create(buildStyles(PALETTES.light)),
        dark: StyleSheet.create(buildStyles(PALETTES.dark)),
    };
    return function useStyles(): Styles {
        return sheets[useContext(ColorSchemeContext)];
    };
}
