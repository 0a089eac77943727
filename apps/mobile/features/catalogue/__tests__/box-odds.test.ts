import { expect, test } from 'vitest';
import { createLineUp, createRecords, createSeriesFixture } from '@/test/catalogue-fixtures';
import { computeBoxOdds, parseRarity } from '../rules/box-odds';

function createItems(rarityTexts: (string | null)[]) {
    return createSeriesFixture(
        1,
        rarityTexts.map((rarityText) => ({ rarityText }))
    ).items;
}

test.each([
    ['1/144', 1 / 144],
    ['1:144', 1 / 144],
    ['隐藏款 １：７２', 1 / 72],
    ['2 / 12', 2 / 12],
    ['1/1,440', 1 / 1440],
    ['1/0', null],
    ['144/1', null],
    ['Chase', null],
    [null, null],
])('parseRarity reads %s', (rarityText, expected) => {
    expect(parseRarity(rarityText)).toBe(expected);
});

test('2 of 12 missing with a 1/144 secret gives 17% and about 18 boxes', () => {
    const { items } = createSeriesFixture(1, createLineUp(12, 1));
    const odds = computeBoxOdds(items, createRecords(items.slice(0, 10).map(({ id }) => id)));
    expect(odds?.nextBoxProbability).toBeCloseTo(0.1655, 4);
    expect(odds?.expectedBoxCount).toBeCloseTo(18.126, 3);
});

test('a secret without stated odds has probability 0', () => {
    const { items } = createSeriesFixture(1, [{}, {}, { isSecret: true }]);
    expect(computeBoxOdds(items, createRecords(['it_101']))).toMatchObject({
        nextBoxProbability: 0.5,
        expectedBoxCount: 2,
    });
});

test('unequal odds are summed and give no box count', () => {
    expect(
        computeBoxOdds(createItems(['1/2', '1/4', '1/4']), createRecords(['it_102']))
    ).toMatchObject({ nextBoxProbability: 0.75, expectedBoxCount: null });
});

test('items without stated odds share what the stated odds leave', () => {
    const odds = computeBoxOdds(
        createItems(['1/10', null, null]),
        createRecords(['it_101', 'it_102'])
    );
    expect(odds?.nextBoxProbability).toBeCloseTo(0.45);
});

test('a complete series has no odds', () => {
    expect(computeBoxOdds(createItems([null]), createRecords(['it_101']))).toBeNull();
});
