import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { cutOutFigure } from '../../apps/server/src/features/identify/vision/cut-out';
import type { Random } from '../../apps/server/src/features/identify/vision/random';
import {
    openRawImage,
    type RawImage,
    renderRawImage,
} from '../../apps/server/src/features/identify/vision/raw-image';
import { groupBy } from '../../apps/server/src/group-by';
import { renderPrintedBox } from './printed-box';

const ITEMS_DIRECTORY = path.resolve(import.meta.dirname, '../sample-catalogue/items');
const REPAINTS_PER_FIGURE = 3;
const BOXES_PER_FIGURE = 2;

/** Cut-outs of one object from different angles. */
export type TrainingObject = RawImage[];

async function readCutOut(file: string): Promise<RawImage> {
    const content = await readFile(path.join(ITEMS_DIRECTORY, file));
    return (await cutOutFigure({ content, isTransparent: true })).image;
}

/** The sample figures are pale and round. This makes a darker, slimmer one in other colours. */
function repaintFigure(angles: RawImage[], random: Random): Promise<TrainingObject> {
    const colors = { hue: random.drawInteger(0, 359), saturation: random.drawNumber(0.1, 1.2) };
    const gamma = Math.exp(random.drawNumber(0, 1.8));
    const stretch = random.drawNumber(0.6, 1.1);
    const darkenChannel = (value: number, offset: number): number =>
        offset % 4 === 3 ? value : 255 * (value / 255) ** gamma;

    return Promise.all(
        angles.map(async (image) => {
            const repainted = await renderRawImage(
                openRawImage(image)
                    .resize(Math.round(image.width * stretch), image.height, { fit: 'fill' })
                    .modulate(colors)
            );
            return { ...repainted, data: Buffer.from(repainted.data.map(darkenChannel)) };
        })
    );
}

/** Yields objects that vary more than the sample catalogue, so that the fit suits any catalogue. */
export async function* generateTrainingObjects(random: Random): AsyncGenerator<TrainingObject> {
    const paths = await readdir(ITEMS_DIRECTORY, { recursive: true });
    const files = paths.filter((file) => file.endsWith('.webp')).sort();
    for (const figureFiles of groupBy(files, (file) => file.replace(/-\d+\.webp$/, '')).values()) {
        const angles = await Promise.all(figureFiles.map(readCutOut));
        for (let count = 0; count < REPAINTS_PER_FIGURE; count += 1) {
            yield await repaintFigure(angles, random);
        }
        for (let count = 0; count < BOXES_PER_FIGURE; count += 1) {
            yield [await renderPrintedBox(random)];
        }
    }
}
