import { z } from 'zod';
import { catalogueIdSchema, timestampSchema } from './common';
import { LIMITS } from './limits';
import { commentSchema, postSchema, reportTargetSchema } from './posts';
import { createRequiredTextSchema } from './text';

/** Line breaks, tabs and repeated spaces, as in pasted text, become one space. */
export const catalogueNameSchema = createRequiredTextSchema(LIMITS.catalogueNameLength).overwrite(
    (name) => name.replace(/\s+/g, ' ')
);
export const rarityTextSchema = createRequiredTextSchema(LIMITS.rarityTextLength);
export const releaseYearSchema = z.int().min(LIMITS.minReleaseYear).max(LIMITS.maxReleaseYear);

const imageUrlSchema = z.string().max(500);
const itemImageUrlsSchema = z.array(imageUrlSchema).max(LIMITS.itemImageCount);

/** Body of `POST /brands` and `PUT /brands/:id`. `sortName` defaults to `name`. */
export const brandInputSchema = z.object({
    name: catalogueNameSchema,
    sortName: catalogueNameSchema.nullable().default(null),
    logoUrl: imageUrlSchema.nullable().default(null),
});
export type BrandInput = z.infer<typeof brandInputSchema>;

/** Returns null for a brand that is sorted by its name. */
export function getCustomSortName(brand: { name: string; sortName: string }): string | null {
    return brand.sortName === brand.name ? null : brand.sortName;
}

/** Body of `PATCH /brands/:id`. An absent field keeps its value. */
export const brandUpdateSchema = z
    .object({
        name: catalogueNameSchema,
        sortName: catalogueNameSchema.nullable(),
        logoUrl: imageUrlSchema.nullable(),
    })
    .partial();
export type BrandUpdate = z.infer<typeof brandUpdateSchema>;

/** Body of `POST /series` and `PUT /series/:id`. Another `brandId` moves the series. */
export const seriesInputSchema = z.object({
    brandId: catalogueIdSchema,
    name: catalogueNameSchema,
    releaseYear: releaseYearSchema.nullable().default(null),
    coverUrl: imageUrlSchema.nullable().default(null),
});
export type SeriesInput = z.infer<typeof seriesInputSchema>;

/** Body of `PATCH /series/:id`. An absent field keeps its value. */
export const seriesUpdateSchema = z
    .object({
        brandId: catalogueIdSchema,
        name: catalogueNameSchema,
        releaseYear: releaseYearSchema.nullable(),
        coverUrl: imageUrlSchema.nullable(),
    })
    .partial();
export type SeriesUpdate = z.infer<typeof seriesUpdateSchema>;

const itemFieldsSchema = z.object({
    name: catalogueNameSchema,
    isSecret: z.boolean().default(false),
    rarityText: rarityTextSchema.nullable().default(null),
    imageUrls: itemImageUrlsSchema.default([]),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** Body of `PUT /items/:id`. Another `seriesId` moves the item to the end of that series. */
export const itemInputSchema = itemFieldsSchema.extend({ seriesId: catalogueIdSchema });
export type ItemInput = z.infer<typeof itemInputSchema>;

/** Body of `PATCH /items/:id`. An absent field keeps its value. */
export const itemUpdateSchema = z
    .object({
        seriesId: catalogueIdSchema,
        name: catalogueNameSchema,
        isSecret: z.boolean(),
        rarityText: rarityTextSchema.nullable(),
        imageUrls: itemImageUrlsSchema,
        /** The list that `imageUrls` was edited from. Changes stored since then are kept. */
        previousImageUrls: itemImageUrlsSchema,
    })
    .partial();
export type ItemUpdate = z.infer<typeof itemUpdateSchema>;

/** Body of `POST /series/:id/items`, which appends all of the items or none. */
export const newItemsSchema = z.object({
    items: z.array(itemFieldsSchema).min(1).max(LIMITS.newItemCount),
});

/** Body of `PUT /series/:id/item-order`: every item of the series, once. */
export const itemOrderSchema = z.object({
    itemIds: z.array(catalogueIdSchema),
    /** The order that `itemIds` was edited from. A different stored order is a conflict. */
    previousItemIds: z.array(catalogueIdSchema).optional(),
});
export type ItemOrder = z.infer<typeof itemOrderSchema>;

/** Body of `POST /items/:id/merge`. The target replaces the item of the path. */
export const itemMergeSchema = z.object({ targetItemId: catalogueIdSchema });

/** Response of deleting a brand, series or item: the items that stay in collections or posts. */
export const deletionResultSchema = z.object({ archivedItemCount: z.int() });
export type DeletionResult = z.infer<typeof deletionResultSchema>;

/** The open reports of one post or comment. */
export const reportGroupSchema = reportTargetSchema.extend({
    /** The reported post, or the post of the reported comment. */
    post: postSchema,
    comment: commentSchema.nullable(),
    isAuthorSuspended: z.boolean(),
    reportCount: z.int(),
    /** Distinct reasons, the most frequent first. */
    reasons: z.array(z.object({ reason: z.string(), count: z.int() })),
    firstReportedAt: timestampSchema,
});
export type ReportGroup = z.infer<typeof reportGroupSchema>;

/** Response of `GET /reports/count`: the posts and comments that have an open report. */
export const reportCountSchema = z.object({ count: z.int() });
export type ReportCount = z.infer<typeof reportCountSchema>;
