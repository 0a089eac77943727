import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { deferAction } from '../deferred-action';
import { useSessionStore } from '../store';

/** Returns a function that runs `action` at once, or for a visitor after a successful sign-in. */
export function useRequireSignIn(): (action: () => void) => void {
    const navigation = useNavigation();
    return useCallback(
        (action) => {
            if (useSessionStore.getState().user) {
                action();
                return;
            }
            deferAction(action);
            navigation.navigate('SignIn');
        },
        [navigation]
    );
}
