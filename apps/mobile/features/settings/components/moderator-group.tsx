import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/list-group';
import { IconTile, ListRow } from '@/components/list-row';
import { useOpenReportCount } from '@/features/moderation';

export function ModeratorGroup(): ReactElement {
    const { t } = useTranslation('settings');
    const navigation = useNavigation();
    const reportCount = useOpenReportCount();
    return (
        <ListGroup>
            <ListRow
                title={t('moderatorConsole')}
                value={reportCount ? t('reportCount', { count: reportCount }) : undefined}
                leading={<IconTile icon="shield-checkmark" color="tileOrange" />}
                onPress={() => navigation.navigate('ModeratorConsole')}
            />
        </ListGroup>
    );
}
