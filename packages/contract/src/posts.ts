import { z } from 'zod';
import { userSchema } from './account';
import { catalogueIdSchema, cursorQuerySchema, timestampSchema, uuidSchema } from './common';
import { LIMITS } from './limits';
import { createRequiredTextSchema, createTextSchema } from './text';

function hasDistinctValues(values: string[]): boolean {
    return new Set(values).size === values.length;
}

export const authorSchema = userSchema.pick({
    id: true,
    handle: true,
    displayName: true,
    avatarUrl: true,
});
export type Author = z.infer<typeof authorSchema>;

export const postTagSchema = z.object({
    itemId: catalogueIdSchema,
    name: z.string(),
    seriesName: z.string(),
    imageUrl: z.string().nullable(),
});
export type PostTag = z.infer<typeof postTagSchema>;

/** A `deleted` post is a placeholder with no author, text, photos or tags. */
export const postSchema = z.object({
    id: uuidSchema,
    /** Null, like `author`, in a placeholder and after the deletion of the author's account. */
    authorId: uuidSchema.nullable(),
    author: authorSchema.nullable(),
    text: z.string(),
    photoUrls: z.array(z.string()),
    /** The size in pixels of each entry of `photoUrls`. */
    photoSizes: z.array(z.object({ width: z.int(), height: z.int() })),
    itemIds: z.array(catalogueIdSchema),
    /** The description of each entry of `itemIds`. */
    tags: z.array(postTagSchema),
    /** Comments that are not deleted. */
    commentCount: z.int(),
    createdAt: timestampSchema,
    deleted: z.boolean(),
});
export type Post = z.infer<typeof postSchema>;

/** Body of `POST /posts`. */
export const postWriteSchema = z.object({
    text: createTextSchema(LIMITS.postTextLength).trim().default(''),
    photoUrls: z
        .array(z.string().max(500))
        .min(1)
        .max(LIMITS.postPhotoCount)
        .refine(hasDistinctValues, 'must not repeat a URL'),
    itemIds: z.array(catalogueIdSchema).max(LIMITS.postTagCount).default([]),
});
export type PostWrite = z.infer<typeof postWriteSchema>;

export const feedTabSchema = z.enum(['following', 'latest']);
export type FeedTab = z.infer<typeof feedTabSchema>;

/** Query of `GET /feed`. */
export const feedQuerySchema = cursorQuerySchema.extend({ tab: feedTabSchema.default('latest') });

/** A `deleted` comment is a placeholder with no author or text. */
export const commentSchema = z.object({
    id: uuidSchema,
    postId: uuidSchema,
    /** Null, like `author`, in a placeholder and after the deletion of the author's account. */
    authorId: uuidSchema.nullable(),
    author: authorSchema.nullable(),
    text: z.string(),
    createdAt: timestampSchema,
    deleted: z.boolean(),
});
export type Comment = z.infer<typeof commentSchema>;

/** Body of `POST /posts/:id/comments`. */
export const commentWriteSchema = z.object({
    text: createRequiredTextSchema(LIMITS.commentLength),
});
export type CommentWrite = z.infer<typeof commentWriteSchema>;

export const reportTargetSchema = z.object({
    targetType: z.enum(['post', 'comment']),
    targetId: uuidSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** Body of `POST /reports`. */
export const reportWriteSchema = reportTargetSchema.extend({
    reason: createRequiredTextSchema(LIMITS.reportReasonLength),
});
export type ReportWrite = z.infer<typeof reportWriteSchema>;

/** The app sends one of these codes as the `reason` of a report, or else the reporter's words. */
export const REPORT_REASON_CODES = ['spam', 'scam', 'harassment', 'explicit', 'stolen'] as const;

export const reportSchema = reportTargetSchema.extend({
    id: uuidSchema,
    /** Null after the deletion of the reporter's account. */
    reporterId: uuidSchema.nullable(),
    reason: z.string(),
    state: z.enum(['open', 'resolved']),
});
export type Report = z.infer<typeof reportSchema>;
