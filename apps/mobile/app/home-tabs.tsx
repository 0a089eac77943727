import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Screen } from '@/components/screen';
import { SignInPrompt } from '@/features/auth';
import { TabBar } from './tab-bar';

const Pending = () => (
    <Screen>
        <SignInPrompt title="Boxling" message="" />
    </Screen>
);

export const HomeTabs = createBottomTabNavigator({
    screenOptions: { headerShown: false, freezeOnBlur: true },
    tabBar: (props) => <TabBar {...props} />,
    screens: {
        CatalogueTab: Pending,
        Collection: Pending,
        Identify: Pending,
        Feed: Pending,
        MyProfile: Pending,
    },
});
