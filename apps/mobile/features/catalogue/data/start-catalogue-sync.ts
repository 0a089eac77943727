import { useOwnershipStore } from '@/features/ownership';
import { onForeground } from '@/lib/app-state';
import { getIsOnline, onReconnect } from '@/lib/connectivity';
import { combineSubscriptions } from '@/lib/subscriptions';
import { runInSlices } from '@/lib/time-slices';
import type { DeviceServices, ImageCache, Unsubscribe } from '@/services/types';
import { indexCatalogue } from '../rules/search-index';
import { listThumbnailUrls } from '../rules/thumbnails';
import { catalogueClient, getCatalogue, getTrackedSeries, refreshCatalogue } from '../store';
import { startCompletionTracking } from './completion';
import { createThumbnailPrefetcher } from './thumbnail-prefetcher';

const DOWNLOAD_RETRY_DELAY_MS = 30_000;
const PREFETCH_DEBOUNCE_MS = 1500;
/** Lets the first screen render, and a download fetch its next page. */
const INDEXING_DEBOUNCE_MS = 500;

type Timer = { restart(): void; cancel(): void };

function createTimer(onTimeout: () => void, delayMs: number): Timer {
    let timerId: ReturnType<typeof setTimeout> | undefined;
    return {
        restart() {
            clearTimeout(timerId);
            timerId = setTimeout(onTimeout, delayMs);
        },
        cancel: () => clearTimeout(timerId),
    };
}

function startBackgroundDownload(): Unsubscribe {
    /** A failure is recorded in the store, where screens and the retry timer read it. */
    function downloadChanges(): void {
        refreshCatalogue().catch(() => undefined);
    }
    const retryTimer = createTimer(downloadChanges, DOWNLOAD_RETRY_DELAY_MS);
    downloadChanges();
    return combineSubscriptions([
        onForeground(downloadChanges),
        onReconnect(downloadChanges),
        // Pulled records can refer to items that were added or merged since the last download.
        useOwnershipStore.subscribe(({ cursor }, previousState) => {
            if (cursor && previousState.cursor && cursor !== previousState.cursor)
                downloadChanges();
        }),
        catalogueClient.store.subscribe(({ hasDownloadError, isComplete }) => {
            if (hasDownloadError && !isComplete && getIsOnline()) retryTimer.restart();
        }),
        retryTimer.cancel,
    ]);
}

function startThumbnailPrefetch(imageCache: ImageCache): Unsubscribe {
    const prefetchThumbnails = createThumbnailPrefetcher(imageCache, getIsOnline);
    const timer = createTimer(
        () => void prefetchThumbnails(listThumbnailUrls(getCatalogue(), getTrackedSeries())),
        PREFETCH_DEBOUNCE_MS
    );
    return combineSubscriptions([
        useOwnershipStore.subscribe(timer.restart),
        catalogueClient.store.subscribe(timer.restart),
        timer.cancel,
    ]);
}

/** Builds the search index ahead, so that the first search does not have to. */
function startSearchIndexing(): Unsubscribe {
    let cancelIndexing: Unsubscribe | undefined;
    const timer = createTimer(() => {
        cancelIndexing = runInSlices(indexCatalogue(getCatalogue()));
    }, INDEXING_DEBOUNCE_MS);
    return combineSubscriptions([
        catalogueClient.store.subscribe(({ catalogue }, previousState) => {
            if (catalogue === previousState.catalogue) return;
            cancelIndexing?.();
            timer.restart();
        }),
        () => cancelIndexing?.(),
        timer.cancel,
    ]);
}

export function startCatalogueSync({ imageCache }: DeviceServices): Unsubscribe {
    return combineSubscriptions([
        startBackgroundDownload(),
        startThumbnailPrefetch(imageCache),
        startSearchIndexing(),
        startCompletionTracking(),
    ]);
}
