import type { Bitmap } from '../../../services/types';
import { type CropRect, computeIou, growRect, padRect } from './crop-rect';
import { type BoxProposal, proposeBoxes } from './localiser';

/** The longer side, in pixels, of the bitmap to pass to `suggestCropRect`. */
export const SUGGESTION_BITMAP_SIDE = 192;

/** The suggestion for a photo in which no figure is found. */
export const DEFAULT_CROP_RECT: CropRect = { x: 0.1, y: 0.08, w: 0.8, h: 0.84 };

/** Proposals that overlap the best one by this IoU count as the same figure. */
const SAME_FIGURE_IOU = 0.4;
const MIN_CONFIDENCE = 0.6;
/** Margin per side, as a fraction of the box: a cut figure matches worse than a loose one. */
const MARGIN = 0.04;
const MIN_SUGGESTED_SIZE = { width: 0.15, height: 0.15 };

function sumProbabilities(proposals: BoxProposal[]): number {
    return proposals.reduce((sum, { probability }) => sum + probability, 0);
}

function averageProposals(proposals: BoxProposal[]): CropRect {
    const total = sumProbabilities(proposals);
    const averageField = (field: keyof CropRect): number =>
        proposals.reduce((sum, { rect, probability }) => sum + rect[field] * probability, 0) /
        total;
    return {
        x: averageField('x'),
        y: averageField('y'),
        w: averageField('w'),
        h: averageField('h'),
    };
}

/** Suggests the box around the main figure of a photo. */
export function suggestCropRect(bitmap: Bitmap): CropRect {
    const proposals = proposeBoxes(bitmap);
    const best = proposals.reduce((first, second) =>
        second.probability > first.probability ? second : first
    );
    const cluster = proposals.filter(({ rect }) => computeIou(rect, best.rect) >= SAME_FIGURE_IOU);
    if (sumProbabilities(cluster) < MIN_CONFIDENCE) {
        return DEFAULT_CROP_RECT;
    }
    return growRect(padRect(averageProposals(cluster), MARGIN), { x: 0, y: 0 }, MIN_SUGGESTED_SIZE);
}
