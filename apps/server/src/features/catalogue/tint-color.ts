import sharp from 'sharp';
import type { MediaStorage } from '../media/storage';

const SAMPLE_SIDE = 48;
/** Each channel is divided into ranges of this width to group similar colours. */
const BUCKET_WIDTH = 64;
/** The figures stand in the middle of a cover, so its backdrop shows along the edges. */
const EDGE_WIDTH = 5;
const EDGE_WEIGHT = 4;
/** A pastel tint is deepened to this chroma, so that it still shows when mixed into white. */
const TARGET_CHROMA = 110;
const MAX_CHROMA_GAIN = 2;

type Rgb = [red: number, green: number, blue: number];
type Bucket = { weight: number; red: number; green: number; blue: number };

function getChroma(color: Rgb): number {
    return Math.max(...color) - Math.min(...color);
}

function isNearEdge(pixelIndex: number): boolean {
    const coordinates = [pixelIndex % SAMPLE_SIDE, Math.floor(pixelIndex / SAMPLE_SIDE)];
    return coordinates.some((value) => value < EDGE_WIDTH || value >= SAMPLE_SIDE - EDGE_WIDTH);
}

/** Weights pixels by chroma, so that a white or black backdrop yields to the figures on it. */
function findDominantColor(pixels: Buffer): Rgb {
    const buckets = new Map<string, Bucket>();
    for (let index = 0; index < SAMPLE_SIDE ** 2; index += 1) {
        const [red = 0, green = 0, blue = 0] = pixels.subarray(index * 3);
        const weight =
            (getChroma([red, green, blue]) + 1) ** 2 * (isNearEdge(index) ? EDGE_WEIGHT : 1);
        const key = [red, green, blue].map((value) => Math.floor(value / BUCKET_WIDTH)).join();
        const bucket = buckets.get(key) ?? { weight: 0, red: 0, green: 0, blue: 0 };
        buckets.set(key, {
            weight: bucket.weight + weight,
            red: bucket.red + red * weight,
            green: bucket.green + green * weight,
            blue: bucket.blue + blue * weight,
        });
    }
    const { weight, red, green, blue } = [...buckets.values()].reduce((heaviest, bucket) =>
        bucket.weight > heaviest.weight ? bucket : heaviest
    );
    return [red / weight, green / weight, blue / weight];
}

function deepenColor(color: Rgb): number[] {
    const gain = Math.min(Math.max(TARGET_CHROMA / getChroma(color), 1), MAX_CHROMA_GAIN);
    const brightest = Math.max(...color);
    return color.map((value) => Math.max(0, Math.round(brightest - (brightest - value) * gain)));
}

/** Returns the dominant colour of `image` as `#RRGGBB`. */
export async function computeTintColor(image: Buffer): Promise<string> {
    const pixels = await sharp(image)
        .resize(SAMPLE_SIDE, SAMPLE_SIDE, { fit: 'fill' })
        .flatten({ background: 'white' })
        .raw()
        .toBuffer();
    return `#${Buffer.from(deepenColor(findDominantColor(pixels)))
        .toString('hex')
        .toUpperCase()}`;
}

export async function readCoverTint(
    mediaStorage: MediaStorage,
    coverMediaId: string | null
): Promise<string | null> {
    const cover = coverMediaId && (await mediaStorage.read(coverMediaId, 'thumbnail'));
    return cover ? computeTintColor(cover) : null;
}
