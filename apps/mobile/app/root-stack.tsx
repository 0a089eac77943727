import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { authScreens } from '@/features/auth';
import { catalogueScreens } from '@/features/catalogue';
import { feedScreens } from '@/features/feed';
import { identifyScreens } from '@/features/identify';
import { moderationScreens } from '@/features/moderation';
import { posterScreens } from '@/features/poster';
import { profileScreens } from '@/features/profile';
import { settingsScreens } from '@/features/settings';
import { spreadsheetScreens } from '@/features/spreadsheet';
import { HomeTabs } from './home-tabs';
import { ItemRoute } from './item-route';
import { RootLayout } from './root-layout';

export const RootStack = createNativeStackNavigator({
    screenOptions: { headerShown: false },
    layout: ({ children }) => <RootLayout>{children}</RootLayout>,
    screens: {
        Home: HomeTabs,
        Item: ItemRoute,
        ...authScreens,
        ...profileScreens,
        ...catalogueScreens,
        ...posterScreens,
        ...feedScreens,
        ...identifyScreens,
        ...spreadsheetScreens,
        ...moderationScreens,
        ...settingsScreens,
    },
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
    interface RootNavigator extends RootStackType {}
}
