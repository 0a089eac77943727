import { sql } from 'drizzle-orm';
import {
    type AnyPgColumn,
    boolean,
    check,
    index,
    integer,
    pgEnum,
    pgTable,
    text,
    timestamp,
    uuid,
} from 'drizzle-orm/pg-core';
import { media } from './media';

export const userRole = pgEnum('user_role', ['collector', 'moderator']);

export const users = pgTable(
    'users',
    {
        id: uuid().primaryKey().defaultRandom(),
        email: text().notNull().unique(),
        handle: text().unique(),
        displayName: text().notNull().default(''),
        avatarMediaId: uuid().references((): AnyPgColumn => media.id),
        bio: text().notNull().default(''),
        role: userRole().notNull().default('collector'),
        followerCount: integer().notNull().default(0),
        followingCount: integer().notNull().default(0),
        ownedCount: integer().notNull().default(0),
        showsTradeList: boolean().notNull().default(false),
        isPostingSuspended: boolean().notNull().default(false),
        createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
    },
    (table) => [
        check('users_handle_format', sql`${table.handle} ~ '^[a-z0-9_]{3,20}$'`),
        index('users_avatar_index').on(table.avatarMediaId),
        index('users_suspended_index').on(table.handle).where(sql`${table.isPostingSuspended}`),
        index('users_handle_prefix_index').on(sql`(${table.handle} collate "C")`),
    ]
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
    'sessions',
    {
        tokenHash: text().primaryKey(),
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        expiresAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    },
    (table) => [index('sessions_user_index').on(table.userId)]
);

/** The latest sign-in code of each e-mail address. */
export const signInCodes = pgTable('sign_in_codes', {
    emailHash: text().primaryKey(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
});
