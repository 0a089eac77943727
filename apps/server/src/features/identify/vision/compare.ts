import * as tf from '@tensorflow/tfjs';
import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';
import type { Embedding, ImageMatch, ItemEmbedding } from '../embedding';
import { computeRowProducts } from './matrices';

/** Regularises the whitening, as a fraction of the mean squared length of a residual. */
const WHITENING_RIDGE = 0.3;
/** Regularises the contrast between images; a larger value approaches the plain cosine. */
const CONTRAST_RIDGE = 2;

type Products = { vectors: Matrix; residuals: Matrix; residualsByVectors: Matrix };

function readDescriptors({ signature, descriptors }: Embedding): tf.Tensor2D {
    return tf.tensor1d(new Float32Array(descriptors)).reshape([-1, signature.length]);
}

/**
 * Computes the dot products among vectors (each image's mean descriptor, then the photo's
 * descriptors) and residuals (each view's difference from the mean of its image).
 */
function computeProducts(photo: Embedding, images: Embedding[]): Products {
    const tensors = tf.tidy(() => {
        const views = tf.stack(images.map(readDescriptors));
        const means = views.mean(1, true);
        const shape: [number, number] = [-1, photo.signature.length];
        const residuals = views.sub(means).reshape<tf.Tensor2D>(shape);
        const vectors = tf.concat([means.reshape<tf.Tensor2D>(shape), readDescriptors(photo)]);
        return {
            vectors: computeRowProducts(vectors, vectors),
            residuals: computeRowProducts(residuals, residuals),
            residualsByVectors: computeRowProducts(residuals, vectors),
        };
    });
    const products = {
        vectors: new Matrix(tensors.vectors.arraySync()),
        residuals: new Matrix(tensors.residuals.arraySync()),
        residualsByVectors: new Matrix(tensors.residualsByVectors.arraySync()),
    };
    tf.dispose(tensors);
    return products;
}

function addRidge(matrix: Matrix, ridge: number): Matrix {
    return Matrix.eye(matrix.rows, matrix.columns, ridge).add(matrix);
}

/**
 * Returns the cosines among the vectors after whitening by the covariance of the residuals. The
 * Woodbury identity gives them from dot products alone, without forming that covariance.
 */
function computeWhitenedCosines({ vectors, residuals, residualsByVectors }: Products): Matrix {
    const ridge = (WHITENING_RIDGE * residuals.trace()) / residuals.rows;
    const weights = new CholeskyDecomposition(addRidge(residuals, ridge)).solve(residualsByVectors);
    const whitened = Matrix.sub(vectors, residualsByVectors.transpose().mmul(weights));
    const lengths = whitened.diag().map(Math.sqrt);
    return whitened.divRowVector(lengths).divColumnVector(lengths);
}

/**
 * Returns [image, photo descriptor]: the cosine with the direction that ridge regression finds to
 * separate each image from the others. What they share, such as one body mould, counts for less.
 */
function contrastImages(cosines: Matrix, imageCount: number): Matrix {
    const lastImage = imageCount - 1;
    const amongImages = cosines.subMatrix(0, lastImage, 0, lastImage);
    const withPhoto = cosines.subMatrix(0, lastImage, imageCount, cosines.columns - 1);
    const weights = inverse(addRidge(amongImages, CONTRAST_RIDGE));
    const lengths = weights.mmul(amongImages).mmul(weights).diag().map(Math.sqrt);
    return weights.mmul(withPhoto).divColumnVector(lengths);
}

/** Compares `photo` with each of `images`, which must not be empty. */
export function compareEmbeddings(photo: Embedding, images: ItemEmbedding[]): ImageMatch[] {
    const cosines = computeWhitenedCosines(computeProducts(photo, images));
    const similarities = contrastImages(cosines, images.length);
    return images.map(({ itemId }, index) => ({ itemId, similarity: similarities.maxRow(index) }));
}
