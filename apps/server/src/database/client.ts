import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isDeadlock } from './errors';

const CONNECTION_TIMEOUT_MS = 10_000;
/** The system default would take two hours to detect a database host that has vanished. */
const KEEP_ALIVE_DELAY_MS = 10_000;
/** A new connection has to authenticate and to prepare its statements again. */
const IDLE_TIMEOUT_MS = 10 * 60_000;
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
        idleTimeoutMillis: IDLE_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
        ...poolOptions,
    });
    // An 'error' event without a listener would end the process.
    pool.on('error', ignoreConnectionError);
    pool.on('connect', (client) => client.on('error', ignoreConnectionError));
    return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Each connection keeps one executor, and with it the queries of `definePreparedQuery`. */
const connectionExecutors = new WeakMap<pg.PoolClient, Executor>();

async function attemptTransaction<Result>(
    client: pg.PoolClient,
    callback: (transaction: Executor) => Promise<Result>
): Promise<Result> {
    const executor = connectionExecutors.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    connectionExecutors.set(client, executor);
    await client.query('begin');
    try {
        const result = await callback(executor);
        await client.query('commit');
        return result;
    } catch (error) {
        await client.query('rollback');
        throw error;
    }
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
    try {
        return await attemptTransaction(client, callback);
    } catch (error) {
        if (!isDeadlock(error)) throw error;
        return await attemptTransaction(client, callback);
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
