import { getSizedImageUrl } from '@boxling/contract';
import { type Catalogue, NO_ITEMS } from './catalogue';
import { sortTrackedSeries } from './series-order';
import type { TrackedSeries } from './tracked-series';

/** Bounds the mobile data and disk space that prefetching uses. */
const MAX_PREFETCH_COUNT = 2000;

/** Returns the thumbnails of the tracked series, the most recently edited series first. */
export function listThumbnailUrls(
    catalogue: Catalogue,
    trackedSeries: readonly TrackedSeries[]
): string[] {
    const urls: string[] = [];
    for (const { series } of sortTrackedSeries(trackedSeries, 'recent')) {
        if (urls.length >= MAX_PREFETCH_COUNT) break;
        if (series.coverUrl) urls.push(series.coverUrl);
        for (const { imageUrls } of catalogue.itemsBySeries.get(series.id) ?? NO_ITEMS) {
            if (imageUrls[0]) urls.push(imageUrls[0]);
        }
    }
    return urls.slice(0, MAX_PREFETCH_COUNT).map((url) => getSizedImageUrl(url, 'thumbnail'));
}
