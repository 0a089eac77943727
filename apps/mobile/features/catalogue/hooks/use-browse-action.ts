import { useNavigation } from '@react-navigation/native';
import type { StateAction } from '@/components/empty-state';

/** Returns the action with which an empty state leads to the catalogue. */
export function useBrowseAction(label: string): StateAction {
    const navigation = useNavigation();
    return {
        label,
        onPress: () => navigation.navigate('Home', { screen: 'CatalogueTab' }, { pop: true }),
    };
}
