import type { Page, WebSocketRoute } from '@playwright/test';
import {
    createAccount,
    expect,
    findSeries,
    getApiUrl,
    getComment,
    getPostCard,
    openApp,
    openPost,
    openTab,
    pressButton,
    publishPost,
    setOffline,
    test,
} from './support';

/** Creates a post and a reader who follows its author. */
async function createFollowedPost(itemIds: string[] = []) {
    const [reader, author] = await Promise.all([createAccount(), createAccount()]);
    await reader.api.put(`/follows/${author.user.id}`);
    return { reader, author, post: await publishPost(author, { itemIds }) };
}

async function sendComment(page: Page, text: string) {
    await page.getByRole('textbox', { name: 'Add a comment' }).fill(text);
    await page.getByRole('button', { name: 'Send comment' }).click();
}

test('acceptance 11: a comment appears, and the count on the author’s card rises by 1', async ({
    page,
    secondPage,
}) => {
    const { reader, author, post } = await createFollowedPost();
    await openApp(secondPage, author);
    await openTab(secondPage, 'Feed');
    await expect(getPostCard(secondPage, post.text)).toContainText('Add a comment');
    await openApp(page, reader);
    await openPost(page, post.text);

    await sendComment(page, 'Nice find');

    await expect(getPostCard(secondPage, post.text)).toContainText('1 comment');
    await expect(getComment(page, 'Nice find')).toHaveCount(1);
    // The socket can deliver the comment before the response clears the input and its guard.
    await expect(page.getByRole('textbox')).toHaveValue('');
    await pressButton(page, 'Back');
    await expect(getPostCard(page, post.text)).toContainText('1 comment');
});

test('an open post catches up after its socket drops, and then receives comments live', async ({
    page,
}) => {
    const { reader, author, post } = await createFollowedPost();
    const commentsUrl = `/posts/${post.id}/comments`;
    const sockets: WebSocketRoute[] = [];
    let isSocketAllowed = true;
    await page.routeWebSocket(/socket\.io/, (socket) => {
        sockets.push(socket);
        return isSocketAllowed ? socket.connectToServer() : socket.close();
    });
    await openApp(page, reader);
    await openPost(page, post.text);
    await author.api.post(commentsUrl, { text: 'Before the drop' });
    await expect(getComment(page, 'Before the drop')).toBeVisible();

    isSocketAllowed = false;
    for (const socket of sockets) await socket.close();
    await author.api.post(commentsUrl, { text: 'During the drop' });
    isSocketAllowed = true;

    await expect(getComment(page, 'During the drop')).toBeVisible();
    await author.api.post(commentsUrl, { text: 'After the drop' });
    await expect(getComment(page, 'After the drop')).toBeVisible();
});

test('a comment sent offline shows Offline and stays in the input', async ({ page }) => {
    const { reader, post } = await createFollowedPost();
    await openApp(page, reader);
    await openPost(page, post.text);
    await setOffline(page, true);

    await sendComment(page, 'Nice find');

    await expect(page.getByRole('status')).toContainText('Offline');
    await expect(page.getByRole('textbox')).toHaveValue('Nice find');
});

test('a post that its author deletes becomes a placeholder for a reader', async ({
    page,
    secondPage,
}) => {
    const { reader, author, post } = await createFollowedPost();
    await openApp(secondPage, reader);
    await openPost(secondPage, post.text);
    await openApp(page, author);
    await openPost(page, post.text);

    for (const name of ['Post options', 'Delete post', 'Delete']) await pressButton(page, name);

    await expect(page.getByRole('heading', { name: 'Nothing here yet' })).toBeVisible();
    await expect(secondPage.getByRole('heading', { name: 'This post was removed' })).toBeVisible();
});

test('a report of a post stores its reason', async ({ page }) => {
    const { reader, post } = await createFollowedPost();
    await openApp(page, reader);
    await openTab(page, 'Feed');

    for (const name of ['Post options', 'Report post']) await pressButton(page, name);
    await page.getByRole('radio', { name: 'Spam or advertising' }).click();
    const [response] = await Promise.all([
        page.waitForResponse(
            (response) => response.url() === getApiUrl('/reports') && response.status() === 201
        ),
        pressButton(page, 'Send report'),
    ]);

    expect(await response.json()).toMatchObject({ targetId: post.id, reason: 'spam' });
    await expect(page.getByRole('status')).toContainText('Report sent');
});

test('blocking the author of a comment hides the comment', async ({ page }) => {
    const { reader, author, post } = await createFollowedPost();
    await reader.api.post(`/posts/${post.id}/comments`, { text: 'Cheap figures here' });
    await openApp(page, author);
    await openPost(page, post.text);

    for (const name of ['Comment options', `Block @${reader.handle}`, 'Block'])
        await pressButton(page, name);

    await expect(page.getByText('No comments yet')).toBeVisible();
});

test('a tag opens its item, whose page lists the post', async ({ page }) => {
    const { items } = await findSeries('Pool Party');
    const itemIds = items.filter(({ name }) => name === 'Beach Ball').map(({ id }) => id);
    const { reader, post } = await createFollowedPost(itemIds);
    await openApp(page, reader);
    await openTab(page, 'Feed');

    await page.getByRole('link', { name: 'Beach Ball' }).click();

    await expect(page.getByRole('heading', { name: 'In collectors’ posts' })).toBeVisible();
    await expect(page.getByRole('button', { name: post.text })).toBeVisible();
});

test('scrolling the feed loads its next page', async ({ page }) => {
    const { reader, author, post: oldestPost } = await createFollowedPost();
    for (let index = 0; index < 25; index += 1) {
        await author.api.post('/posts', { text: `Post ${index}`, photoUrls: oldestPost.photoUrls });
    }
    await openApp(page, reader);
    await openTab(page, 'Feed');
    await getPostCard(page, 'Post 24').hover();

    await expect(async () => {
        await page.mouse.wheel(0, 6000);
        await expect(getPostCard(page, oldestPost.text)).toBeVisible({ timeout: 250 });
    }).toPass({ intervals: [50] });
});
