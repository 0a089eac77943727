import type { Page } from '@playwright/test';
import {
    captureScreen,
    createAccount,
    findSeries,
    getApiUrl,
    markItems,
    openApp,
    openTab,
    pressButton,
    routeApi,
    setOffline,
    test,
} from '../support';

async function openSampleCollection(page: Page) {
    const account = await createAccount();
    const [deepSea, bakery, band] = await Promise.all(
        ['Deep Sea', 'Little Bakery', 'Basement Band'].map(findSeries)
    );
    await markItems(
        account,
        [...deepSea.items.slice(1, 10), ...bakery.items.slice(0, 7), ...band.items.slice(1)],
        'owned'
    );
    await markItems(account, [deepSea.items[0], band.items[0]], 'owned', { quantity: 2 });
    await markItems(account, [...deepSea.items.slice(10), ...bakery.items.slice(7, 9)], 'wanted');
    await openApp(page, account);
    await openTab(page, 'Collection');
    await page.getByText('Copies').waitFor();
}

test('Owned', async ({ page }) => {
    await openSampleCollection(page);
    await captureScreen(page, 'collection/owned');
    await page.getByRole('checkbox', { name: 'Spares' }).click();
    await captureScreen(page, 'collection/spares');
    await pressButton(page, /Sort series/);
    await captureScreen(page, 'collection/sort');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'More options');
    await captureScreen(page, 'collection/menu');
});

test('Wanted', async ({ page }) => {
    await openSampleCollection(page);
    await openTab(page, 'Wanted 5');
    await captureScreen(page, 'collection/wanted');
    await pressButton(page, 'Select');
    await pressButton(page, 'Select all');
    await page.getByRole('checkbox').nth(1).click();
    await captureScreen(page, 'collection/selecting');
});

test('Missing, offline', async ({ page }) => {
    await openSampleCollection(page);
    await openTab(page, 'Missing 7');
    await pressButton(page, /chance your next box/);
    await captureScreen(page, 'collection/odds');
    await pressButton(page, 'Done');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await setOffline(page, true);
    await page.getByRole('checkbox', { checked: false }).first().click();
    await captureScreen(page, 'collection/missing');
    await pressButton(page, '1 to sync');
    await captureScreen(page, 'collection/sync-pending');
});

test('a failed change', async ({ page }) => {
    await routeApi(page, '/ownership/*', (route) =>
        route.fulfill({ status: 400, json: { code: 'invalid_request', message: '' } })
    );
    await openSampleCollection(page);
    await openTab(page, 'Missing 7');
    await page.getByRole('checkbox').first().click();
    await page.getByText('1 failed').waitFor();
    await captureScreen(page, 'collection/failed');
    await pressButton(page, '1 failed');
    await captureScreen(page, 'collection/sync-failed');
});

test('signed out', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Collection');
    await captureScreen(page, 'collection/signed-out');
});

test('loading, error, offline and empty', async ({ page }) => {
    let failRequests = () => {};
    const failure = new Promise<void>((resolve) => {
        failRequests = resolve;
    });
    await routeApi(page, '/me/ownership*', async (route) => {
        await failure;
        await route.fulfill({ status: 500, json: { code: 'internal_error', message: '' } });
    });
    await openApp(page, await createAccount());
    await openTab(page, 'Collection');
    await captureScreen(page, 'collection/loading');
    failRequests();
    await page.getByText('That didn’t load').waitFor();
    await captureScreen(page, 'collection/error');
    await setOffline(page, true);
    await captureScreen(page, 'collection/offline');
    await page.unroute(getApiUrl('/me/ownership*'));
    await setOffline(page, false);
    await page.getByText('Your shelf is waiting').waitFor();
    await captureScreen(page, 'collection/empty');
});

test('empty segments', async ({ page }) => {
    const account = await createAccount();
    await markItems(account, (await findSeries('Snow Day')).items, 'owned');
    await openApp(page, account);
    await openTab(page, 'Collection');
    await page.getByRole('checkbox', { name: 'Spares' }).click();
    await captureScreen(page, 'collection/spares-empty');
    await openTab(page, 'Wanted 0');
    await captureScreen(page, 'collection/wanted-empty');
    await openTab(page, 'Missing 0');
    await captureScreen(page, 'collection/missing-empty');
});
