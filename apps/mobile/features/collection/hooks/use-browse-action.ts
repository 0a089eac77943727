import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { StateAction } from '@/components/empty-state';

export function useBrowseAction(): StateAction {
    const { t } = useTranslation('collection');
    const navigation = useNavigation();
    return {
        label: t('browse'),
        onPress: () => navigation.navigate('Home', { screen: 'CatalogueTab' }),
    };
}
