import { expect, test } from 'vitest';
import { moveEntry } from '../move-entry';

test.each([
    ['c', 0, 'cab'],
    ['a', 1, 'bac'],
    ['a', 2, 'bca'],
])('moves %s to index %i', (entry, index, expected) => {
    expect(moveEntry(['a', 'b', 'c'], entry, index).join('')).toBe(expected);
});
