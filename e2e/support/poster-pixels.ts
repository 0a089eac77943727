import type { Item } from '@boxling/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp, { type Region, type Sharp } from 'sharp';
import { createApiClient } from './api';
import { getPreview } from './poster-pages';

export const PINK_POSTER_COLORS = { background: '#FFD3DC', card: '#FFF3F5', accent: '#F29BB0' };

const EXPORT_WIDTH = 2160;
const SAMPLE_SIDE = 48;
/** The mean difference per channel, out of 255, up to which two images are the same. */
export const MAX_IMAGE_DIFFERENCE = 3;

/** Returns the region of the export that corresponds to `element` in the preview. */
export async function locateInExport(element: Locator): Promise<Region> {
    const [box, preview] = await Promise.all([
        element.boundingBox(),
        getPreview(element.page()).boundingBox(),
    ]);
    if (!box || !preview) throw new Error('element is not visible in the preview');
    const convertToPixels = (points: number): number =>
        Math.round((points * EXPORT_WIDTH) / preview.width);
    return {
        left: convertToPixels(box.x - preview.x),
        top: convertToPixels(box.y - preview.y),
        width: convertToPixels(box.width),
        height: convertToPixels(box.height),
    };
}

/** Waits for the images of the preview and returns their regions in the export. */
export async function locateFigures(page: Page): Promise<Region[]> {
    const imageLocator = getPreview(page).locator('img');
    // The images mount together, once the preview is measured, and `all` does not wait for them.
    await imageLocator.first().waitFor({ state: 'attached' });
    const images = await imageLocator.all();
    for (const image of images) await expect(image).not.toHaveJSProperty('naturalWidth', 0);
    return Promise.all(images.map(locateInExport));
}

function sampleImage(image: Sharp): Promise<Buffer> {
    return image
        .flatten({ background: PINK_POSTER_COLORS.card })
        .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill' })
        .raw()
        .toBuffer();
}

export async function measureImageDifference(first: Sharp, second: Sharp): Promise<number> {
    const [firstSample, secondSample] = await Promise.all([
        sampleImage(first),
        sampleImage(second),
    ]);
    const total = firstSample.reduce(
        (sum, value, index) => sum + Math.abs(value - secondSample.readUInt8(index)),
        0
    );
    return total / firstSample.length;
}

/** Returns the distinct `#RRGGBB` colours in `region`. */
export async function readColors(poster: Buffer, region: Region): Promise<string[]> {
    const pixels = await sharp(poster).extract(region).removeAlpha().raw().toBuffer();
    const colors = new Set(pixels.toString('hex').toUpperCase().match(/.{6}/g));
    return [...colors].map((color) => `#${color}`);
}

/** Returns the name of the item that each region of a pink grid shows, or null for none. */
export async function identifyFigures(
    poster: Buffer,
    regions: Region[],
    items: Item[]
): Promise<(string | null)[]> {
    async function identifyFigure(region: Region): Promise<string | null> {
        for (const { name, imageUrls } of items) {
            const { data } = await createApiClient().get<Buffer>(imageUrls[0] ?? '', {
                responseType: 'arraybuffer',
            });
            const difference = await measureImageDifference(
                sharp(poster).extract(region),
                sharp(data)
            );
            if (difference <= MAX_IMAGE_DIFFERENCE) return name;
        }
        return null;
    }
    return Promise.all(regions.map(identifyFigure));
}
