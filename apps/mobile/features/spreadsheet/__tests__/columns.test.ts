import { expect, test } from 'vitest';
import { assignColumn, listUsedColumnIndexes, readSpreadsheet } from '../rules/columns';
import { getPlannedValues, ITEM_IDS, planImport } from './fixtures';

const CLEAN_CSV = 'series,figure,quantity\nbakery,Butter Toast,2\nanimal,Rabbit,1\n';

function readText(csv: string) {
    return readSpreadsheet(new TextEncoder().encode(csv));
}

test.each([
    ['a clean file', CLEAN_CSV],
    ['a byte-order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,\n\n')],
    ['a title above the header', `Collection\n\n${CLEAN_CSV}`],
    [
        'other headers in another order',
        ' QTY ,Figure_Name,SET\n2,Butter Toast,bakery\n1,Rabbit,animal',
    ],
])('%s gives the same import', (_, csv) => {
    expect(getPlannedValues(planImport(csv))).toEqual({
        [ITEM_IDS.butterToast]: { status: 'owned', quantity: 2, note: '' },
        [ITEM_IDS.firstRabbit]: { status: 'owned', quantity: 1, note: '' },
    });
});

test.each([
    ['Qty Owned', 'quantity'],
    ['# Owned', 'quantity'],
    ['Have it?', 'owned'],
    ['是否拥有', 'owned'],
    ['# Wanted', 'wanted'],
])('the header "%s" is recognised as %s', (header, column) => {
    expect(readText(`Name,${header}\nFox,0`).columnIndexes).toEqual({ figure: 0, [column]: 1 });
});

test('a file without a header keeps its first row', () => {
    expect(readText('Fox,Owned\nPanda,Wanted')).toMatchObject({
        headers: ['', ''],
        rows: [{ cells: ['Fox', 'Owned'] }, { cells: ['Panda', 'Wanted'] }],
    });
});

test.each([
    ['more cells', 'Animal,Panda,\nAnimal,Rabbit,\nAnimal 2,Fox,gift'],
    ['a status word', 'Panda,x\nOwl,2\nFox,Have'],
])('a file without a header keeps the rows above one with %s', (_, csv) => {
    expect(readText(csv).rows.map(({ lineNumber }) => lineNumber)).toEqual([1, 2, 3]);
});

test('columns without a header or text are not listed', () => {
    expect(listUsedColumnIndexes(readText('Name,,,Note\nFox,,x,'))).toEqual([0, 2, 3]);
});

test('assigning a column replaces its earlier index and the earlier use of the index', () => {
    expect(assignColumn({ figure: 0, series: 1, note: 2 }, 1, 'figure')).toEqual({
        figure: 1,
        note: 2,
    });
});

test('assigning null ignores the index', () => {
    expect(assignColumn({ figure: 0, series: 1 }, 1, null)).toEqual({ figure: 0 });
});
