import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cutOutFigure } from '../vision/cut-out';

const WHITE_BACKDROP = '<rect width="256" height="256" fill="white"/>';
const RED_FIGURE = '<rect x="100" y="50" width="60" height="120" fill="red"/>';

async function cutOutDrawing(shapes, isTransparent = false) {
    const svg = Buffer.from(`<svg width="256" height="256">${shapes}</svg>`);
    return cutOutFigure({ content: await sharp(svg).png().toBuffer(), isTransparent });
}

test('a transparent image is cropped to its opaque pixels', async () => {
    const { isCutOut, image } = await cutOutDrawing(RED_FIGURE, true);

    expect([isCutOut, image.width, image.height]).toEqual([true, 60, 120]);
});

test('a plain backdrop is removed', async () => {
    const { isCutOut, image } = await cutOutDrawing(WHITE_BACKDROP + RED_FIGURE);

    expect([isCutOut, image.width, image.height]).toEqual([true, 60, 120]);
});

test('a white figure on white stays opaque although its outline has a gap', async () => {
    const outline = '<path d="M110 50H160V170H100V50" fill="none" stroke="gray" stroke-width="2"/>';

    const { image } = await cutOutDrawing(WHITE_BACKDROP + outline);

    const centerPixel = 60 * image.width + 30;
    expect(image.data[centerPixel * 4 + 3]).toBe(255);
});

test('an image with a varied background is kept whole', async () => {
    const table = '<rect y="128" width="256" height="128" fill="brown"/>';

    const { isCutOut, image } = await cutOutDrawing(WHITE_BACKDROP + table + RED_FIGURE);

    expect([isCutOut, image.width, image.height]).toEqual([false, 256, 256]);
});
