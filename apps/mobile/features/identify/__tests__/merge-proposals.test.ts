import { expect, test } from 'vitest';
import { mergeProposals } from '../rules/merge-proposals';

const RECT = { x: 0.25, y: 0.25, w: 0.25, h: 0.5 };
const WIDER_RECT = { ...RECT, w: 0.5 };

test('only the edge on which proposals disagree moves beyond their average', () => {
    const merged = mergeProposals([
        { rect: RECT, probability: 0.5 },
        { rect: WIDER_RECT, probability: 0.5 },
    ]);
    expect(merged).toEqual({ ...RECT, w: 0.4375 });
});

test('a proposal with no probability does not change the box', () => {
    const merged = mergeProposals([
        { rect: RECT, probability: 0.5 },
        { rect: WIDER_RECT, probability: 0 },
    ]);
    expect(merged).toEqual(RECT);
});
