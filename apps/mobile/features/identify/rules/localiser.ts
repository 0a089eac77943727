import model from '../../../assets/crop-model.json';
import type { Bitmap } from '../../../services/types';
import {
    addUpsampled,
    applyConvolution,
    applyRelu,
    type ConvolutionLayer,
    type FeatureMap,
} from './convolution';
import type { CropRect } from './crop-rect';

/** One grid cell's estimate of the figure's box. The probabilities of all cells sum to 1. */
export type BoxProposal = { rect: CropRect; probability: number };

const INPUT_SIDE = 96;
const INPUT_CHANNEL_COUNT = 3;
const BYTES_PER_PIXEL = 4;
const MIN_PROPOSAL_SIDE = 0.05;

/** Returns the two source indexes that output `index` averages along an axis of `length`. */
function getSampleIndexes(index: number, length: number): [number, number] {
    const step = length / INPUT_SIDE;
    return [Math.floor((index + 0.25) * step), Math.floor((index + 0.75) * step)];
}

/** Stretches `bitmap` to a square of RGB values, averaging 2 x 2 samples per pixel. */
function resampleBitmap({ width, height, data }: Bitmap): Float32Array {
    const values = new Float32Array(INPUT_SIDE * INPUT_SIDE * INPUT_CHANNEL_COUNT);
    const readByte = (x: number, y: number, channel: number): number =>
        data[(y * width + x) * BYTES_PER_PIXEL + channel] ?? 0;
    let index = 0;
    for (let y = 0; y < INPUT_SIDE; y++) {
        const [top, bottom] = getSampleIndexes(y, height);
        for (let x = 0; x < INPUT_SIDE; x++) {
            const [left, right] = getSampleIndexes(x, width);
            for (let channel = 0; channel < INPUT_CHANNEL_COUNT; channel++) {
                const topSum = readByte(left, top, channel) + readByte(right, top, channel);
                const bottomSum =
                    readByte(left, bottom, channel) + readByte(right, bottom, channel);
                values[index++] = (topSum + bottomSum) / 4;
            }
        }
    }
    return values;
}

/** Removes differences in exposure. Adding 1 keeps a uniform image from dividing by zero. */
function standardiseValues(values: Float32Array): Float32Array {
    const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
    const variance = values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length;
    const deviation = Math.sqrt(variance) + 1;
    return values.map((value) => (value - mean) / deviation);
}

/** Each cell of `output` holds a score and its distances to the four edges of the box. */
function decodeProposals({ side, channelCount, values }: FeatureMap): BoxProposal[] {
    const cells = Array.from({ length: side * side }, (_, index) => {
        const cellValues = values.subarray(index * channelCount, (index + 1) * channelCount);
        const [score = 0, left = 0, top = 0, right = 0, bottom = 0] = cellValues;
        const rect = {
            x: ((index % side) + 0.5) / side - left,
            y: (Math.floor(index / side) + 0.5) / side - top,
            w: Math.max(MIN_PROPOSAL_SIDE, left + right),
            h: Math.max(MIN_PROPOSAL_SIDE, top + bottom),
        };
        return { rect, weight: Math.exp(score) };
    });
    const totalWeight = cells.reduce((sum, cell) => sum + cell.weight, 0);
    return cells.map(({ rect, weight }) => ({ rect, probability: weight / totalWeight }));
}

function applyLayers(input: FeatureMap, layers: ConvolutionLayer[]): FeatureMap {
    return layers.reduce((features, layer) => applyRelu(applyConvolution(features, layer)), input);
}

/**
 * Runs the localiser, a small convolutional network, on `bitmap`. Its context layers see the whole
 * photo at half the resolution of the encoder, which separates a figure from adjacent objects.
 */
export function proposeBoxes(bitmap: Bitmap): BoxProposal[] {
    const input: FeatureMap = {
        side: INPUT_SIDE,
        channelCount: INPUT_CHANNEL_COUNT,
        values: standardiseValues(resampleBitmap(bitmap)),
    };
    const detail = applyLayers(input, model.encoderLayers);
    const context = applyLayers(detail, model.contextLayers);
    const features = applyLayers(addUpsampled(detail, context), model.decoderLayers);
    return decodeProposals(applyConvolution(features, model.outputLayer));
}
