import { getSizedImageUrl } from '@boxling/contract';
import { type Catalogue, NO_ITEMS } from './catalogue';
import type { TrackedSeries } from './tracked-series';

/** Bounds the mobile data and disk space that prefetching uses. */
const MAX_PREFETCH_COUNT = 2000;

/** Returns the thumbnails of the tracked series, the most recently edited series first. */
export function listThumbnailUrls(
    catalogue: Catalogue,
    trackedSeries: readonly TrackedSeries[]
): string[] {
    return trackedSeries
        .slice()
        .sort((left, right) => right.updatedAt - left.updatedAt)
        .flatMap(({ series }) => {
            const items = catalogue.itemsBySeries.get(series.id) ?? NO_ITEMS;
            return [series.coverUrl, ...items.map((item) => item.imageUrls[0])];
        })
        .filter((url) => typeof url === 'string')
        .slice(0, MAX_PREFETCH_COUNT)
        .map((url) => getSizedImageUrl(url, 'thumbnail'));
}
