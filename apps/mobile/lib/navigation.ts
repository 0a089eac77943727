import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * Options of a screen that slides up like a modal. It stays a card, because on iOS a native modal
 * covers the hosts of sheets and toasts.
 */
export const MODAL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
    animation: 'slide_from_bottom',
    animationDuration: 300,
    gestureEnabled: false,
};
