import {
    type ClientEvents,
    MAX_JOINED_ROOMS,
    ROOM_TYPES,
    type RoomType,
    type ServerEvents,
    uuidSchema,
} from '@boxling/contract';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Dependencies } from '../../dependencies';
import { computeSha256 } from '../../hash';
import { findSessionUser } from '../auth/sessions';

type UnvalidatedEvents = Record<keyof ClientEvents, (...payload: unknown[]) => void>;
type SocketData = { accountRooms: string[] };

export type SocketServer = Server<UnvalidatedEvents, ServerEvents, DefaultEventsMap, SocketData>;
type ClientSocket = Socket<UnvalidatedEvents, ServerEvents, DefaultEventsMap, SocketData>;

/** Only the server puts a socket into a `user` room. */
export function getRoomName(type: RoomType | 'user', id: string): string {
    return `${type}:${id.toLowerCase()}`;
}

export function getSessionRoomName(token: string): string {
    return `session:${computeSha256(token)}`;
}

/** Returns the private rooms of the handshake's token. Without a valid token there are none. */
export async function findAccountRooms(
    dependencies: Dependencies,
    token: unknown
): Promise<string[]> {
    if (typeof token !== 'string') return [];
    const user = await findSessionUser(dependencies, token);
    return user ? [getRoomName('user', user.id), getSessionRoomName(token)] : [];
}

/** Handles the events with which a client joins and leaves the rooms of posts and profiles. */
export function handleRoomEvents(socket: ClientSocket): void {
    const joinedRooms = new Set<string>();

    function leaveRoom(room: string): void {
        joinedRooms.delete(room);
        socket.leave(room);
    }

    function joinRoom(room: string): void {
        joinedRooms.add(room);
        socket.join(room);
        const [oldestRoom] = joinedRooms;
        if (oldestRoom && joinedRooms.size > MAX_JOINED_ROOMS) leaveRoom(oldestRoom);
    }

    for (const type of ROOM_TYPES) {
        socket.on(`${type}:join`, (payload, acknowledge) => {
            const id = uuidSchema.safeParse(payload);
            if (id.success) joinRoom(getRoomName(type, id.data));
            if (typeof acknowledge === 'function') acknowledge(id.success);
        });
        socket.on(`${type}:leave`, (payload) => {
            const id = uuidSchema.safeParse(payload);
            if (id.success) leaveRoom(getRoomName(type, id.data));
        });
    }
}
