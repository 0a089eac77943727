import { expect, test } from 'vitest';
import { createTrackedSeriesSelector } from '@/features/catalogue/rules/tracked-series';
import {
    createCatalogue,
    createLineUp,
    createRecords,
    createSeriesFixture,
} from '@/test/catalogue-fixtures';
import { buildCollectionRows, getRowItems, listViewItemIds, type RowOptions } from '../rules/rows';

const trackedSeries = createTrackedSeriesSelector()(
    createCatalogue([
        createSeriesFixture(1, createLineUp(6, 1)),
        createSeriesFixture(2, createLineUp(2), { itemCount: 12 }),
        createSeriesFixture(3, createLineUp(1150)),
    ]),
    createRecords([
        'it_101',
        { itemId: 'it_102', status: 'wanted' },
        { itemId: 'it_201', quantity: 2 },
        'it_301',
    ])
);

function buildRows(seriesId: string, options: Partial<RowOptions> = {}) {
    return buildCollectionRows(
        trackedSeries.filter(({ series }) => series.id === seriesId),
        { view: 'missing', columnCount: 4, expandedSeriesIds: new Set(), ...options }
    );
}

test('a series becomes a header, rows of items and a footer', () => {
    expect(buildRows('se_1')).toMatchObject([
        { type: 'header' },
        { type: 'items' },
        { type: 'items' },
        { type: 'footer', hiddenCount: 0, hasOdds: true },
    ]);
});

test('Missing holds the unowned regular items, wanted or not', () => {
    const rowIds = buildRows('se_1').map((row) => getRowItems(row, 'missing').map(({ id }) => id));
    expect(rowIds).toEqual([[], ['it_102', 'it_103', 'it_104', 'it_105'], ['it_106'], []]);
});

test('a series with no item in the view has no rows', () => {
    expect(buildRows('se_2', { view: 'wanted' })).toEqual([]);
});

test('a partly downloaded series shows no odds', () => {
    expect(buildRows('se_2').at(-1)).toMatchObject({ hasOdds: false });
});

test('a long series shows its first 24 items', () => {
    expect(buildRows('se_3').at(-1)).toMatchObject({ hiddenCount: 1149 - 24 });
});

test('an expanded series shows every item', () => {
    const rows = buildRows('se_3', { expandedSeriesIds: new Set(['se_3']) });
    expect(rows.flatMap((row) => getRowItems(row, 'missing'))).toHaveLength(1149);
});

test('Select all includes the hidden items of a long series', () => {
    expect(listViewItemIds(trackedSeries, 'missing')).toHaveLength(5 + 1 + 1149);
});

test('the spares view lists the items with more than one copy', () => {
    expect(listViewItemIds(trackedSeries, 'spares')).toEqual(['it_201']);
});
