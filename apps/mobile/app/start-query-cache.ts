import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSessionStore } from '@/features/auth';
import { onForeground } from '@/lib/app-state';
import { useConnectivityStore } from '@/lib/connectivity';
import { queryClient } from '@/lib/query-client';
import { combineSubscriptions } from '@/lib/subscriptions';
import type { Unsubscribe } from '@/services/types';

/** Refetches on reconnect and foreground, and drops cached responses when the account changes. */
export function startQueryCache(): Unsubscribe {
    return combineSubscriptions([
        useConnectivityStore.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline)),
        onForeground(() => focusManager.onFocus()),
        useSessionStore.subscribe((session, previousSession) => {
            if (session.user?.id !== previousSession.user?.id) queryClient.resetQueries();
        }),
    ]);
}
