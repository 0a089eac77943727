import { sql } from 'drizzle-orm';
import { expect, inject, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../test/database-proxy';
import { createTemporaryDatabase, getDatabaseUrl } from '../../test/databases';
import { createTestServer } from '../../test/test-server';
import { buildApp } from '../app';
import { createDatabase, runTransaction } from '../database/client';
import { isDatabaseOutage } from '../database/errors';
import { migrateDatabase } from '../database/migrate';
import { installation } from '../database/schema';

const server = await createTestServer({ settings: { logLevel: 'silent' } });

function openDatabase(url) {
    const database = createDatabase(url);
    onTestFinished(() => database.$client.end());
    return database;
}

async function openProxiedDatabase() {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(() => proxy.stop());
    return { proxy, database: openDatabase(proxy.url) };
}

test.each(['/health', '/brands'])('GET %s answers 503 in an outage, then recovers', async (url) => {
    const { proxy, database } = await openProxiedDatabase();
    const app = await buildApp({ ...server, database });
    onTestFinished(() => app.close());

    const before = await app.inject(url);
    proxy.stop();
    const during = await app.inject(url);
    await proxy.restart();
    const after = await app.inject(url);

    expect([before, during, after].map(({ statusCode }) => statusCode)).toEqual([200, 503, 200]);
});

test('a transaction that cannot begin returns its connection', async () => {
    const { proxy, database } = await openProxiedDatabase();
    await database.execute(sql`select`);
    proxy.stop();

    await expect(runTransaction(database, async () => {})).rejects.toSatisfy(isDatabaseOutage);

    expect(database.$client.totalCount).toBe(0);
});

test('a connection that PostgreSQL terminates in a transaction counts as an outage', async () => {
    const result = runTransaction(server.database, (transaction) =>
        transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`)
    );

    await expect(result).rejects.toSatisfy(isDatabaseOutage);
});

test('instances that start together migrate a new database once', async () => {
    const url = getDatabaseUrl(await createTemporaryDatabase(inject('templateDatabaseName')));
    const databases = [openDatabase(url), openDatabase(url), openDatabase(url)];

    await Promise.all(databases.map(migrateDatabase));

    expect(await databases[0].$count(installation)).toBe(1);
});

test('both transactions of a deadlock succeed', async () => {
    const heldKeys = new Set();
    const lockInOrder = (firstKey, secondKey) =>
        runTransaction(server.database, async (transaction) => {
            await transaction.execute(sql`select pg_advisory_xact_lock(${firstKey})`);
            heldKeys.add(firstKey);
            await expect.poll(() => heldKeys.size).toBe(2);
            await transaction.execute(sql`select pg_advisory_xact_lock(${secondKey})`);
            return firstKey;
        });

    expect(await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)])).toEqual([1, 2]);
});
