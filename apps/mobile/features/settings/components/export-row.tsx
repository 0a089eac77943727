import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/list-row';
import { useExportCollection } from '@/features/spreadsheet';
import { BusyRow } from './busy-row';

export function ExportRow({ subtitle }: { subtitle?: string }): ReactElement {
    const { t } = useTranslation('settings');
    const { exportCollection, isExporting } = useExportCollection();
    return (
        <BusyRow
            title={t('exportCollection')}
            subtitle={subtitle}
            leading={<IconTile icon="share" color="tileGreen" />}
            isBusy={isExporting}
            onPress={exportCollection}
        />
    );
}
