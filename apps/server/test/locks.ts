import { sql } from 'drizzle-orm';
import type { Executor } from '../src/database/client';

/** Counts the connections to this database that are waiting for a lock. */
export async function countLockWaiters(executor: Executor): Promise<number> {
    const { rows } = await executor.execute(sql`
        select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
    return rows.length;
}
