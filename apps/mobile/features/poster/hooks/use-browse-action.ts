import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StateAction } from '@/components/empty-state';

/** Returns the action with which an empty state leads to the catalogue. */
export function useBrowseAction(): StateAction {
    const { t } = useTranslation('poster');
    const navigation = useNavigation();
    return {
        label: t('browse'),
        onPress: () => navigation.navigate('Home', { screen: 'CatalogueTab' }, { pop: true }),
    };
}
