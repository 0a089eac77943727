import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './client';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

/** Applies pending migrations. An advisory lock serialises instances that start together. */
export async function migrateDatabase(database: Database): Promise<void> {
    const client = await database.$client.connect();
    try {
        await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
        await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
        await client.query('insert into installation select where not exists (table installation)');
    } finally {
        // Closing the connection releases the lock.
        client.release(true);
    }
}
