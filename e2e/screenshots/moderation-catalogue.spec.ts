import path from 'node:path';
import {
    answerSheet,
    chooseFiles,
    denyPermission,
    findSeries,
    getButton,
    routeApi,
    SAMPLE_CATALOGUE_DIRECTORY,
    setOffline,
    stubList,
    test,
} from '../support';
import { createModerator, openConsole, openEntry } from '../support/moderation-pages';
import { captureAfterTap, captureConsole } from '../support/moderation-states';

const LONG_NAME =
    'The Monsters Exciting Macaron Vinyl Face Blind Box Tenth Anniversary Celebration Series II';

test('brands', async ({ page }) => {
    await openConsole(page, await createModerator(), 'Catalogue');
    await captureConsole(page, 'catalogue');
    await captureAfterTap(page, 'New brand', 'brand-new');
    await page.getByRole('textbox', { name: 'Name' }).fill('pomlet');
    await captureAfterTap(page, 'Save', 'brand-name-taken');
    await captureAfterTap(page, 'Close', 'discard');
    await answerSheet(page, 'Discard');
    await page.getByRole('searchbox').fill('night');
    await captureConsole(page, 'search');
    await page.getByRole('searchbox').fill('xylophone');
    await captureConsole(page, 'search-empty');
    await openEntry(page, 'Pomlet');
    await captureConsole(page, 'brand');
    await captureAfterTap(page, 'Edit brand', 'brand-edit');
    await captureAfterTap(page, 'Delete brand', 'brand-delete');
});

test('series', async ({ page }) => {
    await openConsole(page, await createModerator(), 'Catalogue');
    await openEntry(page, 'Snow Day');
    await captureConsole(page, 'series');
    await captureAfterTap(page, 'Reorder', 'reorder');
    await captureAfterTap(page, '2. Little Reindeer', 'reorder-menu');
    await answerSheet(page, 'Cancel');
    await getButton(page, 'Close').click();
    await captureAfterTap(page, 'Edit series', 'series-edit');
    await captureAfterTap(page, 'Change cover', 'image-sources');
    await denyPermission(page, 'camera');
    await captureAfterTap(page, 'Take a photo', 'permission-denied');
    await answerSheet(page, 'Cancel');
    await captureAfterTap(page, 'Brand Pomlet', 'brand-picker');
});

test('items', async ({ page }) => {
    await openConsole(page, await createModerator(), 'Catalogue');
    await openEntry(page, 'Little Bakery');
    await captureAfterTap(page, '2. Butter Toast', 'item-edit');
    await captureAfterTap(page, 'Series Little Bakery', 'series-picker');
    await getButton(page, 'Back').click();
    await captureAfterTap(page, 'Merge into another figure', 'merge-picker');
    await page.getByRole('radio', { name: 'Sprinkle Donut' }).click();
    await captureConsole(page, 'merge');
    await answerSheet(page, 'Cancel');
    await getButton(page, 'Close').click();
    await getButton(page, 'Add one').click();
    await setOffline(page, true);
    await captureAfterTap(page, 'Save', 'item-new-invalid-offline');
});

test('items from photos', async ({ page }) => {
    const names = ['Rubber Duck', 'Flamingo Float', 'Golden Hour', 'Beach Ball'];
    const paths = names.map((name) =>
        path.join(
            SAMPLE_CATALOGUE_DIRECTORY,
            `items/glubbo/pool-party/${name.toLowerCase().replace(' ', '-')}-1.webp`
        )
    );
    await routeApi(page, '/media', () => {});
    await openConsole(page, await createModerator(), 'Catalogue');
    await openEntry(page, 'Deep Sea');
    await chooseFiles(getButton(page, 'From photos'), paths);
    for (const [index, name] of names.entries())
        await page.getByRole('textbox', { name: `Name of figure ${index + 1}` }).fill(name);
    await page.getByRole('checkbox', { name: 'Figure 3 is a secret' }).click();
    await page.getByRole('textbox', { name: 'Regular odds' }).fill('1/12');
    await captureConsole(page, 'new-items');
    await captureAfterTap(page, 'Save', 'new-items-uploading');
});

test('empty catalogue lists', async ({ page, secondPage }) => {
    const { brand, series } = await findSeries('Deep Sea');
    const { brand: emptyBrand } = await findSeries('Snow Day');
    const moderator = await createModerator();
    for (const phone of [page, secondPage]) await routeApi(phone, '/catalogue/changes*', () => {});
    await stubList(secondPage, '/brands', []);
    await openConsole(secondPage, moderator, 'Catalogue');
    await captureConsole(secondPage, 'catalogue-empty');

    await stubList(page, '/brands', [brand, { ...emptyBrand, seriesCount: 0 }]);
    await stubList(page, `/brands/${emptyBrand.id}/series`, []);
    await stubList(page, `/brands/${brand.id}/series`, [
        { ...series, itemCount: 0, secretCount: 0 },
    ]);
    const pendingRoute = new Promise((resolve) =>
        routeApi(page, `/series/${series.id}/items`, resolve)
    );
    await openConsole(page, moderator, 'Catalogue');
    await openEntry(page, emptyBrand.name);
    await captureConsole(page, 'brand-empty');
    await getButton(page, 'Back').click();
    await openEntry(page, brand.name);
    await page.getByRole('button', { name: series.name }).click();
    await captureConsole(page, 'series-loading');
    await (await pendingRoute).fulfill({ json: { data: [], nextCursor: null } });
    await captureConsole(page, 'series-empty');
});

test('a series with a long name and 500 items', async ({ page }) => {
    const { brand, series, items } = await findSeries('Deep Sea');
    const manyItems = Array.from({ length: 500 }, (_, position) => ({
        ...items[position % 13],
        id: `it_x${position}`,
        position,
        ...(position % 4 === 1 && { imageUrls: [] }),
    }));
    await routeApi(page, '/catalogue/changes*', () => {});
    await stubList(page, `/brands/${brand.id}/series`, [
        { ...series, name: LONG_NAME, itemCount: 499 },
    ]);
    await stubList(page, `/series/${series.id}/items`, manyItems);
    await openConsole(page, await createModerator(), 'Catalogue');
    await openEntry(page, brand.name);
    await page.getByRole('button', { name: LONG_NAME }).click();
    await captureConsole(page, 'series-long');
    await captureAfterTap(page, 'Reorder', 'reorder-long');
});
