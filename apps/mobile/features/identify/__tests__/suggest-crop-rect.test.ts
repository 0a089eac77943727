import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { computeIntersectionArea, computeIou } from '../rules/crop-rect';
import {
    DEFAULT_CROP_RECT,
    SUGGESTION_BITMAP_SIDE,
    suggestCropRect,
} from '../rules/suggest-crop-rect';

/** Model-labelled boxes of the figures in the sample photos, which are not used in training. */
const FIGURE_BOXES = Object.entries({
    'books-postie': { x: 0.46, y: 0.27, w: 0.35, h: 0.46 },
    'desk-moon-jelly': { x: 0.1, y: 0.37, w: 0.56, h: 0.48 },
    'evening-crescent-moon': { x: 0.48, y: 0.26, w: 0.35, h: 0.59 },
    'unboxing-berry-cream-cake': { x: 0.14, y: 0.28, w: 0.38, h: 0.54 },
    'window-toadstool': { x: 0.1, y: 0.3, w: 0.48, h: 0.52 },
});

async function readSamplePhoto(name: string, exposure: number) {
    const { data, info } = await sharp(`dev/sample-catalogue/photos/${name}.jpg`)
        .resize(SUGGESTION_BITMAP_SIDE, SUGGESTION_BITMAP_SIDE, { fit: 'inside' })
        .linear(exposure)
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });
    return { width: info.width, height: info.height, data };
}

test.each(FIGURE_BOXES)('the box does not cut the figure in %s', async (name, box) => {
    const rect = suggestCropRect(await readSamplePhoto(name, 1));
    expect(computeIntersectionArea(rect, box) / (box.w * box.h)).toBeGreaterThan(0.9);
});

test.each(FIGURE_BOXES)('the box fits the figure in an underexposed %s', async (name, box) => {
    expect(computeIou(suggestCropRect(await readSamplePhoto(name, 0.3)), box)).toBeGreaterThan(0.6);
});

test.each([0, 128, 255])('a uniform photo of value %d gets the default box', (value) => {
    const data = new Uint8Array(144 * 192 * 4).fill(value);
    expect(suggestCropRect({ width: 144, height: 192, data })).toEqual(DEFAULT_CROP_RECT);
});

test.each([
    [1, 1],
    [3, 2],
    [192, 1],
    [12, 192],
])('noise of %d x %d pixels gets a usable box inside the photo', (width, height) => {
    const length = width * height * 4;
    fc.assert(
        fc.property(fc.uint8Array({ minLength: length, maxLength: length }), (data) => {
            const { x, y, w, h } = suggestCropRect({ width, height, data });
            expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
            expect(Math.min(w, h)).toBeGreaterThanOrEqual(0.15);
            expect(Math.max(x + w, y + h)).toBeLessThan(1 + 1e-9);
        }),
        { seed: 1, numRuns: 5 }
    );
});
