import * as tf from '@tensorflow/tfjs';
import type { RawImage } from './raw-image';

/** Side, in pixels, of the cells whose mean colour is binned. */
const CELL_SIDE = 5;
/** Added to each channel, which keeps the chromaticity of near-black cells neutral. */
const BLACK_OFFSET = 8;

type Axis = { min: number; max: number; binCount: number };
type BinShare = { bin: number; share: number };

const BRIGHTNESS: Axis = { min: 0, max: 255, binCount: 4 };
const REDNESS: Axis = { min: 0.13, max: 0.63, binCount: 9 };
const GREENNESS: Axis = { min: 0.13, max: 0.53, binCount: 9 };
const BIN_COUNT = BRIGHTNESS.binCount * REDNESS.binCount * GREENNESS.binCount;

/** Splits `value` between the two nearest bins of `axis`. */
function splitBetweenBins(value: number, { min, max, binCount }: Axis): BinShare[] {
    const position = Math.min(Math.max((value - min) / (max - min), 0), 1) * (binCount - 1);
    const bin = Math.min(Math.floor(position), binCount - 2);
    return [
        { bin, share: bin + 1 - position },
        { bin: bin + 1, share: position - bin },
    ];
}

function writeColorBins(bins: Float32Array, [red = 0, green = 0, blue = 0]: number[]): void {
    const sum = red + green + blue;
    for (const brightness of splitBetweenBins(sum / 3, BRIGHTNESS)) {
        for (const redness of splitBetweenBins(red / sum, REDNESS)) {
            const offset = (brightness.bin * REDNESS.binCount + redness.bin) * GREENNESS.binCount;
            for (const greenness of splitBetweenBins(green / sum, GREENNESS)) {
                bins[offset + greenness.bin] = brightness.share * redness.share * greenness.share;
            }
        }
    }
}

/** Returns [height, width, bin]: each cell's shares of the brightness and chromaticity bins. */
export function computeColorBins({ data, width, height }: RawImage): tf.Tensor3D {
    const pixels = tf.tensor3d(new Float32Array(data), [height, width, 3]);
    const cells = tf.avgPool(pixels, CELL_SIDE, CELL_SIDE, 'valid').add<tf.Tensor3D>(BLACK_OFFSET);
    const colors = cells.arraySync().flat();
    const bins = new Float32Array(colors.length * BIN_COUNT);
    for (const [index, color] of colors.entries()) {
        writeColorBins(bins.subarray(index * BIN_COUNT), color);
    }
    return tf.tensor3d(bins, [cells.shape[0], cells.shape[1], BIN_COUNT]);
}
