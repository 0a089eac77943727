import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { fakeApi, holdResponse } from '@/test';
import { updatePages } from '../paged-cache';
import { restartQuery } from '../query-cache';
import { queryClient } from '../query-client';
import { usePagedQuery } from '../use-paged-query';

const QUERY_KEY = ['letters'];
const FIRST_PAGE = { data: ['a', 'b'], nextCursor: 'b' };
const SECOND_PAGE = { data: ['c'], nextCursor: null };

const onPageRequest = (cursor: string | null) => fakeApi.onGet('/letters', { params: { cursor } });

function QueryProvider({ children }) {
    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

async function renderList() {
    onPageRequest(null).reply(200, FIRST_PAGE);
    onPageRequest('b').reply(200, SECOND_PAGE);
    const { result } = renderHook(() => usePagedQuery({ queryKey: QUERY_KEY, url: '/letters' }), {
        wrapper: QueryProvider,
    });
    await waitFor(() => expect(result.current.status).toBe('success'));
    return result;
}

function removeEntry(entry: string) {
    updatePages<string>(QUERY_KEY, (entries) => entries.filter((other) => other !== entry));
}

test('a refresh replaces all pages by the first', async () => {
    const list = await renderList();
    await act(async () => list.current.loadMore());
    onPageRequest(null).reply(200, { ...FIRST_PAGE, data: ['new', 'b'] });

    await act(async () => list.current.refresh());

    await waitFor(() => expect(list.current.entries).toEqual(['new', 'b']));
});

test('an entry that is removed during a refresh stays removed', async () => {
    const list = await renderList();
    const sendResponse = holdResponse(onPageRequest(null));
    await act(async () => list.current.refresh());

    await act(async () => removeEntry('a'));
    await sendResponse(200, { ...FIRST_PAGE, data: ['new', 'a', 'b'] });

    await waitFor(() => expect(list.current.entries).toEqual(['new', 'b']));
});

test('a refresh that began before a cache reset stores nothing after it', async () => {
    const list = await renderList();
    const sendResponse = holdResponse(onPageRequest(null));
    await act(async () => list.current.refresh());
    await waitFor(() => expect(fakeApi.history).toHaveLength(2));
    onPageRequest(null).reply(200, { data: ['after reset'], nextCursor: null });

    await act(() => queryClient.resetQueries());
    await sendResponse(200, FIRST_PAGE);

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(queryClient.getQueryData(QUERY_KEY).pages[0].data).toEqual(['after reset']);
});

test('the next page loads although a restart cancels its request', async () => {
    const list = await renderList();
    holdResponse(onPageRequest('b'));
    list.current.loadMore();
    await waitFor(() => expect(fakeApi.history).toHaveLength(2));
    onPageRequest('b').reply(200, SECOND_PAGE);

    await act(() => restartQuery(QUERY_KEY));

    await waitFor(() => expect(list.current.entries).toEqual(['a', 'b', 'c']));
});

test('a local edit keeps the error of the next page', async () => {
    const list = await renderList();
    onPageRequest('b').networkError();
    await act(async () => list.current.loadMore());

    await act(async () => removeEntry('a'));

    await waitFor(() => expect(list.current.entries).toEqual(['b']));
    expect(list.current.nextPageStatus).toBe('error');
});
