import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '@boxling/contract';
import { act, waitFor } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { api } from '@/lib/api';

/** Answers the app's requests; one without a handler gets a 404. Reset before each test. */
export const fakeApi = new MockAdapter(api);

beforeEach(() => fakeApi.reset());

/** Returns a handler for `reply` that answers as the server does for `code`. */
export function replyWithError(code: ErrorCode): () => [status: number, body: ErrorBody] {
    return () => [ERROR_STATUSES[code], { code, message: code }];
}

/** Leaves the requests of `handler` unanswered. The returned function answers the first one. */
export function holdResponse(
    handler: ReturnType<MockAdapter['onAny']>
): (status: number, body?: unknown) => Promise<void> {
    const resolvers: ((response: [status: number, body: unknown]) => void)[] = [];
    handler.reply(() => new Promise((resolve) => resolvers.push(resolve)));
    return async (status, body) => {
        await waitFor(() => expect(resolvers).not.toHaveLength(0));
        await act(async () => resolvers[0]?.([status, body]));
    };
}
