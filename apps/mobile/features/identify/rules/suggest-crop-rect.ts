import type { Bitmap } from '../../../services/types';
import { type CropRect, computeIou, growRect, padRect } from './crop-rect';
import { proposeBoxes } from './localiser';
import { mergeProposals, sumProbabilities } from './merge-proposals';

/** The longer side, in pixels, of the bitmap to pass to `suggestCropRect`. */
export const SUGGESTION_BITMAP_SIDE = 192;

/** The suggestion for a photo in which no figure is found. */
export const DEFAULT_CROP_RECT: CropRect = { x: 0.1, y: 0.08, w: 0.8, h: 0.84 };

/** Proposals that overlap the best one by this IoU count as the same figure. */
const SAME_FIGURE_IOU = 0.3;
const MIN_CONFIDENCE = 0.9;
/** Margin per side, as a fraction of the box: a cut figure matches worse than a loose one. */
const MARGIN = 0.02;
/** Additional width, as a fraction of the box, for thin parts such as arms and tails. */
const EXTRA_WIDTH = 0.05;
const MIN_SUGGESTED_SIZE = { width: 0.15, height: 0.15 };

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
    const rect = padRect(mergeProposals(cluster), MARGIN);
    return growRect(rect, { x: rect.w * EXTRA_WIDTH, y: 0 }, MIN_SUGGESTED_SIZE);
}
