import {
    type ClientEvents,
    type RoomType,
    SERVER_EVENT_SCHEMAS,
    type ServerEventName,
    type ServerEventPayloads,
} from '@boxling/contract';
import { io, type Socket } from 'socket.io-client';
import type { z } from 'zod';
import type { Unsubscribe } from '@/services/types';

const EVENT_SCHEMAS: { [Name in ServerEventName]: z.ZodType<ServerEventPayloads[Name]> } =
    SERVER_EVENT_SCHEMAS;
const MAX_RECONNECTION_DELAY_MS = 30_000;

type EventListener = (eventName: string, payload: unknown) => void;
type RoomSubscription = { type: RoomType; id: string; onJoined: () => void };

type ConnectionOptions = {
    apiUrl: string;
    token: string | null;
    /** Called when the server drops the connection because the session of `token` has ended. */
    onSessionEnded: () => void;
};

const eventListeners = new Set<EventListener>();
const roomSubscriptions = new Set<RoomSubscription>();
let currentSocket: Socket<Record<never, never>, ClientEvents> | undefined;

function sendJoin({ type, id, onJoined }: RoomSubscription): void {
    if (currentSocket?.connected) currentSocket.emit(`${type}:join`, id, () => onJoined());
}

/** Opens the app's connection. Listeners and rooms carry over from one connection to the next. */
export function connectSocket({ apiUrl, token, onSessionEnded }: ConnectionOptions): Unsubscribe {
    // Without HTTP polling, several server instances need no sticky sessions.
    const socket = io(apiUrl, {
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    });
    currentSocket = socket;
    socket.on('connect', () => {
        for (const subscription of roomSubscriptions) sendJoin(subscription);
    });
    socket.on('disconnect', (reason) => {
        if (reason === 'io server disconnect') onSessionEnded();
    });
    socket.onAny((eventName, payload) => {
        for (const listener of eventListeners) listener(eventName, payload);
    });
    return () => socket.disconnect();
}

/** Calls `listener` with each payload of `eventName` that matches the contract. */
export function onSocketEvent<Name extends ServerEventName>(
    eventName: Name,
    listener: (payload: ServerEventPayloads[Name]) => void
): Unsubscribe {
    const handleEvent: EventListener = (receivedName, payload) => {
        if (receivedName !== eventName) return;
        const result = EVENT_SCHEMAS[eventName].safeParse(payload);
        if (result.success) listener(result.data);
    };
    eventListeners.add(handleEvent);
    return () => eventListeners.delete(handleEvent);
}

/**
 * Joins the room of a post or profile, now and after every reconnect. Events sent before a join
 * are not delivered, so `onJoined` should refetch.
 */
export function joinSocketRoom(type: RoomType, id: string, onJoined: () => void): Unsubscribe {
    const subscription = { type, id, onJoined };
    roomSubscriptions.add(subscription);
    sendJoin(subscription);
    return () => {
        roomSubscriptions.delete(subscription);
        const isInUse = [...roomSubscriptions].some((room) => room.type === type && room.id === id);
        if (!isInUse && currentSocket?.connected) currentSocket.emit(`${type}:leave`, id);
    };
}
