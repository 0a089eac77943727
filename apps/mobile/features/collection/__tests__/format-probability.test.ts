import { expect, test } from 'vitest';
import { formatProbability } from '../rules/format-probability';

test.each([
    [0.1655, '17%'],
    [0.001, '<1%'],
    [0.999, '>99%'],
    [1, '100%'],
])('probability %f is shown as %s', (probability, expectedText) => {
    expect(formatProbability(probability)).toBe(expectedText);
});
