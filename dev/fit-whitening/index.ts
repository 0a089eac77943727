// `npm run fit-whitening` writes the server's whitening.json from the sample catalogue.
import { writeFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs';
import { renderAugmentedView } from '../../apps/server/src/features/identify/vision/augmented-view';
import { describeView } from '../../apps/server/src/features/identify/vision/descriptor';
import { loadNetwork } from '../../apps/server/src/features/identify/vision/network';
import { createRandom } from '../../apps/server/src/features/identify/vision/random';
import type { RawImage } from '../../apps/server/src/features/identify/vision/raw-image';
import {
    WHITENING_FILE,
    type WhiteningFile,
} from '../../apps/server/src/features/identify/vision/whitening';
import { type Components, findPrincipalComponents } from './principal-components';
import { generateTrainingObjects, type TrainingObject } from './training-objects';

const VIEWS_PER_OBJECT = 10;
const DIRECTION_COUNT = 384;
/** Each direction is shrunk to this fraction of the variance along the weakest of them. */
const REMAINING_VARIANCE = 0.95;

const network = await loadNetwork();
const random = createRandom('whitening');

async function describeObject(angles: TrainingObject): Promise<tf.Tensor2D> {
    const views: RawImage[] = [];
    while (views.length < VIEWS_PER_OBJECT) {
        for (const image of angles) {
            views.push(await renderAugmentedView({ image, isCutOut: true }, random));
        }
    }
    return tf.tidy(() => tf.concat(views.map((view) => describeView(network, view))));
}

function encodeDirections({ directions, sumsOfSquares }: Components): WhiteningFile['directions'] {
    const target = REMAINING_VARIANCE * Math.min(...sumsOfSquares);
    const lengths = sumsOfSquares.map((sum) => [Math.sqrt(1 - Math.sqrt(target / sum))]);
    const rows = directions.mul<tf.Tensor2D>(lengths).arraySync();
    return rows.map((row) => {
        const scale = Math.max(...row.map(Math.abs)) / 127;
        const bytes = Int8Array.from(row, (value) => Math.round(value / scale));
        return { scale, base64: Buffer.copyBytesFrom(bytes).toString('base64') };
    });
}

const objects: tf.Tensor2D[] = [];
for await (const angles of generateTrainingObjects(random)) {
    objects.push(await describeObject(angles));
    if (objects.length % 50 === 0) console.log(`Described ${objects.length} objects.`);
}

const residuals = tf.concat(objects.map((views) => views.sub<tf.Tensor2D>(views.mean(0))));
const file: WhiteningFile = {
    mean: Array.from(tf.concat(objects).mean(0).dataSync(), (value) => Number(value.toFixed(5))),
    directions: encodeDirections(findPrincipalComponents(residuals, DIRECTION_COUNT)),
};
await writeFile(WHITENING_FILE, `${JSON.stringify(file)}\n`);
console.log('Wrote whitening.json. If it changed, increase EMBEDDING_VERSION.');
