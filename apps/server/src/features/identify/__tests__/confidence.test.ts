import { CONFIDENT_MATCH_SCORE } from '@boxling/contract';
import { expect, test } from 'vitest';
import { rankCandidates } from '../confidence';

function computeScores(similarities) {
    const matches = similarities.map((similarity, index) => ({
        itemId: `it_${index}`,
        similarity,
    }));
    return rankCandidates(matches).map(({ score }) => score);
}

test('an item is listed once, at the rank of its most similar image', () => {
    const candidates = rankCandidates([
        { itemId: 'it_1', similarity: 0.3 },
        { itemId: 'it_2', similarity: 0.1 },
        { itemId: 'it_2', similarity: 0.4 },
    ]);

    expect(candidates.map(({ itemId }) => itemId)).toEqual(['it_2', 'it_1']);
});

test('a strong match with a distant second is confident', () => {
    expect(computeScores([0.4, 0.1])[0]).toBeGreaterThan(CONFIDENT_MATCH_SCORE);
});

test('a strong match with an equal second is not confident', () => {
    expect(computeScores([0.4, 0.4])[0]).toBeLessThan(CONFIDENT_MATCH_SCORE);
});

test('a weak match is not confident, however distant the second is', () => {
    expect(computeScores([0.08, -0.5])[0]).toBeLessThan(CONFIDENT_MATCH_SCORE);
});

test('the scores add up to less than 1', () => {
    const scores = computeScores([0.3, 0.3, 0.29, 0.28, 0.2, 0.2]);

    expect(scores.reduce((sum, score) => sum + score)).toBeLessThan(1);
});
