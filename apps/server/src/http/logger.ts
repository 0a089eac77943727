import {
    type FastifyReply,
    type FastifyRequest,
    type FastifyServerOptions,
    LogController,
} from 'fastify';
import pg from 'pg';
import { unwrapQueryError } from '../database/errors';
import type { Dependencies } from '../dependencies';

const EMAIL_ADDRESS = /[\w.+'-]+@[\w.-]+/g;

type LoggedError = { type: string; message: string; stack: string; cause?: LoggedError };

/** PostgreSQL's messages can quote a parameter, and an SMTP reply can quote the recipient. */
function getRedactedMessage(error: Error): string {
    if (error instanceof pg.DatabaseError) {
        return [
            `SQLSTATE ${error.code}`,
            error.routine,
            error.table,
            error.column,
            error.constraint,
        ]
            .filter(Boolean)
            .join(' ');
    }
    return error.message.replace(EMAIL_ADDRESS, '[address]');
}

function serializeError(thrown: unknown): LoggedError {
    const error = unwrapQueryError(thrown);
    if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
    const frames = (error.stack ?? '').split('\n').filter((line) => line.startsWith('    at '));
    return {
        type: error.constructor.name,
        message: getRedactedMessage(error),
        stack: frames.join('\n'),
        cause: error.cause === undefined ? undefined : serializeError(error.cause),
    };
}

/** Logs the route pattern, because a path or query string can hold user text. */
function serializeRequest(request: FastifyRequest): { method: string; url?: string } {
    return { method: request.method, url: request.routeOptions.url };
}

/** Logs one line for each request, where Fastify logs two. */
export class RequestLogController extends LogController {
    override incomingRequest(): void {}

    override requestCompleted(
        error: Error | null | undefined,
        request: FastifyRequest,
        reply: FastifyReply
    ): void {
        const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
        if (error) reply.log.error({ ...fields, err: error }, 'request errored');
        else reply.log.info(fields, 'request completed');
    }
}

export function createLoggerOptions({
    settings,
    logStream,
}: Dependencies): FastifyServerOptions['logger'] {
    return {
        level: settings.logLevel,
        stream: logStream,
        serializers: { err: serializeError, req: serializeRequest },
    };
}
