import { colord } from 'colord';
import type { Bitmap } from '@/services/types';
import type { ColorScheme } from '@/theme';

const BYTES_PER_PIXEL = 4;
const HUE_STEP = 20;
/** Below this mean chroma, out of 255, an image counts as grey. */
const MIN_MEAN_CHROMA = 1;
const VIOLET_HUE = 290;
const TONES = {
    light: { s: 84, l: 82, startShift: -10 },
    dark: { s: 48, l: 32, startShift: 20 },
};

/** Returns the hue, in degrees, that has the most chroma in `bitmap`; null for a grey image. */
export function findDominantHue({ data, width, height }: Bitmap): number | null {
    const chromaByHue = new Map<number, number>();
    for (let offset = 0; offset < data.length; offset += BYTES_PER_PIXEL) {
        const [r = 0, g = 0, b = 0] = data.subarray(offset, offset + BYTES_PER_PIXEL);
        const hue = (Math.round(colord({ r, g, b }).hue() / HUE_STEP) * HUE_STEP) % 360;
        const chroma = Math.max(r, g, b) - Math.min(r, g, b);
        chromaByHue.set(hue, (chromaByHue.get(hue) ?? 0) + chroma);
    }
    const [strongest] = [...chromaByHue].sort(([, left], [, right]) => right - left);
    const [hue, chroma] = strongest ?? [0, 0];
    return chroma / (width * height) >= MIN_MEAN_CHROMA ? hue : null;
}

/** Returns the stops of a gradient around `hue`, on which the status bar stays readable. */
export function computeBannerColors(hue: number, scheme: ColorScheme): [string, string, string] {
    const { s, l, startShift } = TONES[scheme];
    // Hues shift towards violet, because a dark orange or yellow looks brown.
    const direction = (VIOLET_HUE - hue + 360) % 360 < 180 ? 1 : -1;
    const createColor = (shift: number): string =>
        colord({ h: hue + direction * (startShift + shift), s, l }).toHex();
    return [createColor(0), createColor(20), createColor(42)];
}
