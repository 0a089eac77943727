import { expect, test, vi } from 'vitest';
import { createCatalogue, createRecords, createSeriesFixture } from '@/test/catalogue-fixtures';
import { createThumbnailPrefetcher } from '../data/thumbnail-prefetcher';
import { listThumbnailUrls } from '../rules/thumbnails';
import { createTrackedSeriesSelector } from '../rules/tracked-series';

test('lists the first thumbnail of every item of a tracked series', () => {
    const catalogue = createCatalogue([
        createSeriesFixture(1, [{}, { imageUrls: ['/media/a/large.webp', '/media/b/large.webp'] }]),
        createSeriesFixture(2, [{ imageUrls: ['/media/c/large.webp'] }]),
    ]);
    const tracked = createTrackedSeriesSelector()(catalogue, createRecords(['it_101']));
    expect(listThumbnailUrls(catalogue, tracked)).toEqual(['/media/a/thumbnail.webp']);
});

test('a downloaded thumbnail is not requested again', async () => {
    const prefetchImages = vi.fn().mockResolvedValue(true);
    const prefetchThumbnails = createThumbnailPrefetcher({ prefetchImages }, () => true);
    await prefetchThumbnails(['a']);
    await prefetchThumbnails(['a', 'b']);
    expect(prefetchImages.mock.calls).toEqual([[['a']], [['b']]]);
});

test('a failed thumbnail is requested again', async () => {
    const prefetchImages = vi.fn().mockResolvedValue(false);
    const prefetchThumbnails = createThumbnailPrefetcher({ prefetchImages }, () => true);
    await prefetchThumbnails(['a']);
    await prefetchThumbnails(['a']);
    expect(prefetchImages).toHaveBeenCalledTimes(2);
});
