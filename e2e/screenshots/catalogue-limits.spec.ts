import type { Page } from '@playwright/test';
import {
    captureScreen,
    captureVariant,
    createAccount,
    emulatePhone,
    emulateTextScale,
    findSeries,
    getSamplePhotoPath,
    openApp,
    openBrand,
    openTab,
    PHONES,
    pressButton,
    routeApi,
    stubList,
    test,
    uploadImage,
} from '../support';

const LONG_SERIES_NAME =
    'The Monsters × Grand Museum of Natural Curiosities: Tenth Anniversary Collector Series 2';
const LONG_ITEM_NAME = 'Keeper of the Midnight Cabinet (Glow in the Dark) (Convention Exclusive)';
const ITEM_COUNT = 500;

/** Like `stubList`, for a list that ends with a sync cursor. */
function stubSyncList(page: Page, path: string, data: unknown[]) {
    const json = { data, nextCursor: null, syncCursor: '1', serverTime: new Date().toISOString() };
    return routeApi(page, `${path}*`, (route) => route.fulfill({ json }));
}

/** Opens the app on one series with opaque, cut-out and missing images, of which 400 are owned. */
async function openLongSeries(page: Page) {
    const account = await createAccount();
    const sample = await findSeries('Night Sky');
    const photoUrl = await uploadImage(account.api, getSamplePhotoPath('books-postie'));
    const imageFields = [
        { imageUrls: [photoUrl], hasTransparentImage: false },
        {},
        { imageUrls: [] },
    ];
    const series = {
        ...sample.series,
        name: LONG_SERIES_NAME,
        itemCount: ITEM_COUNT,
        secretCount: 0,
    };
    const items = Array.from({ length: ITEM_COUNT }, (_, position) => ({
        ...sample.items[position % sample.series.itemCount],
        ...imageFields[position % imageFields.length],
        ...(position === 0 && { name: LONG_ITEM_NAME }),
        id: `it_${position + 1}`,
        position,
    }));
    const updatedAt = new Date().toISOString();
    const records = items
        .filter(({ position }) => position % 5 !== 3)
        .map(({ id }) => ({ itemId: id, status: 'owned', quantity: 12, note: '', updatedAt }));
    await stubSyncList(page, '/catalogue/changes', [
        { type: 'brand', brand: sample.brand },
        { type: 'series', series },
        ...items.map((item) => ({ type: 'item', item })),
    ]);
    await stubList(page, `/brands/${series.brandId}/series`, [series]);
    await stubList(page, `/series/${series.id}/items`, items);
    await stubSyncList(page, '/me/ownership', records);
    await openApp(page, account);
    await page.getByText('Almost there').waitFor();
    return items;
}

test('a long name and 500 items in the catalogue', async ({ page }) => {
    const items = await openLongSeries(page);
    await openBrand(page, 'Vesperine');
    await captureScreen(page, 'catalogue/brand-long');
    await page.getByRole('button', { name: LONG_SERIES_NAME }).first().click();
    await captureScreen(page, 'catalogue/series-long');
    await pressButton(page, LONG_ITEM_NAME);
    await captureScreen(page, 'catalogue/item-opaque');
    await pressButton(page, 'Back');
    await pressButton(page, items[2].name);
    await emulatePhone(page, PHONES.large);
    await captureVariant(page, 'catalogue/item-no-image-large');
});

test('a long name and 500 items in the collection', async ({ page }) => {
    await openLongSeries(page);
    await openTab(page, 'Collection');
    await captureScreen(page, 'collection/large-owned');
    await openTab(page, 'Missing 100');
    await captureScreen(page, 'collection/large-missing');
});

test('a long name at 200% text size on a small phone', async ({ page }) => {
    await emulateTextScale(page, 2);
    await openLongSeries(page);
    await emulatePhone(page, PHONES.small);
    await page.getByRole('searchbox').fill('monsters');
    await captureVariant(page, 'catalogue/search-long-large-text');
    await page.getByRole('button', { name: LONG_SERIES_NAME }).first().click();
    await captureVariant(page, 'catalogue/series-long-large-text');
    await pressButton(page, LONG_ITEM_NAME);
    await page.getByRole('checkbox', { name: 'Wanted', exact: true }).scrollIntoViewIfNeeded();
    await captureVariant(page, 'catalogue/item-long-large-text');
});

test('a series without images', async ({ page }) => {
    const sample = await findSeries('Night Sky');
    const series = { ...sample.series, coverUrl: null, tintColor: null };
    const items = sample.items.map((item) => ({ ...item, imageUrls: [] }));
    await stubSyncList(page, '/catalogue/changes', []);
    await stubList(page, `/brands/${series.brandId}/series`, [series]);
    await stubList(page, `/series/${series.id}/items`, items);
    await openApp(page);
    await openBrand(page, 'Vesperine');
    await captureScreen(page, 'catalogue/brand-no-image');
    await pressButton(page, /Night Sky/);
    await captureScreen(page, 'catalogue/series-no-image');
});

test('a series that is loading', async ({ page }) => {
    await routeApi(page, '/series/*/items*', () => {});
    await routeApi(page, '/catalogue/changes*', () => {});
    await openApp(page);
    await openBrand(page, 'Vesperine');
    await pressButton(page, /Night Sky/);
    await captureScreen(page, 'catalogue/series-loading');
});

test('an empty catalogue', async ({ page }) => {
    await stubList(page, '/brands', []);
    await stubSyncList(page, '/catalogue/changes', []);
    await openApp(page);
    await page.getByText('The catalogue is empty').waitFor();
    await captureScreen(page, 'catalogue/brands-empty');
});

test('a crash', async ({ page }) => {
    const { brand } = await findSeries('Night Sky');
    // Rendering a brand without a name throws.
    await stubList(page, '/brands', [{ ...brand, name: null, logoUrl: null }]);
    await stubSyncList(page, '/catalogue/changes', []);
    await openApp(page);
    await page.getByText('Your collection is safe').waitFor();
    await captureScreen(page, 'catalogue/crash');
});
