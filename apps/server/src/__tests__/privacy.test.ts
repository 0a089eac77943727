import { expect, test } from 'vitest';
import { createSeries, createUser } from '../../test/factories';
import { listOperations } from '../../test/operations';
import { putOwnership } from '../../test/ownership-requests';
import { createTestServer } from '../../test/test-server';
import { buildRequest, createFixtures, createValidParts } from '../../test/valid-requests';

const logLines = [];
const server = await createTestServer({
    settings: { logLevel: 'debug' },
    logStream: { write: (line) => logLines.push(line) },
});
const operations = await listOperations(server);

/** Creates a collector with a private collection. */
async function createOwner() {
    const owner = await createUser(server);
    const [spareItem, wantedItem] = (await createSeries(server)).items;
    await putOwnership(server, owner, spareItem, { quantity: 3, note: 'Private note' });
    await putOwnership(server, owner, wantedItem, { status: 'wanted', quantity: 0 });
    // The catalogue lists every item, so only an id in the field of a collection is private.
    const itemFields = [spareItem, wantedItem].map(({ id }) => `"itemId":"${id}"`);
    return { owner, privateTexts: [owner.email, owner.token, 'Private note', ...itemFields] };
}

test.each(['visitor', 'collector', 'moderator'])(
    "no response to a %s holds another user's address, note or collection",
    async (role) => {
        const { owner, privateTexts } = await createOwner();
        const moderator = await createUser(server, { role: 'moderator' });
        const viewer = { visitor: undefined, collector: await createUser(server), moderator }[role];
        const { ids, values, photo } = await createFixtures(server, owner);
        await server.request('PUT', `/follows/${ids.users}`, { as: owner });
        await server.request('POST', '/reports', { as: moderator, body: values });
        await server.request('PUT', `/suspensions/${owner.id}`, { as: moderator });

        const bodies = [];
        for (const operation of operations.filter(({ method }) => method === 'GET')) {
            for (const userId of [owner.id, ids.users]) {
                const fixtures = {
                    ids: { ...ids, users: userId },
                    values: { ...values, handle: owner.handle },
                    photo,
                };
                const request = buildRequest(
                    operation,
                    createValidParts(operation, fixtures),
                    viewer
                );
                bodies.push((await server.app.inject(request)).body);
            }
        }

        expect(bodies.join()).toContain(owner.handle);
        expect(privateTexts.filter((text) => bodies.join().includes(text))).toEqual([]);
    }
);

test('no route logs an address, a code or a token', async () => {
    const secrets = [];
    for (const operation of operations) {
        const caller = await createUser(server, { role: 'moderator' });
        const fixtures = await createFixtures(server, caller);
        secrets.push(caller.email, caller.token, fixtures.values.code);
        await server.app.inject(
            buildRequest(operation, createValidParts(operation, fixtures), caller)
        );
    }

    // Times and process ids are numbers, whose digits can equal a code by chance.
    const log = JSON.stringify(
        logLines.map((line) => JSON.parse(line)),
        (_key, value) => (typeof value === 'number' ? 0 : value)
    );
    expect(log).toContain('/auth/verify');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
