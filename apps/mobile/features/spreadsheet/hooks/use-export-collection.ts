import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import { getCatalogue, refreshCatalogue, useCatalogueStatus } from '@/features/catalogue';
import { getOwnershipRecords, refreshOwnership, useOwnershipStatus } from '@/features/ownership';
import { getIsOnline } from '@/lib/connectivity';
import { useServices } from '@/services/context';
import { formatCollectionCsv, isExportable } from '../rules/export-csv';

function isInCatalogue({ itemId }: { itemId: string }): boolean {
    return getCatalogue().items.has(itemId);
}

export function useExportCollection(): { exportCollection: () => void; isExporting: boolean } {
    const { t } = useTranslation('spreadsheet');
    const { files, shareSheet } = useServices();
    const ownershipStatus = useOwnershipStatus();
    const catalogueStatus = useCatalogueStatus();

    async function shareCollection(): Promise<void> {
        // Before its first download, the collection on this phone is incomplete.
        if (ownershipStatus !== 'ready') await refreshOwnership();
        const records = [...getOwnershipRecords().values()].filter(isExportable);
        if (records.length === 0) {
            showToast(t('export.empty'));
            return;
        }
        if (!records.every(isInCatalogue) && getIsOnline()) await refreshCatalogue();
        // An item that the whole catalogue lacks was merged, and its record moved to the target.
        const currentRecords =
            catalogueStatus === 'ready' ? records.filter(isInCatalogue) : records;
        const csv = formatCollectionCsv(currentRecords, getCatalogue(), {
            columns: t('columns', { returnObjects: true }),
            statuses: t('statuses', { returnObjects: true }),
        });
        const fileName = `boxling-collection-${format(new Date(), 'yyyy-MM-dd')}.csv`;
        await shareSheet.shareFile(await files.writeTemporaryText(fileName, csv), 'text/csv');
    }

    const { mutate, isPending } = useMutation({
        mutationFn: shareCollection,
        onError: showErrorToast,
    });
    return { exportCollection: () => mutate(), isExporting: isPending };
}
