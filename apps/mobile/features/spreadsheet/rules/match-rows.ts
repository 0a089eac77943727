import type { Catalogue } from '@/features/catalogue';
import { type Column, fillSeriesCells, hasOwnershipColumn, type Spreadsheet } from './columns';
import { unescapeFormula } from './formula-escape';
import { createItemMatcher, type ItemMatch, type ItemReference } from './item-matcher';
import { parseOwnershipCells, type RowValues } from './row-values';

export type ImportRow = {
    lineNumber: number;
    reference: ItemReference;
    match: ItemMatch;
    values: RowValues;
    /** A status or quantity cell that could not be read. */
    invalidCell: string | undefined;
};

const DEFAULT_VALUES = { owned: { isOwned: true }, wanted: { isWanted: true } };

/** Reads each row of `spreadsheet` and looks up its item in `catalogue`. */
export function matchRows(spreadsheet: Spreadsheet, catalogue: Catalogue): ImportRow[] {
    const { columnIndexes, defaultStatus } = spreadsheet;
    const rows = spreadsheet.repeatsSeries ? fillSeriesCells(spreadsheet) : spreadsheet.rows;
    const matchItem = createItemMatcher(catalogue);
    const defaultValues = hasOwnershipColumn(columnIndexes) ? {} : DEFAULT_VALUES[defaultStatus];

    return rows.map(({ lineNumber, cells }) => {
        const readRawCell = (column: Column): string =>
            unescapeFormula(cells[columnIndexes[column] ?? -1] ?? '');
        const readCell = (column: Column): string => readRawCell(column).trim();
        const reference = {
            figure: readCell('figure'),
            series: readCell('series'),
            brand: readCell('brand'),
            itemId: readCell('itemId'),
        };
        const { values, invalidCell } = parseOwnershipCells({
            quantity: readCell('quantity'),
            status: readCell('status'),
            wanted: readCell('wanted'),
            owned: readCell('owned'),
        });
        // An exported row holds the exact note. In any other row, a blank cell keeps the note.
        const hasExactNote = reference.itemId !== '' && columnIndexes.note !== undefined;
        const note = hasExactNote ? readRawCell('note') : readCell('note') || undefined;
        return {
            lineNumber,
            reference,
            match: matchItem(reference),
            values: { ...defaultValues, ...values, note },
            invalidCell,
        };
    });
}
