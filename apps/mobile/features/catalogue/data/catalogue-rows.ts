import type { Brand, CatalogueChange, Item, Series } from '@boxling/contract';
import { brandSchema, seriesSchema } from '@boxling/contract';
import { z } from 'zod';
import type { Catalogue, CatalogueEntries } from '../rules/catalogue';

const IS_SECRET = 1;
const HAS_TRANSPARENT_IMAGE = 2;
const IS_ARCHIVED = 4;

const MEDIA_URL_SUFFIX = '/large.webp';
const MEDIA_URL = /^(.*\/)([^/]+)\/large\.webp$/;

/** Id, series id, name, position, flags, images, rarity, and embedding id unless it is the id. */
const itemRowSchema = z.tuple([
    z.string(),
    z.string(),
    z.string(),
    z.number(),
    z.number(),
    z.array(z.string()),
    z.string().nullable(),
    z.string().nullable(),
]);
type ItemRow = z.infer<typeof itemRowSchema>;

/** Items are stored as tuples because they are numerous; brands and series are stored whole. */
const catalogueRowSchema = z.union([
    itemRowSchema,
    z.tuple([z.string(), z.union([seriesSchema, brandSchema])]),
]);
type CatalogueRow = z.infer<typeof catalogueRowSchema>;

/**
 * One write produces a whole shard, so its first item row shows the format of the others.
 * Validating each of them would take longer than the rest of the launch.
 */
export const catalogueRowsSchema = z.union([
    z.custom<ItemRow[]>((rows) => Array.isArray(rows) && itemRowSchema.safeParse(rows[0]).success),
    z.array(catalogueRowSchema),
]);

/** Returns the URL prefix of the first image in `changes`, which stored image URLs then omit. */
export function findMediaUrlPrefix(changes: readonly CatalogueChange[]): string | null {
    for (const change of changes) {
        const prefix = change.type === 'item' && change.item.imageUrls[0]?.match(MEDIA_URL)?.[1];
        if (prefix) return prefix;
    }
    return null;
}

function shortenImageUrl(url: string, mediaUrlPrefix: string | null): string {
    const [, prefix, mediaId] = url.match(MEDIA_URL) ?? [];
    return mediaId && prefix === mediaUrlPrefix ? mediaId : url;
}

function encodeItem(item: Item, mediaUrlPrefix: string | null): ItemRow {
    const flags =
        (item.isSecret ? IS_SECRET : 0) |
        (item.hasTransparentImage ? HAS_TRANSPARENT_IMAGE : 0) |
        (item.isArchived ? IS_ARCHIVED : 0);
    const images = item.imageUrls.map((url) => shortenImageUrl(url, mediaUrlPrefix));
    const embeddingId = item.embeddingId === item.id ? null : item.embeddingId;
    const { id, seriesId, name, position, rarityText } = item;
    return [id, seriesId, name, position, flags, images, rarityText, embeddingId];
}

function decodeItem(row: ItemRow, mediaUrlPrefix: string | null): Item {
    const [id, seriesId, name, position, flags, images, rarityText, embeddingId] = row;
    return {
        id,
        seriesId,
        name,
        imageUrls: images.map((image) =>
            image.includes('/') ? image : `${mediaUrlPrefix}${image}${MEDIA_URL_SUFFIX}`
        ),
        hasTransparentImage: (flags & HAS_TRANSPARENT_IMAGE) !== 0,
        isSecret: (flags & IS_SECRET) !== 0,
        rarityText,
        embeddingId: embeddingId ?? id,
        position,
        isArchived: (flags & IS_ARCHIVED) !== 0,
    };
}

export function encodeCatalogueRow(
    catalogue: Catalogue,
    id: string,
    mediaUrlPrefix: string | null
): CatalogueRow | undefined {
    const item = catalogue.items.get(id);
    if (item) return encodeItem(item, mediaUrlPrefix);
    const entry: Series | Brand | undefined = catalogue.series.get(id) ?? catalogue.brands.get(id);
    return entry && [id, entry];
}

/** Decodes `rows` and appends each to its list in `entries`. */
export function appendCatalogueRows(
    entries: CatalogueEntries,
    rows: readonly CatalogueRow[],
    mediaUrlPrefix: string | null
): void {
    for (const row of rows) {
        if (row.length !== 2) entries.items.push(decodeItem(row, mediaUrlPrefix));
        else if ('brandId' in row[1]) entries.series.push(row[1]);
        else entries.brands.push(row[1]);
    }
}
