import { expect, test } from 'vitest';
import { moveEntry } from '../rules/entries';
import { findRepeatedNames, seriesFormSchema } from '../rules/forms';

function parseYear(releaseYear) {
    return seriesFormSchema.shape.releaseYear.safeParse(releaseYear);
}

test.each([
    [' 2026 ', 2026],
    ['２０２６', 2026],
    ['', null],
])('reads the year "%s" as %s', (text, expected) => {
    expect(parseYear(text).data).toBe(expected);
});

test.each(['26', 'soon', '2026.5'])('rejects the year "%s"', (text) => {
    expect(parseYear(text).success).toBe(false);
});

test('finds names that repeat an earlier or an existing name', () => {
    expect(findRepeatedNames(['Octo', 'Crab', 'octo ', 'ＭＯＯＮ'], ['Moon'])).toEqual([2, 3]);
});

test.each([
    ['c', 0, 'cab'],
    ['a', 1, 'bac'],
    ['a', 2, 'bca'],
])('moves %s to index %i', (entry, index, expected) => {
    expect(moveEntry(['a', 'b', 'c'], entry, index).join('')).toBe(expected);
});
