import { z } from 'zod';
import { catalogueIdSchema, createPageSchema, timestampSchema, uuidSchema } from './common';
import { errorBodySchema } from './errors';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

/** `none` is the tombstone of a removal: it keeps a stale device from restoring the item. */
export const ownershipStatusSchema = z.enum(['owned', 'wanted', 'none']);
export type OwnershipStatus = z.infer<typeof ownershipStatusSchema>;

/** Body of `PUT /ownership/:itemId`. */
export const ownershipWriteSchema = z.object({
    status: ownershipStatusSchema,
    quantity: z.int().min(0).max(LIMITS.quantity),
    note: createTextSchema(LIMITS.noteLength),
    updatedAt: timestampSchema,
});
export type OwnershipWrite = z.infer<typeof ownershipWriteSchema>;

export const ownershipSchema = z.object({
    userId: uuidSchema,
    itemId: catalogueIdSchema,
    status: ownershipStatusSchema,
    quantity: z.int(),
    note: z.string(),
    updatedAt: timestampSchema,
});
export type Ownership = z.infer<typeof ownershipSchema>;

/** Response of `GET /me/ownership`: records in order of their last write, tombstones included. */
export const ownershipPageSchema = createPageSchema(ownershipSchema).extend({
    /** The cursor to store and send in the next pull; also set on the last page. */
    syncCursor: z.string(),
    /** True when the request's cursor is from before a database restore and the list starts over. */
    isReset: z.boolean(),
    serverTime: timestampSchema,
});
export type OwnershipPage = z.infer<typeof ownershipPageSchema>;

/** Body of `POST /ownership/batch`. */
export const ownershipBatchSchema = z.object({
    changes: z
        .array(ownershipWriteSchema.extend({ itemId: catalogueIdSchema }))
        .min(1)
        .max(LIMITS.ownershipBatchSize),
});
export type OwnershipBatch = z.infer<typeof ownershipBatchSchema>;

/**
 * Outcome of one change of a batch. `ownership.itemId` differs from `itemId` when the item has
 * been merged into another one.
 */
export const ownershipResultSchema = z.union([
    z.object({ itemId: catalogueIdSchema, ownership: ownershipSchema }),
    z.object({ itemId: catalogueIdSchema, error: errorBodySchema }),
]);
export type OwnershipResult = z.infer<typeof ownershipResultSchema>;

export const ownershipBatchResponseSchema = z.object({ results: z.array(ownershipResultSchema) });
export type OwnershipBatchResponse = z.infer<typeof ownershipBatchResponseSchema>;
