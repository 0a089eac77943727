import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity, Unsubscribe } from '../types';

// By default NetInfo polls a Google host to test reachability. The app contacts only its own server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
        let wasOnline: boolean | undefined;
        const removeNetInfoListener = NetInfo.addEventListener(({ isConnected }) => {
            // An unknown state (null) counts as online, so that requests are still attempted.
            const isOnline = isConnected !== false;
            if (isOnline === wasOnline) return;
            wasOnline = isOnline;
            listener(isOnline);
        });
        // iOS delivers no network events to a suspended app.
        const appStateSubscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') NetInfo.refresh();
        });
        return () => {
            removeNetInfoListener();
            appStateSubscription.remove();
        };
    },
};
