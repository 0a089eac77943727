import { describe, expect, test } from 'vitest';
import {
    createCatalogue,
    createLineUp,
    createRecords,
    createSeriesFixture,
} from '@/test/catalogue-fixtures';
import { findCompletedSeries } from '../rules/completion';
import { computeSeriesProgress, filterItems } from '../rules/progress';

const { series, items } = createSeriesFixture(1, createLineUp(12, 1));
const REGULAR_IDS = items.slice(0, 12).map(({ id }) => id);
const SECRET_ID = 'it_113';

describe('computeSeriesProgress', () => {
    test.each([
        [3, 0, { ownedCount: 3, totalCount: 12, missingCount: 9, isComplete: false }],
        [0, 1, { ownedCount: 1, totalCount: 13, missingCount: 12, isComplete: false }],
        [11, 1, { ownedCount: 12, totalCount: 13, missingCount: 1, isComplete: false }],
        [12, 0, { ownedCount: 12, totalCount: 12, missingCount: 0, isComplete: true }],
        [12, 1, { ownedCount: 13, totalCount: 13, missingCount: 0, isComplete: true }],
    ])('%i regular items and %i secrets', (regularCount, ownedSecretCount, expected) => {
        const ownedIds = REGULAR_IDS.slice(0, regularCount).concat(
            ownedSecretCount ? SECRET_ID : []
        );
        expect(computeSeriesProgress(series, items, createRecords(ownedIds))).toEqual({
            ...expected,
            ownedSecretCount,
        });
    });

    test('spare copies, wanted items and removals do not count', () => {
        const records = createRecords([
            { itemId: 'it_101', quantity: 5 },
            { itemId: 'it_102', status: 'wanted' },
            { itemId: 'it_103', status: 'none' },
        ]);
        expect(computeSeriesProgress(series, items, records).ownedCount).toBe(1);
    });

    test('a series with no items is never complete', () => {
        expect(computeSeriesProgress({ itemCount: 0 }, [], new Map()).isComplete).toBe(false);
    });

    test('an archived item counts on neither side', () => {
        const fixture = createSeriesFixture(1, [{ isArchived: true }, {}]);
        expect(
            computeSeriesProgress(fixture.series, fixture.items, createRecords(['it_101']))
        ).toMatchObject({ ownedCount: 0, totalCount: 1 });
    });

    test('items that are not cached yet count as missing', () => {
        expect(
            computeSeriesProgress(series, items.slice(0, 1), createRecords(['it_101']))
        ).toMatchObject({ totalCount: 12, isComplete: false });
    });
});

test('the missing filter omits secrets', () => {
    expect(filterItems(items, 'missing', createRecords(REGULAR_IDS.slice(1)))).toEqual([items[0]]);
});

describe('findCompletedSeries', () => {
    const catalogue = createCatalogue([{ series, items }]);

    test('reports a series once when several of its items complete it', () => {
        expect(findCompletedSeries(catalogue, createRecords(REGULAR_IDS), REGULAR_IDS)).toEqual([
            series,
        ]);
    });

    test('ignores a secret added to a complete series', () => {
        const records = createRecords([...REGULAR_IDS, SECRET_ID]);
        expect(findCompletedSeries(catalogue, records, [SECRET_ID])).toEqual([]);
    });

    test('ignores an unfinished series', () => {
        expect(findCompletedSeries(catalogue, createRecords(['it_101']), ['it_101'])).toEqual([]);
    });
});
