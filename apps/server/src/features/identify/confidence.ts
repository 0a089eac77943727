import { type Candidate, LIMITS } from '@boxling/contract';
import { groupBy } from '../../group-by';
import type { ImageMatch } from './embedding';

export type ConfidenceCurve = {
    /** Log-odds for each unit of similarity. */
    slope: number;
    /** The similarity at which an item is as probable as "not in the catalogue". */
    neutralSimilarity: number;
};

/** `npm run bench -- identify` prints the values that fit its photos. */
export const CONFIDENCE_CURVE: ConfidenceCurve = { slope: 30, neutralSimilarity: 0.15 };

/**
 * Ranks items by their most similar image. Scores are a softmax over the items and the outcome
 * "not in the catalogue", so a weak best match and a close second both lower the first score.
 */
export function rankCandidates(matches: ImageMatch[]): Candidate[] {
    const { slope, neutralSimilarity } = CONFIDENCE_CURVE;
    const items = [...groupBy(matches, ({ itemId }) => itemId)].map(([itemId, itemMatches]) => {
        const similarity = Math.max(...itemMatches.map((match) => match.similarity));
        return { itemId, odds: Math.exp(slope * (similarity - neutralSimilarity)) };
    });
    const bestItems = items
        .sort((first, second) => second.odds - first.odds)
        .slice(0, LIMITS.candidateCount);
    const totalOdds = bestItems.reduce((sum, { odds }) => sum + odds, 1);
    return bestItems.map(({ itemId, odds }) => ({ itemId, score: odds / totalOdds }));
}
