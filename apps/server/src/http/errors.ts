import { ERROR_STATUSES, type ErrorCode } from '@boxling/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage, isDeadlock, isForeignKeyViolation } from '../database/errors';

const MAX_MESSAGE_LENGTH = 500;

/** An error whose `code` and `message` are sent to the client. `cause` is only logged. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly retryAfterSeconds: number | undefined;

    constructor(
        code: ErrorCode,
        message: string,
        options: ErrorOptions & { retryAfterSeconds?: number } = {}
    ) {
        super(message, options);
        this.code = code;
        this.retryAfterSeconds = options.retryAfterSeconds;
    }
}

function convertToApiError(error: FastifyError | ApiError): ApiError {
    if (error instanceof ApiError) return error;
    const { statusCode = 500, message } = error;
    if (statusCode === 413) return new ApiError('payload_too_large', message);
    if (statusCode === 415) return new ApiError('unsupported_media_type', message);
    if (statusCode < 500) return new ApiError('invalid_request', message);
    if (isForeignKeyViolation(error)) {
        return new ApiError('conflict', 'a referenced resource was changed by another request');
    }
    if (isDatabaseOutage(error) || isDeadlock(error)) {
        return new ApiError('service_unavailable', 'the database is unavailable; retry later');
    }
    return new ApiError('internal_error', 'internal server error');
}

export function handleError(
    error: FastifyError | ApiError,
    request: FastifyRequest,
    reply: FastifyReply
): void {
    const { code, message, retryAfterSeconds } = convertToApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) request.log.error({ err: error }, 'request failed');
    if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
    reply.status(status).send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH) });
}

export function handleUnknownRoute(): never {
    throw new ApiError('not_found', 'no route matches the method and path');
}
