import { customType, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { media } from './media';

const bitString = customType<{ data: string }>({ dataType: () => 'varbit' });

const signedBytes = customType<{ data: Int8Array; driverData: Buffer }>({
    dataType: () => 'bytea',
    toDriver: (values: Int8Array): Buffer => Buffer.copyBytesFrom(values),
    fromDriver: (bytes: Buffer): Int8Array => new Int8Array(bytes),
});

/** The embedding of an item image. An image never changes, so only a new version replaces it. */
export const imageEmbeddings = pgTable('image_embeddings', {
    mediaId: uuid()
        .primaryKey()
        .references(() => media.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    signature: bitString().notNull(),
    descriptors: signedBytes().notNull(),
});

/** The embedding versions in which the whole catalogue has been indexed at least once. */
export const indexedVersions = pgTable('indexed_versions', { version: integer().primaryKey() });
