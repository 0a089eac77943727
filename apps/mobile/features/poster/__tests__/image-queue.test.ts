import { expect, test } from 'vitest';
import {
    countImageProblems,
    createImageQueue,
    type ImageLoad,
    isLoadSettled,
    MAX_CONCURRENT_LOADS,
    reduceImageQueue,
} from '../rules/image-queue';
import { createContent, createPiece, createPieces } from './fixtures';

const LARGE = { itemId: 'it_0', url: '/0/large.webp' };
const THUMBNAIL = { itemId: 'it_0', url: '/0/thumbnail.webp' };

function createQueue(pieces = createPieces(9)) {
    return createImageQueue(createContent({ pieces }).pieces);
}

function countLoading(loads: ImageLoad[]) {
    return loads.filter((load) => load.status === 'loading').length;
}

test('loads a few images at a time', () => {
    expect(countLoading(createQueue(createPieces(60)))).toBe(MAX_CONCURRENT_LOADS);
});

test('starts the next image when one is displayed', () => {
    const loads = reduceImageQueue(createQueue(), { type: 'displayed', ...LARGE });
    expect(loads[MAX_CONCURRENT_LOADS]?.status).toBe('loading');
    expect(countLoading(loads)).toBe(MAX_CONCURRENT_LOADS);
});

test('loads only the thumbnail for a small cell', () => {
    expect(createQueue(createPieces(60))[0]?.urls).toEqual([THUMBNAIL.url]);
});

test('falls back to the thumbnail when the large image fails', () => {
    const [load] = reduceImageQueue(createQueue(), { type: 'failed', ...LARGE });
    expect(load).toMatchObject({ status: 'loading', urls: [THUMBNAIL.url] });
});

test('reports a thumbnail shown in place of the large image', () => {
    const loads = reduceImageQueue(createQueue(), { type: 'failed', ...LARGE });
    const problems = countImageProblems(
        reduceImageQueue(loads, { type: 'displayed', ...THUMBNAIL })
    );
    expect(problems).toEqual({ failedCount: 0, lowResolutionCount: 1 });
});

test('fails an image when its thumbnail fails too', () => {
    const loads = reduceImageQueue(createQueue(), { type: 'failed', ...LARGE });
    expect(reduceImageQueue(loads, { type: 'failed', ...THUMBNAIL })[0]?.status).toBe('failed');
});

test('does not wait for an item without an image', () => {
    expect(createQueue([createPiece()]).map(isLoadSettled)).toEqual([true]);
});

test('requests every remaining thumbnail when downloads stall', () => {
    const loads = reduceImageQueue(createQueue(), { type: 'thumbnailFallback' });
    expect(loads[8]).toMatchObject({ status: 'loading', urls: ['/8/thumbnail.webp'] });
});

test('ignores a late event of a replaced URL', () => {
    const loads = reduceImageQueue(createQueue(), { type: 'thumbnailFallback' });
    expect(reduceImageQueue(loads, { type: 'displayed', ...LARGE })).toEqual(loads);
});

test('the timeout fails only the unfinished images', () => {
    const loads = reduceImageQueue(createQueue(createPieces(2)), { type: 'displayed', ...LARGE });
    expect(reduceImageQueue(loads, { type: 'timeout' }).map((load) => load.status)).toEqual([
        'displayed',
        'failed',
    ]);
});
