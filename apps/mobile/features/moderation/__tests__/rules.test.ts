import { describe, expect, test } from 'vitest';
import { findRepeatedNames, seriesFormSchema } from '../rules/forms';
import { applyDraftOrder } from '../rules/item-order';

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

describe('a draft order that moves c after a', () => {
    const draft = { orderedIds: ['a', 'c', 'b', 'd'], movedIds: ['c'] };

    test.each([
        ['applies to the order that it was made from', 'a b c d', 'a c b d'],
        ['changes nothing once it is saved', 'a c b d', 'a c b d'],
        ["keeps another moderator's move", 'd a b c', 'd a c b'],
        ['takes in an added item', 'a b c d e', 'a c b d e'],
        ['drops a deleted item', 'a b d', 'a b d'],
        ['survives the deletion of a', 'b c d', 'c b d'],
    ])('%s', (_name, savedOrder, expectedOrder) => {
        const savedItems = savedOrder.split(' ').map((id) => ({ id }));

        const items = applyDraftOrder(savedItems, draft);

        expect(items.map(({ id }) => id).join(' ')).toBe(expectedOrder);
    });
});
