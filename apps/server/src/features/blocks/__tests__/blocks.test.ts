import { expect, test } from 'vitest';
import { createUser } from '../../../../test/factories';
import { createTestServer } from '../../../../test/test-server';

const server = await createTestServer();

/** Two collectors who followed each other and a third one, until one blocked the other. */
async function createBlock() {
    const blocker = await createUser(server, { showsTradeList: true });
    const blocked = await createUser(server, { showsTradeList: true });
    const thirdUser = await createUser(server);
    await server.request('PUT', `/follows/${blocked.id}`, { as: blocker });
    await server.request('PUT', `/follows/${blocker.id}`, { as: blocked });
    await server.request('PUT', `/follows/${thirdUser.id}`, { as: blocker });
    await server.request('PUT', `/follows/${thirdUser.id}`, { as: blocked });
    await server.request('PUT', `/blocks/${blocked.id}`, { as: blocker });
    return { blocker, blocked, thirdUser };
}

const { blocker, blocked, thirdUser } = await createBlock();
const DIRECTIONS = [
    { name: 'the blocker', viewer: blocker, other: blocked },
    { name: 'the blocked user', viewer: blocked, other: blocker },
];
const PROFILE_PATHS = ['', '/followers', '/following', '/trade-list'];

test.each(DIRECTIONS)('a block ends the follow of $name', async ({ viewer }) => {
    const response = await server.request('GET', '/me', { as: viewer });

    expect(response.json()).toMatchObject({ followerCount: 0, followingCount: 1 });
});

test.each(DIRECTIONS)('$name cannot follow the other', async ({ viewer, other }) => {
    const response = await server.request('PUT', `/follows/${other.id}`, { as: viewer });

    expect(response.json().code).toBe('blocked');
});

test.each(DIRECTIONS)('$name does not find the other by handle', async ({ viewer, other }) => {
    const response = await server.request('GET', `/users?handle=${other.handle}`, { as: viewer });

    expect(response.json().data).toEqual([]);
});

test.each(DIRECTIONS)('$name does not see the other in a follow list', async ({ viewer }) => {
    const response = await server.request('GET', `/users/${thirdUser.id}/followers`, {
        as: viewer,
    });

    expect(response.json().data).toMatchObject([{ id: viewer.id }]);
});

test.each(PROFILE_PATHS)('GET /users/:id%s tells the blocker of the block', async (path) => {
    const response = await server.request('GET', `/users/${blocked.id}${path}`, { as: blocker });

    expect(response.json().code).toBe('blocked');
});

test.each(PROFILE_PATHS)('GET /users/:id%s answers the blocked user with 404', async (path) => {
    const response = await server.request('GET', `/users/${blocker.id}${path}`, { as: blocked });

    expect(response.statusCode).toBe(404);
});

test('GET /me/blocks lists only the blocks that the account made', async () => {
    const blockerList = await server.request('GET', '/me/blocks', { as: blocker });
    const blockedList = await server.request('GET', '/me/blocks', { as: blocked });

    expect(blockerList.json().data).toMatchObject([{ id: blocked.id }]);
    expect(blockedList.json().data).toEqual([]);
});

test('a repeated block succeeds', async () => {
    const response = await server.request('PUT', `/blocks/${blocked.id}`, { as: blocker });

    expect(response.statusCode).toBe(204);
});

test('an account cannot block itself', async () => {
    const response = await server.request('PUT', `/blocks/${blocker.id}`, { as: blocker });

    expect(response.statusCode).toBe(400);
});

test('the blocked user cannot remove the block', async () => {
    await server.request('DELETE', `/blocks/${blocker.id}`, { as: blocked });

    const response = await server.request('GET', `/users/${blocker.id}`, { as: blocked });
    expect(response.statusCode).toBe(404);
});

test('unblocking shows the profile again, without the earlier follows', async () => {
    const pair = await createBlock();

    await server.request('DELETE', `/blocks/${pair.blocked.id}`, { as: pair.blocker });

    const response = await server.request('GET', `/users/${pair.blocked.id}`, { as: pair.blocker });
    expect(response.json()).toMatchObject({ isFollowedByViewer: false, followsViewer: false });
});
