/** A square grid of cells in row-major order, with `channelCount` values per cell. */
export type FeatureMap = { side: number; channelCount: number; values: Float32Array };

/** A 3 x 3 filter. `weights` are integers in row, column, channel order, in units of `scale`. */
type Filter = { bias: number; scale: number; weights: number[] };

export type ConvolutionLayer = { stride: number; dilation: number; filters: Filter[] };

const KERNEL_OFFSETS = [-1, 0, 1];

/** Returns the 3 x 3 cells around (`x`, `y`), with zeros for cells outside `input`. */
function readPatch(input: FeatureMap, x: number, y: number, dilation: number): number[] {
    const { side, channelCount, values } = input;
    const patch: number[] = [];
    for (const rowOffset of KERNEL_OFFSETS) {
        for (const columnOffset of KERNEL_OFFSETS) {
            const row = y + rowOffset * dilation;
            const column = x + columnOffset * dilation;
            const isInside = row >= 0 && row < side && column >= 0 && column < side;
            const start = (row * side + column) * channelCount;
            for (let channel = 0; channel < channelCount; channel++) {
                patch.push(isInside ? (values[start + channel] ?? 0) : 0);
            }
        }
    }
    return patch;
}

function applyFilter({ bias, scale, weights }: Filter, patch: number[]): number {
    let sum = 0;
    for (let index = patch.length - 1; index >= 0; index--) {
        sum += (weights[index] ?? 0) * (patch[index] ?? 0);
    }
    return sum * scale + bias;
}

export function applyConvolution(input: FeatureMap, layer: ConvolutionLayer): FeatureMap {
    const { stride, dilation, filters } = layer;
    const side = Math.ceil(input.side / stride);
    const values = new Float32Array(side * side * filters.length);
    let index = 0;
    for (let y = 0; y < side; y++) {
        for (let x = 0; x < side; x++) {
            const patch = readPatch(input, x * stride, y * stride, dilation);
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
