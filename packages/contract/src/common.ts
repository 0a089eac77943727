import { z } from 'zod';

/** Id of a user, post, comment or report. */
export const uuidSchema = z.uuid();

/** Id of a brand (`br_3`), series (`se_12`) or item (`it_104`). */
export const catalogueIdSchema = z.string().regex(/^[\w-]{1,40}$/);

export const timestampSchema = z.iso.datetime({ offset: true });

export const cursorQuerySchema = z.object({ cursor: z.string().max(200).optional() });

export type Page<Entry> = { data: Entry[]; nextCursor: string | null };

export function createPageSchema<EntrySchema extends z.ZodType>(
    entrySchema: EntrySchema
): z.ZodObject<{ data: z.ZodArray<EntrySchema>; nextCursor: z.ZodNullable<z.ZodString> }> {
    return z.object({ data: z.array(entrySchema), nextCursor: z.string().nullable() });
}

export const LANGUAGES = ['en', 'zh-Hans', 'ja'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
