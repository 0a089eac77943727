import { z } from 'zod';
import { uuidSchema } from './common';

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
