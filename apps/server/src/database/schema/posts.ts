import { sql } from 'drizzle-orm';
import {
    bigint,
    bigserial,
    boolean,
    check,
    index,
    integer,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uniqueIndex,
    uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { items } from './catalogue';
import { media } from './media';

export const posts = pgTable(
    'posts',
    {
        id: uuid().primaryKey().defaultRandom(),
        /** Order of creation; the cursor of every list of posts. */
        sequence: bigserial({ mode: 'number' }).unique(),
        /** Deleting the account anonymises its posts. */
        authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
        text: text().notNull(),
        commentCount: integer().notNull().default(0),
        isDeleted: boolean().notNull().default(false),
        idempotencyKey: text(),
        createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    },
    (table) => [
        index('posts_author_index').on(table.authorId, table.sequence, table.isDeleted),
        uniqueIndex('posts_idempotency_index')
            .on(table.authorId, table.idempotencyKey)
            .where(sql`${table.idempotencyKey} is not null`),
        check('posts_comment_count_range', sql`${table.commentCount} >= 0`),
        check('posts_deleted_has_no_text', sql`not ${table.isDeleted} or ${table.text} = ''`),
    ]
);
export type PostRow = typeof posts.$inferSelect;

export const postPhotos = pgTable(
    'post_photos',
    {
        postId: uuid()
            .notNull()
            .references(() => posts.id, { onDelete: 'cascade' }),
        position: integer().notNull(),
        mediaId: uuid()
            .notNull()
            .references(() => media.id),
    },
    (table) => [
        primaryKey({ columns: [table.postId, table.position] }),
        index('post_photos_media_index').on(table.mediaId),
    ]
);

export const postTags = pgTable(
    'post_tags',
    {
        /** References the sequence, so that an index lists the posts of an item in order. */
        postSequence: bigint({ mode: 'number' })
            .notNull()
            .references(() => posts.sequence, { onDelete: 'cascade' }),
        itemId: text()
            .notNull()
            .references(() => items.id),
        position: integer().notNull(),
    },
    (table) => [
        primaryKey({ columns: [table.postSequence, table.itemId] }),
        index('post_tags_item_index').on(table.itemId, table.postSequence),
    ]
);

export const comments = pgTable(
    'comments',
    {
        id: uuid().primaryKey().defaultRandom(),
        /** Order of creation; the cursor of a post's comments. */
        sequence: bigserial({ mode: 'number' }),
        postId: uuid()
            .notNull()
            .references(() => posts.id, { onDelete: 'cascade' }),
        /** Deleting the account anonymises its comments. */
        authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
        text: text().notNull(),
        isDeleted: boolean().notNull().default(false),
        idempotencyKey: text(),
        createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    },
    (table) => [
        index('comments_post_index').on(table.postId, table.sequence),
        uniqueIndex('comments_author_index').on(table.authorId, table.postId, table.idempotencyKey),
        check('comments_deleted_has_no_text', sql`not ${table.isDeleted} or ${table.text} = ''`),
    ]
);
export type CommentRow = typeof comments.$inferSelect;

export const reportTargetType = pgEnum('report_target_type', ['post', 'comment']);
export const reportState = pgEnum('report_state', ['open', 'resolved']);

export const reports = pgTable(
    'reports',
    {
        id: uuid().primaryKey().defaultRandom(),
        targetType: reportTargetType().notNull(),
        targetId: uuid().notNull(),
        reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
        reason: text().notNull(),
        state: reportState().notNull().default('open'),
        createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    },
    (table) => [
        uniqueIndex('reports_open_index')
            .on(table.targetId, table.reporterId)
            .where(sql`${table.state} = 'open'`),
        index('reports_reporter_index').on(table.reporterId),
    ]
);
