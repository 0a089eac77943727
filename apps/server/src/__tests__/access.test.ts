import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createUser } from '../../test/factories';
import { listOperations } from '../../test/operations';
import { publishComment, publishPost } from '../../test/post-factories';
import { createTestServer } from '../../test/test-server';
import { buildApp } from '../app';

const server = await createTestServer();
const operations = await listOperations(server);

/** The refusal of a visitor, an account without a handle, a collector and a moderator. */
const EXPECTED_REFUSALS = {
    anonymous: [null, null, null, null],
    public: [null, null, null, null],
    signedIn: ['unauthenticated', null, null, null],
    withHandle: ['unauthenticated', 'handle_required', null, null],
    moderator: ['unauthenticated', 'forbidden', 'forbidden', null],
};

function listRoutes(isIncluded) {
    return operations.filter(isIncluded).map(({ method, path }) => `${method} ${path}`);
}

test.each(operations)('$method $path enforces $access access', async ({ method, path, access }) => {
    const callers = [
        undefined,
        await createUser(server, { handle: null }),
        await createUser(server),
        await createUser(server, { role: 'moderator' }),
    ];
    const url = path.replace(/{\w+}/g, randomUUID());

    const responses = await Promise.all(callers.map((as) => server.request(method, url, { as })));

    const refusals = responses.map((response) =>
        [401, 403].includes(response.statusCode) ? response.json().code : null
    );
    expect(refusals).toEqual(EXPECTED_REFUSALS[access]);
});

test("no route lets a collector change another collector's account, post or comment", async () => {
    const [owner, otherCollector] = [await createUser(server), await createUser(server)];
    const post = await publishPost(server, owner);
    const comment = await publishComment(server, owner, post);
    const readOwnerData = () =>
        Promise.all(
            ['/me', `/posts/${post.id}`, `/posts/${post.id}/comments`].map(async (url) =>
                (await server.request('GET', url, { as: owner })).json()
            )
        );
    const expected = await readOwnerData();

    for (const { method, path } of operations.filter((operation) => operation.path.includes('{'))) {
        for (const { id } of [owner, post, comment]) {
            await server.request(method, path.replace(/{\w+}/g, id), { as: otherCollector });
        }
    }

    expect(await readOwnerData()).toEqual(expected);
});

test('a public route treats an invalid token as a visitor', async () => {
    expect((await server.request('GET', '/feed', { as: { token: 'expired' } })).statusCode).toBe(
        200
    );
});

test('a route without an access level fails at start-up', async () => {
    const app = await buildApp(server);
    onTestFinished(() => app.close());

    expect(() => app.get('/undeclared', async () => 'text')).toThrow('declares no config.access');
});

test('every route has a summary in the OpenAPI document', () => {
    expect(listRoutes(({ summary }) => !summary)).toEqual([]);
});
