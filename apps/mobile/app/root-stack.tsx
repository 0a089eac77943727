import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { authScreens } from '@/features/auth';
import { HomeTabs } from './home-tabs';
import { RootLayout } from './root-layout';

export const RootStack = createNativeStackNavigator({
    screenOptions: { headerShown: false },
    layout: ({ children }) => <RootLayout>{children}</RootLayout>,
    screens: {
        Home: HomeTabs,
        ...authScreens,
    },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
    interface RootNavigator extends RootStackType {}
}
