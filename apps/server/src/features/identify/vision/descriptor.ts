import * as tf from '@tensorflow/tfjs';
import { computeColorBins } from './color-bins';
import { normalizeRows } from './matrices';
import type { Network } from './network';
import type { RawImage } from './raw-image';

/** Middle layers respond to paint and parts; the last ones respond to the kind of object. */
const LAYER_NAMES = [
    'expanded_conv_6/depthwise/depthwise',
    'expanded_conv_10/depthwise/depthwise',
    'expanded_conv_13/expand/Relu6',
    'expanded_conv_14/expand/Relu6',
];
/** Standard deviations of the Gaussian pooling window, in fractions of the view. */
const WINDOW_SIGMA = { x: 0.14, y: 0.22 };
/** Colours are counted in three overlapping horizontal bands, this far apart. */
const BAND_SPACING = 0.3;
/** Length of the colour part of a descriptor. Each layer's part has length 1. */
const COLOR_WEIGHT = 0.3;

/** An offset from the centre of a view, in fractions of its side. */
export type Offset = { x: number; y: number };
export const VIEW_CENTER: Offset = { x: 0, y: 0 };

function getWindowWeight({ x, y }: Offset): number {
    return Math.exp(-((x / WINDOW_SIGMA.x) ** 2 + (y / WINDOW_SIGMA.y) ** 2) / 2);
}

/** Returns [window, channel]: the weighted sum of the cells of `map` around each centre. */
function sumCells(
    map: tf.Tensor3D,
    windowCenters: Offset[],
    getWeight: (offset: Offset) => number
): tf.Tensor2D {
    const [height, width, channelCount] = map.shape;
    const weights = windowCenters.map((center) =>
        Array.from({ length: height * width }, (_, cell) =>
            getWeight({
                x: ((cell % width) + 0.5) / width - 0.5 - center.x,
                y: (Math.floor(cell / width) + 0.5) / height - 0.5 - center.y,
            })
        )
    );
    return tf.matMul(weights, map.reshape([height * width, channelCount]));
}

/** Generalised mean with exponent 3, which favours strong local responses. */
function poolFeatures(map: tf.Tensor3D, windowCenters: Offset[]): tf.Tensor2D {
    const cubeSums = sumCells(map.mul(map).mul(map), windowCenters, getWindowWeight);
    return normalizeRows(cubeSums.pow(1 / 3));
}

function poolColors(colorBins: tf.Tensor3D, windowCenters: Offset[]): tf.Tensor2D {
    const histograms = [-1, 0, 1].map((band) =>
        sumCells(colorBins, windowCenters, (offset) => {
            const bandShare = Math.max(0, 1 - Math.abs(offset.y / BAND_SPACING - band));
            return bandShare * getWindowWeight(offset);
        })
    );
    return normalizeRows(tf.concat(histograms, 1).sqrt()).mul(COLOR_WEIGHT);
}

/** Describes `view` around each of `windowCenters`, one row each, in one pass of the network. */
export function describeView(
    network: Network,
    view: RawImage,
    windowCenters: Offset[] = [VIEW_CENTER]
): tf.Tensor2D {
    return tf.tidy(() => {
        const features = network
            .computeFeatureMaps(view, LAYER_NAMES)
            .map((map) => poolFeatures(map, windowCenters));
        return tf.concat([...features, poolColors(computeColorBins(view), windowCenters)], 1);
    });
}
