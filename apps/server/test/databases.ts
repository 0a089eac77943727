import { randomBytes } from 'node:crypto';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432';

export function getDatabaseUrl(databaseName: string): string {
    const url = new URL(SERVER_URL);
    url.pathname = databaseName;
    return url.href;
}

/** Runs `statement` in the server's maintenance database. */
export async function runAdminStatement(statement: string): Promise<pg.QueryResult> {
    const client = new pg.Client(getDatabaseUrl('postgres'));
    await client.connect();
    try {
        return await client.query(statement);
    } finally {
        await client.end();
    }
}

/** Creates a database named `prefix` plus a random suffix, and returns its name. */
export async function createTemporaryDatabase(
    prefix: string,
    template = 'template1'
): Promise<string> {
    const databaseName = `${prefix}_${randomBytes(4).toString('hex')}`;
    await runAdminStatement(`create database ${databaseName} template ${template}`);
    return databaseName;
}

export async function dropDatabase(databaseName: string): Promise<void> {
    await runAdminStatement(`drop database if exists ${databaseName} with (force)`);
}
