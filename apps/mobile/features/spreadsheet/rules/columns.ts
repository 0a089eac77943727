import { type CsvColumnIndexes, type CsvRow, readCsv } from '@boxling/contract';

export const MAX_SPREADSHEET_MEGABYTES = 10;
export const MAX_SPREADSHEET_BYTES = MAX_SPREADSHEET_MEGABYTES * 1024 * 1024;

const MAX_LISTED_COLUMNS = 100;

export const COLUMNS = [
    'figure',
    'series',
    'brand',
    'status',
    'owned',
    'wanted',
    'quantity',
    'note',
    'itemId',
] as const;

export type Column = (typeof COLUMNS)[number];

export type ColumnIndexes = CsvColumnIndexes<Column>;

export type Spreadsheet = {
    /** One entry per column; blank for a column without a header. */
    headers: string[];
    columnIndexes: ColumnIndexes;
    rows: CsvRow[];
    /** The status of every row when no column states one. */
    defaultStatus: 'owned' | 'wanted';
    /** Whether a blank series cell repeats the one above, as merged cells are saved in CSV. */
    repeatsSeries: boolean;
};

const HEADER_NAMES: Record<Column, string[]> = {
    figure: [
        ...['figure', 'figure name', 'item', 'item name', 'name', 'title', 'character', 'design'],
        ...['款式', '款式名称', '名称', '名字', 'フィギュア', 'フィギュア名', '名前', '商品名'],
    ],
    series: [
        'series',
        'series name',
        'set',
        'collection',
        'line',
        '系列',
        '系列名称',
        'シリーズ',
        'シリーズ名',
    ],
    brand: ['brand', 'brand name', 'maker', 'manufacturer', '品牌', 'ブランド', 'メーカー'],
    status: ['status', 'state', '状态', 'ステータス', '状態'],
    owned: [
        ...['owned', 'own', 'own it', 'have', 'have it', 'got', 'got it', 'collected'],
        ...['in collection', '已拥有', '拥有', '已有', '是否拥有', '已收集', '所持', '持っている'],
    ],
    wanted: [
        ...['wanted', 'want', 'want it', 'wishlist', 'iso', '# wanted', 'qty wanted'],
        ...['想要', '是否想要', '心愿', '心愿单', 'ほしい', '欲しい'],
    ],
    quantity: [
        ...['quantity', 'qty', 'quantity owned', 'qty owned', 'number owned', '# owned'],
        ...['count', 'copies', '数量', '拥有数量', '个数', '個数', '所持数'],
    ],
    note: ['note', 'notes', 'comment', 'comments', 'remarks', 'memo', '备注', 'メモ', '備考'],
    itemId: ['boxling id'],
};

/** Throws `CsvError`. */
export function readSpreadsheet(bytes: Uint8Array): Spreadsheet {
    const table = readCsv(bytes, { headerNames: HEADER_NAMES, maxBytes: MAX_SPREADSHEET_BYTES });
    // "Owned" and "Wanted" are also cell values, so they do not prove that a row is a header.
    const hasHeader = Object.keys(table.columnIndexes).some(
        (column) => column !== 'owned' && column !== 'wanted'
    );
    const allRows = [...table.leadingRows, table.header, ...table.rows];
    const columnCount = allRows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
    const headerCells = hasHeader ? table.header.cells : [];
    return {
        headers: Array.from(
            { length: columnCount },
            (_, index) => headerCells[index]?.trim() ?? ''
        ),
        columnIndexes: hasHeader ? table.columnIndexes : {},
        rows: hasHeader ? table.rows : allRows,
        defaultStatus: 'owned',
        repeatsSeries: false,
    };
}

/** Reads `column` from the cell at `index`, replacing any other use of either. Null ignores it. */
export function assignColumn(
    columnIndexes: ColumnIndexes,
    index: number,
    column: Column | null
): ColumnIndexes {
    const entries = Object.entries(columnIndexes).filter(([, otherIndex]) => otherIndex !== index);
    return Object.fromEntries(column ? [...entries, [column, index]] : entries);
}

export function hasFigureColumn({ figure, itemId }: ColumnIndexes): boolean {
    return figure !== undefined || itemId !== undefined;
}

export function hasOwnershipColumn({ status, owned, wanted, quantity }: ColumnIndexes): boolean {
    return [status, owned, wanted, quantity].some((index) => index !== undefined);
}

/** Copies each series name into the blank series cells below it. */
export function fillSeriesCells({ rows, columnIndexes }: Spreadsheet): CsvRow[] {
    const seriesIndex = columnIndexes.series;
    if (seriesIndex === undefined) return rows;
    let seriesName = '';
    return rows.map((row) => {
        seriesName = row.cells[seriesIndex]?.trim() || seriesName;
        const cells = [...row.cells];
        cells[seriesIndex] = seriesName;
        return { ...row, cells };
    });
}

export function hasBlankSeriesCell({ rows, columnIndexes: { series } }: Spreadsheet): boolean {
    return series !== undefined && rows.some(({ cells }) => !cells[series]?.trim());
}

/** Returns the indexes of the columns that have a header or any text, up to a fixed count. */
export function listUsedColumnIndexes({ headers, rows }: Spreadsheet): number[] {
    return [...headers.slice(0, MAX_LISTED_COLUMNS).keys()].filter(
        (index) => headers[index] || rows.some(({ cells }) => cells[index]?.trim())
    );
}
