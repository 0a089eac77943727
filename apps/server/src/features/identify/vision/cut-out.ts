import sharp, { type Region } from 'sharp';
import { erasePlainBackdrop } from './backdrop';
import { openRawImage, type RawImage, renderRawImage } from './raw-image';

const WORKING_SIDE = 256;
const MIN_OPAQUE_ALPHA = 128;

export type CatalogueImage = { content: Uint8Array; isTransparent: boolean };

/** An RGBA image of a figure. `isCutOut` is false when it still includes its background. */
export type Figure = { image: RawImage; isCutOut: boolean };

function findOpaqueRegion({ data, width, height }: RawImage): Region | null {
    let [left, top, right, bottom] = [width, height, 0, 0];
    for (let y = 0; y < height; y += 1) {
        for (let x = 0; x < width; x += 1) {
            if (data.readUint8((y * width + x) * 4 + 3) < MIN_OPAQUE_ALPHA) continue;
            left = Math.min(left, x);
            top = Math.min(top, y);
            right = Math.max(right, x + 1);
            bottom = Math.max(bottom, y + 1);
        }
    }
    return right > left ? { left, top, width: right - left, height: bottom - top } : null;
}

/** Cuts the figure out by its alpha channel or plain backdrop. Any other image is kept whole. */
export async function cutOutFigure({ content, isTransparent }: CatalogueImage): Promise<Figure> {
    const image = await renderRawImage(
        sharp(content).resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside' }).ensureAlpha()
    );
    const cutOut = isTransparent ? image : erasePlainBackdrop(image);
    const region = cutOut && findOpaqueRegion(cutOut);
    if (!region) return { image, isCutOut: false };
    return { image: await renderRawImage(openRawImage(cutOut).extract(region)), isCutOut: true };
}
