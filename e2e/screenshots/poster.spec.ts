import type { Route } from '@playwright/test';
import {
    captureScreen,
    captureVariant,
    createAccount,
    denyPermission,
    emulatePhone,
    findSeries,
    getButton,
    markItems,
    openApp,
    openSeries,
    PHONES,
    restartApp,
    routeApi,
    setOffline,
    test,
} from '../support';
import {
    choosePosterOptions,
    generatePoster,
    listSampleItems,
    openCollectionMenuItem,
    startWishlistPoster,
} from '../support/poster-pages';

test('builder and generated poster', async ({ page }) => {
    await startWishlistPoster(page, await listSampleItems(4));
    await captureScreen(page, 'poster/builder');

    await page.getByRole('button', { name: /^Size/ }).click();
    await captureScreen(page, 'poster/size');
    await page.getByRole('radio', { name: 'Post' }).click();

    await choosePosterOptions(page, { title: 'All of the figures that I am still looking for' });
    await captureScreen(page, 'poster/title-too-long');

    await choosePosterOptions(page, { title: 'My wishlist' });
    await generatePoster(page);
    await captureScreen(page, 'poster/generated');

    await denyPermission(page, 'gallery');
    await getButton(page, 'Save to gallery').click();
    await captureScreen(page, 'poster/gallery-denied');
});

test('piece limit', async ({ page }) => {
    await startWishlistPoster(page, await listSampleItems(64));
    await captureScreen(page, 'poster/limit');
    await getButton(page, 'Remove pieces').click();
    await captureScreen(page, 'poster/pieces-over-limit');
    await getButton(page, 'Move Lantern Angler').click();
    await captureScreen(page, 'poster/piece-menu');
});

test('no pieces', async ({ page }) => {
    await startWishlistPoster(page, await listSampleItems(1));
    for (const name of ['Edit 1 piece', 'Remove Moon Jelly', 'Done'])
        await getButton(page, name).click();
    await captureScreen(page, 'poster/no-pieces');
});

test('a stalled image', async ({ page }) => {
    const items = await listSampleItems(4);
    await page.route(new URL('*', items[2]?.imageUrls[0]).href, () => {});
    await startWishlistPoster(page, items);
    await getButton(page, 'Generate').click();
    await page.getByText('Loading pictures: 3 of 4').waitFor();
    await captureScreen(page, 'poster/generating');
    await getButton(page, 'Share').waitFor();
    await captureScreen(page, 'poster/generated-with-placeholder');
});

test('a saved poster whose items are not cached', async ({ page }) => {
    await startWishlistPoster(page, await listSampleItems(1));
    await generatePoster(page);
    const stalledRoutes: Route[] = [];
    const catalogueUrls = /\/(catalogue|items|series)\//;
    await page.route(catalogueUrls, (route) => stalledRoutes.push(route));
    await page.evaluate(() => {
        for (const key of Object.keys(localStorage)) {
            if (key.startsWith('boxling:cache/')) localStorage.removeItem(key);
        }
        return caches.delete('documents');
    });
    await restartApp(page);
    await openCollectionMenuItem(page, 'My posters');
    await getButton(page, 'My wishlist').click();
    await captureScreen(page, 'poster/saved-without-file');

    await getButton(page, 'Edit').click();
    await captureScreen(page, 'poster/builder-loading');
    await page.route(catalogueUrls, (route) => route.abort());
    await Promise.all(stalledRoutes.map((route) => route.abort()));
    await getButton(page, 'Retry').waitFor();
    await captureScreen(page, 'poster/builder-error');
});

test('My posters after the session expires', async ({ page }) => {
    await openApp(page, await createAccount());
    await openCollectionMenuItem(page, 'My posters');
    await setOffline(page, true);
    await routeApi(page, '/me', (route) => route.fulfill({ status: 401 }));
    await setOffline(page, false);
    await page.getByText('Show off your shelf').waitFor();
    const toast = page.getByText('Your session has ended');
    await toast.waitFor();
    await toast.waitFor({ state: 'hidden' });
    await captureScreen(page, 'poster/signed-out');
});

test('a trade poster before the collection is downloaded', async ({ page }) => {
    await routeApi(page, '/me/ownership*', (route) => route.abort());
    await openApp(page, await createAccount());
    await setOffline(page, true);
    await openCollectionMenuItem(page, 'Trade poster');
    await page.getByText('has to download once').waitFor();
    await captureScreen(page, 'poster/trade-offline');
});

test('nothing to trade and no posters', async ({ page }) => {
    await openApp(page, await createAccount());
    await openCollectionMenuItem(page, 'Trade poster');
    await captureScreen(page, 'poster/trade-empty');
    await getButton(page, 'Close').click();
    await openCollectionMenuItem(page, 'My posters');
    await captureScreen(page, 'poster/my-posters-empty');
});

test('series, trade and saved posters', async ({ page }) => {
    const account = await createAccount({ name: 'jelly' });
    await markItems(account, (await findSeries('Little Bakery')).items.slice(0, 8), 'owned', {
        quantity: 3,
    });
    await markItems(account, await listSampleItems(4), 'wanted');
    await openApp(page, account);

    await openSeries(page, 'Pomlet', 'Little Bakery');
    await getButton(page, 'Poster of whole series').click();
    await captureScreen(page, 'poster/builder-series');
    await generatePoster(page);
    for (const name of ['Done', 'Back', 'Back']) await getButton(page, name).click();

    await openCollectionMenuItem(page, 'Trade poster');
    await captureScreen(page, 'poster/builder-trade');
    await getButton(page, 'Edit 12 pieces').click();
    await captureScreen(page, 'poster/pieces');
    await getButton(page, 'Done').click();
    await choosePosterOptions(page, { size: 'Story' });
    await generatePoster(page);
    await getButton(page, 'Done').click();

    await openCollectionMenuItem(page, 'My posters');
    await captureScreen(page, 'poster/my-posters');
    await getButton(page, 'Little Bakery').click();
    await captureScreen(page, 'poster/saved');
    for (const name of ['More options', 'Delete']) await getButton(page, name).click();
    await captureScreen(page, 'poster/delete');
});

test.describe('in Japanese', () => {
    test.use({ locale: 'ja-JP' });

    test('builder on a small phone', async ({ page }) => {
        await openApp(page, await createAccount({ name: 'jelly' }));
        await openSeries(page, 'Pomlet', 'Little Bakery');
        await page.getByRole('button', { name: 'ポスター' }).click();
        await emulatePhone(page, PHONES.small);
        await captureVariant(page, 'poster/builder-japanese');
    });
});
