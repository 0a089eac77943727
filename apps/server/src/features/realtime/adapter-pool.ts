import pg from 'pg';
import type { Database } from '../../database/client';

/**
 * Creates the pool of the Socket.IO adapter. One connection listens, and the other publishes, so
 * events keep their order.
 */
export function createAdapterPool(database: Database, logError: (error: Error) => void): pg.Pool {
    const pool = new pg.Pool({ ...database.$client.options, max: 2 });
    const acquiredClients = new Set<pg.PoolClient>();
    pool.on('acquire', (client) => acquiredClients.add(client));
    pool.on('release', (_error, client) => acquiredClients.delete(client));
    pool.on('error', logError);
    pool.on('connect', (client) => {
        client.on('error', logError);
        // The adapter replaces a lost listener without releasing it, which would exhaust the pool.
        client.once('end', () => {
            if (acquiredClients.has(client)) client.release(true);
        });
    });
    return pool;
}
