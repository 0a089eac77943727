import { showToast } from '@/components/toast';
import { onSignOut, useSessionStore } from '@/features/auth';
import { onForeground } from '@/lib/app-state';
import { onReconnect } from '@/lib/connectivity';
import { i18n } from '@/lib/i18n';
import { combineSubscriptions } from '@/lib/subscriptions';
import type { Unsubscribe } from '@/services/types';
import { countQueue, type OwnershipState } from './data/ownership-state';
import {
    closeAccount,
    eraseLatestAccount,
    getOwnershipClient,
    openAccount,
    useOwnershipStore,
} from './store';

/** Pulls the account's changes and sends the queued ones. Rejects if the pull fails. */
export async function refreshOwnership(): Promise<void> {
    await getOwnershipClient()?.synchronize();
}

/** A failure needs no handling here: it is recorded in the store, where screens read it. */
function refreshInBackground(): void {
    refreshOwnership().catch(() => undefined);
}

/** Picks up edits from other devices and leaves the backoff of queued changes running. */
export function pullOwnershipInBackground(): void {
    getOwnershipClient()?.pullIfIdle();
}

/** Tries once to send every unsynced change; resolves to the number that remain. */
export async function flushOwnership(): Promise<number> {
    const client = getOwnershipClient();
    client?.requeueFailed();
    await client?.flushQueue();
    return client?.store.getState().queue.size ?? 0;
}

export function retryFailedChanges(): void {
    void flushOwnership();
}

export function retryChange(itemId: string): void {
    const client = getOwnershipClient();
    client?.requeueFailed(itemId);
    void client?.flushQueue();
}

/** Replaces the item's unsynced change with the server's record. */
export function discardChange(itemId: string): void {
    getOwnershipClient()?.discardChange(itemId);
}

function reportFailures(state: OwnershipState, previousState: OwnershipState): void {
    const icon = 'alert-circle-outline';
    if (state.hasSaveError && !previousState.hasSaveError) {
        showToast(i18n.t('ownership:saveFailed'), { icon });
    }
    const { failedCount } = countQueue(state);
    if (previousState.isLoaded && failedCount > countQueue(previousState).failedCount) {
        const action = { label: i18n.t('retry'), onPress: retryFailedChanges };
        showToast(i18n.t('ownership:syncFailed', { count: failedCount }), { icon, action });
    }
}

function switchAccount(userId: string | undefined): void {
    if (userId === undefined) closeAccount();
    else openAccount(userId);
    refreshInBackground();
}

export function startOwnershipSync(): Unsubscribe {
    switchAccount(useSessionStore.getState().user?.id);
    return combineSubscriptions([
        useSessionStore.subscribe(({ user }, previousSession) => {
            if (user?.id !== previousSession.user?.id) switchAccount(user?.id);
        }),
        useOwnershipStore.subscribe(reportFailures),
        onForeground(refreshInBackground),
        onReconnect(refreshInBackground),
        // An account whose session expired keeps its queue, also if another one signs in.
        onSignOut(({ reason }) => (reason === 'requested' ? eraseLatestAccount() : undefined)),
        closeAccount,
    ]);
}
