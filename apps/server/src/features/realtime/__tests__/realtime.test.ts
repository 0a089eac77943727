import { randomUUID } from 'node:crypto';
import { MAX_JOINED_ROOMS } from '@boxling/contract';
import { describe, expect, test } from 'vitest';
import { createUser } from '../../../../test/factories';
import { publishComment, publishPost } from '../../../../test/post-factories';
import { connectTestSocket } from '../../../../test/socket-client';
import { createTestServer } from '../../../../test/test-server';
import { createSession } from '../../auth/sessions';

const server = await createTestServer();
const serverUrl = await server.app.listen({ host: '127.0.0.1', port: 0 });
const author = await createUser(server);

// Events keep their order, so the arrival of a later one shows that an earlier one was not sent.
describe('comment:new', () => {
    test('reaches a visitor only from the joined post', async () => {
        const [post, otherPost] = [
            await publishPost(server, author),
            await publishPost(server, author),
        ];
        const { socket, getPayloads } = await connectTestSocket(serverUrl);
        await socket.emitWithAck('post:join', post.id);

        await publishComment(server, author, otherPost);
        const comment = await publishComment(server, author, post);

        await expect.poll(() => getPayloads('comment:new')).toEqual([comment]);
    });

    test('stops after post:leave', async () => {
        const [post, leftPost] = [
            await publishPost(server, author),
            await publishPost(server, author),
        ];
        const { socket, getPayloads } = await connectTestSocket(serverUrl);
        socket.emit('post:join', leftPost.id).emit('post:leave', leftPost.id);
        await socket.emitWithAck('post:join', post.id);

        await publishComment(server, author, leftPost);
        const comment = await publishComment(server, author, post);

        await expect.poll(() => getPayloads('comment:new')).toEqual([comment]);
    });

    test('stops for the oldest room once the room limit is exceeded', async () => {
        const [post, oldestPost] = [
            await publishPost(server, author),
            await publishPost(server, author),
        ];
        const { socket, getPayloads } = await connectTestSocket(serverUrl);
        const otherIds = Array.from({ length: MAX_JOINED_ROOMS - 1 }, () => randomUUID());
        for (const id of [oldestPost.id, ...otherIds, post.id])
            await socket.emitWithAck('post:join', id);

        await publishComment(server, author, oldestPost);
        const comment = await publishComment(server, author, post);

        await expect.poll(() => getPayloads('comment:new')).toEqual([comment]);
    });

    test.each(['reader', 'commenter'])('is withheld after a block by the %s', async (role) => {
        const [post, reader, commenter] = [
            await publishPost(server, author),
            await createUser(server),
            await createUser(server),
        ];
        const { socket, getPayloads } = await connectTestSocket(serverUrl, reader);
        await socket.emitWithAck('post:join', post.id);
        const [blocker, blocked] = role === 'reader' ? [reader, commenter] : [commenter, reader];
        await server.request('PUT', `/blocks/${blocked.id}`, { as: blocker });

        await publishComment(server, commenter, post);
        const comment = await publishComment(server, author, post);

        await expect.poll(() => getPayloads('comment:new')).toEqual([comment]);
    });
});

describe('follow:count', () => {
    test('reaches the followed user without a join', async () => {
        const user = await createUser(server);
        const { getPayloads } = await connectTestSocket(serverUrl, user);

        await server.request('PUT', `/follows/${user.id}`, { as: author });

        await expect
            .poll(() => getPayloads('follow:count'))
            .toEqual([{ userId: user.id, followerCount: 1, followingCount: 0 }]);
    });

    test('ends on the final count for a viewer of the profile after concurrent follows', async () => {
        const user = await createUser(server);
        const followers = await Promise.all(Array.from({ length: 8 }, () => createUser(server)));
        const { socket, getPayloads } = await connectTestSocket(serverUrl);
        await socket.emitWithAck('profile:join', user.id);

        await Promise.all(
            followers.map((follower) =>
                server.request('PUT', `/follows/${user.id}`, { as: follower })
            )
        );

        await expect.poll(() => getPayloads('follow:count')).toHaveLength(8);
        expect(getPayloads('follow:count').at(-1)).toMatchObject({ followerCount: 8 });
    });
});

describe('push:message', () => {
    test("tells an author of other people's comments only", async () => {
        const [post, commenter] = [await publishPost(server, author), await createUser(server)];
        const { getPayloads } = await connectTestSocket(serverUrl, author);

        await publishComment(server, author, post);
        await publishComment(server, commenter, post);

        await expect
            .poll(() => getPayloads('push:message'))
            .toEqual([
                { type: 'comment', postId: post.id, handle: commenter.handle, text: 'Nice find' },
            ]);
    });

    test('tells of each new follower once', async () => {
        const [user, alice, bob] = [
            await createUser(server),
            await createUser(server),
            await createUser(server),
        ];
        const { getPayloads } = await connectTestSocket(serverUrl, user);

        for (const follower of [alice, alice, bob]) {
            await server.request('PUT', `/follows/${user.id}`, { as: follower });
        }

        await expect
            .poll(() => getPayloads('push:message'))
            .toEqual([
                { type: 'follow', userId: alice.id, handle: alice.handle },
                { type: 'follow', userId: bob.id, handle: bob.handle },
            ]);
    });

    test("does not reach a viewer of the recipient's profile", async () => {
        const user = await createUser(server);
        const { socket, getPayloads } = await connectTestSocket(serverUrl);
        await socket.emitWithAck('profile:join', user.id);

        await server.request('PUT', `/follows/${user.id}`, { as: author });
        await server.request('DELETE', `/follows/${user.id}`, { as: author });

        await expect.poll(() => getPayloads('follow:count')).toHaveLength(2);
        expect(getPayloads('push:message')).toEqual([]);
    });
});

describe('a connection', () => {
    test.each([null, 7, 'user:1', { postId: [] }])('refuses to join %j', async (payload) => {
        const { socket } = await connectTestSocket(serverUrl);

        expect(await socket.emitWithAck('post:join', payload)).toBe(false);
    });

    test.each(['unknown', 7, '\0'])('with the token %j is admitted as a visitor', async (token) => {
        const { socket } = await connectTestSocket(serverUrl, { token });

        expect(await socket.emitWithAck('post:join', randomUUID())).toBe(true);
    });

    test('is dropped by the sign-out of its own session only', async () => {
        const user = await createUser(server);
        const signedOutDevice = await connectTestSocket(serverUrl, user);
        const otherDevice = await connectTestSocket(serverUrl, {
            token: await createSession(server, user.id),
        });

        await server.request('POST', '/auth/sign-out', { as: user });

        await expect.poll(() => signedOutDevice.socket.connected).toBe(false);
        expect(await otherDevice.socket.emitWithAck('post:join', randomUUID())).toBe(true);
    });

    test('is dropped when another session deletes the account', async () => {
        const user = await createUser(server);
        const { socket } = await connectTestSocket(serverUrl, {
            token: await createSession(server, user.id),
        });

        await server.request('DELETE', '/me', { as: user });

        await expect.poll(() => socket.connected).toBe(false);
    });
});
