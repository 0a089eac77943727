import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isDeadlock } from './errors';

const CONNECTION_TIMEOUT_MS = 10_000;
/** The system default would take two hours to detect a database host that has vanished. */
const KEEP_ALIVE_DELAY_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Runs queries, on the pool or in a transaction. */
export type Executor = Omit<NodePgDatabase, 'transaction'>;
export type Database = Executor & { $client: pg.Pool };

/** A lost connection also rejects the client's queries, which is where it is reported. */
function ignoreConnectionError(): void {}

export function createDatabase(databaseUrl: string, poolOptions: pg.PoolConfig = {}): Database {
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        ...poolOptions,
    });
    // An 'error' event without a listener would end the process.
    pool.on('error', ignoreConnectionError);
    pool.on('connect', (client) => client.on('error', ignoreConnectionError));
    return drizzle(pool, DRIZZLE_OPTIONS);
}

/**
 * Replaces Drizzle's pooled `transaction`, which leaks its connection when BEGIN fails. A
 * transaction that PostgreSQL aborts to end a deadlock runs once more.
 */
export async function runTransaction<Result>(
    database: Database,
    callback: (transaction: Executor) => Promise<Result>
): Promise<Result> {
    const client = await database.$client.connect();
    const connection = drizzle(client, DRIZZLE_OPTIONS);
    try {
        return await connection.transaction(callback);
    } catch (error) {
        if (!isDeadlock(error)) throw error;
        return await connection.transaction(callback);
    } finally {
        client.release();
    }
}

/** Returns the row of a statement that always yields one, such as `insert ... returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
    const [row] = rows;
    if (row === undefined) throw new Error('expected one row, received none');
    return row;
}
