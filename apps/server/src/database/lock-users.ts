import type { Executor } from './client';
import { isAnyOf } from './conditions';
import { users } from './schema';

/**
 * Serialises the writes to these users' collections, follows and blocks. Rows are locked in order
 * of id, so a transaction that calls this once cannot deadlock with another.
 */
export function lockUsers(
    transaction: Executor,
    userIds: string[]
): Promise<{ handle: string | null }[]> {
    return transaction
        .select({ handle: users.handle })
        .from(users)
        .where(isAnyOf(users.id, userIds))
        .orderBy(users.id)
        .for('no key update');
}
