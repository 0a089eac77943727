import type { Page } from '@boxling/contract';
import { ApiError } from '../../http/errors';

/** A list entry with the `sequence` of its row. */
export type Sequenced<Entry> = { sequence: number; entry: Entry };

export function parseSequenceCursor(cursor: string | undefined): number | undefined {
    if (!cursor) return undefined;
    if (!/^\d{1,15}$/.test(cursor)) {
        throw new ApiError('invalid_cursor', 'cursor must be the nextCursor of a page');
    }
    return Number(cursor);
}

/** Builds a page from the result of a query that is limited to `pageSize` + 1 rows. */
export function createSequencePage<Entry>(rows: Sequenced<Entry>[], pageSize: number): Page<Entry> {
    const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return {
        data: rows.slice(0, pageSize).map(({ entry }) => entry),
        nextCursor: lastRow ? String(lastRow.sequence) : null,
    };
}
