import pg from 'pg';
import { createDatabase } from '../../apps/server/src/database/client';

const UNKNOWN_DATABASE_STATE = '3D000';

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
    const pool = createDatabase(databaseUrl).$client;
    await pool.query(statement).finally(() => pool.end());
}

async function createIfAbsent(databaseUrl: string): Promise<void> {
    try {
        await runStatement(databaseUrl, 'select');
    } catch (error) {
        if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_STATE))
            throw error;
        const url = new URL(databaseUrl);
        const databaseName = decodeURIComponent(url.pathname.slice(1));
        url.pathname = 'postgres';
        await runStatement(url.href, `create database ${pg.escapeIdentifier(databaseName)}`);
    }
}

export function ensureDatabaseExists(databaseUrl: string): Promise<void> {
    return createIfAbsent(databaseUrl).catch(({ message, code }: NodeJS.ErrnoException) => {
        throw new Error(
            `Cannot use PostgreSQL at ${new URL(databaseUrl).host} (${message || code}).\n` +
                'Start it, or set DATABASE_URL=postgres://user:password@host:5432/boxling_dev.'
        );
    });
}
