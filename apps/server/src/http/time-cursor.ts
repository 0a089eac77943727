import { uuidSchema } from '@boxling/contract';
import { z } from 'zod';
import { ApiError } from './errors';

/** A position in a list that is ordered by time, then id. */
export type TimePosition = { time: Date; id: string };

const cursorPartsSchema = z.tuple([z.string().regex(/^\d{1,13}$/), uuidSchema]);

export function formatTimeCursor({ time, id }: TimePosition): string {
    return `${time.getTime()}_${id}`;
}

export function parseTimeCursor(cursor: string | undefined): TimePosition | undefined {
    if (!cursor) return undefined;
    const parts = cursorPartsSchema.safeParse(cursor.split('_')).data;
    if (!parts) throw new ApiError('invalid_cursor', 'cursor must be the nextCursor of a page');
    return { time: new Date(Number(parts[0])), id: parts[1] };
}
