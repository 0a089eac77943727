import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import type { Random } from './random';
import { openRawImage, renderRawImage, VIEW_SIDE } from './raw-image';

/** Returns a CSS colour whose channels lie within `spread` of `gray`, all out of 255. */
export function drawColor(random: Random, gray: number, spread: number): string {
    const saturation = random.drawNumber(0, spread);
    const channels = [0, 1, 2].map(() => Math.round(gray + saturation * random.drawNumber(-1, 1)));
    return `rgb(${channels.join()})`;
}

function drawClutterColor(random: Random): string {
    return drawColor(random, random.drawNumber(20, 235), 110);
}

function drawRectangle(random: Random): string {
    const drawSide = (): number => Math.exp(random.drawNumber(Math.log(0.02), Math.log(0.8)));
    const [width, height] = [drawSide(), drawSide()];
    const x = random.drawNumber(-0.75, 0.75) - width / 2;
    const y = random.drawNumber(-0.75, 0.75) - height / 2;
    return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${drawClutterColor(random)}"/>`;
}

/** Creates a background of random rectangles, which resemble shelves, books and boxes. */
export function createClutter(random: Random): Sharp {
    const rectangleCount = random.drawBoolean(0.8) ? random.drawInteger(5, 70) : 0;
    const rectangles = Array.from({ length: rectangleCount }, () => drawRectangle(random));
    const svg = `<svg width="${VIEW_SIDE}" height="${VIEW_SIDE}" viewBox="-0.5 -0.5 1 1">
        <rect x="-1" y="-1" width="2" height="2" fill="${drawClutterColor(random)}"/>
        <g transform="rotate(${random.drawNumber(-40, 40)})">${rectangles.join('')}</g>
    </svg>`;
    return sharp(Buffer.from(svg)).blur(random.drawBoolean(0.5) && random.drawNumber(0.5, 3));
}

/** Renders a layer of stretched noise, which gives a background the texture of wood or cloth. */
export async function renderGrain(random: Random): Promise<OverlayOptions> {
    const [width, height] = [random.drawInteger(8, 120), random.drawInteger(8, 120)];
    const amplitude = random.drawInteger(10, 70);
    const noise = Buffer.from(
        new Uint8Array(width * height).map(() => 128 + random.drawInteger(-amplitude, amplitude))
    );
    const { data, ...raw } = await renderRawImage(
        openRawImage({ data: noise, width, height, channels: 1 }).resize(VIEW_SIDE, VIEW_SIDE, {
            fit: 'fill',
        })
    );
    return { input: data, raw, blend: 'overlay' };
}
