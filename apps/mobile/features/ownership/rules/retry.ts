import type { OwnershipRecord } from './ownership';

/** The delay before each retry. A change is marked failed when the last retry fails. */
export const RETRY_DELAYS_MS = [2000, 4000, 8000, 16_000, 32_000];

const TRANSIENT_CLIENT_STATUSES = [408, 429];

/** True for a response that sending the same request again cannot change. */
function isPermanentFailure(httpStatus: number | null): boolean {
    if (httpStatus === null || TRANSIENT_CLIENT_STATUSES.includes(httpStatus)) return false;
    return httpStatus >= 400 && httpStatus < 500;
}

/** `httpStatus` is null when no response arrived. */
export function addFailedAttempt(
    record: OwnershipRecord,
    httpStatus: number | null
): OwnershipRecord {
    const attempts = record.attempts + 1;
    const hasFailed = isPermanentFailure(httpStatus) || attempts > RETRY_DELAYS_MS.length;
    return { ...record, attempts, syncState: hasFailed ? 'failed' : 'pending' };
}

export function resetAttempts(record: OwnershipRecord): OwnershipRecord {
    return { ...record, attempts: 0, syncState: 'pending' };
}
