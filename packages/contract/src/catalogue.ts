import { z } from 'zod';
import { catalogueIdSchema, createPageSchema } from './common';

export const brandSchema = z.object({
    id: catalogueIdSchema,
    name: z.string(),
    logoUrl: z.string().nullable(),
    sortName: z.string(),
    seriesCount: z.int(),
    isArchived: z.boolean(),
});
export type Brand = z.infer<typeof brandSchema>;

export const seriesSchema = z.object({
    id: catalogueIdSchema,
    brandId: catalogueIdSchema,
    name: z.string(),
    coverUrl: z.string().nullable(),
    /** `#RRGGBB`, derived from the cover. */
    tintColor: z.string().nullable(),
    releaseYear: z.int().nullable(),
    /** Regular items that are not archived. */
    itemCount: z.int(),
    secretCount: z.int(),
    isArchived: z.boolean(),
});
export type Series = z.infer<typeof seriesSchema>;

export const itemSchema = z.object({
    id: catalogueIdSchema,
    seriesId: catalogueIdSchema,
    name: z.string(),
    imageUrls: z.array(z.string()),
    /** True when the first image is a cut-out, false when it is opaque or absent. */
    hasTransparentImage: z.boolean(),
    isSecret: z.boolean(),
    rarityText: z.string().nullable(),
    /** Key of the item in the photo index. */
    embeddingId: z.string(),
    /** Sort key within the series. */
    position: z.int(),
    /** An archived item leaves browsing, progress and Identify, and stays in collections. */
    isArchived: z.boolean(),
});
export type Item = z.infer<typeof itemSchema>;

export const catalogueChangeSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('brand'), brand: brandSchema }),
    z.object({ type: z.literal('series'), series: seriesSchema }),
    z.object({ type: z.literal('item'), item: itemSchema }),
    z.object({
        type: z.literal('removal'),
        entity: z.enum(['brand', 'series', 'item']),
        id: catalogueIdSchema,
    }),
]);
export type CatalogueChange = z.infer<typeof catalogueChangeSchema>;

/** Response of `GET /catalogue/changes`. A parent can arrive on a later page than its children. */
export const catalogueChangePageSchema = createPageSchema(catalogueChangeSchema).extend({
    /** The cursor to store and send in the next download; also set on the last page. */
    syncCursor: z.string(),
    /** True when the request's cursor does not apply to this server and the list starts over. */
    isReset: z.boolean(),
});
export type CatalogueChangePage = z.infer<typeof catalogueChangePageSchema>;

/** Item names that differ only in spacing or character width have the same key. */
export function createItemNameKey(name: string): string {
    return name.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** The key of a brand or series name, which also ignores case. */
export function createNameKey(name: string): string {
    return createItemNameKey(name).toLowerCase();
}
