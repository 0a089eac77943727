import Papa from 'papaparse';

const DELIMITERS = [',', ';', '\t'];
/** The header is looked for in this many leading rows. */
const HEADER_SEARCH_ROW_COUNT = 30;
/** A row with this many filled cells is wide enough not to be a title. */
const HEADER_CELL_COUNT = 3;

const TRUE_VALUES = new Set('true yes y t 1 x ✓ ✔ ☑ ✅ √ ○ ◯ 〇 是 有 はい'.split(' '));
const FALSE_VALUES = new Set('false no n f 0 - ☐ ✗ ❌ 否 无 いいえ'.split(' '));

export type CsvErrorCode = 'too_large' | 'not_utf8' | 'empty' | 'invalid_quotes';

export class CsvError extends Error {
    readonly code: CsvErrorCode;
    /** Set for `invalid_quotes`. */
    readonly lineNumber: number | undefined;

    constructor(code: CsvErrorCode, message: string, lineNumber?: number) {
        super(message);
        this.code = code;
        this.lineNumber = lineNumber;
    }
}

/** `lineNumber` is the 1-based line on which the row starts. `cells` are not trimmed. */
export type CsvRow = { lineNumber: number; cells: string[] };

export type CsvColumnIndexes<Column extends string> = Partial<Record<Column, number>>;

export type CsvTable<Column extends string> = {
    /** The rows above the header, without the empty ones. */
    leadingRows: CsvRow[];
    header: CsvRow;
    columnIndexes: CsvColumnIndexes<Column>;
    /** The rows below the header, without the empty ones. */
    rows: CsvRow[];
};

export type CsvOptions<Column extends string> = {
    /** The header names of each column, best first. Case, spacing and punctuation are ignored. */
    headerNames: Record<Column, readonly string[]>;
    maxBytes: number;
};

function createEncodingError(): CsvError {
    return new CsvError('not_utf8', 'the file is not UTF-8 text; save it as "CSV UTF-8"');
}

function decodeUtf8(bytes: Uint8Array): string {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        throw createEncodingError();
    }
}

function normalizeHeader(header: string): string {
    return header
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s_\-.:?*()]/g, '');
}

function findColumnIndexes<Column extends string>(
    { cells }: CsvRow,
    headerNames: CsvOptions<Column>['headerNames']
): CsvColumnIndexes<Column> {
    const headers = cells.map(normalizeHeader);
    const columnIndexes: CsvColumnIndexes<Column> = {};
    for (const column in headerNames) {
        const indexes = headerNames[column].map((name) => headers.indexOf(normalizeHeader(name)));
        const columnIndex = indexes.find((index) => index >= 0);
        if (columnIndex !== undefined) columnIndexes[column] = columnIndex;
    }
    return columnIndexes;
}

function countFilledCells({ cells }: CsvRow): number {
    return cells.filter((cell) => cell.trim() !== '').length;
}

/** Parses the first `rowLimit` rows, or all for 0. `invalidRow` is the first with a stray quote. */
function parseRows(
    text: string,
    delimiter: string,
    rowLimit = 0
): { rows: CsvRow[]; invalidRow: CsvRow | undefined } {
    // Splitting at LF, and removing a CR before it, also reads files that mix LF and CRLF.
    const newline = text.includes('\n') ? '\n' : '\r';
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline, preview: rowLimit });
    let nextLineNumber = 1;
    const rows = data.map((cells) => {
        const lineNumber = nextLineNumber;
        nextLineNumber += cells.join('').split(newline).length;
        const lastCell = cells.pop() ?? '';
        return { lineNumber, cells: [...cells, lastCell.replace(/\r$/, '')] };
    });
    return {
        rows: rows.filter((row) => countFilledCells(row) > 0),
        invalidRow: errors[0] && rows[errors[0].row ?? 0],
    };
}

/** Picks the delimiter and row that name the most columns, else the first row that is no title. */
function findHeader<Column extends string>(
    text: string,
    headerNames: CsvOptions<Column>['headerNames']
): { delimiter: string; header: CsvRow } {
    const candidates = DELIMITERS.flatMap((delimiter) =>
        parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).rows.map((header) => ({
            delimiter,
            header,
            matchCount: Object.keys(findColumnIndexes(header, headerNames)).length,
            cellCount: Math.min(countFilledCells(header), HEADER_CELL_COUNT),
        }))
    );
    const [best] = candidates.sort(
        (left, right) =>
            right.matchCount - left.matchCount ||
            right.cellCount - left.cellCount ||
            left.header.lineNumber - right.header.lineNumber
    );
    if (!best) throw new CsvError('empty', 'the file has no header row');
    return best;
}

/** Reads a UTF-8 file of comma-, semicolon- or tab-separated values. Throws `CsvError`. */
export function readCsv<Column extends string>(
    bytes: Uint8Array,
    { headerNames, maxBytes }: CsvOptions<Column>
): CsvTable<Column> {
    if (bytes.length > maxBytes) {
        throw new CsvError(
            'too_large',
            `the file has ${bytes.length} bytes and the limit is ${maxBytes}; split it`
        );
    }
    const text = decodeUtf8(bytes);
    // UTF-16 without a byte-order mark can be valid UTF-8, with a NUL beside each letter.
    if (text.includes('\0')) throw createEncodingError();

    const { delimiter, header } = findHeader(text, headerNames);
    const { rows, invalidRow } = parseRows(text, delimiter);
    if (invalidRow) {
        const { lineNumber } = invalidRow;
        const message = `line ${lineNumber}: a quoted cell is malformed; write a quote in it as ""`;
        throw new CsvError('invalid_quotes', message, lineNumber);
    }
    return {
        leadingRows: rows.filter(({ lineNumber }) => lineNumber < header.lineNumber),
        header,
        columnIndexes: findColumnIndexes(header, headerNames),
        rows: rows.filter(({ lineNumber }) => lineNumber > header.lineNumber),
    };
}

/** Reads a yes/no cell. A blank cell is false; an unknown value is undefined. */
export function parseCsvBoolean(cell: string): boolean | undefined {
    const value = cell
        .normalize('NFKC')
        .replace(/\uFE0F/g, '')
        .trim()
        .toLowerCase();
    if (TRUE_VALUES.has(value)) return true;
    return value === '' || FALSE_VALUES.has(value) ? false : undefined;
}
