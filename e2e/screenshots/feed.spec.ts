import { TEST_LOGINS } from '../../dev/server/test-logins';
import {
    captureScreen,
    createAccount,
    expect,
    findSeries,
    getComment,
    getPostCard,
    openApp,
    openPost,
    openTab,
    pressButton,
    publishPost,
    restartApp,
    routeApi,
    setOffline,
    signInAs,
    test,
} from '../support';

const EMPTY_PAGE = { json: { data: [], nextCursor: null } };

test('feed and post', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await openTab(page, 'Feed');
    await getPostCard(page, 'Last box on the shelf').waitFor();
    await captureScreen(page, 'feed/following');

    await pressButton(page, 'Post by crumb_club, picture 1 of 3');
    await captureScreen(page, 'feed/photo-viewer');
    await pressButton(page, 'Close');

    await page.getByRole('link', { name: 'Golden Gateau' }).click();
    await page.getByRole('button', { name: 'Post by crumb_club.' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'feed/item-posts');
    await page.getByRole('button', { name: 'Post by crumb_club.' }).click();
    await captureScreen(page, 'feed/post');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await openPost(page, 'Three boxes, no doubles');
    await getComment(page, 'Nice find').waitFor();
    await captureScreen(page, 'feed/post-comments');
    await page.getByRole('textbox').fill('What a haul! '.repeat(40));
    await captureScreen(page, 'feed/comment-too-long');
    await page.getByRole('textbox').clear();

    await pressButton(page, 'Post options');
    await captureScreen(page, 'feed/post-menu');
    await pressButton(page, 'Block @tide_pool');
    await captureScreen(page, 'feed/block');
    await pressButton(page, 'Cancel');

    await pressButton(page, 'Post options');
    await pressButton(page, 'Report post');
    await page.getByRole('radio', { name: 'Scam' }).click();
    await captureScreen(page, 'feed/report');
    await page.getByRole('radio', { name: 'Something else' }).click();
    await pressButton(page, 'Send report');
    await captureScreen(page, 'feed/report-invalid');
    await pressButton(page, 'Close');

    await pressButton(page, 'Back');
    await setOffline(page, true);
    await captureScreen(page, 'feed/offline-loaded');
});

test('feed states', async ({ page }) => {
    await openApp(page);
    await routeApi(page, '/feed*', () => {});
    await openTab(page, 'Feed');
    await captureScreen(page, 'feed/loading');
    await openTab(page, 'Following');
    await captureScreen(page, 'feed/signed-out');

    await restartApp(page);
    await routeApi(page, '/feed*', (route) => route.abort());
    await openTab(page, 'Feed');
    await captureScreen(page, 'feed/offline');
    await routeApi(page, '/feed*', (route) => route.fulfill({ status: 503 }));
    await pressButton(page, 'Retry');
    await captureScreen(page, 'feed/error');
    await routeApi(page, '/feed*', (route) => route.fulfill(EMPTY_PAGE));
    await pressButton(page, 'Retry');
    await captureScreen(page, 'feed/latest-empty');
});

test('post states', async ({ page }) => {
    const [reader, author] = await Promise.all([
        createAccount(),
        createAccount({ name: 'long_handle_x' }),
    ]);
    const { items } = await findSeries('Fruit Market');
    const text = 'A long afternoon at the shop. '.repeat(33);
    const post = await publishPost(author, {
        text,
        photoName: 'collection-shelf',
        itemIds: items.slice(0, 10).map(({ id }) => id),
    });
    await openApp(page, reader);
    await openTab(page, 'Feed');
    await page.getByText('Nothing here yet').waitFor();
    await captureScreen(page, 'feed/following-empty');

    await reader.api.put(`/follows/${author.user.id}`);
    await restartApp(page);
    await openTab(page, 'Feed');
    await page.getByRole('button', { name: 'Add a comment' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'feed/long-post');

    const commentsPath = `/posts/${post.id}/comments`;
    await routeApi(page, commentsPath, (route) => route.fulfill({ status: 503 }));
    await pressButton(page, 'Add a comment');
    await page.getByRole('button', { name: 'Retry' }).hover();
    await captureScreen(page, 'feed/comments-error');
    await routeApi(page, commentsPath, (route) => route.continue());
    await pressButton(page, 'Retry');
    await page.getByText('Start the conversation.').scrollIntoViewIfNeeded();
    await captureScreen(page, 'feed/comments-empty');

    await author.api.delete(`/posts/${post.id}`);
    await expect(page.getByRole('heading', { name: 'This post was removed' })).toBeVisible();
    await captureScreen(page, 'feed/post-removed');
    await pressButton(page, 'Back');
    await captureScreen(page, 'feed/placeholder');
});

test.describe('in Japanese', () => {
    test.use({ locale: 'ja-JP' });

    test('feed and composer', async ({ page }) => {
        await openApp(page, await signInAs(TEST_LOGINS.collector.email));
        await openTab(page, 'フィード');
        await getPostCard(page, 'Last box on the shelf').waitFor();
        await captureScreen(page, 'feed/following-ja');
        await pressButton(page, '投稿');
        await captureScreen(page, 'compose/empty-ja');
    });
});
