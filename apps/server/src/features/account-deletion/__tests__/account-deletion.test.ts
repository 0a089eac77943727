import { describe, expect, test } from 'vitest';
import { createSeries, createUpload, createUser } from '../../../../test/factories';
import { listTablesContaining } from '../../../../test/invariants';
import { publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';

const server = await createTestServer();
const series = await createSeries(server);

const getJson = async (url: string) => (await server.request('GET', url)).json();
const getStatus = async (url: string) => (await server.request('GET', url)).statusCode;

/** Creates an account that has every kind of data. */
async function createActiveAccount() {
    const user = await createUser(server);
    const friend = await createUser(server);
    const stranger = await createUser(server);
    const avatarUrl = await createUpload(server, user);
    const photoUrl = await createUpload(server, user);
    const unusedUrl = await createUpload(server, user);
    const ownPost = await publishPost(server, user, { text: 'My find', photoUrls: [photoUrl] });
    const friendPost = await publishPost(server, friend);
    const ownership = { status: 'owned', quantity: 1, note: 'Paid 15', updatedAt: new Date() };
    const report = { targetType: 'post', targetId: friendPost.id, reason: 'spam' };

    const responses = [
        await server.request('POST', '/auth/code', { body: { email: user.email } }),
        await server.request('PATCH', '/me', { as: user, body: { avatarUrl } }),
        await server.request('PUT', `/ownership/${series.items[0]?.id}`, {
            as: user,
            body: ownership,
        }),
        await server.request('PUT', `/follows/${friend.id}`, { as: user }),
        await server.request('PUT', `/follows/${user.id}`, { as: friend }),
        await server.request('PUT', `/blocks/${stranger.id}`, { as: user }),
        await server.request('PUT', `/blocks/${user.id}`, { as: stranger }),
        await server.request('POST', `/posts/${friendPost.id}/comments`, {
            as: user,
            body: { text: 'Nice find' },
        }),
        await server.request('POST', '/reports', { as: user, body: report }),
    ];
    expect(responses.filter(({ statusCode }) => statusCode >= 300)).toHaveLength(0);
    return { user, friend, avatarUrl, photoUrl, unusedUrl, ownPost, friendPost };
}

async function createDeletedAccount(query: string) {
    const account = await createActiveAccount();
    expect(await listTablesContaining(server.database, account.user.email)).toEqual(['users']);
    await server.request('DELETE', `/me${query}`, { as: account.user });
    return account;
}

const anonymised = await createDeletedAccount('');
const erased = await createDeletedAccount('?eraseContent=true');

describe.each([
    ['by default', anonymised],
    ['with eraseContent', erased],
])('DELETE /me %s', (_name, { user, friend, avatarUrl, unusedUrl }) => {
    test.each(['email', 'handle', 'id'] as const)('leaves the %s in no table', async (field) => {
        expect(await listTablesContaining(server.database, `${user[field]}`)).toEqual([]);
    });

    test('ends the session', async () => {
        expect((await server.request('GET', '/me', { as: user })).statusCode).toBe(401);
    });

    test("corrects other people's follow counts", async () => {
        expect(await getJson(`/users/${friend.id}`)).toMatchObject({
            followerCount: 0,
            followingCount: 0,
        });
    });

    test('stops serving the avatar and unused uploads', async () => {
        expect([await getStatus(avatarUrl), await getStatus(unusedUrl)]).toEqual([404, 404]);
    });
});

describe('without eraseContent', () => {
    const { ownPost, friendPost, photoUrl } = anonymised;

    test('a post stays without its author', async () => {
        expect(await getJson(`/posts/${ownPost.id}`)).toMatchObject({
            author: null,
            text: 'My find',
            deleted: false,
        });
    });

    test('a comment stays without its author', async () => {
        const { data } = await getJson(`/posts/${friendPost.id}/comments`);

        expect(data).toMatchObject([{ author: null, text: 'Nice find', deleted: false }]);
    });

    test("a post's photo is still served", async () => {
        expect(await getStatus(photoUrl)).toBe(200);
    });
});

describe('with eraseContent', () => {
    const { ownPost, friendPost, photoUrl } = erased;

    test('a post becomes a placeholder', async () => {
        expect(await getJson(`/posts/${ownPost.id}`)).toMatchObject({
            text: '',
            photoUrls: [],
            deleted: true,
        });
    });

    test('a comment becomes a placeholder', async () => {
        const { data } = await getJson(`/posts/${friendPost.id}/comments`);

        expect(data).toMatchObject([{ text: '', deleted: true }]);
    });

    test('the comment count is corrected', async () => {
        expect((await getJson(`/posts/${friendPost.id}`)).commentCount).toBe(0);
    });

    test("a post's photo is no longer served", async () => {
        expect(await getStatus(photoUrl)).toBe(404);
    });
});
