import { LIMITS } from '@boxling/contract';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { spreadsheet as en } from '@/locales/en/spreadsheet';
import { spreadsheet as ja } from '@/locales/ja/spreadsheet';
import { spreadsheet as zhHans } from '@/locales/zh-Hans/spreadsheet';
import { createRecords } from '@/test/catalogue-fixtures';
import { formatCollectionCsv, isExportable } from '../rules/export-csv';
import { catalogue, getPlannedValues, ITEM_IDS, planImport } from './fixtures';

const noteArbitrary = fc.string({
    unit: fc.constantFrom(...'=+-@\'",;\t\r\n a隐🧸'),
    maxLength: LIMITS.noteLength,
});
const recordArbitrary = fc
    .record({
        itemId: fc.constantFrom(...catalogue.items.keys()),
        status: fc.constantFrom('owned', 'wanted', 'none'),
        quantity: fc.integer({ min: 1, max: LIMITS.quantity }),
        note: noteArbitrary,
    })
    .map((record) => ({ ...record, quantity: record.status === 'owned' ? record.quantity : 0 }))
    .filter(isExportable);
const collectionArbitrary = fc.uniqueArray(recordArbitrary, { selector: ({ itemId }) => itemId });

function exportRecords(entries: Parameters<typeof createRecords>[0]) {
    return formatCollectionCsv([...createRecords(entries).values()], catalogue, en);
}

test.each(Object.entries({ en, zhHans, ja }))(
    'an export in %s imports as the same collection',
    (_, labels) => {
        fc.assert(
            fc.property(collectionArbitrary, (records) => {
                const plan = planImport(formatCollectionCsv(records, catalogue, labels));
                const expected = Object.fromEntries(
                    records.map(({ itemId, ...value }) => [itemId, value])
                );
                expect(getPlannedValues(plan)).toEqual(expected);
            }),
            { seed: 1 }
        );
    }
);

test('the file has a byte-order mark, CRLF line ends and rows in catalogue order', () => {
    const csv = exportRecords([
        { itemId: ITEM_IDS.panda, status: 'wanted' },
        ITEM_IDS.firstRabbit,
        { itemId: ITEM_IDS.chineseToast, quantity: 2, note: 'A "gift"' },
    ]);
    expect(csv.split('\r\n')).toEqual([
        '\uFEFF"Brand","Series","Figure","Status","Quantity","Note","Boxling ID"',
        '"Pomlet","泡泡小小面包店系列盲盒","黄油吐司","Owned","2","A ""gift""","it_401"',
        '"Tinwick Works","Animal Series","Rabbit","Owned","1","","it_201"',
        '"Tinwick Works","Animal Series","Panda","Wanted","","","it_202"',
        '',
    ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '＝1', '=1\n2'])(
    'the note %j stays text',
    (note) => {
        const { data } = Papa.parse(exportRecords([{ itemId: ITEM_IDS.fox, note }]), {
            header: true,
        });
        expect(data[0]).toMatchObject({ Note: `'${note}` });
    }
);

test('names that begin like a formula stay text', () => {
    expect(exportRecords(['it_501'])).toContain(`"'+Plus Series","'=^.^="`);
});
