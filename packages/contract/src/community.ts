import { z } from 'zod';

/** Response of `GET /community`. `contactEmail` is null unless the operator has configured one. */
export const communitySchema = z.object({ contactEmail: z.string().nullable() });
export type Community = z.infer<typeof communitySchema>;
