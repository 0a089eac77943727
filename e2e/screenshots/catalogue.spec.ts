import { TEST_LOGINS } from '../../dev/server/test-logins';
import {
    captureScreen,
    captureVariant,
    createAccount,
    getToggle,
    openApp,
    openBrand,
    openItem,
    openSeries,
    openTab,
    pressButton,
    routeApi,
    setOffline,
    signInAs,
    test,
} from '../support';

test('browsing', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await page.getByText('Almost there').waitFor();
    await captureScreen(page, 'catalogue/brands');

    await openBrand(page, 'Pomlet');
    await captureScreen(page, 'catalogue/brand');
    await pressButton(page, /Sort series/);
    await captureScreen(page, 'catalogue/brand-sort');
    await pressButton(page, 'Cancel');

    await pressButton(page, /Little Bakery/);
    await captureScreen(page, 'catalogue/series');
    await pressButton(page, /Butter Toast/);
    await captureScreen(page, 'catalogue/item');
    await pressButton(page, /picture 1 of 2/);
    await captureScreen(page, 'catalogue/item-zoom');
    await pressButton(page, 'Close');
    await pressButton(page, 'Back');

    await pressButton(page, 'Select pieces');
    await page.getByRole('checkbox', { name: 'Caramel Pudding' }).click();
    await page.mouse.wheel(0, 2000);
    await page.getByRole('checkbox', { name: 'Golden Gateau' }).click();
    await captureScreen(page, 'catalogue/series-selecting');
});

test('search', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await page.getByRole('searchbox').fill('po');
    await captureScreen(page, 'catalogue/search');
    await page.getByRole('searchbox').fill('labubu');
    await captureScreen(page, 'catalogue/search-empty');
});

test('the Search screen', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await page.getByText('Almost there').waitFor();
    await openTab(page, 'Identify');
    await setOffline(page, true);
    await pressButton(page, 'Search by name');
    await captureScreen(page, 'catalogue/search-screen');
});

test('completing a series', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSeries(page, 'Pomlet', 'Snow Day');
    await captureScreen(page, 'catalogue/series-unstarted');
    await page.getByRole('tab', { name: 'Owned' }).click();
    await captureScreen(page, 'catalogue/series-filter-empty');
    await pressButton(page, 'More options');
    await captureScreen(page, 'catalogue/series-menu');
    await pressButton(page, /Mark all regular figures owned/);
    await captureVariant(page, 'catalogue/series-celebration-light');
    await page.getByText('Series complete!').waitFor({ state: 'hidden' });
    await captureScreen(page, 'catalogue/series-complete');
});

test('a failed change', async ({ page }) => {
    await routeApi(page, '/ownership/*', (route) =>
        route.fulfill({ status: 400, json: { code: 'invalid_request', message: 'Rejected' } })
    );
    await openApp(page, await createAccount());
    await openSeries(page, 'Vesperine', 'Night Sky');
    await getToggle(page, 'Owned', 'Wishing Star').click();
    await page.getByRole('button', { name: 'Not synced' }).waitFor();
    await captureScreen(page, 'catalogue/series-sync-failed');
});

test('an offline change', async ({ page }) => {
    await openApp(page, await createAccount());
    await openItem(page, 'Crescent Moon');
    await captureVariant(page, 'catalogue/item-untracked-light');
    await setOffline(page, true);
    await page.getByRole('checkbox', { name: 'Wanted' }).click();
    await page.getByText('Saved on this phone').scrollIntoViewIfNeeded();
    await captureScreen(page, 'catalogue/item-offline');
});

test('loading', async ({ page }) => {
    await routeApi(page, '/**', () => {});
    await openApp(page);
    await captureScreen(page, 'catalogue/brands-loading');
});

test('offline with nothing cached', async ({ page }) => {
    await routeApi(page, '/**', (route) => route.abort());
    await openApp(page);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, 'catalogue/brands-offline');
});

test('visitor', async ({ page }) => {
    await openApp(page);
    await captureScreen(page, 'catalogue/brands-visitor');
    await openItem(page, 'Golden Gateau');
    await captureScreen(page, 'catalogue/item-visitor');
});
