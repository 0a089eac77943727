import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startDatabaseProxy } from '../../test/database-proxy';
import { createUser } from '../../test/factories';
import { countEventListeners, sendRequest, startInstance } from '../../test/instances';
import { listCountErrors } from '../../test/invariants';
import { listOperations } from '../../test/operations';
import { connectTestSocket } from '../../test/socket-client';
import { createTestServer } from '../../test/test-server';
import { buildRequest, createFixtures, createValidParts } from '../../test/valid-requests';
import { listLostWrites, startWriteLoad } from '../../test/write-load';

const server = await createTestServer({ settings: { logLevel: 'silent' } });

/** Starts an instance for which the database can stop and start, as in a restart of PostgreSQL. */
async function startProxiedInstance() {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    onTestFinished(() => proxy.stop());
    const databaseUrl = new URL(proxy.url);
    databaseUrl.searchParams.set('application_name', 'proxied');

    async function stopDatabase() {
        await server.database.execute(sql`
            select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and application_name = 'proxied'`);
        proxy.stop();
    }

    return {
        ...(await startInstance(server, databaseUrl.href)),
        stopDatabase,
        startDatabase: proxy.restart,
    };
}

async function restartDuringWrites() {
    const { url, stopDatabase, startDatabase } = await startProxiedInstance();
    const load = startWriteLoad(server, url);
    await expect.poll(() => load.acknowledgedWrites.length).toBeGreaterThan(40);
    await stopDatabase();
    const failures = await load.failures;
    await startDatabase();
    return { url, load, failures };
}

test('a restart during writes loses nothing that was acknowledged', async () => {
    const { load } = await restartDuringWrites();

    expect(await listLostWrites(server, load)).toEqual([]);
    expect(await listCountErrors(server.database)).toEqual([]);
});

test('writes answer 503 during a restart and succeed after it', async () => {
    const { url, failures } = await restartDuringWrites();

    const response = await sendRequest(await createUser(server), 'PATCH', `${url}/me`, {
        bio: 'Bio',
    });

    expect(new Set(failures)).toEqual(new Set(['HTTP 503']));
    expect(response.status).toBe(200);
});

test('in an outage, every route answers 503 or works without the database', async () => {
    const { app, stopDatabase } = await startProxiedInstance();
    const caller = await createUser(server, { role: 'moderator' });
    const fixtures = await createFixtures(server, caller);
    await stopDatabase();

    for (const operation of await listOperations(server)) {
        const response = await app.inject(
            buildRequest(operation, createValidParts(operation, fixtures), caller)
        );

        expect(response.statusCode, `${operation.method} ${operation.path}`).toBeOneOf([200, 503]);
    }
});

test('live events from another instance resume after each of two restarts', async () => {
    const { url, stopDatabase, startDatabase } = await startProxiedInstance();
    const otherInstance = await startInstance(server);
    const user = await createUser(server);
    const { getPayloads } = await connectTestSocket(url, user);
    await expect.poll(() => countEventListeners(server)).toBe(2);

    for (const followerCount of [1, 2]) {
        await stopDatabase();
        await expect.poll(() => countEventListeners(server)).toBe(1);
        await startDatabase();
        await expect.poll(() => countEventListeners(server)).toBe(2);
        await sendRequest(
            await createUser(server),
            'PUT',
            `${otherInstance.url}/follows/${user.id}`
        );

        await expect
            .poll(() => getPayloads('follow:count').at(-1))
            .toMatchObject({ followerCount });
    }
});

test('a socket that is refused in an outage connects by itself afterwards', async () => {
    const { app, url, stopDatabase, startDatabase } = await startProxiedInstance();
    const user = await createUser(server);
    let attemptCount = 0;
    app.server.on('upgrade', () => attemptCount++);
    await stopDatabase();

    const connection = connectTestSocket(url, user);
    await expect.poll(() => attemptCount).toBeGreaterThan(1);
    await startDatabase();

    expect((await connection).socket.connected).toBe(true);
});
