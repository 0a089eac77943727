import { randomUUID } from 'node:crypto';
import type { Comment, Page, Post } from '@boxling/contract';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createUser, type TestUser } from '../../../../test/factories';
import { publishComment, publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';
import { comments } from '../../../database/schema';
import { COMMENT_PAGE_SIZE } from '../repository';

const server = await createTestServer();
const author = await createUser(server);

let commenter: TestUser;
let post: Post;

beforeEach(async () => {
    commenter = await createUser(server);
    post = await publishPost(server, author);
});

afterEach(() => {
    vi.restoreAllMocks();
});

function sendComment(text: string, headers = {}, as = commenter) {
    return server.request('POST', `/posts/${post.id}/comments`, { as, body: { text }, headers });
}

function deleteComment({ id }: { id: string }, as = commenter) {
    return server.request('DELETE', `/comments/${id}`, { as });
}

async function readComments(query = '', as?: TestUser) {
    const response = await server.request('GET', `/posts/${post.id}/comments${query}`, { as });
    return response.json<Page<Comment>>();
}

async function readCommentCount() {
    return (await server.request('GET', `/posts/${post.id}`)).json().commentCount;
}

test('a visitor reads a comment with its author', async () => {
    await sendComment(' Nice find ');

    expect((await readComments()).data).toEqual([
        {
            id: expect.any(String),
            postId: post.id,
            authorId: commenter.id,
            author: {
                id: commenter.id,
                handle: commenter.handle,
                displayName: commenter.displayName,
                avatarUrl: null,
            },
            text: 'Nice find',
            createdAt: expect.any(String),
            deleted: false,
        },
    ]);
});

test('pages list comments with one createdAt in order of creation', async () => {
    const texts = Array.from({ length: COMMENT_PAGE_SIZE + 3 }, (_, index) => `Comment ${index}`);
    const values = { postId: post.id, authorId: commenter.id, createdAt: new Date() };
    await server.database.insert(comments).values(texts.map((text) => ({ ...values, text })));

    const firstPage = await readComments();
    const lastPage = await readComments(`?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.data, ...lastPage.data].map(({ text }) => text)).toEqual(texts);
});

test.each([
    ['500 code points', 201, '🎁'.repeat(500)],
    ['501 characters', 400, 'a'.repeat(501)],
    ['only white space', 400, ' \n '],
])('a comment of %s answers %i', async (_description, statusCode, text) => {
    expect((await sendComment(text)).statusCode).toBe(statusCode);
});

test('commentCount is exact after concurrent comments and repeated deletions', async () => {
    const deletedComments = await Promise.all(
        Array.from({ length: 4 }, () => publishComment(server, commenter, post))
    );

    await Promise.all([
        ...Array.from({ length: 15 }, () => sendComment('Nice find')),
        ...[...deletedComments, ...deletedComments].map((comment) => deleteComment(comment)),
    ]);

    expect(await readCommentCount()).toBe(15);
});

test('concurrent requests with one Idempotency-Key create one comment', async () => {
    const responses = await Promise.all(
        Array.from({ length: 8 }, () => sendComment('Nice find', { 'idempotency-key': 'key' }))
    );

    expect(new Set(responses.map((response) => response.json().id)).size).toBe(1);
    expect(await readCommentCount()).toBe(1);
});

test('a deleted comment keeps only its placeholder', async () => {
    const comment = await publishComment(server, commenter, post);

    await deleteComment(comment);

    expect((await readComments()).data).toEqual([
        { ...comment, authorId: null, author: null, text: '', deleted: true },
    ]);
});

test('the author of the post cannot delete the comment of another', async () => {
    const comment = await publishComment(server, commenter, post);

    expect((await deleteComment(comment, author)).json().code).toBe('forbidden');
});

test('a moderator deletes any comment', async () => {
    const comment = await publishComment(server, commenter, post);

    await deleteComment(comment, await createUser(server, { role: 'moderator' }));

    expect((await readComments()).data).toMatchObject([{ deleted: true }]);
});

test('deleting an unknown comment answers 404', async () => {
    expect((await deleteComment({ id: randomUUID() })).statusCode).toBe(404);
});

test('a deleted post takes no comment', async () => {
    await server.request('DELETE', `/posts/${post.id}`, { as: author });

    expect((await sendComment('Nice find')).json().code).toBe('not_found');
});

test('a suspended account cannot comment', async () => {
    const user = await createUser(server, { isPostingSuspended: true });

    expect((await sendComment('Nice find', {}, user)).json().code).toBe('posting_suspended');
});

describe.each(['author', 'commenter'])('a block by the %s', (blockerName) => {
    beforeEach(async () => {
        await sendComment('Before the block');
        const [blocker, blocked] =
            blockerName === 'author' ? [author, commenter] : [commenter, author];
        await server.request('PUT', `/blocks/${blocked.id}`, { as: blocker });
    });

    test('prevents comments', async () => {
        expect((await sendComment('Nice find')).json().code).toBe('blocked');
    });

    test('hides earlier comments from the author', async () => {
        expect((await readComments('', author)).data).toEqual([]);
    });

    test.each(['', '/comments'])('hides /posts/:id%s from the commenter', async (suffix) => {
        const response = await server.request('GET', `/posts/${post.id}${suffix}`, {
            as: commenter,
        });

        expect(response.statusCode).toBe(404);
    });
});

test('a comment and its replay publish one comment:new event', async () => {
    const publishSpy = vi.spyOn(server.app.realtime, 'publishComment');

    await sendComment('Nice find', { 'idempotency-key': 'key' });
    const response = await sendComment('Nice find', { 'idempotency-key': 'key' });

    expect(publishSpy.mock.calls).toEqual([[response.json()]]);
});

test('the author of the post gets a push message only for the comments of others', async () => {
    const publishSpy = vi.spyOn(server.app.realtime, 'publishPush');

    await sendComment('Nice find');
    await sendComment('Thank you', {}, author);

    expect(publishSpy.mock.calls).toEqual([
        [
            author.id,
            { type: 'comment', postId: post.id, handle: commenter.handle, text: 'Nice find' },
        ],
    ]);
});
