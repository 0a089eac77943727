import type { CatalogueChange } from '@boxling/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createItem, createRecords, createSeries } from '@/test/catalogue-fixtures';
import { applyCatalogueChanges } from '../rules/catalogue';
import { computeCollectionTotals } from '../rules/collection-totals';
import { createTrackedSeriesSelector } from '../rules/tracked-series';
import { catalogue, listIds, selectTracked } from './tracked-fixtures';

describe('tracked series', () => {
    test('a wanted regular item counts as missing', () => {
        const [tracked] = selectTracked(['it_101', { itemId: 'it_102', status: 'wanted' }]);
        expect(tracked?.missingItemCount).toBe(5);
    });

    test("owned items keep the moderator's order", () => {
        expect(listIds(selectTracked(['it_103', 'it_101'])[0]?.ownedItems)).toEqual([
            'it_101',
            'it_103',
        ]);
    });

    test('a series with only wanted items has nothing missing', () => {
        expect(selectTracked([{ itemId: 'it_107', status: 'wanted' }])).toMatchObject([
            { wantedItems: [{ isSecret: true }], missingItemCount: 0 },
        ]);
    });

    test('an archived item stays in the collection', () => {
        expect(listIds(selectTracked(['it_301'])[0]?.ownedItems)).toEqual(['it_301']);
    });

    test('removals and unknown items are not tracked', () => {
        expect(selectTracked([{ itemId: 'it_101', status: 'none' }, 'it_999'])).toEqual([]);
    });

    test('an edit keeps the identity of the other series', () => {
        const selectSeries = createTrackedSeriesSelector();
        const [before] = selectSeries(catalogue, createRecords(['it_101', 'it_201']));
        const [after] = selectSeries(catalogue, createRecords(['it_101', 'it_102', 'it_201']));
        expect(after).toBe(before);
    });

    test('ownership follows an item that moves to another series', () => {
        const selectSeries = createTrackedSeriesSelector();
        const records = createRecords(['it_101']);
        const item = createItem({ id: 'it_101', seriesId: 'se_2' });
        selectSeries(catalogue, records);
        expect(
            selectSeries(applyCatalogueChanges(catalogue, [{ type: 'item', item }]), records)
        ).toMatchObject([{ series: { id: 'se_2' }, ownedItems: [item] }]);
    });

    test('a catalogue change keeps the identity of the other series', () => {
        const selectSeries = createTrackedSeriesSelector();
        const records = createRecords(['it_101', 'it_201']);
        const item = createItem({ id: 'it_101', name: 'Renamed' });
        const [before] = selectSeries(catalogue, records);
        const [after] = selectSeries(
            applyCatalogueChanges(catalogue, [{ type: 'item', item }]),
            records
        );
        expect(after).toBe(before);
    });

    test('an incremental update equals a full computation', () => {
        const entriesArbitrary = fc.array(
            fc.record({
                itemId: fc.constantFrom(...catalogue.items.keys()),
                status: fc.constantFrom('owned', 'wanted', 'none'),
                quantity: fc.integer({ min: 1, max: 3 }),
            })
        );
        const selectSeries = createTrackedSeriesSelector();
        const changesArbitrary = fc.subarray<CatalogueChange>([
            { type: 'item', item: createItem({ id: 'it_101', seriesId: 'se_2' }) },
            { type: 'series', series: createSeries({ id: 'se_2', name: 'Zoo' }) },
            { type: 'removal', entity: 'item', id: 'it_201' },
            { type: 'removal', entity: 'series', id: 'se_3' },
        ]);
        fc.assert(
            fc.property(changesArbitrary, entriesArbitrary, (changes, entries) => {
                const changedCatalogue = applyCatalogueChanges(catalogue, changes);
                const records = createRecords(entries);
                expect(selectSeries(changedCatalogue, records)).toEqual(
                    createTrackedSeriesSelector()(changedCatalogue, records)
                );
            }),
            { seed: 1 }
        );
    });
});

test('totals count figures, copies, complete series and secrets', () => {
    const tracked = selectTracked([
        'it_107',
        'it_201',
        { itemId: 'it_202', quantity: 3 },
        { itemId: 'it_101', status: 'wanted' },
    ]);
    expect(computeCollectionTotals(tracked)).toEqual({
        figureCount: 3,
        copyCount: 5,
        spareCount: 2,
        completeSeriesCount: 1,
        secretCount: 1,
        wantedCount: 1,
        missingCount: 6,
    });
});
