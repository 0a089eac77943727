import type { Brand, Item, Series } from '@boxling/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { definePreparedQuery, type PlaceholderValues } from '../../database/prepared-query';
import { brands, items, series } from '../../database/schema';
import type { MediaStorage } from '../media/storage';

export type CatalogueSource = { database: Executor; mediaStorage: MediaStorage };

type EntryQuery<Entry> = (source: CatalogueSource, values?: PlaceholderValues) => Promise<Entry[]>;

/** The media ids of the selected item's images, in order. JSON parses faster than an array. */
export const ITEM_MEDIA_IDS = sql<string[]>`to_json(array(
    select media_id from item_images where item_id = items.id order by position
))`;

const IS_FIRST_IMAGE_TRANSPARENT = sql<boolean | null>`(
    select is_transparent from item_images join media on media.id = media_id
    where item_id = items.id and position = 0
)`;

export function defineBrandQuery(name: string, condition: SQL | undefined): EntryQuery<Brand> {
    const selectRows = definePreparedQuery(name, (executor) =>
        executor.select().from(brands).where(condition)
    );
    return async ({ database, mediaStorage }, values) =>
        (await selectRows(database, values)).map((row) => ({
            id: row.id,
            name: row.name,
            logoUrl: row.logoMediaId && mediaStorage.getUrl(row.logoMediaId),
            sortName: row.sortName,
            seriesCount: row.seriesCount,
            isArchived: row.isArchived,
        }));
}

export function defineSeriesQuery(name: string, condition: SQL | undefined): EntryQuery<Series> {
    const selectRows = definePreparedQuery(name, (executor) =>
        executor.select().from(series).where(condition)
    );
    return async ({ database, mediaStorage }, values) =>
        (await selectRows(database, values)).map((row) => ({
            id: row.id,
            brandId: row.brandId,
            name: row.name,
            coverUrl: row.coverMediaId && mediaStorage.getUrl(row.coverMediaId),
            tintColor: row.tintColor,
            releaseYear: row.releaseYear,
            itemCount: row.itemCount,
            secretCount: row.secretCount,
            isArchived: row.isArchived,
        }));
}

const ITEM_COLUMNS = {
    id: items.id,
    seriesId: items.seriesId,
    name: items.name,
    mediaIds: ITEM_MEDIA_IDS,
    isFirstImageTransparent: IS_FIRST_IMAGE_TRANSPARENT,
    isSecret: items.isSecret,
    rarityText: items.rarityText,
    position: items.position,
    isArchived: items.isArchived,
};

export function defineItemQuery(name: string, condition: SQL | undefined): EntryQuery<Item> {
    const selectRows = definePreparedQuery(name, (executor) =>
        executor.select(ITEM_COLUMNS).from(items).where(condition).orderBy(items.position)
    );
    return async ({ database, mediaStorage }, values) =>
        (await selectRows(database, values)).map((row) => ({
            id: row.id,
            seriesId: row.seriesId,
            name: row.name,
            imageUrls: row.mediaIds.map(mediaStorage.getUrl),
            hasTransparentImage: row.isFirstImageTransparent ?? false,
            isSecret: row.isSecret,
            rarityText: row.rarityText,
            embeddingId: row.id,
            position: row.position,
            isArchived: row.isArchived,
        }));
}
