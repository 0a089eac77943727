import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl, ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { takeDeferredAction } from '@/features/auth/deferred-action';
import { beginSession } from '@/features/auth/session';
import { queryClient } from '@/lib/query-client';
import {
    fakeApi,
    holdResponse,
    pressButton,
    renderScreen,
    replyWithError,
    TEST_USER,
} from '@/test';
import { QUERY_KEYS } from '../cache';
import { PostScreen } from '../screens/post-screen';
import { AUTHOR, COMMENT, POST } from './fixtures';

const POST_URL = `/posts/${POST.id}`;
const COMMENTS_URL = `${POST_URL}/comments`;
const params = { postId: POST.id };

beforeEach(() => {
    fakeApi.onGet(POST_URL).reply(200, POST);
    fakeApi.onGet(COMMENTS_URL).reply(200, { data: [], nextCursor: null });
});

const typeComment = async (text: string) =>
    fireEventAsync.changeText(await screen.findByLabelText('Add a comment'), text);
const pullToRefresh = () =>
    act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

test('a comment retried after a server error keeps its Idempotency-Key', async () => {
    fakeApi.onPost(COMMENTS_URL).replyOnce(replyWithError('internal_error'));
    fakeApi.onPost(COMMENTS_URL).replyOnce(201, COMMENT);
    await renderScreen(PostScreen, { params });
    await typeComment('Nice find');
    await pressButton('Send comment');
    await screen.findByText(/^Something went wrong on our side/);

    await pressButton('Send comment');

    expect(await screen.findByText('Nice find')).toBeOnTheScreen();
    const keys = fakeApi.history.post.map(({ headers }) => headers?.['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('a listed post gets its new comment count after its screen has closed', async () => {
    const feedKey = QUERY_KEYS.forFeed('latest');
    queryClient.setQueryData(feedKey, { pages: [{ data: [POST] }], pageParams: [null] });
    fakeApi.onPost(COMMENTS_URL).reply(201, COMMENT);
    const { navigation } = await renderScreen(PostScreen, { params });
    await screen.findByText('No comments yet');
    const sendPost = holdResponse(fakeApi.onGet(POST_URL));
    await typeComment('Nice find');
    await pressButton('Send comment');
    await screen.findByDisplayValue('');

    await act(async () => navigation.goBack());
    await sendPost(200, { ...POST, commentCount: 1 });

    await waitFor(() =>
        expect(queryClient.getQueryData(feedKey).pages[0].data).toMatchObject([{ commentCount: 1 }])
    );
});

test('a comment of 501 characters cannot be sent', async () => {
    await renderScreen(PostScreen, { params });

    await typeComment('a'.repeat(501));

    expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

test('a visitor’s comment leads to sign-in', async () => {
    const { navigation } = await renderScreen(PostScreen, { params, user: null });
    await typeComment('Nice find');

    await pressButton('Send comment');

    expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
});

test('a typed comment survives the cache reset of a sign-in', async () => {
    await renderScreen(PostScreen, { params });
    await typeComment('Nice find');
    fakeApi.onGet(POST_URL).networkError();
    fakeApi.onGet(COMMENTS_URL).networkError();

    await act(() => queryClient.resetQueries());

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Nice find');
});

test('a comment refused by an expired session stays in the input', async () => {
    fakeApi.onPost(COMMENTS_URL).reply(replyWithError('unauthenticated'));
    await renderScreen(PostScreen, { params });
    await typeComment('Nice find');

    await pressButton('Send comment');

    await screen.findByText(/^Your session has ended/);
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Nice find');
});

test('the comments scroll by the height that the keyboard gains', async () => {
    await renderScreen(PostScreen, { params });
    await screen.findByText('No comments yet');
    const [, emitShow] = KeyboardEvents.addListener.mock.calls.findLast(
        ([eventName]) => eventName === 'keyboardDidShow'
    );
    const { scrollTo } = ScrollView.prototype;
    scrollTo.mockClear();

    for (const height of [300, 300, 350]) emitShow({ height });

    expect(scrollTo.mock.calls.map(([{ y }]) => y)).toEqual([300, 50]);
});

test('deleting one’s own comment, once confirmed, leaves a placeholder', async () => {
    const ownComment = { ...COMMENT, authorId: TEST_USER.id, author: TEST_USER };
    fakeApi.onGet(COMMENTS_URL).reply(200, { data: [ownComment], nextCursor: null });
    fakeApi.onDelete(`/comments/${COMMENT.id}`).reply(204);
    await renderScreen(PostScreen, { params });

    for (const name of ['Comment options', 'Delete comment', 'Delete']) await pressButton(name);

    expect(await screen.findByText('This comment was removed')).toBeOnTheScreen();
});

test.each([
    ['collector', 0],
    ['moderator', 1],
] as const)(
    'the menu of another’s post gives a %s %i delete actions',
    async (role, actionCount) => {
        await renderScreen(PostScreen, { params, user: { ...TEST_USER, role } });

        await pressButton('Post options');

        await screen.findByRole('button', { name: 'Report post' });
        expect(screen.queryAllByRole('button', { name: 'Delete post' })).toHaveLength(actionCount);
    }
);

test('a visitor who signs in as the author is not asked to block that account', async () => {
    const { navigation } = await renderScreen(PostScreen, { params, user: null });
    for (const name of ['Post options', 'Block @tide_pool']) await pressButton(name);
    await act(() => beginSession({ token: 'token', user: { ...TEST_USER, ...AUTHOR } }));

    await act(async () => {
        takeDeferredAction()();
        navigation.goBack();
    });

    expect(screen.queryByText('Block @tide_pool?')).not.toBeOnTheScreen();
});

test('pull to refresh loads new comments without a socket', async () => {
    await renderScreen(PostScreen, { params });
    await screen.findByText('No comments yet');
    fakeApi.onGet(COMMENTS_URL).reply(200, { data: [COMMENT], nextCursor: null });

    await pullToRefresh();

    expect(await screen.findByText('Nice find')).toBeOnTheScreen();
});

test('a failed refresh keeps the comments and shows a toast', async () => {
    fakeApi.onGet(COMMENTS_URL).reply(200, { data: [COMMENT], nextCursor: null });
    await renderScreen(PostScreen, { params });
    await screen.findByText('Nice find');
    fakeApi.onGet(COMMENTS_URL).reply(replyWithError('internal_error'));

    await pullToRefresh();

    expect(await screen.findByText(/^Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByText('Nice find')).toBeOnTheScreen();
});

test('the post of a deleted account names no one', async () => {
    fakeApi.onGet(POST_URL).reply(200, { ...POST, authorId: null, author: null });

    await renderScreen(PostScreen, { params });

    expect(await screen.findByText('Former collector')).toBeOnTheScreen();
});
