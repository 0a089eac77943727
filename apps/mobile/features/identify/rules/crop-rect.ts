import { snapToPixels } from '../../../services/image-geometry';
import type { PixelRect, Size } from '../../../services/types';

/** A rectangle in fractions of the image's width and height. */
export type CropRect = { x: number; y: number; w: number; h: number };

/** A displacement in fractions of the image's width and height. */
export type Offset = { x: number; y: number };

export type Corner = { isLeft: boolean; isTop: boolean };

const MIN_FRAME_POINTS = 44;

function clampNumber(value: number, min: number, max: number): number {
    'worklet';
    return Math.min(max, Math.max(min, value));
}

/** Translates `rect` without changing its size, stopping at the image's edges. */
export function moveRect(rect: CropRect, offset: Offset): CropRect {
    'worklet';
    return {
        x: clampNumber(rect.x + offset.x, 0, 1 - rect.w),
        y: clampNumber(rect.y + offset.y, 0, 1 - rect.h),
        w: rect.w,
        h: rect.h,
    };
}

/** Moves `corner` by `offset`; the opposite corner stays fixed. `minSize` is in fractions. */
export function resizeRect(
    rect: CropRect,
    corner: Corner,
    offset: Offset,
    minSize: Size
): CropRect {
    'worklet';
    const right = rect.x + rect.w;
    const bottom = rect.y + rect.h;
    const w = corner.isLeft
        ? clampNumber(rect.w - offset.x, minSize.width, right)
        : clampNumber(rect.w + offset.x, minSize.width, 1 - rect.x);
    const h = corner.isTop
        ? clampNumber(rect.h - offset.y, minSize.height, bottom)
        : clampNumber(rect.h + offset.y, minSize.height, 1 - rect.y);
    return { x: corner.isLeft ? right - w : rect.x, y: corner.isTop ? bottom - h : rect.y, w, h };
}

/** Grows `rect` about its centre by `growth` in total, shifting it to stay inside the image. */
export function growRect(rect: CropRect, growth: Offset, minSize: Size): CropRect {
    const w = clampNumber(rect.w + growth.x, minSize.width, 1);
    const h = clampNumber(rect.h + growth.y, minSize.height, 1);
    return moveRect({ ...rect, w, h }, { x: (rect.w - w) / 2, y: (rect.h - h) / 2 });
}

/** Adds `margin` times the size of `rect` to each side, and clips the result to the image. */
export function padRect(rect: CropRect, margin: number): CropRect {
    const x = clampNumber(rect.x - rect.w * margin, 0, 1);
    const y = clampNumber(rect.y - rect.h * margin, 0, 1);
    const right = clampNumber(rect.x + rect.w * (1 + margin), x, 1);
    const bottom = clampNumber(rect.y + rect.h * (1 + margin), y, 1);
    return { x, y, w: right - x, h: bottom - y };
}

export function computeIntersectionArea(first: CropRect, second: CropRect): number {
    const width = Math.min(first.x + first.w, second.x + second.w) - Math.max(first.x, second.x);
    const height = Math.min(first.y + first.h, second.y + second.h) - Math.max(first.y, second.y);
    return Math.max(0, width) * Math.max(0, height);
}

/** Intersection over union: 1 for equal rectangles, 0 for disjoint ones. */
export function computeIou(first: CropRect, second: CropRect): number {
    const intersection = computeIntersectionArea(first, second);
    return intersection / (first.w * first.h + second.w * second.h - intersection);
}

/** Rounds to at least one whole pixel inside `image`; the native croppers reject anything else. */
export function convertToPixelRect(rect: CropRect, image: Size): PixelRect {
    const { width, height } = image;
    return snapToPixels(
        { x: rect.x * width, y: rect.y * height, width: rect.w * width, height: rect.h * height },
        image
    );
}

/** Returns the largest size with the aspect ratio of `image` that fits in `container`. */
export function fitSize(image: Size, container: Size): Size {
    const scale = Math.min(container.width / image.width, container.height / image.height);
    return { width: image.width * scale, height: image.height * scale };
}

/** Returns the smallest frame, in fractions, on a photo displayed at `photoSize` points. */
export function computeMinSize(photoSize: Size): Size {
    return {
        width: Math.min(0.5, MIN_FRAME_POINTS / photoSize.width),
        height: Math.min(0.5, MIN_FRAME_POINTS / photoSize.height),
    };
}
