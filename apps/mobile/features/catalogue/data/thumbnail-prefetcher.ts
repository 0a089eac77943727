import pLimit from 'p-limit';
import type { ImageCache } from '@/services/types';

const URLS_PER_BATCH = 6;

/**
 * Creates a function that downloads the `urls` it has not downloaded yet. Small batches leave
 * bandwidth for the visible screen; a failed batch is tried again on the next call.
 */
export function createThumbnailPrefetcher(
    imageCache: ImageCache,
    isOnline: () => boolean
): (urls: readonly string[]) => Promise<void> {
    const downloadedUrls = new Set<string>();
    const runInOrder = pLimit(1);

    async function prefetchUrls(urls: readonly string[]): Promise<void> {
        const newUrls = urls.filter((url) => !downloadedUrls.has(url));
        for (let start = 0; start < newUrls.length && isOnline(); start += URLS_PER_BATCH) {
            const batch = newUrls.slice(start, start + URLS_PER_BATCH);
            if (!(await imageCache.prefetchImages(batch))) continue;
            for (const url of batch) downloadedUrls.add(url);
        }
    }

    return (urls) => runInOrder(() => prefetchUrls(urls));
}
