import { z } from 'zod';

const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

export function countCodePoints(text: string): number {
    return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
    return Array.from(text).slice(0, maxLength).join('');
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
    return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

/** Schema for user text of at most `maxLength` code points. The text is kept as typed. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .refine(isStorableText, 'must not contain NUL or a lone surrogate')
        .refine(
            (text) => countCodePoints(text) <= maxLength,
            `must have at most ${maxLength} characters`
        );
}

/** Like `createTextSchema`, but trims the text and rejects a blank result. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
    return createTextSchema(maxLength).trim().min(1, 'must not be blank');
}
