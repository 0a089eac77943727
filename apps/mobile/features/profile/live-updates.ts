import type { FollowCounts } from '@boxling/contract';
import { refreshCurrentUser, setCurrentUser, useSessionStore } from '@/features/auth';
import { api } from '@/lib/api';
import { onForeground } from '@/lib/app-state';
import { getIsOnline, useConnectivityStore } from '@/lib/connectivity';
import { connectSocket, onSocketEvent } from '@/lib/socket';
import { combineSubscriptions } from '@/lib/subscriptions';
import type { Unsubscribe } from '@/services/types';
import { patchCachedProfile } from './cache';

function applyFollowCounts({ userId, ...counts }: FollowCounts): void {
    const { user } = useSessionStore.getState();
    if (user?.id === userId) setCurrentUser({ ...user, ...counts });
    patchCachedProfile(userId, counts);
}

/** Keeps one socket of the current session open while the phone is online. */
export function startLiveUpdates(): Unsubscribe {
    let disconnectSocket: Unsubscribe | undefined;

    function replaceSocket(): void {
        disconnectSocket?.();
        if (!getIsOnline()) return;
        disconnectSocket = connectSocket({
            apiUrl: api.getUri(),
            token: useSessionStore.getState().token,
            onSessionEnded: refreshCurrentUser,
        });
    }

    replaceSocket();
    return combineSubscriptions([
        useSessionStore.subscribe((state, previousState) => {
            if (state.token !== previousState.token) replaceSocket();
        }),
        useConnectivityStore.subscribe((state, previousState) => {
            if (state.isOnline !== previousState.isOnline) replaceSocket();
        }),
        // The system can close the socket of a suspended app without an event.
        onForeground(replaceSocket),
        onSocketEvent('follow:count', applyFollowCounts),
        () => disconnectSocket?.(),
    ]);
}
