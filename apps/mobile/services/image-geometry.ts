import type { PixelRect, Size } from './types';

/** Reduces `size` so that its longer side is at most `maxSide`. No side falls below one pixel. */
export function fitWithin(size: Size, maxSide: number): Size {
    const scale = Math.min(1, Math.floor(maxSide) / Math.max(size.width, size.height));
    return {
        width: Math.max(1, Math.round(size.width * scale)),
        height: Math.max(1, Math.round(size.height * scale)),
    };
}

function snapRange(start: number, length: number, limit: number): [start: number, length: number] {
    const snappedStart = Math.min(Math.max(Math.round(start), 0), limit - 1);
    const snappedEnd = Math.min(Math.max(Math.round(start + length), snappedStart + 1), limit);
    return [snappedStart, snappedEnd - snappedStart];
}

/** Rounds `rect` to a non-empty rectangle of whole pixels inside `bounds`. */
export function snapToPixels(rect: PixelRect, bounds: Size): PixelRect {
    const [x, width] = snapRange(rect.x, rect.width, bounds.width);
    const [y, height] = snapRange(rect.y, rect.height, bounds.height);
    return { x, y, width, height };
}

/** Converts `rect` from the pixels of an image of `sourceSize` to those of a resized copy. */
export function scaleRect(rect: PixelRect, sourceSize: Size, targetSize: Size): PixelRect {
    const scaleX = targetSize.width / sourceSize.width;
    const scaleY = targetSize.height / sourceSize.height;
    return {
        x: rect.x * scaleX,
        y: rect.y * scaleY,
        width: rect.width * scaleX,
        height: rect.height * scaleY,
    };
}
