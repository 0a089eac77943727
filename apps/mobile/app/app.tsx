import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { restoreSession } from '@/features/auth';
import { setApiUrl } from '@/lib/api';
import { usePreferences } from '@/lib/preferences';
import type { DeviceServices } from '@/services/types';
import { FONT_ASSETS } from '@/theme/font-assets';
import { CrashScreen } from './crash-screen';
import { AppNavigation } from './navigation';
import { AppProviders } from './providers';
import { startFeatures } from './start-features';

SplashScreen.preventAutoHideAsync();

type AppProps = { services: DeviceServices; apiUrl: string };

export function App({ services, apiUrl }: AppProps): ReactElement {
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
    const [isRestored, setIsRestored] = useState(false);
    const isReady = isRestored && (areFontsLoaded || fontError !== null);

    useEffect(() => {
        setApiUrl(apiUrl);
        const stopFeatures = startFeatures(services);
        Promise.allSettled([
            usePreferences.persist.rehydrate(),
            restoreSession(services.tokenStorage),
        ]).then(() => setIsRestored(true));
        return stopFeatures;
    }, [services, apiUrl]);

    useEffect(() => {
        if (isReady) SplashScreen.hide();
    }, [isReady]);

    return (
        <AppProviders services={services}>
            <ErrorBoundary FallbackComponent={CrashScreen}>
                {isReady && <AppNavigation />}
            </ErrorBoundary>
        </AppProviders>
    );
}
