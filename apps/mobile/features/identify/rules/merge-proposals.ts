import type { CropRect } from './crop-rect';
import type { BoxProposal } from './localiser';

/** Each edge moves outwards by this many standard deviations of its proposed positions. */
const DEVIATION_COUNT = 0.5;

export function sumProbabilities(proposals: BoxProposal[]): number {
    return proposals.reduce((sum, { probability }) => sum + probability, 0);
}

function computeWeightedMean(
    proposals: BoxProposal[],
    getValue: (rect: CropRect) => number
): number {
    const weightedSum = proposals.reduce(
        (sum, { rect, probability }) => sum + getValue(rect) * probability,
        0
    );
    return weightedSum / sumProbabilities(proposals);
}

function estimateEdgeRange(
    proposals: BoxProposal[],
    getEdge: (rect: CropRect) => number
): { min: number; max: number } {
    const mean = computeWeightedMean(proposals, getEdge);
    const variance = computeWeightedMean(proposals, (rect) => (getEdge(rect) - mean) ** 2);
    const spread = DEVIATION_COUNT * Math.sqrt(variance);
    return { min: mean - spread, max: mean + spread };
}

/** Averages `proposals` by probability, and widens the box at the edges on which they disagree. */
export function mergeProposals(proposals: BoxProposal[]): CropRect {
    const left = estimateEdgeRange(proposals, ({ x }) => x).min;
    const top = estimateEdgeRange(proposals, ({ y }) => y).min;
    const right = estimateEdgeRange(proposals, ({ x, w }) => x + w).max;
    const bottom = estimateEdgeRange(proposals, ({ y, h }) => y + h).max;
    return { x: left, y: top, w: right - left, h: bottom - top };
}
