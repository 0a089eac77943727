import { bigserial, customType, pgTable, timestamp } from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** Events too large for NOTIFY. The Socket.IO adapter writes and expires these rows. */
export const socketAttachments = pgTable('socket_io_attachments', {
    id: bigserial({ mode: 'number' }).primaryKey(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    payload: bytea().notNull(),
});
