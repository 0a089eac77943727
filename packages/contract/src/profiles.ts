import { z } from 'zod';
import { handleSchema, userSchema } from './account';
import { catalogueIdSchema, createPageSchema, uuidSchema } from './common';
import { LIMITS } from './limits';
import { createRequiredTextSchema, createTextSchema } from './text';

/** A user with their relation to the viewer. Both flags are false for a visitor. */
export const profileSchema = userSchema.extend({
    handle: z.string(),
    isFollowedByViewer: z.boolean(),
    followsViewer: z.boolean(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profilePageSchema = createPageSchema(profileSchema);

/** Parameters of `/follows/:userId` and `/blocks/:userId`. */
export const relationParamsSchema = z.object({ userId: uuidSchema.toLowerCase() });

export const profileTextSchema = z.object({
    displayName: createRequiredTextSchema(LIMITS.displayNameLength),
    bio: createTextSchema(LIMITS.bioLength).trim(),
});

/** Body of `PATCH /me`. An absent field keeps its value; a null `avatarUrl` removes the avatar. */
export const profileUpdateSchema = profileTextSchema
    .extend({ avatarUrl: z.url().nullable(), showsTradeList: z.boolean() })
    .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

/** The start of a handle, with or without `@`. */
export const handlePrefixSchema = z
    .string()
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .overwrite((text) => text.replace(/^@/, ''))
    .max(LIMITS.handleMaxLength)
    .regex(/^\w+$/);

/** Query of `GET /users`. The cursor is the last handle of the previous page. */
export const userSearchQuerySchema = z.object({
    handle: handlePrefixSchema,
    cursor: handleSchema.optional(),
});

/** Query of `DELETE /me`. With `eraseContent`, posts and comments are erased, not anonymised. */
export const accountDeletionQuerySchema = z.object({
    eraseContent: z.stringbool().default(false),
});

const tradeEntrySchema = z.object({
    itemId: catalogueIdSchema,
    /** Copies beyond the first; 0 for a wanted item. */
    duplicateCount: z.int(),
    /** The viewer wants this spare, or has a spare of this wanted item. */
    isMatch: z.boolean(),
});
export type TradeEntry = z.infer<typeof tradeEntrySchema>;

/** Response of `GET /users/:id/trade-list`. In each list the matches come first. */
export const tradeListSchema = z.object({
    spares: z.array(tradeEntrySchema),
    wanted: z.array(tradeEntrySchema),
});
export type TradeList = z.infer<typeof tradeListSchema>;
