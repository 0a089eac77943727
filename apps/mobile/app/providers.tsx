import { QueryClientProvider } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n, selectLanguage } from '@/lib/i18n';
import { usePreferences } from '@/lib/preferences';
import { queryClient } from '@/lib/query-client';
import { ServicesContext } from '@/services/context';
import type { DeviceServices } from '@/services/types';
import { ColorSchemeContext, PALETTES } from '@/theme';

type AppProvidersProps = { services: DeviceServices; children: ReactNode };

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
    const preferences = usePreferences();
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const systemLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
    const scheme = preferences.appearance === 'system' ? systemScheme : preferences.appearance;
    const language = preferences.language === 'system' ? systemLanguage : preferences.language;
    const backgroundColor = PALETTES[scheme].background;

    useEffect(() => {
        i18n.changeLanguage(language);
    }, [language]);

    useEffect(() => {
        SystemUI.setBackgroundColorAsync(backgroundColor);
    }, [backgroundColor]);

    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                    <QueryClientProvider client={queryClient}>
                        <ServicesContext value={services}>
                            <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>
                        </ServicesContext>
                    </QueryClientProvider>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
