import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CatalogueScreen, catalogueScreens } from '@/features/catalogue';
import { CollectionScreen } from '@/features/collection';
import { FeedScreen } from '@/features/feed';
import { IdentifyScreen } from '@/features/identify';
import { MyProfileScreen } from '@/features/profile';
import { TabBar } from './tab-bar';

const CatalogueStack = createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: { Catalogue: CatalogueScreen, ...catalogueScreens },
});

export const HomeTabs = createBottomTabNavigator({
    screenOptions: { headerShown: false, freezeOnBlur: true },
    tabBar: (props) => <TabBar {...props} />,
    screens: {
        CatalogueTab: CatalogueStack,
        Collection: CollectionScreen,
        Identify: IdentifyScreen,
        Feed: FeedScreen,
        MyProfile: MyProfileScreen,
    },
});
