import { describe, expect, test } from 'vitest';
import { listAlmostThereSeries, sortSeries, sortTrackedSeries } from '../rules/series-order';
import { catalogue, listIds, selectTracked } from './tracked-fixtures';

describe('Almost there', () => {
    test('lists the closest series first', () => {
        const tracked = selectTracked(['it_101', 'it_102', 'it_103', 'it_104', 'it_105', 'it_201']);
        expect(listIds(listAlmostThereSeries(tracked))).toEqual(['se_1', 'se_2']);
    });

    test('omits complete series and those less than half owned', () => {
        expect(listAlmostThereSeries(selectTracked(['it_101', 'it_201', 'it_202']))).toEqual([]);
    });
});

test.each([
    ['name', ['se_3', 'se_2', 'se_1']],
    ['newest', ['se_1', 'se_2', 'se_3']],
    ['progress', ['se_2', 'se_1', 'se_3']],
] as const)('series sort by %s', (order, expectedIds) => {
    const sorted = sortSeries(
        [...catalogue.series.values()],
        order,
        selectTracked(['it_101', 'it_201'])
    );
    expect(listIds(sorted)).toEqual(expectedIds);
});

test.each([
    ['closest', ['se_2', 'se_3', 'se_1']],
    ['recent', ['se_1', 'se_3', 'se_2']],
] as const)('tracked series sort by %s', (order, expectedIds) => {
    const tracked = selectTracked([{ itemId: 'it_101', updatedAt: 9 }, 'it_201', 'it_301']);
    expect(sortTrackedSeries(tracked, order).map(({ series }) => series.id)).toEqual(expectedIds);
});
