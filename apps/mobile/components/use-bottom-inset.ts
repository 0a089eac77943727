import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The padding that keeps content clear of the home indicator; 0 above the tab bar. */
export function useBottomInset(): number {
    const insets = useSafeAreaInsets();
    const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
    return isAboveTabBar ? 0 : insets.bottom;
}
