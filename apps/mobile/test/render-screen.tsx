import type { User } from '@boxling/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
    createNavigationContainerRef,
    NavigationContainer,
    type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppProviders } from '@/app/providers';
import { OverlayHost } from '@/components/overlay-host';
import { beginSession, restoreSession } from '@/features/auth/session';
import { setIsOnline } from '@/lib/connectivity';
import { usePreferences } from '@/lib/preferences';
import { queryClient } from '@/lib/query-client';
import { createFakeServices } from './fake-services';

export const TEST_USER: User = {
    id: '00000000-0000-4000-8000-000000000001',
    handle: 'jelly_shelf',
    displayName: 'Jelly Shelf',
    avatarUrl: null,
    bio: '',
    role: 'collector',
    followerCount: 0,
    followingCount: 0,
    ownedCount: 0,
    showsTradeList: false,
    createdAt: '2026-01-01T00:00:00.000Z',
};

const Stack = createNativeStackNavigator();

type RenderOptions = {
    params?: object;
    /** Null renders the screen for a visitor. */
    user?: User | null;
    services?: ReturnType<typeof createFakeServices>;
    /** Further routes that the screen can open; they render nothing. */
    routeNames?: string[];
};

function EmptyScreen(): null {
    return null;
}

// A pending garbage-collection timer would keep Jest from exiting.
queryClient.setQueryDefaults([], { gcTime: Number.POSITIVE_INFINITY });
queryClient.setDefaultOptions({
    ...queryClient.getDefaultOptions(),
    mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Number.POSITIVE_INFINITY },
});

beforeEach(async () => {
    setIsOnline(true);
    queryClient.clear();
    usePreferences.setState(usePreferences.getInitialState());
    await AsyncStorage.clear();
});

/** Renders `Screen` above `Home` in a real stack, with the app's providers, sheets and toasts. */
export async function renderScreen(
    Screen: ComponentType<never>,
    {
        params,
        user = TEST_USER,
        services = createFakeServices(),
        routeNames = [],
    }: RenderOptions = {}
) {
    await restoreSession(services.tokenStorage);
    if (user) await beginSession({ token: 'test-token', user });

    const navigation = createNavigationContainerRef<ParamListBase>();
    const initialState = { routes: [{ name: 'Home' }, { name: 'ScreenUnderTest', params }] };
    await renderAsync(
        <AppProviders services={services}>
            <NavigationContainer ref={navigation} initialState={initialState}>
                <Stack.Navigator
                    screenOptions={{ headerShown: false }}
                    layout={({ children }) => <OverlayHost>{children}</OverlayHost>}
                >
                    <Stack.Screen name="ScreenUnderTest" component={Screen} />
                    {[...new Set(['Home', 'SignIn', ...routeNames])].map((name) => (
                        <Stack.Screen key={name} name={name} component={EmptyScreen} />
                    ))}
                </Stack.Navigator>
            </NavigationContainer>
        </AppProviders>
    );
    return { navigation, services };
}
