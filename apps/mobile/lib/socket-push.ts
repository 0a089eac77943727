import type { PushMessage } from '@boxling/contract';
import type { PushService, Unsubscribe } from '@/services/types';
import { onSocketEvent } from './socket';

/** Delivers messages over the app's Socket.IO connection, so only while the app is open. */
export const socketPushService: PushService = {
    /** The session token of the connection already identifies the recipient. */
    async register(): Promise<void> {},

    onMessage(listener: (message: PushMessage) => void): Unsubscribe {
        return onSocketEvent('push:message', listener);
    },
};
