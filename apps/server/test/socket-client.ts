import type { ServerEventName } from '@boxling/contract';
import { io, type Socket } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export type TestSocket = {
    socket: Socket;
    /** Returns the payloads of `eventName` that have arrived so far. */
    getPayloads(eventName: ServerEventName): unknown[];
};

/** Connects as `user`, or as a visitor, until the end of the current test. */
export async function connectTestSocket(
    serverUrl: string,
    user?: { token: unknown }
): Promise<TestSocket> {
    const socket = io(serverUrl, {
        transports: ['websocket'],
        auth: { token: user?.token },
        forceNew: true,
        reconnectionDelay: 50,
        reconnectionDelayMax: 200,
    });
    onTestFinished(() => {
        socket.disconnect();
    });
    const events: { name: string; payload: unknown }[] = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise<void>((resolve) => socket.once('connect', resolve));
    return {
        socket,
        getPayloads: (eventName) =>
            events.filter(({ name }) => name === eventName).map(({ payload }) => payload),
    };
}
