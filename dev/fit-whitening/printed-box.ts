import sharp from 'sharp';
import { drawColor } from '../../apps/server/src/features/identify/vision/clutter';
import type { Random } from '../../apps/server/src/features/identify/vision/random';
import {
    type RawImage,
    renderRawImage,
} from '../../apps/server/src/features/identify/vision/raw-image';

const BOX_HEIGHT = 256;
/** Letter shapes in a 4 x 6 cell. Paths, unlike fonts, render the same on every system. */
const GLYPH_PATHS = [
    'M0 6L2 0L4 6M1 4H3',
    'M4 0H0V6H4M0 3H3',
    'M2 0A2 3 0 0 0 2 6A2 3 0 0 0 2 0',
    'M0 6V0L4 6V0',
    'M4 1C-2 -2 -1 3 2 3S6 8 0 5',
    'M0 0H4M2 0V6',
    'M0 6V0C5 0 5 3 0 3L4 6',
    'M0 6V2M0 3C2 1 4 2 4 3V6',
    'M0 4H4A2 2 0 1 0 3.5 5.4',
];

function drawElement(random: Random, elements: string[]): string {
    return elements[random.drawInteger(0, elements.length - 1)] ?? '';
}

function drawWord(random: Random, color: string): string {
    const glyphs = [-3, -2, -1, 0, 1, 2].map(
        (position) =>
            `<path transform="translate(${position * 5.5} -3)" d="${drawElement(random, GLYPH_PATHS)}"/>`
    );
    const style = `fill="none" stroke="${color}" stroke-width="${random.drawNumber(0.6, 1.3)}"`;
    return `<g transform="scale(${random.drawNumber(1, 4.5)})" ${style}>${glyphs.join('')}</g>`;
}

/** Marks get smaller as `layerIndex` grows, so that later ones leave earlier ones visible. */
function drawMark(random: Random, color: string, layerIndex: number): string {
    if (random.drawBoolean(0.35)) return drawWord(random, color);
    const drawRadius = (): number => Math.exp(random.drawNumber(1, 4.2 - 0.04 * layerIndex));
    const [radiusX, radiusY] = [drawRadius(), drawRadius()];
    return random.drawBoolean(0.5)
        ? `<ellipse rx="${radiusX}" ry="${radiusY}" fill="${color}"/>`
        : `<rect x="${-radiusX}" y="${-radiusY}" width="${2 * radiusX}" height="${2 * radiusY}" fill="${color}"/>`;
}

/** Renders the face of a box with random print: sharp edges and lettering, which figures lack. */
export function renderPrintedBox(random: Random): Promise<RawImage> {
    const drawInk = (): string =>
        drawColor(random, Math.min(Math.max(random.drawNumber(-200, 465), 20), 245), 160);
    const width = random.drawInteger(90, 200);
    const inks = Array.from({ length: 4 }, drawInk);
    const marks = Array.from({ length: random.drawInteger(10, 40) }, (_, layerIndex) => {
        const position = `${random.drawNumber(0, width)} ${random.drawNumber(0, BOX_HEIGHT)}`;
        const mark = drawMark(random, drawElement(random, inks), layerIndex);
        return `<g transform="translate(${position})">${mark}</g>`;
    });
    const svg = `<svg width="${width}" height="${BOX_HEIGHT}">
        <rect width="100%" height="100%" fill="${drawInk()}"/>${marks.join('')}
    </svg>`;
    return renderRawImage(sharp(Buffer.from(svg)));
}
