import { expect, test } from 'vitest';
import { addUpsampled, applyConvolution } from '../rules/convolution';

const INPUT = { side: 3, channelCount: 1, values: Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9) };
const SUM_FILTER = { bias: 0, scale: 1, weights: Array(9).fill(1) };

test.each([
    ['pads with zeros', 1, [12, 21, 16, 27, 45, 33, 24, 39, 28]],
    ['skips cells with a stride', 2, [12, 16, 24, 28]],
])('a convolution %s', (_, stride, expectedValues) => {
    const output = applyConvolution(INPUT, { stride, filters: [SUM_FILTER] });
    expect([...output.values]).toEqual(expectedValues);
});

test('each coarse cell is added to the four fine cells that it covers', () => {
    const fine = { side: 4, channelCount: 1, values: new Float32Array(16).fill(10) };
    const coarse = { side: 2, channelCount: 1, values: Float32Array.of(1, 2, 3, 4) };
    expect([...addUpsampled(fine, coarse).values]).toEqual([
        11, 11, 12, 12, 11, 11, 12, 12, 13, 13, 14, 14, 13, 13, 14, 14,
    ]);
});

test('upsampling keeps channels separate', () => {
    const fine = { side: 2, channelCount: 2, values: new Float32Array(8) };
    const coarse = { side: 1, channelCount: 2, values: Float32Array.of(1, 2) };
    expect([...addUpsampled(fine, coarse).values]).toEqual([1, 2, 1, 2, 1, 2, 1, 2]);
});
