import { readFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs';
import { normalizeRows } from './matrices';

/** Written by `npm run fit-whitening`. */
export const WHITENING_FILE = new URL('./whitening.json', import.meta.url);

export type WhiteningFile = {
    /** The mean descriptor. */
    mean: number[];
    /** Each direction is `scale` times the signed bytes in `base64`. */
    directions: { scale: number; base64: string }[];
};

/** Maps descriptors, one in each row, to whitened descriptors of length 1. */
export type Whitening = (descriptors: tf.Tensor2D) => tf.Tensor2D;

/**
 * Loads the transform that shrinks the directions in which views of one object differ most:
 * background, lighting and pose. The directions are orthogonal, and the squared length of each is
 * the fraction that is removed along it.
 */
export async function loadWhitening(): Promise<Whitening> {
    const file: WhiteningFile = JSON.parse(await readFile(WHITENING_FILE, 'utf8'));
    const mean = tf.tensor1d(file.mean);
    const directions = tf.tensor2d(
        file.directions.map(({ scale, base64 }) =>
            Array.from(new Int8Array(Buffer.from(base64, 'base64')), (value) => value * scale)
        )
    );
    const transposedDirections = directions.transpose();

    return (descriptors: tf.Tensor2D): tf.Tensor2D => {
        const centered = descriptors.sub(mean);
        const nuisance = centered.matMul(transposedDirections).matMul(directions);
        return normalizeRows(centered.sub(nuisance));
    };
}
