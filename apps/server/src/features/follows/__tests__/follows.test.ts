import { randomUUID } from 'node:crypto';
import type { Page, Profile } from '@boxling/contract';
import { describe, expect, test } from 'vitest';
import { createUser, type TestUser } from '../../../../test/factories';
import { listCountErrors } from '../../../../test/invariants';
import { createTestServer } from '../../../../test/test-server';
import { follows } from '../../../database/schema';
import { PROFILE_PAGE_SIZE } from '../../profiles/repository';

const server = await createTestServer();

const createUsers = (count: number) =>
    Promise.all(Array.from({ length: count }, () => createUser(server)));
const createPair = () => Promise.all([createUser(server), createUser(server)]);
const putFollow = (follower: TestUser, followee: { id: string }) =>
    server.request('PUT', `/follows/${followee.id}`, { as: follower });
const deleteFollow = (follower: TestUser, followee: { id: string }) =>
    server.request('DELETE', `/follows/${followee.id}`, { as: follower });
const getProfile = async (user: TestUser, viewer?: TestUser) =>
    (await server.request('GET', `/users/${user.id}`, { as: viewer })).json<Profile>();
const getPage = async (url: string, viewer?: TestUser) =>
    (await server.request('GET', url, { as: viewer })).json<Page<Profile>>();

describe('PUT /follows/:userId', () => {
    test('raises the count on each side', async () => {
        const [alice, bob] = await createPair();

        await putFollow(alice, bob);

        expect(await getProfile(alice)).toMatchObject({ followerCount: 0, followingCount: 1 });
        expect(await getProfile(bob)).toMatchObject({ followerCount: 1, followingCount: 0 });
    });

    test('shows the relation to each viewer', async () => {
        const [alice, bob] = await createPair();

        await putFollow(alice, bob);

        expect(await getProfile(bob, alice)).toMatchObject({
            isFollowedByViewer: true,
            followsViewer: false,
        });
        expect(await getProfile(alice, bob)).toMatchObject({
            isFollowedByViewer: false,
            followsViewer: true,
        });
    });

    test('counts repeated concurrent requests once', async () => {
        const [alice, bob] = await createPair();

        await Promise.all(Array.from({ length: 10 }, () => putFollow(alice, bob)));

        expect((await getProfile(bob)).followerCount).toBe(1);
    });

    test.each(['toLowerCase', 'toUpperCase'] as const)(
        'refuses the own id (%s)',
        async (changeCase) => {
            const alice = await createUser(server);

            const response = await putFollow(alice, { id: alice.id[changeCase]() });

            expect(response.statusCode).toBe(400);
        }
    );

    test('answers 404 for an unknown user', async () => {
        const response = await putFollow(await createUser(server), { id: randomUUID() });

        expect(response.statusCode).toBe(404);
    });

    test('requires the follower to have a handle', async () => {
        const newcomer = await createUser(server, { handle: null });

        const response = await putFollow(newcomer, await createUser(server));

        expect(response.json().code).toBe('handle_required');
    });
});

describe('DELETE /follows/:userId', () => {
    test('lowers each count once, however often it is repeated', async () => {
        const [alice, bob] = await createPair();
        await putFollow(alice, bob);

        await Promise.all(Array.from({ length: 10 }, () => deleteFollow(alice, bob)));

        expect((await getProfile(alice)).followingCount).toBe(0);
        expect((await getProfile(bob)).followerCount).toBe(0);
    });
});

test('counts stay exact under concurrent follows, unfollows, blocks and account deletions', async () => {
    const users = await createUsers(8);
    const pairs = users.flatMap((user) =>
        users.filter((other) => other !== user).map((other) => ({ user, other }))
    );
    await Promise.all(pairs.map(({ user, other }) => putFollow(user, other)));

    const responses = await Promise.all(
        pairs.flatMap(({ user, other }, index) => [
            deleteFollow(user, other),
            putFollow(user, other),
            ...(index % 9 === 0
                ? [server.request('PUT', `/blocks/${other.id}`, { as: user })]
                : []),
            ...(index % 25 === 10 ? [server.request('DELETE', '/me', { as: user })] : []),
        ])
    );

    expect(responses.filter(({ statusCode }) => statusCode >= 500)).toHaveLength(0);
    expect(await listCountErrors(server.database)).toEqual([]);
});

describe('follow lists', () => {
    test('put each user in the right list', async () => {
        const [alice, bob] = await createPair();
        await putFollow(alice, bob);

        expect((await getPage(`/users/${bob.id}/followers`)).data).toMatchObject([
            { id: alice.id },
        ]);
        expect((await getPage(`/users/${alice.id}/following`)).data).toMatchObject([
            { id: bob.id },
        ]);
        expect((await getPage(`/users/${alice.id}/followers`)).data).toEqual([]);
    });

    test('mark the entries that the viewer follows', async () => {
        const [alice, bob] = await createPair();
        await putFollow(alice, bob);
        await putFollow(bob, alice);

        const { data } = await getPage(`/users/${bob.id}/followers`, bob);

        expect(data).toMatchObject([{ id: alice.id, isFollowedByViewer: true }]);
    });

    test('page through follows of equal time with no repeat or gap', async () => {
        const alice = await createUser(server);
        const followers = await createUsers(PROFILE_PAGE_SIZE + 5);
        await Promise.all(followers.map((follower) => putFollow(follower, alice)));
        await server.database.update(follows).set({ createdAt: new Date() });

        const firstPage = await getPage(`/users/${alice.id}/followers`);
        const secondPage = await getPage(
            `/users/${alice.id}/followers?cursor=${firstPage.nextCursor}`
        );

        const listedIds = [...firstPage.data, ...secondPage.data].map(({ id }) => id);
        expect(listedIds.sort()).toEqual(followers.map(({ id }) => id).sort());
        expect(secondPage.nextCursor).toBeNull();
    });

    test('refuse a malformed cursor', async () => {
        const alice = await createUser(server);

        const response = await server.request('GET', `/users/${alice.id}/followers?cursor=1_2`);

        expect(response.json().code).toBe('invalid_cursor');
    });
});
