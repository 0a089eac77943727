import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';

export function CollectionMenuButton(): ReactElement {
    const { t } = useTranslation(['collection', 'common']);
    const navigation = useNavigation();

    function showMenu(): void {
        showActionSheet({
            actions: [
                {
                    label: t('menu.tradePoster'),
                    icon: 'swap-horizontal-outline',
                    onPress: () =>
                        navigation.navigate('PosterBuilder', { source: { kind: 'trade' } }),
                },
                {
                    label: t('menu.myPosters'),
                    icon: 'images-outline',
                    onPress: () => navigation.navigate('MyPosters'),
                },
                {
                    label: t('menu.import'),
                    icon: 'document-text-outline',
                    onPress: () => navigation.navigate('ImportSpreadsheet'),
                },
            ],
        });
    }

    return <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={showMenu} />;
}
