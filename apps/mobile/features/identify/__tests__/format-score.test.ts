import { expect, test } from 'vitest';
import { formatScore } from '../rules/format-score';

test.each([
    [0, '<1%'],
    [0.009, '<1%'],
    [0.549, '54%'],
    [0.55, '55%'],
    [0.57, '57%'],
    [1, '99%'],
])('%d is shown as %s', (score, expectedText) => {
    expect(formatScore(score)).toBe(expectedText);
});
