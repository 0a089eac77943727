import { z } from 'zod';
import { catalogueIdSchema } from './common';
import { LIMITS } from './limits';
import { createRequiredTextSchema } from './text';

export const catalogueNameSchema = createRequiredTextSchema(LIMITS.catalogueNameLength);
export const rarityTextSchema = createRequiredTextSchema(LIMITS.rarityTextLength);
export const releaseYearSchema = z.int().min(LIMITS.minReleaseYear).max(LIMITS.maxReleaseYear);

const imageUrlSchema = z.string().max(500);

/** Body of `POST /brands` and `PUT /brands/:id`. `sortName` defaults to `name`. */
export const brandInputSchema = z.object({
    name: catalogueNameSchema,
    sortName: catalogueNameSchema.nullable().default(null),
    logoUrl: imageUrlSchema.nullable().default(null),
});
export type BrandInput = z.infer<typeof brandInputSchema>;

/** Body of `POST /series` and `PUT /series/:id`. Another `brandId` moves the series. */
export const seriesInputSchema = z.object({
    brandId: catalogueIdSchema,
    name: catalogueNameSchema,
    releaseYear: releaseYearSchema.nullable().default(null),
    coverUrl: imageUrlSchema.nullable().default(null),
});
export type SeriesInput = z.infer<typeof seriesInputSchema>;

export const itemFieldsSchema = z.object({
    name: catalogueNameSchema,
    isSecret: z.boolean().default(false),
    rarityText: rarityTextSchema.nullable().default(null),
    imageUrls: z.array(imageUrlSchema).max(LIMITS.itemImageCount).default([]),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** Body of `PUT /items/:id`. Another `seriesId` moves the item to the end of that series. */
export const itemInputSchema = itemFieldsSchema.extend({ seriesId: catalogueIdSchema });
export type ItemInput = z.infer<typeof itemInputSchema>;

/** Body of `POST /series/:id/items`, which appends all of the items or none. */
export const newItemsSchema = z.object({
    items: z.array(itemFieldsSchema).min(1).max(LIMITS.newItemCount),
});

/** Body of `PUT /series/:id/item-order`: every item of the series, once. */
export const itemOrderSchema = z.object({ itemIds: z.array(catalogueIdSchema) });

/** Body of `POST /items/:id/merge`. The target replaces the item of the path. */
export const itemMergeSchema = z.object({ targetItemId: catalogueIdSchema });

/** Response of deleting a brand, series or item. Tracked or tagged items are archived instead. */
export const deletionResultSchema = z.object({ archivedItemCount: z.int() });
export type DeletionResult = z.infer<typeof deletionResultSchema>;
