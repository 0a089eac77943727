import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '@boxling/contract';
import MockAdapter from 'axios-mock-adapter';
import { api } from '@/lib/api';

/** Answers the app's requests; one without a handler gets a 404. Reset before each test. */
export const fakeApi = new MockAdapter(api);

beforeEach(() => fakeApi.reset());

/** Returns a handler for `reply` that answers as the server does for `code`. */
export function replyWithError(code: ErrorCode): () => [status: number, body: ErrorBody] {
    return () => [ERROR_STATUSES[code], { code, message: code }];
}
