import { z } from 'zod';
import { uuidSchema } from './common';
import { commentSchema } from './posts';

export const pushMessageSchema = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('comment'),
        postId: uuidSchema,
        handle: z.string(),
        text: z.string(),
    }),
    z.object({ type: z.literal('follow'), userId: uuidSchema, handle: z.string() }),
]);
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const followCountsSchema = z.object({
    userId: uuidSchema,
    followerCount: z.int(),
    followingCount: z.int(),
});
export type FollowCounts = z.infer<typeof followCountsSchema>;

/** The payload schema of each event that the server sends. */
export const SERVER_EVENT_SCHEMAS = {
    /** Sent to the post's room. */
    'comment:new': commentSchema,
    /** Sent to the post's room when the post or one of its comments is deleted. */
    'post:change': z.object({ postId: uuidSchema }),
    /** Sent to the user and to the room of their profile. */
    'follow:count': followCountsSchema,
    /** Sent to the recipient. */
    'push:message': pushMessageSchema,
};
export type ServerEventName = keyof typeof SERVER_EVENT_SCHEMAS;
export type ServerEventPayloads = {
    [Name in ServerEventName]: z.infer<(typeof SERVER_EVENT_SCHEMAS)[Name]>;
};
export type ServerEvents = {
    [Name in ServerEventName]: (payload: ServerEventPayloads[Name]) => void;
};

export const ROOM_TYPES = ['post', 'profile'] as const;
export type RoomType = (typeof ROOM_TYPES)[number];

/** A socket that joins more rooms than this leaves the one that it joined first. */
export const MAX_JOINED_ROOMS = 20;

/** `id` is the id of the post or user. `isJoined` is false for a malformed id. */
export type ClientEvents = Record<
    `${RoomType}:join`,
    (id: string, acknowledge?: (isJoined: boolean) => void) => void
> &
    Record<`${RoomType}:leave`, (id: string) => void>;
