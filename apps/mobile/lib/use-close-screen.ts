import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Returns a function that closes the calling screen, for use after a request. `goBack` closes the
 * top screen, which may have opened in the meantime.
 */
export function useCloseScreen(): () => void {
    const navigation = useNavigation();
    return () => navigation.dispatch((state) => ({ ...StackActions.pop(), target: state.key }));
}
