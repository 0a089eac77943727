import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { ExportRow } from './export-row';

export function CollectionGroup(): ReactElement {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    return (
        <ListGroup>
            <ListRow
                title={t('myPosters')}
                leading={<IconTile icon="albums" color="tilePurple" />}
                onPress={() => navigation.navigate('MyPosters')}
            />
            <ListRow
                title={t('importSpreadsheet')}
                leading={<IconTile icon="download" color="tileGreen" />}
                onPress={() => navigation.navigate('ImportSpreadsheet')}
            />
            <ExportRow />
        </ListGroup>
    );
}
