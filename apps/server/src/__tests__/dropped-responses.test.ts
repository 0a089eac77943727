import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { createUser } from '../../test/factories';
import { listOperations } from '../../test/operations';
import { createTestServer } from '../../test/test-server';
import { buildRequest, createFixtures, createValidParts } from '../../test/valid-requests';

const server = await createTestServer();
const serverUrl = new URL(await server.app.listen({ host: '127.0.0.1', port: 0 }));
/** A repeated upload stores a second image, which the clean-up deletes. */
const writeOperations = (await listOperations(server)).filter(
    ({ method, path }) => method !== 'GET' && path !== '/media'
);

/** Forwards each request, and closes the connection in place of the response. */
const droppingProxy = createServer((client) => {
    const upstream = connect(Number(serverUrl.port), serverUrl.hostname);
    client.pipe(upstream).once('data', () => {
        client.destroy();
        upstream.destroy();
    });
});
await once(droppingProxy.listen(0, '127.0.0.1'), 'listening');
afterAll(() => droppingProxy.close());

/** Reads every table but those of counters, pending codes and derived data. */
async function readStoredData() {
    const { rows } = await server.database.execute(sql`
        select tablename, table_to_xml(tablename::text::regclass, true, true, '') as content
        from pg_tables
        where schemaname = 'public'
            and tablename not in ('rate_limits', 'sign_in_codes', 'catalogue_changes')`);
    return Object.fromEntries(
        rows.map(({ tablename, content }) => [tablename, content.split('\n\n').sort()])
    );
}

test.each(writeOperations)(
    '$method $path changes nothing when it is retried after a dropped response',
    async (operation) => {
        const caller = await createUser(server, { role: 'moderator' });
        const fixtures = await createFixtures(server, caller, await createUser(server));
        const request = buildRequest(operation, createValidParts(operation, fixtures), caller);
        const proxyUrl = `http://127.0.0.1:${droppingProxy.address().port}${request.url}`;
        await expect(fetch(proxyUrl, { ...request, body: request.payload })).rejects.toThrow(
            'fetch failed'
        );
        const expected = await readStoredData();

        const response = await server.app.inject(request);

        expect(response.statusCode).toBeLessThan(500);
        expect(await readStoredData()).toEqual(expected);
    }
);
