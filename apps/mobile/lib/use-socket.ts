import type { RoomType, ServerEventName, ServerEventPayloads } from '@boxling/contract';
import { useEffect, useEffectEvent } from 'react';
import { joinSocketRoom, onSocketEvent } from './socket';

/** `joinSocketRoom` for as long as the component is mounted. */
export function useSocketRoom(type: RoomType, id: string, onJoined: () => void): void {
    const handleJoin = useEffectEvent(onJoined);
    useEffect(() => joinSocketRoom(type, id, () => handleJoin()), [type, id]);
}

/** `onSocketEvent` for as long as the component is mounted. */
export function useSocketEvent<Name extends ServerEventName>(
    eventName: Name,
    listener: (payload: ServerEventPayloads[Name]) => void
): void {
    const handleEvent = useEffectEvent(listener);
    useEffect(() => onSocketEvent(eventName, (payload) => handleEvent(payload)), [eventName]);
}
