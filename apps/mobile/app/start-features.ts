import { startSessionRefresh } from '@/features/auth';
import { startCatalogueSync } from '@/features/catalogue';
import { startFeed } from '@/features/feed';
import { startOwnershipSync } from '@/features/ownership';
import { startPosterCleanup } from '@/features/poster';
import { startLiveUpdates } from '@/features/profile';
import { startSettings } from '@/features/settings';
import { setIsOnline } from '@/lib/connectivity';
import { combineSubscriptions } from '@/lib/subscriptions';
import type { DeviceServices, Unsubscribe } from '@/services/types';
import { startQueryCache } from './start-query-cache';

/** Starts the background work of every feature. It runs before the session is restored. */
export function startFeatures(services: DeviceServices): Unsubscribe {
    return combineSubscriptions([
        services.connectivity.subscribe(setIsOnline),
        startQueryCache(),
        startSessionRefresh(),
        startOwnershipSync(),
        startCatalogueSync(services),
        startPosterCleanup(services),
        startFeed(services),
        startSettings(services),
        startLiveUpdates(),
    ]);
}
