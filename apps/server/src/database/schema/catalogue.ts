import { not, sql } from 'drizzle-orm';
import {
    bigserial,
    boolean,
    index,
    integer,
    pgEnum,
    pgSequence,
    pgTable,
    primaryKey,
    text,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import { media } from './media';

export const brandIdSequence = pgSequence('brand_id_sequence');
export const seriesIdSequence = pgSequence('series_id_sequence');
export const itemIdSequence = pgSequence('item_id_sequence');

export const brands = pgTable(
    'brands',
    {
        id: text().primaryKey().default(sql`'br_' || nextval('brand_id_sequence')`),
        name: text().notNull(),
        /** `name` in the form in which names are compared; see `createNameKey`. */
        nameKey: text().notNull(),
        sortName: text().notNull(),
        logoMediaId: uuid().references(() => media.id),
        seriesCount: integer().notNull().default(0),
        isArchived: boolean().notNull().default(false),
    },
    (table) => [uniqueIndex('brands_name_index').on(table.nameKey).where(not(table.isArchived))]
);
export type BrandRow = typeof brands.$inferSelect;

export const series = pgTable(
    'series',
    {
        id: text().primaryKey().default(sql`'se_' || nextval('series_id_sequence')`),
        brandId: text()
            .notNull()
            .references(() => brands.id),
        name: text().notNull(),
        nameKey: text().notNull(),
        coverMediaId: uuid().references(() => media.id),
        tintColor: text(),
        releaseYear: integer(),
        itemCount: integer().notNull().default(0),
        secretCount: integer().notNull().default(0),
        isArchived: boolean().notNull().default(false),
    },
    (table) => [
        uniqueIndex('series_name_index')
            .on(table.brandId, table.nameKey)
            .where(not(table.isArchived)),
        index('series_brand_index').on(table.brandId),
        index('series_cover_index').on(table.coverMediaId),
    ]
);
export type SeriesRow = typeof series.$inferSelect;

export const items = pgTable(
    'items',
    {
        id: text().primaryKey().default(sql`'it_' || nextval('item_id_sequence')`),
        seriesId: text()
            .notNull()
            .references(() => series.id),
        name: text().notNull(),
        nameKey: text().notNull(),
        isSecret: boolean().notNull().default(false),
        rarityText: text(),
        position: integer().notNull(),
        isArchived: boolean().notNull().default(false),
    },
    (table) => [
        uniqueIndex('items_name_index')
            .on(table.seriesId, table.nameKey)
            .where(not(table.isArchived)),
        index('items_series_index').on(table.seriesId, table.position),
    ]
);
export type ItemRow = typeof items.$inferSelect;

export const itemImages = pgTable(
    'item_images',
    {
        itemId: text()
            .notNull()
            .references(() => items.id, { onDelete: 'cascade' }),
        position: integer().notNull(),
        mediaId: uuid()
            .notNull()
            .references(() => media.id),
    },
    (table) => [
        primaryKey({ columns: [table.itemId, table.position] }),
        index('item_images_media_index').on(table.mediaId),
    ]
);

/** Maps the id of a merged, and therefore deleted, item to the item that replaced it. */
export const itemMerges = pgTable(
    'item_merges',
    {
        sourceItemId: text().primaryKey(),
        targetItemId: text()
            .notNull()
            .references(() => items.id, { onDelete: 'cascade' }),
    },
    (table) => [index('item_merges_target_index').on(table.targetItemId)]
);

export const catalogueEntity = pgEnum('catalogue_entity', ['brand', 'series', 'item']);

/** The latest change of each brand, series and item, merged items included. */
export const catalogueChanges = pgTable('catalogue_changes', {
    entityId: text().primaryKey(),
    entity: catalogueEntity().notNull(),
    version: bigserial({ mode: 'number' }).unique(),
});
