import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createSeries, createUpload, createUser } from '../../../../test/factories';
import { publishComment, publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';
import { runTransaction } from '../../../database/client';
import { users } from '../../../database/schema';
import { eraseUserContent } from '../removal';
import { moveTags } from '../tags';

const server = await createTestServer();
const author = await createUser(server);
const { items } = await createSeries(server);
const [itemId = '', otherItemId = ''] = items.map(({ id }) => id);

async function readPost({ id }: { id: string }) {
    return (await server.request('GET', `/posts/${id}`)).json();
}

test('a deleted post keeps only its placeholder', async () => {
    const post = await publishPost(server, author, { itemIds: [itemId] });

    await server.request('DELETE', `/posts/${post.id}`, { as: author });

    expect(await readPost(post)).toEqual({
        ...post,
        authorId: null,
        author: null,
        text: '',
        photoUrls: [],
        photoSizes: [],
        itemIds: [],
        tags: [],
        deleted: true,
    });
});

test('the photo of a deleted post is no longer served', async () => {
    const photoUrl = await createUpload(server, author);
    const post = await publishPost(server, author, { photoUrls: [photoUrl] });

    await server.request('DELETE', `/posts/${post.id}`, { as: author });

    expect((await server.request('GET', photoUrl)).statusCode).toBe(404);
});

test('a photo that another post uses outlives a deletion', async () => {
    const photoUrl = await createUpload(server, author);
    await publishPost(server, author, { photoUrls: [photoUrl] });
    const post = await publishPost(server, author, { photoUrls: [photoUrl] });

    await server.request('DELETE', `/posts/${post.id}`, { as: author });

    expect((await server.request('GET', photoUrl)).statusCode).toBe(200);
});

test.each([
    ['collector', 403, false],
    ['moderator', 204, true],
] as const)('deletion by another %s answers %i', async (role, statusCode, deleted) => {
    const post = await publishPost(server, author);
    const user = await createUser(server, { role });

    const response = await server.request('DELETE', `/posts/${post.id}`, { as: user });

    expect(response.statusCode).toBe(statusCode);
    expect(await readPost(post)).toMatchObject({ deleted });
});

test('a repeated deletion succeeds', async () => {
    const url = `/posts/${(await publishPost(server, author)).id}`;
    await server.request('DELETE', url, { as: author });

    expect((await server.request('DELETE', url, { as: author })).statusCode).toBe(204);
});

test.each(['GET', 'DELETE'] as const)('%s of an unknown post answers 404', async (method) => {
    const response = await server.request(method, `/posts/${randomUUID()}`, { as: author });

    expect(response.statusCode).toBe(404);
});

test('deleting an account anonymises its post', async () => {
    const user = await createUser(server);
    const post = await publishPost(server, user);

    await server.database.delete(users).where(eq(users.id, user.id));

    expect(await readPost(post)).toEqual({ ...post, authorId: null, author: null });
});

test('erasing the content of an account removes its posts', async () => {
    const user = await createUser(server);
    const post = await publishPost(server, user);

    const mediaIds = await runTransaction(server.database, (transaction) =>
        eraseUserContent(transaction, user.id)
    );

    expect(await readPost(post)).toMatchObject({ deleted: true });
    expect(mediaIds.map(server.mediaStorage.getUrl)).toEqual(post.photoUrls);
});

test('erasing the content of an account corrects the comment counts of other posts', async () => {
    const user = await createUser(server);
    const post = await publishPost(server, author);
    for (const commenter of [user, author, user]) await publishComment(server, commenter, post);

    await runTransaction(server.database, (transaction) => eraseUserContent(transaction, user.id));

    expect(await readPost(post)).toMatchObject({ commentCount: 1, deleted: false });
});

test.each([
    ['the source item', [itemId]],
    ['both items', [itemId, otherItemId]],
])('moving tags leaves one tag on a post that tags %s', async (_description, itemIds) => {
    const post = await publishPost(server, author, { itemIds });

    await moveTags(server.database, itemId, otherItemId);

    expect((await readPost(post)).itemIds).toEqual([otherItemId]);
});
