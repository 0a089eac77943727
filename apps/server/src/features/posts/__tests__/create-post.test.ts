import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createJpeg, createSeries, createUpload, createUser } from '../../../../test/factories';
import { countLockWaiters } from '../../../../test/locks';
import { publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';
import { runTransaction } from '../../../database/client';
import { itemMerges, items } from '../../../database/schema';

const server = await createTestServer();
const limitedServer = await createTestServer({ settings: { rateLimitMultiplier: 0.01 } });
const author = await createUser(server);
const photoUrls = await Promise.all(Array.from({ length: 7 }, () => createUpload(server, author)));
const series = await createSeries(server, { itemCount: 11, images: [await createJpeg()] });
const itemIds = series.items.map(({ id }) => id);
const [firstItemId = '', secondItemId = ''] = itemIds;

function sendPost(fields: object, headers = {}, as = author) {
    const body = { text: 'New find', photoUrls: photoUrls.slice(0, 1), itemIds: [], ...fields };
    return server.request('POST', '/posts', { as, body, headers });
}

test('a visitor reads a published post with its author, photos and tags', async () => {
    const { id } = (await sendPost({ itemIds: [firstItemId] })).json();

    expect((await server.request('GET', `/posts/${id}`)).json()).toEqual({
        id,
        authorId: author.id,
        author: {
            id: author.id,
            handle: author.handle,
            displayName: author.displayName,
            avatarUrl: null,
        },
        text: 'New find',
        photoUrls: photoUrls.slice(0, 1),
        photoSizes: [{ width: 64, height: 48 }],
        itemIds: [firstItemId],
        tags: [
            {
                itemId: firstItemId,
                name: 'Figure 1',
                seriesName: series.name,
                imageUrl: expect.stringContaining('/media/'),
            },
        ],
        commentCount: 0,
        createdAt: expect.any(String),
        deleted: false,
    });
});

test('a post at every limit keeps its text and the order of its photos and tags', async () => {
    const fields = {
        text: '🎁'.repeat(1000),
        photoUrls: photoUrls.slice(0, 6).reverse(),
        itemIds: itemIds.slice(0, 10).reverse(),
    };

    expect((await sendPost(fields)).json()).toMatchObject(fields);
});

test.each([
    ['no photo', { photoUrls: [] }],
    ['7 photos', { photoUrls }],
    ['a repeated photo', { photoUrls: [photoUrls[0], photoUrls[0]] }],
    ['1,001 characters', { text: 'a'.repeat(1001) }],
    ['a NUL character', { text: 'a\0b' }],
    ['11 tags', { itemIds }],
])('a post with %s is rejected', async (_description, fields) => {
    expect((await sendPost(fields)).json().code).toBe('invalid_request');
});

test('a post cannot use the upload of another account', async () => {
    const response = await sendPost({}, {}, await createUser(server));

    expect(response.json().code).toBe('unknown_media');
});

test('a post with an unknown tag is not stored', async () => {
    const user = await createUser(server);
    const fields = { photoUrls: [await createUpload(server, user)], itemIds: ['it_0'] };

    expect((await sendPost(fields, {}, user)).json().code).toBe('not_found');
    expect((await server.request('GET', `/users/${user.id}/posts`)).json().data).toEqual([]);
});

test('the tags of a merged item and of its target become one tag', async () => {
    await server.database
        .insert(itemMerges)
        .values({ sourceItemId: 'it_merged', targetItemId: secondItemId });

    const post = await publishPost(server, author, { itemIds: ['it_merged', secondItemId] });

    expect(post.itemIds).toEqual([secondItemId]);
});

test('a tag follows a merge that commits while the post is being published', async () => {
    const [source, target] = (await createSeries(server)).items;

    const { response } = await runTransaction(server.database, async (transaction) => {
        await transaction.delete(items).where(eq(items.id, source.id));
        await transaction
            .insert(itemMerges)
            .values({ sourceItemId: source.id, targetItemId: target.id });
        const response = Promise.resolve(sendPost({ itemIds: [source.id] }));
        await expect.poll(() => countLockWaiters(server.database)).toBe(1);
        return { response };
    });

    expect((await response).json().itemIds).toEqual([target.id]);
});

test.each([
    ['handle_required', { handle: null }],
    ['posting_suspended', { isPostingSuspended: true }],
])('publishing fails with %s', async (code, overrides) => {
    expect((await sendPost({}, {}, await createUser(server, overrides))).json().code).toBe(code);
});

test('concurrent requests with one Idempotency-Key create one post', async () => {
    const responses = await Promise.all(
        Array.from({ length: 8 }, () => sendPost({}, { 'idempotency-key': 'concurrent' }))
    );

    expect(new Set(responses.map((response) => response.json().id)).size).toBe(1);
    expect(responses.filter(({ statusCode }) => statusCode === 201)).toHaveLength(1);
});

test('a repeated Idempotency-Key returns the first post whatever the body', async () => {
    await sendPost({ text: 'First' }, { 'idempotency-key': 'edited' });

    const response = await sendPost({ text: 'Second' }, { 'idempotency-key': 'edited' });

    expect([response.statusCode, response.json().text]).toEqual([200, 'First']);
});

test('an Idempotency-Key is scoped to its account', async () => {
    const other = await createUser(server);
    const headers = { 'idempotency-key': 'shared' };
    await sendPost({}, headers);

    const response = await sendPost(
        { photoUrls: [await createUpload(server, other)] },
        headers,
        other
    );

    expect(response.json().authorId).toBe(other.id);
});

test('a rejected request does not consume its Idempotency-Key', async () => {
    await sendPost({ itemIds: ['it_0'] }, { 'idempotency-key': 'rejected' });

    expect((await sendPost({}, { 'idempotency-key': 'rejected' })).statusCode).toBe(201);
});

test.each(['/posts', `/posts/${author.id}/comments`, '/reports'])(
    'write route %# is rate-limited',
    async (url) => {
        const options = { as: await createUser(limitedServer), body: {} };
        await limitedServer.request('POST', url, options);

        expect((await limitedServer.request('POST', url, options)).json().code).toBe(
            'rate_limited'
        );
    }
);
