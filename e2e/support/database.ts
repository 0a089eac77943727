import pg from 'pg';
import { getAddress } from './environment';

async function withConnection<Result>(
    databaseUrl: string,
    task: (client: pg.Client) => Promise<Result>
): Promise<Result> {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    try {
        return await task(client);
    } finally {
        await client.end();
    }
}

/** Runs `sql` in the database of the API under test and returns the rows. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
    sql: string,
    values: unknown[] = []
): Promise<Row[]> {
    const result = await withConnection(getAddress('E2E_DATABASE_URL'), (client) =>
        client.query<Row>(sql, values)
    );
    return result.rows;
}

/** Runs `task` while holding an advisory lock that all workers share. */
export function runExclusively<Result>(
    lockName: string,
    task: () => Promise<Result>
): Promise<Result> {
    return withConnection(getAddress('E2E_DATABASE_URL'), async (client) => {
        await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
        return task();
    });
}
