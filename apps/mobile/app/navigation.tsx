import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTheme } from '@/theme';
import { RootStack } from './root-stack';

const Navigation = createStaticNavigation(RootStack);

export function AppNavigation(): ReactElement {
    const { scheme, colors } = useTheme();
    const navigationTheme = useMemo(
        () => ({
            ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
            colors: {
                primary: colors.accent,
                background: colors.background,
                card: colors.card,
                text: colors.foreground,
                border: colors.separator,
                notification: colors.destructive,
            },
        }),
        [scheme, colors]
    );
    return <Navigation theme={navigationTheme} documentTitle={{ enabled: false }} />;
}
