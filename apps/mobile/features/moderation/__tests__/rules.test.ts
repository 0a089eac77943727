import { expect, test } from 'vitest';
import { applyItemOrder } from '../rules/entries';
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
    expect(findRepeatedNames(['Octo', 'Crab', 'Octo ', 'Ｍｏｏｎ'], ['Moon'])).toEqual([2, 3]);
});

test('names that differ in case are not repeats', () => {
    expect(findRepeatedNames(['Octo', 'OCTO'], [])).toEqual([]);
});

test('an item order takes in added items and drops deleted ones', () => {
    const items = ['a', 'b', 'added'].map((id, position) => ({ id, position }));

    const orderedItems = applyItemOrder(items, ['b', 'deleted', 'a']);

    expect(orderedItems.map(({ id }) => id)).toEqual(['b', 'a', 'added']);
});
