import type { ErrorCode } from '@boxling/contract';

/** A server error code, or the reason why no response arrived. */
type ApiErrorCode = ErrorCode | 'offline' | 'timeout' | 'cancelled';

export class ApiError extends Error {
    readonly code: ApiErrorCode;
    /** HTTP status, or null when no response arrived. */
    readonly status: number | null;

    constructor(code: ApiErrorCode, message: string, status: number | null = null) {
        super(message);
        this.name = 'ApiError';
        this.code = code;
        this.status = status;
    }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
    return error instanceof ApiError && error.code === code;
}
