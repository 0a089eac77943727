import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { getIsOnline } from '@/lib/connectivity';
import { createOwnershipTransport } from './api';
import { createOwnershipClient, type OwnershipClient } from './data/ownership-client';
import { INITIAL_OWNERSHIP_STATE, type OwnershipState } from './data/ownership-state';
import {
    type OwnershipValue,
    type RecordSnapshot,
    type SyncState,
    UNTRACKED,
} from './rules/ownership';

export type ItemOwnership = OwnershipValue & { syncState: SyncState };

const UNTRACKED_OWNERSHIP: ItemOwnership = { ...UNTRACKED, syncState: 'synced' };

/** Mirrors the state of the signed-in account's client; empty for a visitor. */
export const useOwnershipStore = create<OwnershipState>(() => INITIAL_OWNERSHIP_STATE);

let latestAccount: { client: OwnershipClient; session: AbortController } | null = null;

/** Returns the signed-in account's client, or null for a visitor. */
export function getOwnershipClient(): OwnershipClient | null {
    return latestAccount && !latestAccount.session.signal.aborted ? latestAccount.client : null;
}

export function closeAccount(): void {
    latestAccount?.client.close();
    latestAccount?.session.abort();
    useOwnershipStore.setState(INITIAL_OWNERSHIP_STATE);
}

export function openAccount(userId: string): void {
    closeAccount();
    const session = new AbortController();
    const client = createOwnershipClient({
        userId,
        storage: AsyncStorage,
        transport: createOwnershipTransport(session.signal),
        getTime: () => Date.now(),
        isOnline: getIsOnline,
    });
    client.store.subscribe((state) => {
        if (!session.signal.aborted) useOwnershipStore.setState(state);
    });
    latestAccount = { client, session };
}

/** Erases the stored data of the account that was open last. */
export async function eraseLatestAccount(): Promise<void> {
    closeAccount();
    const account = latestAccount;
    latestAccount = null;
    await account?.client.erase();
}

export function selectOwnership(state: OwnershipState, itemId: string): ItemOwnership {
    return state.records.get(itemId) ?? UNTRACKED_OWNERSHIP;
}

export function getOwnership(itemId: string): ItemOwnership {
    return selectOwnership(useOwnershipStore.getState(), itemId);
}

export function getOwnershipRecords(): RecordSnapshot {
    return useOwnershipStore.getState().records;
}
