import * as tf from '@tensorflow/tfjs';

const MIN_NORM = 1e-9;

export function normalizeRows(matrix: tf.Tensor2D): tf.Tensor2D {
    return matrix.div(matrix.square().sum(1, true).sqrt().add(MIN_NORM));
}

/** Returns the dot product of each row of `first` with each row of `second`. */
export function computeRowProducts(first: tf.Tensor2D, second: tf.Tensor2D): tf.Tensor2D {
    // The WebAssembly backend uses SIMD only when the transpose flags of matMul are off.
    return tf.matMul(first, second.transpose());
}
