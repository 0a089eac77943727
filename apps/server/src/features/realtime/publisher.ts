import type { Comment, PushMessage } from '@boxling/contract';
import { eq, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Database } from '../../database/client';
import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema';
import { listHiddenUserIds } from '../blocks/repository';
import { getRoomName, getSessionRoomName, type SocketServer } from './rooms';

/**
 * Sends live events to the clients of every instance. Call it after the transaction commits. A
 * failure is logged and never fails the request.
 */
export type Publisher = {
    publishComment(comment: Comment): void;
    publishPostChange(postId: string): void;
    publishFollowCounts(userIds: string[]): void;
    publishPush(recipientId: string, message: PushMessage): void;
    disconnectSession(token: string): void;
    disconnectUser(userId: string): void;
    /** Resolves once every earlier call has been handed to Socket.IO. */
    flushEvents(): Promise<void>;
};

const selectFollowCounts = definePreparedQuery('follow_counts', (executor) =>
    executor
        .select({ followerCount: users.followerCount, followingCount: users.followingCount })
        .from(users)
        .where(eq(users.id, sql.placeholder('userId')))
);

export function createPublisher(
    io: SocketServer,
    database: Database,
    logError: (error: unknown) => void
): Publisher {
    const runSerially = pLimit(1);

    function enqueueTask(task: () => unknown): void {
        runSerially(task).catch(logError);
    }

    async function listBlockedRooms(userId: string | null): Promise<string[]> {
        const hiddenIds = userId === null ? [] : await listHiddenUserIds(database, userId);
        return hiddenIds.map((id) => getRoomName('user', id));
    }

    async function emitComment(comment: Comment): Promise<void> {
        io.to(getRoomName('post', comment.postId))
            .except(await listBlockedRooms(comment.authorId))
            .emit('comment:new', comment);
    }

    /** Reads the counts at the time of sending, so that the last event holds the final ones. */
    async function emitFollowCounts(userId: string): Promise<void> {
        const [counts] = await selectFollowCounts(database, { userId });
        if (!counts) return;
        io.to([getRoomName('user', userId), getRoomName('profile', userId)])
            .except(await listBlockedRooms(userId))
            .emit('follow:count', { userId, ...counts });
    }

    return {
        publishComment(comment: Comment): void {
            enqueueTask(() => emitComment(comment));
        },
        publishPostChange(postId: string): void {
            enqueueTask(() => io.to(getRoomName('post', postId)).emit('post:change', { postId }));
        },
        publishFollowCounts(userIds: string[]): void {
            for (const userId of userIds) enqueueTask(() => emitFollowCounts(userId));
        },
        publishPush(recipientId: string, message: PushMessage): void {
            enqueueTask(() =>
                io.to(getRoomName('user', recipientId)).emit('push:message', message)
            );
        },
        disconnectSession(token: string): void {
            io.in(getSessionRoomName(token)).disconnectSockets(true);
        },
        disconnectUser(userId: string): void {
            io.in(getRoomName('user', userId)).disconnectSockets(true);
        },
        flushEvents(): Promise<void> {
            return runSerially(() => undefined);
        },
    };
}
