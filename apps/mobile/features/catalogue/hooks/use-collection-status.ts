import { showErrorToast } from '@/components/toast';
import { refreshOwnership, useOwnershipSelector, useOwnershipStatus } from '@/features/ownership';
import type { DownloadStatus } from '@/lib/download-status';
import { refreshCatalogue } from '../store';
import { useCatalogueStatus } from './use-catalogue';

/** Returns `ready` once the records, and the catalogue that names them, are on the phone. */
export function useCollectionStatus(): DownloadStatus {
    const ownershipStatus = useOwnershipStatus();
    const catalogueStatus = useCatalogueStatus();
    const hasRecords = useOwnershipSelector((records) => records.size > 0);
    return ownershipStatus === 'ready' && hasRecords ? catalogueStatus : ownershipStatus;
}

/** A failure is shown in a toast and does not reject. */
export async function refreshCollection(): Promise<void> {
    await Promise.all([refreshOwnership(), refreshCatalogue()]).catch(showErrorToast);
}
