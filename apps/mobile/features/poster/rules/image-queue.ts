import { getSizedImageUrl, MEDIA_SIZES, type MediaSize } from '@boxling/contract';
import type { PlacedPiece } from './content';
import { EXPORT_PIXELS_PER_UNIT } from './geometry';

export const MAX_CONCURRENT_LOADS = 6;
/** After this long, unfinished images load their thumbnails, which are usually cached. */
export const THUMBNAIL_FALLBACK_MS = 8000;
/** After this long, unfinished images become placeholders. */
export const IMAGE_TIMEOUT_MS = 12_000;

export type ImageLoad = {
    itemId: string;
    /** The current URL, then the thumbnail if that is another image. */
    urls: string[];
    /** True once the thumbnail has replaced a larger image. */
    isFallback: boolean;
    status: 'queued' | 'loading' | 'displayed' | 'failed' | 'absent';
};

export type ImageQueueEvent =
    | { type: 'displayed' | 'failed'; itemId: string; url: string }
    | { type: 'thumbnailFallback' }
    | { type: 'timeout' };

export type ImageProblems = { failedCount: number; lowResolutionCount: number };

/** Returns the smallest stored size that is sharp in the cell of `piece`. */
export function selectMediaSize({ cell, isPhoto }: PlacedPiece, pixelsPerUnit: number): MediaSize {
    const { height } = isPhoto ? cell.photo : cell.figure;
    return height * pixelsPerUnit > MEDIA_SIZES.thumbnail ? 'large' : 'thumbnail';
}

export function isLoadSettled({ status }: ImageLoad): boolean {
    return status !== 'queued' && status !== 'loading';
}

function createLoad(piece: PlacedPiece): ImageLoad {
    const { item } = piece;
    const [imageUrl] = item.imageUrls;
    if (!imageUrl) return { itemId: item.id, urls: [], isFallback: false, status: 'absent' };
    const size = selectMediaSize(piece, EXPORT_PIXELS_PER_UNIT);
    const urls = new Set([
        getSizedImageUrl(imageUrl, size),
        getSizedImageUrl(imageUrl, 'thumbnail'),
    ]);
    return { itemId: item.id, urls: [...urls], isFallback: false, status: 'queued' };
}

function startQueuedLoads(loads: ImageLoad[]): ImageLoad[] {
    const activeLoads = loads.filter((load) => !isLoadSettled(load)).slice(0, MAX_CONCURRENT_LOADS);
    return loads.map((load) =>
        load.status === 'queued' && activeLoads.includes(load)
            ? { ...load, status: 'loading' }
            : load
    );
}

function loadThumbnail(load: ImageLoad): ImageLoad {
    const isFallback = load.isFallback || load.urls.length > 1;
    return { ...load, urls: load.urls.slice(-1), isFallback, status: 'loading' };
}

function applyEvent(load: ImageLoad, event: ImageQueueEvent): ImageLoad {
    if (isLoadSettled(load)) return load;
    if (event.type === 'timeout') return { ...load, status: 'failed' };
    // Queued loads start too, so that a stalled download cannot hold back a cached thumbnail.
    if (event.type === 'thumbnailFallback') return loadThumbnail(load);
    if (event.itemId !== load.itemId || event.url !== load.urls[0]) return load;
    if (event.type === 'failed' && load.urls.length > 1) return loadThumbnail(load);
    return { ...load, status: event.type };
}

export function createImageQueue(pieces: PlacedPiece[]): ImageLoad[] {
    return startQueuedLoads(pieces.map(createLoad));
}

export function reduceImageQueue(loads: ImageLoad[], event: ImageQueueEvent): ImageLoad[] {
    return startQueuedLoads(loads.map((load) => applyEvent(load, event)));
}

export function countImageProblems(loads: ImageLoad[]): ImageProblems {
    return {
        failedCount: loads.filter((load) => load.status === 'failed').length,
        lowResolutionCount: loads.filter((load) => load.status === 'displayed' && load.isFallback)
            .length,
    };
}
