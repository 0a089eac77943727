import { z } from 'zod';
import { languageSchema, timestampSchema, uuidSchema } from './common';
import { LIMITS } from './limits';

export const emailSchema = z.string().trim().toLowerCase().max(LIMITS.emailLength).pipe(z.email());

export const codeSchema = z.string().length(LIMITS.codeLength).regex(/^\d+$/);

export const handleSchema = z
    .string()
    .trim()
    .min(LIMITS.handleMinLength)
    .max(LIMITS.handleMaxLength)
    .regex(/^\w+$/)
    .toLowerCase();

/** The public fields of an account. `handle` is null until the first sign-in is finished. */
export const userSchema = z.object({
    id: uuidSchema,
    handle: z.string().nullable(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    bio: z.string(),
    role: z.enum(['collector', 'moderator']),
    followerCount: z.int(),
    followingCount: z.int(),
    ownedCount: z.int(),
    showsTradeList: z.boolean(),
    createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** Body of `POST /auth/code`. `language` selects the language of the e-mail. */
export const codeRequestSchema = z.object({
    email: emailSchema,
    language: languageSchema.default('en'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Body of `POST /auth/verify`. */
export const verifyRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** Body of `POST /me/handle`. */
export const handleRequestSchema = z.object({ handle: handleSchema });
