import { z } from 'zod';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
    invalid_request: 400,
    invalid_cursor: 400,
    invalid_code: 400,
    code_expired: 400,
    invalid_image: 400,
    unknown_media: 400,
    unauthenticated: 401,
    forbidden: 403,
    handle_required: 403,
    posting_suspended: 403,
    blocked: 403,
    not_found: 404,
    handle_taken: 409,
    name_taken: 409,
    conflict: 409,
    payload_too_large: 413,
    unsupported_media_type: 415,
    rate_limited: 429,
    identify_busy: 429,
    internal_error: 500,
    mail_unavailable: 503,
    identify_not_ready: 503,
    service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
