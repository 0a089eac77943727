import { expect, test } from 'vitest';
import { createUser } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';
import { createSession } from '../sessions';

const DAY_MS = 86_400_000;
const server = await createTestServer();

async function getMeStatus(session) {
    return (await server.request('GET', '/me', { as: session })).statusCode;
}

async function claimHandle(handle) {
    const user = await createUser(server, { handle: null, displayName: '' });
    return server.request('POST', '/me/handle', { as: user, body: { handle } });
}

test('signing out ends only the current session', async () => {
    const user = await createUser(server);
    const otherSession = { token: await createSession(server, user.id) };

    await server.request('POST', '/auth/sign-out', { as: user });

    expect([await getMeStatus(user), await getMeStatus(otherSession)]).toEqual([401, 200]);
});

test('a session expires 180 days after its last use', async () => {
    const [activeUser, idleUser] = [await createUser(server), await createUser(server)];
    server.clock.advance(100 * DAY_MS);
    await getMeStatus(activeUser);
    server.clock.advance(100 * DAY_MS);

    expect([await getMeStatus(activeUser), await getMeStatus(idleUser)]).toEqual([200, 401]);
});

test('a handle is stored in lower case and becomes the first display name', async () => {
    expect((await claimHandle('Moon_Jelly')).json()).toMatchObject({
        handle: 'moon_jelly',
        displayName: 'moon_jelly',
    });
});

test('one of two concurrent claims of a handle answers 409', async () => {
    const responses = await Promise.all([claimHandle('toast'), claimHandle('TOAST')]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
});

test.each(['ab', 'a'.repeat(21), 'two words', 'gâteau'])(
    'rejects the handle %s',
    async (handle) => {
        expect((await claimHandle(handle)).statusCode).toBe(400);
    }
);
