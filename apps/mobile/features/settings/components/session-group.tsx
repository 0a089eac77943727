import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { useSignOut } from '../hooks/use-sign-out';
import { BusyRow } from './busy-row';

export function SessionGroup(): ReactElement {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    const { isSyncing, requestSignOut } = useSignOut();
    return (
        <ListGroup>
            <BusyRow
                title={t('signOut.title')}
                leading={<IconTile icon="log-out" color="tileGrey" />}
                isBusy={isSyncing}
                onPress={requestSignOut}
            />
            <ListRow
                isDestructive
                title={t('deleteAccount.title')}
                leading={<IconTile icon="trash" color="tileRed" />}
                onPress={() => navigation.navigate('DeleteAccount')}
            />
        </ListGroup>
    );
}
