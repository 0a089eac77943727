import type { Post } from '@boxling/contract';
import type { Page } from '@playwright/test';
import {
    type Account,
    addPhotos,
    createAccount,
    expect,
    getApiUrl,
    getPostCard,
    listAll,
    openApp,
    openComposer,
    openItem,
    openTab,
    pressButton,
    publishPost,
    restartApp,
    routeApi,
    test,
} from './support';
import { generatePoster, listSampleItems, startWishlistPoster } from './support/poster-pages';

const CAPTION = 'Three boxes today';

function listPosts({ api, user }: Account) {
    return listAll<Post>(api, `/users/${user.id}/posts`);
}

async function writeAndPublish(page: Page) {
    await addPhotos(page, ['deep-sea-trio', 'desk-moon-jelly']);
    await page.getByRole('textbox', { name: 'Caption' }).fill(CAPTION);
    await pressButton(page, 'Publish');
}

test('a post started from an item is published with its photos and tags', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await openItem(page, 'Rubber Duck');
    await page.getByRole('button', { name: 'Post about this' }).click();
    await page.getByRole('button', { name: 'Tag figures' }).click();
    await page.getByRole('searchbox').fill('flamingo');
    await page.getByRole('checkbox', { name: 'Flamingo Float' }).click();
    await page.getByRole('button', { name: 'Done' }).click();

    await writeAndPublish(page);

    await expect(getPostCard(page, CAPTION)).toBeVisible();
    expect(await listPosts(account)).toMatchObject([
        {
            text: CAPTION,
            photoUrls: [expect.any(String), expect.any(String)],
            tags: [{ name: 'Rubber Duck' }, { name: 'Flamingo Float' }],
        },
    ]);
});

test('a poster is published with its pieces as tags', async ({ page }) => {
    const items = await listSampleItems(2);
    const account = await startWishlistPoster(page, items);
    await generatePoster(page);

    await pressButton(page, 'Post to feed');
    await page.getByRole('radio', { name: 'Photo 1 of 1' }).waitFor();
    await pressButton(page, 'Publish');

    await expect(getPostCard(page, account.handle)).toBeVisible();
    const [post] = await listPosts(account);
    expect(new Set(post?.itemIds)).toEqual(new Set(items.map(({ id }) => id)));
});

test('a draft survives a failed upload and a killed app', async ({ page }) => {
    const account = await createAccount();
    await publishPost(account);
    const mediaUrl = getApiUrl('/media');
    await openApp(page, account);
    await page.route(mediaUrl, (route) => route.fulfill({ status: 503 }));
    await openComposer(page);
    await writeAndPublish(page);
    await expect(page.getByRole('button', { name: 'Not published' })).toBeVisible();

    await page.unroute(mediaUrl);
    await restartApp(page);
    await openTab(page, 'Feed');
    await page.getByRole('button', { name: 'Unfinished post' }).click();
    await pressButton(page, 'Publish');

    await expect(getPostCard(page, CAPTION).getByText('1 / 2')).toBeInViewport();
});

test('a retry after a lost response publishes one post', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await routeApi(
        page,
        '/posts',
        async (route) => {
            await route.fetch();
            await route.abort();
        },
        { times: 1 }
    );
    await openComposer(page);
    await writeAndPublish(page);

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByRole('status')).toContainText('Your post is published');
    await expect(getPostCard(page, CAPTION)).toHaveCount(1);
    expect(await listPosts(account)).toHaveLength(1);
});
