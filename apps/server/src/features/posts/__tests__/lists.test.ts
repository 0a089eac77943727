import type { Page, Post } from '@boxling/contract';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createSeries, createUser, type TestUser } from '../../../../test/factories';
import { publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';
import { follows, posts, postTags } from '../../../database/schema';
import { POST_PAGE_SIZE } from '../lists';

const server = await createTestServer();
const { items } = await createSeries(server);
const [itemId = '', otherItemId = ''] = items.map(({ id }) => id);

let reader: TestUser;
let author: TestUser;

beforeEach(async () => {
    await server.database.delete(posts);
    reader = await createUser(server);
    author = await createUser(server);
    await server.request('PUT', `/follows/${author.id}`, { as: reader });
    await server.app.realtime.flushEvents();
});

/** Inserts tagged posts with one `createdAt`; returns their ids, newest first. */
async function insertPosts(postCount: number) {
    const values = { authorId: author.id, text: '', createdAt: new Date() };
    const rows = await server.database
        .insert(posts)
        .values(Array(postCount).fill(values))
        .returning();
    await server.database
        .insert(postTags)
        .values(rows.map(({ sequence }) => ({ postSequence: sequence, itemId, position: 0 })));
    return rows.map(({ id }) => id).reverse();
}

async function readPage(url: string, as?: TestUser) {
    const { data, nextCursor } = (await server.request('GET', url, { as })).json<Page<Post>>();
    return { data, ids: data.map(({ id }) => id), nextCursor };
}

describe.each([
    ['Latest', () => '/feed?tab=latest'],
    ['Following', () => '/feed?tab=following'],
    ['the list of a user', () => `/users/${author.id}/posts?`],
    ['the list of an item', () => `/items/${itemId}/posts?`],
])('%s', (_name, getUrl) => {
    test('repeats and skips no post when one is added between pages', async () => {
        const expectedIds = await insertPosts(POST_PAGE_SIZE * 2);

        const firstPage = await readPage(getUrl(), reader);
        await insertPosts(1);
        const lastPage = await readPage(`${getUrl()}&cursor=${firstPage.nextCursor}`, reader);

        expect([...firstPage.ids, ...lastPage.ids]).toEqual(expectedIds);
    });

    test('has no cursor on a full last page', async () => {
        await insertPosts(POST_PAGE_SIZE);

        expect((await readPage(getUrl(), reader)).nextCursor).toBeNull();
    });

    test('runs one query for the session and one for a full page', async () => {
        await insertPosts(POST_PAGE_SIZE);
        const querySpy = vi.spyOn(server.database.$client, 'query');

        await readPage(getUrl(), reader);

        const calls = querySpy.mock.calls.map((call) => JSON.stringify(call));
        querySpy.mockRestore();
        expect(calls.filter((call) => /users|post/.test(call))).toHaveLength(2);
    });

    test('omits an author whom the reader has blocked', async () => {
        await insertPosts(1);
        await server.request('PUT', `/blocks/${author.id}`, { as: reader });

        expect((await readPage(getUrl(), reader)).ids).toEqual([]);
    });

    test('omits an author who has blocked the reader', async () => {
        await insertPosts(1);
        await server.request('PUT', `/blocks/${reader.id}`, { as: author });

        expect((await readPage(getUrl(), reader)).ids).toEqual([]);
    });

    test('reads the first page for an empty cursor', async () => {
        const { ids } = await readPage(getUrl(), reader);

        expect((await readPage(`${getUrl()}&cursor=`, reader)).ids).toEqual(ids);
    });

    test('rejects a malformed cursor', async () => {
        const response = await server.request('GET', `${getUrl()}&cursor=1e99`, { as: reader });

        expect(response.json().code).toBe('invalid_cursor');
    });
});

test('a visitor reads Latest', async () => {
    const expectedIds = await insertPosts(2);

    expect((await readPage('/feed?tab=latest')).ids).toEqual(expectedIds);
});

test('Following requires sign-in', async () => {
    expect((await server.request('GET', '/feed?tab=following')).statusCode).toBe(401);
});

test('Following holds the posts of followed collectors and of the reader', async () => {
    const followedPost = await publishPost(server, author);
    await publishPost(server, await createUser(server));
    const ownPost = await publishPost(server, reader);

    expect((await readPage('/feed?tab=following', reader)).ids).toEqual([
        ownPost.id,
        followedPost.id,
    ]);
});

test('the pages of Following hold every post of more authors than fit on a page', async () => {
    const authors = await Promise.all(
        Array.from({ length: POST_PAGE_SIZE + 10 }, () => createUser(server))
    );
    const authorIds = authors.map(({ id }) => id);
    await server.database
        .insert(follows)
        .values(authorIds.map((followeeId) => ({ followerId: reader.id, followeeId })));
    const values = fc
        .sample(fc.constantFrom(...authorIds), { numRuns: 150, seed: 1 })
        .map((authorId) => ({ authorId, text: '', createdAt: new Date() }));
    const rows = await server.database.insert(posts).values(values).returning();

    let page = await readPage('/feed?tab=following', reader);
    const ids = [...page.ids];
    while (page.nextCursor) {
        page = await readPage(`/feed?tab=following&cursor=${page.nextCursor}`, reader);
        ids.push(...page.ids);
    }

    expect(ids).toEqual(rows.map(({ id }) => id).reverse());
});

test('the list of a user omits the posts of others', async () => {
    const post = await publishPost(server, author);
    await publishPost(server, reader);

    expect((await readPage(`/users/${author.id}/posts`)).ids).toEqual([post.id]);
});

test('the list of an item omits posts that tag other items', async () => {
    const post = await publishPost(server, author, { itemIds: [otherItemId, itemId] });
    await publishPost(server, author, { itemIds: [otherItemId] });

    expect((await readPage(`/items/${itemId}/posts`)).ids).toEqual([post.id]);
});

describe('a deleted post', () => {
    beforeEach(async () => {
        const [postId] = await insertPosts(1);
        await server.request('DELETE', `/posts/${postId}`, { as: author });
    });

    test.each(['latest', 'following'])('is a placeholder in the %s feed of others', async (tab) => {
        expect((await readPage(`/feed?tab=${tab}`, reader)).data).toMatchObject([
            { deleted: true },
        ]);
    });

    test.each(['latest', 'following'])('leaves the %s feed of its author', async (tab) => {
        expect((await readPage(`/feed?tab=${tab}`, author)).data).toEqual([]);
    });

    test('leaves the list of its author', async () => {
        expect((await readPage(`/users/${author.id}/posts`)).data).toEqual([]);
    });

    test('leaves the list of its item', async () => {
        expect((await readPage(`/items/${itemId}/posts`)).data).toEqual([]);
    });
});
