import type { RawImage } from './raw-image';

/** Largest difference of a channel, out of 255, between a backdrop pixel and the backdrop. */
const COLOR_TOLERANCE = 11;
/** A backdrop is plain when this fraction of the border has its colour. */
const MIN_PLAIN_FRACTION = 0.7;

/** A row or column, as pixel indexes in order. */
type Line = number[];

/** Lists every row and column twice, once from each end. */
function listInwardLines({ width, height }: RawImage): Line[] {
    const rows = Array.from({ length: height }, (_row, y) =>
        Array.from({ length: width }, (_pixel, x) => y * width + x)
    );
    const columns = Array.from({ length: width }, (_column, x) =>
        Array.from({ length: height }, (_pixel, y) => y * width + x)
    );
    return [...rows, ...columns].flatMap((line) => [line, line.toReversed()]);
}

function getMedianColor({ data }: RawImage, pixels: number[]): number[] {
    return [0, 1, 2].map((channel) => {
        const values = Buffer.from(pixels.map((pixel) => data.readUint8(pixel * 4 + channel)));
        return values.sort().readUint8(Math.floor(values.length / 2));
    });
}

/**
 * Makes the plain backdrop of an RGBA image transparent, or returns null when it has none.
 * Erasing runs inwards in straight lines, because a flood fill would leak through a gap in the
 * outline of a white figure on white.
 */
export function erasePlainBackdrop(image: RawImage): RawImage | null {
    const lines = listInwardLines(image);
    const border = lines.flatMap((line) => line.slice(0, 1));
    const backdropColor = getMedianColor(image, border);
    const isBackdrop = (pixel: number): boolean =>
        backdropColor.every(
            (value, channel) =>
                Math.abs(image.data.readUint8(pixel * 4 + channel) - value) <= COLOR_TOLERANCE
        );
    if (border.filter(isBackdrop).length < MIN_PLAIN_FRACTION * border.length) return null;

    const data = Buffer.from(image.data);
    for (const line of lines) {
        for (const pixel of line) {
            if (!isBackdrop(pixel)) break;
            data[pixel * 4 + 3] = 0;
        }
    }
    return { ...image, data };
}
