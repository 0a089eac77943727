import { z } from 'zod';

export const idempotencyHeadersSchema = z.looseObject({
    'idempotency-key': z
        .string()
        .regex(/^[ -~]{1,200}$/, 'must have 1 to 200 printable ASCII characters')
        .optional(),
});

/** `isReplay` is true when an earlier request with the same key had created `resource`. */
export type CreationResult<Resource> = { resource: Resource; isReplay: boolean };
