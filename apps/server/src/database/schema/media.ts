import {
    type AnyPgColumn,
    boolean,
    index,
    integer,
    pgTable,
    text,
    timestamp,
    uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';

/** A stored image. It is in use, and exempt from clean-up, while a foreign key references it. */
export const media = pgTable(
    'media',
    {
        id: uuid().primaryKey(),
        uploaderId: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
        /** SHA-256 of the file that the image was decoded from. */
        sourceHash: text().notNull(),
        width: integer().notNull(),
        height: integer().notNull(),
        isTransparent: boolean().notNull(),
        createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    },
    (table) => [index('media_uploader_index').on(table.uploaderId)]
);
export type MediaRow = typeof media.$inferSelect;
