import { useNavigation } from '@react-navigation/native';
import { signOut } from '@/features/auth';

/** Returns a function that signs out and remounts every screen, so none keeps the account's state. */
export function useEndSession(): () => Promise<void> {
    const navigation = useNavigation();
    return async function endSession(): Promise<void> {
        navigation.reset({ routes: [{ name: 'Home' }] });
        await signOut();
    };
}
