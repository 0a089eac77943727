import { sql } from 'drizzle-orm';
import type { Executor } from './client';
import { isAnyOf } from './conditions';
import { definePreparedQuery } from './prepared-query';
import { users } from './schema';

const selectUsersForUpdate = definePreparedQuery('lock_users', (executor) =>
    executor
        .select({ handle: users.handle })
        .from(users)
        .where(isAnyOf(users.id, sql.placeholder('userIds')))
        .orderBy(users.id)
        .for('no key update')
);

/**
 * Serialises the writes to these users' collections, follows and blocks. Rows are locked in order
 * of id, so a transaction that calls this once cannot deadlock with another.
 */
export function lockUsers(
    transaction: Executor,
    userIds: string[]
): Promise<{ handle: string | null }[]> {
    return selectUsersForUpdate(transaction, { userIds });
}
