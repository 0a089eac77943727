import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '@/lib/connectivity';
import { type DownloadStatus, getDownloadStatus } from '@/lib/download-status';
import { countQueue, type SyncCounts } from '../data/ownership-state';
import type { OwnershipRecords, RecordSnapshot } from '../rules/ownership';
import { type ItemOwnership, selectOwnership, useOwnershipStore } from '../store';

/** Re-renders only when this item's record changes. */
export function useOwnership(itemId: string): ItemOwnership {
    return useOwnershipStore((state) => selectOwnership(state, itemId));
}

export function useOwnershipRecords(): OwnershipRecords {
    return useOwnershipStore((state) => state.records);
}

/** Re-renders only when the result of `selectValue` changes, by shallow comparison. */
export function useOwnershipSelector<Value>(
    selectValue: (records: RecordSnapshot) => Value
): Value {
    return useOwnershipStore(useShallow((state) => selectValue(state.records)));
}

/** Returns the pending and failed records. */
export function useSyncQueue(): OwnershipRecords {
    return useOwnershipStore((state) => state.queue);
}

export function useSyncCounts(): SyncCounts {
    return useOwnershipStore(useShallow(countQueue));
}

export function useHasSaveError(): boolean {
    return useOwnershipStore((state) => state.hasSaveError);
}

/** Returns `ready` once this phone has downloaded the account's collection. */
export function useOwnershipStatus(): DownloadStatus {
    const isOnline = useIsOnline();
    return useOwnershipStore(({ isLoaded, hasPulled, hasPullError }) =>
        getDownloadStatus({ isLoaded, isDownloaded: hasPulled, hasError: hasPullError, isOnline })
    );
}
