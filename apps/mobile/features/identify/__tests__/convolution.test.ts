import { expect, test } from 'vitest';
import { applyConvolution } from '../rules/convolution';

const INPUT = { side: 3, channelCount: 1, values: Float32Array.of(1, 2, 3, 4, 5, 6, 7, 8, 9) };
const SUM_FILTER = { bias: 0, scale: 1, weights: Array(9).fill(1) };

test.each([
    ['pads with zeros', 1, 1, [12, 21, 16, 27, 45, 33, 24, 39, 28]],
    ['skips cells with a stride', 2, 1, [12, 16, 24, 28]],
    ['spreads the kernel with a dilation', 1, 2, [20, 10, 20, 10, 5, 10, 20, 10, 20]],
])('a convolution %s', (_, stride, dilation, expectedValues) => {
    const output = applyConvolution(INPUT, { stride, dilation, filters: [SUM_FILTER] });
    expect([...output.values]).toEqual(expectedValues);
});
