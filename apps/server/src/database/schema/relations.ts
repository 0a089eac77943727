import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';

export const follows = pgTable(
    'follows',
    {
        followerId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        followeeId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
    },
    (table) => [
        primaryKey({ columns: [table.followerId, table.followeeId] }),
        index('follows_followers_index').on(table.followeeId, table.createdAt, table.followerId),
        index('follows_following_index').on(table.followerId, table.createdAt, table.followeeId),
        check('follows_not_self', sql`${table.followerId} <> ${table.followeeId}`),
    ]
);

export const blocks = pgTable(
    'blocks',
    {
        blockerId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        blockedId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        createdAt: timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow(),
    },
    (table) => [
        primaryKey({ columns: [table.blockerId, table.blockedId] }),
        index('blocks_blocked_index').on(table.blockedId, table.blockerId),
        check('blocks_not_self', sql`${table.blockerId} <> ${table.blockedId}`),
    ]
);
