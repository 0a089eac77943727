import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
    type CropRect,
    computeIou,
    convertToPixelRect,
    fitSize,
    growRect,
    moveRect,
    padRect,
    resizeRect,
} from '../rules/crop-rect';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const EPSILON = 1e-9;
const MIN_SIZE = { width: 0.1, height: 0.2 };

function createNumberArbitrary(min: number, max: number) {
    return fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
}

const fraction = createNumberArbitrary(0, 1);
const side = createNumberArbitrary(0.001, 1);
const rects = fc
    .record({ x: fraction, y: fraction, w: side, h: side })
    .map(({ x, y, w, h }) => ({ x: x * (1 - w), y: y * (1 - h), w, h }));
const offsets = fc.record({ x: createNumberArbitrary(-2, 2), y: createNumberArbitrary(-2, 2) });
const corners = fc.record({ isLeft: fc.boolean(), isTop: fc.boolean() });
const pixelCount = fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 20_000 }));
const sizes = fc.record({ width: pixelCount, height: pixelCount });

function expectInsideImage({ x, y, w, h }: CropRect) {
    expect(Math.min(x, y)).toBeGreaterThanOrEqual(-EPSILON);
    expect(Math.min(w, h)).toBeGreaterThan(0);
    expect(Math.max(x + w, y + h)).toBeLessThanOrEqual(1 + EPSILON);
}

test('every adjustment leaves the frame inside the image', () => {
    fc.assert(
        fc.property(rects, corners, offsets, (rect, corner, offset) => {
            expectInsideImage(moveRect(rect, offset));
            expectInsideImage(resizeRect(rect, corner, offset, MIN_SIZE));
            expectInsideImage(growRect(rect, offset, MIN_SIZE));
            expectInsideImage(padRect(rect, Math.abs(offset.x)));
        })
    );
});

test('moving keeps the size', () => {
    fc.assert(
        fc.property(rects, offsets, (rect, offset) => {
            expect(moveRect(rect, offset)).toMatchObject({ w: rect.w, h: rect.h });
        })
    );
});

describe('resizing', () => {
    test('keeps the opposite corner fixed', () => {
        fc.assert(
            fc.property(rects, corners, offsets, (rect, corner, offset) => {
                const getAnchorX = ({ x, w }: CropRect) => (corner.isLeft ? x + w : x);
                const getAnchorY = ({ y, h }: CropRect) => (corner.isTop ? y + h : y);
                const resized = resizeRect(rect, corner, offset, MIN_SIZE);
                expect(getAnchorX(resized)).toBeCloseTo(getAnchorX(rect), 9);
                expect(getAnchorY(resized)).toBeCloseTo(getAnchorY(rect), 9);
            })
        );
    });

    test('never shrinks a side below the minimum', () => {
        fc.assert(
            fc.property(rects, corners, offsets, (rect, corner, offset) => {
                const { w, h } = resizeRect(rect, corner, offset, MIN_SIZE);
                expect(w).toBeGreaterThan(Math.min(rect.w, MIN_SIZE.width) - EPSILON);
                expect(h).toBeGreaterThan(Math.min(rect.h, MIN_SIZE.height) - EPSILON);
            })
        );
    });

    test('moves the corner by the offset', () => {
        const rect = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };
        const resized = resizeRect(
            rect,
            { isLeft: true, isTop: false },
            { x: 0.125, y: 0.125 },
            MIN_SIZE
        );
        expect(resized).toEqual({ x: 0.375, y: 0.25, w: 0.375, h: 0.625 });
    });
});

describe('conversion to pixels', () => {
    test('gives at least one whole pixel inside an image of any size', () => {
        fc.assert(
            fc.property(rects, sizes, (rect, image) => {
                const { x, y, width, height } = convertToPixelRect(rect, image);
                expect([x, y, width, height].every(Number.isInteger)).toBe(true);
                expectInsideImage({
                    x: x / image.width,
                    y: y / image.height,
                    w: width / image.width,
                    h: height / image.height,
                });
            })
        );
    });

    test('scales to a 48-megapixel photo', () => {
        const pixelRect = convertToPixelRect(
            { x: 0.25, y: 0.5, w: 0.5, h: 0.25 },
            { width: 8064, height: 6048 }
        );
        expect(pixelRect).toEqual({ x: 2016, y: 3024, width: 4032, height: 1512 });
    });
});

test('a fitted photo keeps its aspect ratio and fills one side of the container', () => {
    fc.assert(
        fc.property(sizes, sizes, (image, container) => {
            const { width, height } = fitSize(image, container);
            expect(width / height).toBeCloseTo(image.width / image.height, 6);
            expect(Math.max(width / container.width, height / container.height)).toBeCloseTo(1, 9);
        })
    );
});

test.each([
    [0, 1],
    [0.25, 1 / 3],
    [0.5, 0],
])('a half-width frame shifted by %d has IoU %d', (x, expectedIou) => {
    const rect = { x: 0, y: 0, w: 0.5, h: 1 };
    expect(computeIou(rect, { ...rect, x })).toBeCloseTo(expectedIou);
});
