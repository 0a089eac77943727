import { expect, test } from 'vitest';
import { runToCompletion } from '@/lib/time-slices';
import { createBrand, createCatalogue, createSeriesFixture } from '@/test/catalogue-fixtures';
import type { Catalogue } from '../rules/catalogue';
import { searchCatalogue } from '../rules/search';

function findSearchResults(catalogue: Catalogue, query: string) {
    return runToCompletion(searchCatalogue(catalogue, query));
}

function findItemNames(names: string[], query: string) {
    const catalogue = createCatalogue([
        createSeriesFixture(
            1,
            names.map((name) => ({ name }))
        ),
    ]);
    return findSearchResults(catalogue, query).items.map(({ name }) => name);
}

const catalogue = createCatalogue(
    [
        createSeriesFixture(1, [{ name: 'Rabbit' }, { name: 'Koala', isArchived: true }], {
            name: 'Animals',
        }),
        createSeriesFixture(2, [{ name: 'Rabbit' }, { name: 'Chick' }], {
            name: 'Easter',
            brandId: 'br_2',
        }),
    ],
    [createBrand(), createBrand({ id: 'br_2', name: 'Pomlet' })]
);

test.each([
    ['creme brulee', 'Crème Brûlée'],
    ['ＭＯＬＬＹ１２', 'molly12'],
    ['泡泡', '甜蜜泡泡糖'],
    ['うさぎ', '白いウサギ'],
    ['ｳｻｷﾞ', 'ウサギ'],
    ['spiderman', 'Spider-Man'],
    ['spider man', 'Spiderman'],
    ['kikis', 'Kiki’s Cat'],
    ['strasse', 'Straße'],
    ['jelly moon', 'Moon Jelly'],
    ['c++', 'C++ Robot'],
])('"%s" finds "%s"', (query, name) => {
    expect(findItemNames([name, 'Unrelated'], query)).toEqual([name]);
});

test('a voiced kana does not match its unvoiced form', () => {
    expect(findItemNames(['かぎ'], 'かき')).toEqual([]);
});

test('ranks an exact name, a first word, a later word, a prefix, then a substring', () => {
    const expectedNames = ['Bat', 'Bat Signal', 'Old Bat', 'Batman', 'Acrobat'];
    expect(findItemNames([...expectedNames].reverse(), 'bat')).toEqual(expectedNames);
});

test.each(['rabbit easter', 'pomlet rabbit'])('"%s" spans several names', (query) => {
    expect(findSearchResults(catalogue, query).items).toMatchObject([{ id: 'it_201' }]);
});

test('a whole name followed by its series ranks first', () => {
    expect(findItemNames(['Crab (Seaside)', 'Crab'], 'crab deep sea')[0]).toBe('Crab');
});

test('a brand name finds the brand, its series and their items', () => {
    expect(findSearchResults(catalogue, 'poml')).toMatchObject({
        brands: [{ id: 'br_2' }],
        series: [{ id: 'se_2' }],
        itemMatchCount: 2,
    });
});

test('archived items are not found', () => {
    expect(findSearchResults(catalogue, 'koala').items).toEqual([]);
});

test.each(['', '  ', '.*('])('"%s" finds nothing', (query) => {
    expect(findSearchResults(catalogue, query)).toEqual({
        queryText: query,
        brands: [],
        series: [],
        items: [],
        itemMatchCount: 0,
    });
});

test('the best match is kept when there are more than 100', () => {
    const names = findItemNames([...Array(500).fill('Rabbit Hat'), 'Rabbit'], 'rabbit');
    expect([names.length, names[0]]).toEqual([100, 'Rabbit']);
});
