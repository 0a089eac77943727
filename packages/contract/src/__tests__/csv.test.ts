import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { parseCsvBoolean, readCsv } from '../csv';

const OPTIONS = {
    headerNames: { series: ['series'], item: ['item name', 'name'] },
    maxBytes: 10_000,
};

function readText(text) {
    return readCsv(new TextEncoder().encode(text), OPTIONS);
}

function readPairs(text) {
    const { rows, columnIndexes } = readText(text);
    return rows.map(({ cells }) => [cells[columnIndexes.series], cells[columnIndexes.item]]);
}

test.each([
    ['a clean file', 'series,item name\nDeep Sea,水母\n'],
    ['a byte-order mark', '\uFEFFseries,item name\nDeep Sea,水母'],
    ['CRLF', 'series,item name\r\nDeep Sea,水母\r\n'],
    ['CRLF after quoted cells', '"series","item name"\r\n"Deep Sea","水母"\r\n'],
    ['CR', 'series,item name\rDeep Sea,水母\r'],
    ['mixed line endings', 'series,item name\r\n\r\nDeep Sea,水母\n,\n'],
    ['semicolons', 'series;item name\nDeep Sea;水母'],
    ['tabs', 'series\titem name\nDeep Sea\t水母'],
    ['header case and spacing', ' SERIES ,Item_Name\nDeep Sea,水母'],
    ['another column order', 'price,item name,series\n9,水母,Deep Sea'],
    ['empty rows', '\nseries,item name\n\n , \nDeep Sea,水母\n,\n'],
    ['a title above the header', 'My figures, by series, 2026\n\nseries;item name\nDeep Sea;水母'],
    ['a title that is a column name', 'Series,\nseries,item name\nDeep Sea,水母'],
    ["Excel's separator line", 'sep=;\nseries;item name\nDeep Sea;水母'],
])('reads %s', (_description, text) => {
    expect(readPairs(text)).toEqual([['Deep Sea', '水母']]);
});

test('prefers the first name of a column', () => {
    expect(readText('name,item name').columnIndexes).toEqual({ item: 1 });
});

test('takes the first wide row as the header when no name is known', () => {
    expect(readText('Sammlung\nReihe;Figur\nDeep Sea;Octo, pink').header.cells).toEqual([
        'Reihe',
        'Figur',
    ]);
});

test('numbers rows by their line in the file', () => {
    const { rows } = readText('Title\nseries,name\n\na,"two\nlines"\nb,c');

    expect(rows.map(({ lineNumber }) => lineNumber)).toEqual([4, 6]);
});

test('returns any cell text exactly', () => {
    const unit = fc.constantFrom('a', ' ', '"', ',', ';', '\t', '\n', '\r', '水', '🧸');
    fc.assert(
        fc.property(fc.string({ unit }), (cell) => {
            expect(
                readPairs(
                    Papa.unparse([
                        ['series', 'name'],
                        [cell, 'last'],
                    ])
                )
            ).toEqual([[cell, 'last']]);
        }),
        { seed: 1, numRuns: 500 }
    );
});

test.each([
    ['not_utf8', Buffer.from('series,name\na,Gâteau', 'latin1')],
    ['not_utf8', Buffer.from('\uFEFFseries,name', 'utf16le')],
    ['not_utf8', Buffer.from('series,name', 'utf16le')],
    ['too_large', Buffer.alloc(10_001, 'a')],
    ['empty', Buffer.from('\n \n')],
])('rejects a file with %s (%#)', (code, bytes) => {
    expect(() => readCsv(bytes, OPTIONS)).toThrow(expect.objectContaining({ code }));
});

test('names the line of a quote that is never closed', () => {
    expect(() => readText('series,name\na,b\nc,"d\ne,f')).toThrow(
        expect.objectContaining({ code: 'invalid_quotes', lineNumber: 3 })
    );
});

test.each(['yes', 'TRUE', '1', ' x ', '✓', '✔️', 'Ｙ', '是'])('reads %s as true', (cell) => {
    expect(parseCsvBoolean(cell)).toBe(true);
});

test.each(['no', 'FALSE', '0', ''])('reads "%s" as false', (cell) => {
    expect(parseCsvBoolean(cell)).toBe(false);
});

test('does not guess an unknown yes/no value', () => {
    expect(parseCsvBoolean('maybe')).toBeUndefined();
});
