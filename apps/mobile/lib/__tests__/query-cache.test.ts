import { QueryObserver } from '@tanstack/react-query';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { restartQuery, updateQueries } from '../query-cache';
import { queryClient } from '../query-client';

const QUERY_KEY = ['profile', 'a'];

afterEach(() => queryClient.clear());

/** Starts a request for `QUERY_KEY`, and returns the function that delivers its response. */
function startRequest() {
    let resolveResponse: (data: object) => void;
    const response = new Promise((resolve) => {
        resolveResponse = resolve;
    });
    const request = queryClient.query({
        queryKey: QUERY_KEY,
        queryFn: () => response,
        staleTime: 0,
    });
    return async (data) => {
        resolveResponse(data);
        await request;
    };
}

function setFollowerCount(followerCount) {
    updateQueries(QUERY_KEY, (profile) => ({ ...profile, followerCount }));
}

test('an update outlasts a response that was in flight', async () => {
    queryClient.setQueryData(QUERY_KEY, { bio: 'old', followerCount: 1 });
    const sendResponse = startRequest();

    setFollowerCount(2);
    await sendResponse({ bio: 'new', followerCount: 1 });

    expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ bio: 'new', followerCount: 2 });
});

test('updates made before the first response apply to it in order', async () => {
    const sendResponse = startRequest();

    setFollowerCount(2);
    setFollowerCount(3);
    await sendResponse({ followerCount: 1 });

    expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ followerCount: 3 });
});

test('an update does not apply to a request that starts after it', async () => {
    queryClient.setQueryData(QUERY_KEY, { followerCount: 1 });
    setFollowerCount(2);

    await startRequest()({ followerCount: 3 });

    expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ followerCount: 3 });
});

test('a restart replaces a first request that is in flight', async () => {
    const queryFn = vi
        .fn()
        .mockReturnValueOnce(new Promise(() => undefined))
        .mockResolvedValue({ followerCount: 2 });
    const observer = new QueryObserver(queryClient, { queryKey: QUERY_KEY, queryFn });
    onTestFinished(observer.subscribe(() => undefined));

    await restartQuery(QUERY_KEY);

    expect(queryClient.getQueryData(QUERY_KEY)).toEqual({ followerCount: 2 });
});
