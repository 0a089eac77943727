import { z } from 'zod';
import { catalogueIdSchema } from './common';
import { LIMITS } from './limits';

/** A result whose first candidate scores below this value is shown as "No confident match". */
export const CONFIDENT_MATCH_SCORE = 0.55;

export const candidateSchema = z.object({
    itemId: catalogueIdSchema,
    /** Confidence that the photo shows this item. The scores of a response sum to less than 1. */
    score: z.number().min(0).max(1),
});
export type Candidate = z.infer<typeof candidateSchema>;

/**
 * Response of `POST /identify`: candidates in descending order of score. The list is empty when
 * the catalogue has no item images.
 */
export const identifyResponseSchema = z.object({
    candidates: z.array(candidateSchema).max(LIMITS.candidateCount),
});
export type IdentifyResponse = z.infer<typeof identifyResponseSchema>;

/** Response of `GET /identify/status`. */
export const identifyStatusSchema = z.object({
    /** While false, `POST /identify` answers `identify_not_ready`. */
    isReady: z.boolean(),
    indexedImageCount: z.int(),
    totalImageCount: z.int(),
});
export type IdentifyStatus = z.infer<typeof identifyStatusSchema>;
