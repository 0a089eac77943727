import { bigint, integer, pgTable, uuid, varchar } from 'drizzle-orm/pg-core';

/** The columns, in this order, are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
    key: varchar({ length: 255 }).primaryKey(),
    points: integer().notNull().default(0),
    expire: bigint({ mode: 'number' }),
});

/** One row, whose random id tells this database from any other. */
export const installation = pgTable('installation', {
    id: uuid().primaryKey().defaultRandom(),
});
