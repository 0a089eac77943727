import { sql } from 'drizzle-orm';
import {
    bigserial,
    check,
    index,
    integer,
    pgEnum,
    pgTable,
    primaryKey,
    text,
    timestamp,
    uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { items } from './catalogue';

export const ownershipStatus = pgEnum('ownership_status', ['owned', 'wanted', 'none']);

export const ownership = pgTable(
    'ownership',
    {
        userId: uuid()
            .notNull()
            .references(() => users.id, { onDelete: 'cascade' }),
        itemId: text()
            .notNull()
            .references(() => items.id),
        status: ownershipStatus().notNull(),
        quantity: integer().notNull(),
        note: text().notNull().default(''),
        updatedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
        /** Renewed by each write; the cursor of the incremental pull. */
        version: bigserial({ mode: 'number' }),
    },
    (table) => [
        primaryKey({ columns: [table.userId, table.itemId] }),
        index('ownership_version_index').on(table.userId, table.version),
        index('ownership_item_index').on(table.itemId),
        check('ownership_quantity_range', sql`${table.quantity} between 0 and 99`),
        check(
            'ownership_owned_has_quantity',
            sql`(${table.status} = 'owned') = (${table.quantity} > 0)`
        ),
    ]
);
export type OwnershipRow = typeof ownership.$inferSelect;
