import { type Candidate, LIMITS } from '@boxling/contract';
import { groupBy } from '../../group-by';
import type { ImageMatch } from './embedding';

// These constants are set from the real benchmark photos; see docs/photo-identification.md.
const LOG_ODDS_PER_SIMILARITY = 20;
/** The similarity at which an item is as probable as the outcome "not in the catalogue". */
const NEUTRAL_SIMILARITY = 0.195;
/** The similarity of a typical wrong candidate. */
const RIVAL_SIMILARITY = 0.14;

function computeOdds(similarity: number): number {
    return Math.exp(LOG_ODDS_PER_SIMILARITY * (similarity - NEUTRAL_SIMILARITY));
}

/**
 * Ranks items by their most similar image. Scores are a softmax over the candidates and the
 * outcome "not in the catalogue", so a weak best match and a close second both lower the first.
 */
export function rankCandidates(matches: ImageMatch[]): Candidate[] {
    const bestItems = [...groupBy(matches, ({ itemId }) => itemId)]
        .map(([itemId, itemMatches]) => ({
            itemId,
            odds: computeOdds(Math.max(...itemMatches.map(({ similarity }) => similarity))),
        }))
        .sort((first, second) => second.odds - first.odds)
        .slice(0, LIMITS.candidateCount);
    // Typical rivals fill a short list, so that a tiny catalogue does not inflate the scores.
    const rivalOdds = (LIMITS.candidateCount - bestItems.length) * computeOdds(RIVAL_SIMILARITY);
    const totalOdds = bestItems.reduce((sum, { odds }) => sum + odds, 1 + rivalOdds);
    return bestItems.map(({ itemId, odds }) => ({ itemId, score: odds / totalOdds }));
}
