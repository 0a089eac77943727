import * as tf from '@tensorflow/tfjs';
import { EigenvalueDecomposition } from 'ml-matrix';
import {
    computeRowProducts,
    normalizeRows,
} from '../../apps/server/src/features/identify/vision/matrices';

const ITERATION_COUNT = 6;

/** Orthonormal rows, in ascending order of the sum of squares along each. */
export type Components = { directions: tf.Tensor2D; sumsOfSquares: number[] };

function decomposeRows(matrix: tf.Tensor2D): Components {
    const { eigenvectorMatrix, realEigenvalues } = new EigenvalueDecomposition(
        computeRowProducts(matrix, matrix).arraySync(),
        { assumeSymmetric: true }
    );
    const rotated = tf.matMul<tf.Tensor2D>(eigenvectorMatrix.transpose().to2DArray(), matrix);
    return { directions: normalizeRows(rotated), sumsOfSquares: realEigenvalues };
}

/** Finds the `count` largest principal components of centred rows by subspace iteration. */
export function findPrincipalComponents(rows: tf.Tensor2D, count: number): Components {
    const transposedRows = rows.transpose();
    let components = decomposeRows(tf.randomNormal([count, rows.shape[1]], 0, 1, 'float32', 1));
    for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
        const rowWeights = decomposeRows(
            tf.matMul(components.directions, transposedRows)
        ).directions;
        components = decomposeRows(tf.matMul(rowWeights, rows));
    }
    return components;
}
