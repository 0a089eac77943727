import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { connectSocket, joinSocketRoom } from '../socket';
import { socketPushService } from '../socket-push';

const TIMEOUT_MS = 20_000;
const FOLLOW_MESSAGE = { type: 'follow', userId: randomUUID(), handle: 'crumb_club' };

vi.setConfig({ testTimeout: TIMEOUT_MS });
const httpServer = createServer();
const server = new Server(httpServer);
server.on('connection', (socket) => socket.onAny((_name, _id, acknowledge) => acknowledge?.(true)));
await once(httpServer.listen(0, '127.0.0.1'), 'listening');
afterAll(() => server.close());

/** Connects the app, and returns the server's end with the events that it receives. */
async function connectApp(onSessionEnded = vi.fn()) {
    const apiUrl = `http://127.0.0.1:${httpServer.address().port}`;
    onTestFinished(connectSocket({ apiUrl, token: 'session-token', onSessionEnded }));
    const events = [];
    const [socket] = await once(server.sockets, 'connection');
    socket.onAny((name, id) => events.push(`${name} ${id}`));
    return { socket, events };
}

test('the handshake carries the session token', async () => {
    const { socket } = await connectApp();

    expect(socket.handshake.auth).toEqual({ token: 'session-token' });
});

test('a room is joined again after the connection drops', async () => {
    const onJoined = vi.fn();
    onTestFinished(joinSocketRoom('post', 'a', onJoined));
    const { socket } = await connectApp();
    await vi.waitFor(() => expect(onJoined).toHaveBeenCalledTimes(1), TIMEOUT_MS);

    socket.conn.close();

    await vi.waitFor(() => expect(onJoined).toHaveBeenCalledTimes(2), TIMEOUT_MS);
});

test('a room that two screens share is left once, by the last of them', async () => {
    const onJoined = vi.fn();
    const leaveFirst = joinSocketRoom('post', 'a', onJoined);
    const leaveSecond = joinSocketRoom('post', 'a', onJoined);
    const leaveOtherRoom = joinSocketRoom('post', 'b', onJoined);
    const { events } = await connectApp();
    await vi.waitFor(() => expect(onJoined).toHaveBeenCalledTimes(3), TIMEOUT_MS);

    leaveFirst();
    leaveOtherRoom();
    leaveSecond();

    await vi.waitFor(
        () => expect(events.slice(3)).toEqual(['post:leave b', 'post:leave a']),
        TIMEOUT_MS
    );
});

test('the push service delivers only messages that match the contract', async () => {
    const messages = [];
    onTestFinished(socketPushService.onMessage((message) => messages.push(message)));
    const { socket } = await connectApp();

    socket.emit('push:message', { type: 'unknown' });
    socket.emit('push:message', FOLLOW_MESSAGE);

    await vi.waitFor(() => expect(messages).toEqual([FOLLOW_MESSAGE]), TIMEOUT_MS);
});

test('a disconnect by the server reports the end of the session', async () => {
    const onSessionEnded = vi.fn();
    const { socket } = await connectApp(onSessionEnded);

    socket.disconnect(true);

    await vi.waitFor(() => expect(onSessionEnded).toHaveBeenCalled(), TIMEOUT_MS);
});
