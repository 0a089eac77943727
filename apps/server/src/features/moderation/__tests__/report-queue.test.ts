import type { Post } from '@boxling/contract';
import { beforeEach, expect, test } from 'vitest';
import { createUser, type TestUser } from '../../../../test/factories';
import { publishComment, publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';
import { reports } from '../../../database/schema';
import { REPORT_PAGE_SIZE } from '../report-queue';

const server = await createTestServer();
const moderator = await createUser(server, { role: 'moderator' });
let author: TestUser;
let post: Post;

beforeEach(async () => {
    await server.database.delete(reports);
    author = await createUser(server);
    post = await publishPost(server, author);
});

async function reportTarget(targetType, target, reason = 'spam') {
    const body = { targetType, targetId: target.id, reason };
    await server.request('POST', '/reports', { as: await createUser(server), body });
}

async function getAsModerator(url) {
    return (await server.request('GET', url, { as: moderator })).json();
}

function sendComment() {
    return server.request('POST', `/posts/${post.id}/comments`, {
        as: author,
        body: { text: 'Hi' },
    });
}

test('reports of one target form one group', async () => {
    for (const reason of ['scam', 'spam', 'spam']) await reportTarget('post', post, reason);

    expect((await getAsModerator('/reports')).data).toMatchObject([
        {
            post,
            comment: null,
            reportCount: 3,
            reasons: [
                { reason: 'spam', count: 2 },
                { reason: 'scam', count: 1 },
            ],
        },
    ]);
    expect(await getAsModerator('/reports/count')).toEqual({ count: 1 });
});

test('a reported comment comes with its post', async () => {
    const comment = await publishComment(server, author, post);
    await reportTarget('comment', comment);

    expect((await getAsModerator('/reports')).data).toMatchObject([
        { comment, post: { id: post.id } },
    ]);
});

test('the queue shows the content of an author who blocks the moderator', async () => {
    await reportTarget('post', post);
    await server.request('PUT', `/blocks/${moderator.id}`, { as: author });

    expect((await getAsModerator('/reports')).data).toMatchObject([{ post }]);
});

test('the queue pages from the oldest report', async () => {
    const commentIds = [];
    for (let index = 0; index <= REPORT_PAGE_SIZE; index += 1) {
        const comment = await publishComment(server, author, post);
        await reportTarget('comment', comment);
        commentIds.push(comment.id);
    }

    const first = await getAsModerator('/reports');
    const second = await getAsModerator(`/reports?cursor=${first.nextCursor}`);

    expect([...first.data, ...second.data].map(({ targetId }) => targetId)).toEqual(commentIds);
});

test('dismissing resolves the reports and keeps the content', async () => {
    await reportTarget('post', post);

    await server.request('POST', '/reports/dismiss', {
        as: moderator,
        body: { targetType: 'post', targetId: post.id },
    });

    expect((await getAsModerator('/reports')).data).toEqual([]);
    expect(await getAsModerator(`/posts/${post.id}`)).toEqual(post);
});

test('removing the content resolves its reports', async () => {
    await reportTarget('post', post);

    await server.request('DELETE', `/posts/${post.id}`, { as: moderator });

    expect((await getAsModerator('/reports')).data).toEqual([]);
});

test('a suspended author is listed and marked in the queue', async () => {
    await reportTarget('post', post);

    await server.request('PUT', `/suspensions/${author.id}`, { as: moderator });

    expect((await getAsModerator('/suspensions')).data).toMatchObject([{ id: author.id }]);
    expect((await getAsModerator('/reports')).data).toMatchObject([{ isAuthorSuspended: true }]);
});

test('a suspended user cannot comment', async () => {
    await server.request('PUT', `/suspensions/${author.id}`, { as: moderator });

    expect((await sendComment()).json().code).toBe('posting_suspended');
});

test('a restored user can comment again', async () => {
    await server.request('PUT', `/suspensions/${author.id}`, { as: moderator });

    await server.request('DELETE', `/suspensions/${author.id}`, { as: moderator });

    expect((await sendComment()).statusCode).toBe(201);
});
