import { describe, expect, test } from 'vitest';
import { createItemMatcher, type ItemReference, listCandidates } from '../rules/item-matcher';
import { catalogue, ITEM_IDS } from './fixtures';

const matchItem = createItemMatcher(catalogue);

function findItemIds(reference: Partial<ItemReference>) {
    const match = matchItem({ figure: '', series: '', brand: '', itemId: '', ...reference });
    return { [match.kind]: listCandidates(match).map(({ id }) => id) };
}

describe('informal names', () => {
    test.each([
        ['little bakery', 'BUTTER TOAST ', ITEM_IDS.butterToast],
        ['bakery', 'buttertoast', ITEM_IDS.butterToast],
        ['', 'Ｂｕｔｔｅｒ　Ｔｏａｓｔ', ITEM_IDS.butterToast],
        ['-', 'butter-toast', ITEM_IDS.butterToast],
        ['', 'Animal 2 - Rabbit', ITEM_IDS.secondRabbit],
        ['', 'Golden Gateau', ITEM_IDS.goldenGateau],
        ['Little Bakery', 'Secret: Golden Gateau', ITEM_IDS.goldenGateau],
        ['Little Bakery', 'Head Baker (secret)', ITEM_IDS.headBaker],
        ['Little Bakery', 'salt and pepper', ITEM_IDS.saltAndPepper],
        ['animal', 'rabbit', ITEM_IDS.firstRabbit],
        ['animal2', 'rabbit', ITEM_IDS.secondRabbit],
        ['Tinwick Works Animal Series #2', 'rabbit', ITEM_IDS.secondRabbit],
        ['animal', 'panda', ITEM_IDS.panda],
        ['animal', 'panda secret', ITEM_IDS.secretPanda],
        ['面包店', '黄油吐司', ITEM_IDS.chineseToast],
        ['面包店系列', '金蛋糕', ITEM_IDS.chineseSecret],
        ['', 'ﾒﾛﾝﾊﾟﾝ', ITEM_IDS.melonBun],
        ['', '???', ITEM_IDS.questionMarks],
    ])('"%s" / "%s" matches', (series, figure, itemId) => {
        expect(findItemIds({ series, figure })).toEqual({ matched: [itemId] });
    });

    test('a brand matches without its space', () => {
        expect(findItemIds({ brand: 'TINWICKWORKS', figure: 'Fox' })).toEqual({
            matched: [ITEM_IDS.fox],
        });
    });
});

describe('uncertain rows are left to the user', () => {
    test('a name that two series share', () => {
        expect(findItemIds({ figure: 'Rabbit' })).toEqual({
            ambiguous: [ITEM_IDS.firstRabbit, ITEM_IDS.secondRabbit],
        });
    });

    test.each([
        ['a unique name in an unknown series', { series: 'Woodland', figure: 'Fox' }, ITEM_IDS.fox],
        [
            'a name from the sequel of the named series',
            { series: 'Animal', figure: 'Fox' },
            ITEM_IDS.fox,
        ],
        ['a unique name of another brand', { brand: 'Pomlet', figure: 'Fox' }, ITEM_IDS.fox],
        ['a unique name of an unknown brand', { brand: 'Acme', figure: 'Fox' }, ITEM_IDS.fox],
        ['a typing error', { series: 'bakery', figure: 'Buter Toast' }, ITEM_IDS.butterToast],
        [
            'a name with more words',
            { series: 'bakery', figure: '1. Butter Toast' },
            ITEM_IDS.butterToast,
        ],
        ['part of a name', { series: 'bakery', figure: 'toast' }, ITEM_IDS.butterToast],
        ['a name without its variant', { figure: 'Owl' }, ITEM_IDS.owl],
        ['a regular item marked as secret', { figure: 'Fox (Secret)' }, ITEM_IDS.fox],
    ])('%s', (_, reference, itemId) => {
        expect(findItemIds(reference)).toEqual({ ambiguous: [itemId] });
    });
});

test.each(['Dragon', 'Old Bun', '', '!!!'])('"%s" is unmatched', (figure) => {
    expect(findItemIds({ series: 'bakery', figure })).toEqual({ unmatched: [] });
});

describe('item ids', () => {
    test('an id tells apart two items with one name', () => {
        expect(findItemIds({ figure: 'Twin', itemId: ITEM_IDS.secondTwin })).toEqual({
            matched: [ITEM_IDS.secondTwin],
        });
    });

    test('an id finds an archived item', () => {
        expect(findItemIds({ figure: 'Old Bun', itemId: ITEM_IDS.archivedBun })).toEqual({
            matched: [ITEM_IDS.archivedBun],
        });
    });

    test('an unknown id falls back to the name', () => {
        expect(findItemIds({ figure: 'Fox', itemId: 'it_9999' })).toEqual({
            matched: [ITEM_IDS.fox],
        });
    });

    test('an id that contradicts the name offers both items', () => {
        expect(findItemIds({ figure: 'Fox', itemId: ITEM_IDS.panda })).toEqual({
            ambiguous: [ITEM_IDS.fox, ITEM_IDS.panda],
        });
    });
});
