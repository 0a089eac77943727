import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/avatar';
import { Icon, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useCurrentUser } from '@/features/auth';
import type { common } from '@/locales/en';
import { createThemedStyles, RADIUS } from '@/theme';

type Tab = { labelKey: keyof typeof common.tabs; icon: IconName; selectedIcon: IconName };

const TABS: Record<string, Tab> = {
    CatalogueTab: { labelKey: 'catalogue', icon: 'grid-outline', selectedIcon: 'grid' },
    Collection: { labelKey: 'collection', icon: 'cube-outline', selectedIcon: 'cube' },
    Identify: { labelKey: 'identify', icon: 'scan-outline', selectedIcon: 'scan' },
    Feed: { labelKey: 'feed', icon: 'images-outline', selectedIcon: 'images' },
    MyProfile: {
        labelKey: 'profile',
        icon: 'person-circle-outline',
        selectedIcon: 'person-circle',
    },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const styles = useStyles();

    function pressTab(route: Route<string>, isSelected: boolean): void {
        // Nested stacks and lists listen for `tabPress` to return to their top.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (!isSelected) navigation.navigate(route.name);
    }

    return (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
            {state.routes.map((route, index) => {
                const tab = TABS[route.name];
                const isSelected = index === state.index;
                return (
                    tab && (
                        <TabButton
                            key={route.key}
                            tab={tab}
                            isSelected={isSelected}
                            onPress={() => pressTab(route, isSelected)}
                        />
                    )
                );
            })}
        </View>
    );
}

type TabButtonProps = { tab: Tab; isSelected: boolean; onPress: () => void };

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const user = useCurrentUser();
    const label = t(`tabs.${tab.labelKey}`);
    const color = isSelected ? 'foreground' : 'mutedForeground';
    return (
        <Touchable
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={onPress}
            style={styles.tab}
        >
            {tab.labelKey === 'profile' && user ? (
                <View style={[styles.icon, isSelected && styles.avatarRing]}>
                    <Avatar user={user} size={isSelected ? 22 : 25} />
                </View>
            ) : (
                <View style={styles.icon}>
                    <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
                </View>
            )}
            <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={color}
                allowFontScaling={false}
                numberOfLines={1}
                style={styles.label}
            >
                {label}
            </Text>
        </Touchable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: {
        flexDirection: 'row',
        borderTopWidth: 1,
        borderTopColor: colors.separator,
        backgroundColor: colors.card,
    },
    tab: { flex: 1, height: 52, alignItems: 'center', justifyContent: 'center' },
    icon: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center' },
    avatarRing: { borderRadius: RADIUS.pill, borderWidth: 1.5, borderColor: colors.foreground },
    label: { fontSize: 10.5 },
}));
