import { expect, test } from 'vitest';
import { buildPostRows, buildTradeRows } from '../rules/grid-rows';
import { buildTradeSections } from '../rules/trade-sections';

const createEntries = (...itemIds) =>
    itemIds.map((itemId) => ({ itemId, duplicateCount: 1, isMatch: false }));
const createDetails = (...itemIds) => itemIds.map((id) => ({ item: { id } }));

test('posts fill rows of three in order', () => {
    const rows = buildPostRows([{ id: 'a' }, { id: 'b' }, { id: 'c' }, { id: 'd' }]);

    expect(rows.map(({ posts }) => posts.map(({ id }) => id))).toEqual([['a', 'b', 'c'], ['d']]);
});

test('a deleted post takes no cell', () => {
    const [row] = buildPostRows([{ id: 'a', deleted: true }, { id: 'b' }]);

    expect(row.posts).toEqual([{ id: 'b' }]);
});

test('each section of a trade list starts a new row under its heading', () => {
    const tradeList = { spares: createEntries('a'), wanted: createEntries('b') };

    const rows = buildTradeRows(buildTradeSections(tradeList, createDetails('a', 'b')));

    expect(rows.map(({ type }) => type)).toEqual(['heading', 'items', 'heading', 'items']);
});

test('a trade list leaves out an item that the catalogue no longer has', () => {
    const tradeList = { spares: createEntries('b', 'deleted', 'a'), wanted: [] };

    const [section] = buildTradeSections(tradeList, createDetails('a', 'b'));

    expect(section.items.map(({ itemId }) => itemId)).toEqual(['b', 'a']);
});

test('a trade list leaves out an empty section', () => {
    const sections = buildTradeSections(
        { spares: [], wanted: createEntries('a') },
        createDetails('a')
    );

    expect(sections.map(({ kind }) => kind)).toEqual(['wanted']);
});
