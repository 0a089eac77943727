/** A square grid of cells in row-major order, with `channelCount` values per cell. */
export type FeatureMap = { side: number; channelCount: number; values: Float32Array };

/** A 3 x 3 filter. `weights` are integers in row, column, channel order, in units of `scale`. */
type Filter = { bias: number; scale: number; weights: number[] };

export type ConvolutionLayer = { stride: number; filters: Filter[] };

/** The non-zero inputs of one output cell, each with the index of the weight that applies to it. */
type SparsePatch = { weightIndexes: number[]; inputs: number[] };

const KERNEL_SIDE = 3;

/** Padding and ReLU make most inputs zero; skipping them matters on Hermes, which has no JIT. */
function readPatch(input: FeatureMap, x: number, y: number): SparsePatch {
    const { side, channelCount, values } = input;
    const weightIndexes: number[] = [];
    const inputs: number[] = [];
    for (let kernelIndex = 0; kernelIndex < KERNEL_SIDE * KERNEL_SIDE; kernelIndex++) {
        const row = y + Math.floor(kernelIndex / KERNEL_SIDE) - 1;
        const column = x + (kernelIndex % KERNEL_SIDE) - 1;
        if (row < 0 || row >= side || column < 0 || column >= side) continue;
        const start = (row * side + column) * channelCount;
        for (let channel = 0; channel < channelCount; channel++) {
            const value = values[start + channel];
            if (!value) continue;
            weightIndexes.push(kernelIndex * channelCount + channel);
            inputs.push(value);
        }
    }
    return { weightIndexes, inputs };
}

function applyFilter(
    { bias, scale, weights }: Filter,
    { weightIndexes, inputs }: SparsePatch
): number {
    let sum = 0;
    for (let index = inputs.length - 1; index >= 0; index--) {
        sum += (weights[weightIndexes[index] ?? 0] ?? 0) * (inputs[index] ?? 0);
    }
    return sum * scale + bias;
}

export function applyConvolution(input: FeatureMap, layer: ConvolutionLayer): FeatureMap {
    const { stride, filters } = layer;
    const side = Math.ceil(input.side / stride);
    const values = new Float32Array(side * side * filters.length);
    let index = 0;
    for (let y = 0; y < side; y++) {
        for (let x = 0; x < side; x++) {
            const patch = readPatch(input, x * stride, y * stride);
            for (const filter of filters) {
                values[index++] = applyFilter(filter, patch);
            }
        }
    }
    return { side, channelCount: filters.length, values };
}

export function applyRelu(input: FeatureMap): FeatureMap {
    return { ...input, values: input.values.map((value) => Math.max(0, value)) };
}

/** Adds each cell of `coarse` to the 2 x 2 cells that it covers in `fine`. */
export function addUpsampled(fine: FeatureMap, coarse: FeatureMap): FeatureMap {
    const { side, channelCount } = fine;
    const values = fine.values.map((value, index) => {
        const cell = Math.floor(index / channelCount);
        const row = Math.floor(cell / side / 2);
        const column = Math.floor((cell % side) / 2);
        const start = (row * coarse.side + column) * channelCount;
        return value + (coarse.values[start + (index % channelCount)] ?? 0);
    });
    return { ...fine, values };
}
