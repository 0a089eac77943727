import type { Ownership } from '@boxling/contract';
import {
    type Account,
    createAccount,
    expect,
    findSeries,
    listAll,
    markItems,
    openApp,
    openSettings,
    openTab,
    receiveSharedFile,
    restartApp,
    setOffline,
    test,
} from './support';
import { createModerator, createSeries } from './support/moderation-pages';
import { chooseSpreadsheet, openImport, previewSpreadsheet } from './support/spreadsheet-pages';

const MISSPELT_CSV = 'Set;Name\ndeep sea;moon jely';

/** Returns the account's owned and wanted items on the server, by item id. */
async function fetchCollection(account: Account) {
    const records = await listAll<Ownership>(account.api, '/me/ownership');
    return Object.fromEntries(
        records
            .filter(({ status }) => status !== 'none')
            .map(({ itemId, status, quantity, note }) => [itemId, { status, quantity, note }])
    );
}

test('an export made offline imports into another account unchanged', async ({
    page,
    secondPage,
}) => {
    const [source, target] = await Promise.all([createAccount(), createAccount()]);
    const { items } = await findSeries('Little Bakery');
    await markItems(source, items.slice(0, 2), 'owned', {
        quantity: 3,
        note: '=1+1, "礼物"\n第二行',
    });
    await markItems(source, items.slice(-2), 'wanted', { note: '@trade' });
    await openApp(page, source);
    await openSettings(page);
    const exportButton = page.getByRole('button', { name: 'Export my collection' });
    // The first export waits until the collection has been downloaded.
    await receiveSharedFile(exportButton);
    await setOffline(page, true);
    const file = await receiveSharedFile(exportButton);
    expect(file.name).toMatch(/^boxling-collection-[\d-]+\.csv$/);

    await openApp(secondPage, target);
    await openSettings(secondPage);
    await previewSpreadsheet(secondPage, file.bytes);
    await secondPage.getByRole('button', { name: 'Import 4 figures' }).click();

    await expect.poll(() => fetchCollection(target)).toEqual(await fetchCollection(source));
});

test('an export has one row for two figures that were merged', async ({ page }) => {
    const [moderator, collector] = await Promise.all([createModerator(), createAccount()]);
    const { items } = await createSeries(moderator, ['Aple', 'Apple']);
    await markItems(collector, items, 'owned');
    await openApp(page, collector);
    await openTab(page, 'Collection');
    await page.getByRole('tab', { name: 'Owned 2' }).waitFor();
    await moderator.api.post(`/items/${items[0].id}/merge`, { targetItemId: items[1].id });
    await restartApp(page);
    await openTab(page, 'Collection');
    await page.getByRole('tab', { name: 'Owned 1' }).waitFor();
    await openSettings(page);

    const file = await receiveSharedFile(
        page.getByRole('button', { name: 'Export my collection' })
    );

    expect(file.bytes.toString().match(/it_\d+/g)).toEqual([items[1].id]);
});

test('the preview sorts rows by outcome', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSettings(page);
    await previewSpreadsheet(
        page,
        'Set;Name;Have\nlittle bakery;BUTTER TOAST ;x\ndeep sea;moon jely;✓\ndeep sea;Kraken;yes'
    );
    await expect(page.getByText('Butter Toast', { exact: true })).toBeVisible();

    await page.getByRole('tab', { name: 'Unmatched: 1' }).click();
    await expect(page.getByText('Kraken · deep sea')).toBeVisible();

    await page.getByRole('tab', { name: 'To choose: 1' }).click();
    await expect(page.getByText('moon jely · deep sea')).toBeVisible();
});

test('an uncertain row is imported only once its figure is chosen', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSettings(page);
    await previewSpreadsheet(page, MISSPELT_CSV);
    await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();

    await page.getByRole('button', { name: 'moon jely' }).click();
    await page.getByRole('radio', { name: 'Moon Jelly' }).click();

    await expect(page.getByRole('button', { name: 'Import 1 figure' })).toBeVisible();
});

test('a row that is left out no longer waits for a choice', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSettings(page);
    await previewSpreadsheet(page, MISSPELT_CSV);

    await page.getByRole('button', { name: 'moon jely' }).click();
    await page.getByRole('button', { name: 'Leave this row out' }).click();

    await expect(page.getByRole('button', { name: 'moon jely' })).toContainText('Left out');
    await expect(page.getByRole('tab', { name: 'To choose: 0' })).toBeVisible();
});

test('a chosen figure is kept after a return to the columns', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSettings(page);
    await previewSpreadsheet(page, MISSPELT_CSV);
    await page.getByRole('button', { name: 'moon jely' }).click();
    await page.getByRole('radio', { name: 'Moon Jelly' }).click();

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Preview' }).click();

    await expect(page.getByRole('button', { name: 'Import 1 figure' })).toBeVisible();
});

test.describe('an import into a collection', () => {
    let account: Account;
    const ownedJellies = { status: 'owned', quantity: 3, note: '' };
    const importedCaps = { status: 'owned', quantity: 2, note: '' };

    async function fetchValues() {
        return Object.values(await fetchCollection(account));
    }

    test.beforeEach(async ({ page }) => {
        account = await createAccount();
        const { items } = await findSeries('Deep Sea');
        const jellies = items.filter(({ name }) => name === 'Moon Jelly');
        await markItems(account, jellies, 'owned', { quantity: 3 });
        await openApp(page, account);
        await openSettings(page);
        await previewSpreadsheet(
            page,
            'Series,Figure,Qty\nDeep Sea,Moon Jelly,0\nDeep Sea,Octo Cap,2'
        );
        await page.getByRole('tab', { name: 'Changed: 1' }).waitFor();
    });

    test('applies only on confirmation', async ({ page }) => {
        expect(await fetchValues()).toEqual([ownedJellies]);

        await page.getByRole('button', { name: 'Import 2 figures' }).click();

        await expect.poll(fetchValues).toEqual([importedCaps]);
    });

    test('is reverted by Undo', async ({ page }) => {
        await page.getByRole('button', { name: 'Import 2 figures' }).click();
        await expect.poll(fetchValues).toEqual([importedCaps]);

        await page.getByRole('button', { name: 'Undo' }).click();

        await expect.poll(fetchValues).toEqual([ownedJellies]);
    });
});

test('an unrecognised column can be assigned', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSettings(page);
    await openImport(page);
    await chooseSpreadsheet(page, 'Series,Cutie\nDeep Sea,Moon Jelly');

    await page.getByRole('button', { name: 'Cutie: Ignore' }).click();
    await page.getByRole('radio', { name: 'Figure' }).click();
    await page.getByRole('button', { name: 'Preview' }).click();

    await expect(page.getByRole('button', { name: 'Import 1 figure' })).toBeVisible();
});

test('a list without a status column can be imported as wanted', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await openSettings(page);
    await openImport(page);
    await chooseSpreadsheet(page, 'Series,Figure\nDeep Sea,Moon Jelly');

    await page.getByRole('tab', { name: 'Wanted' }).click();
    await page.getByRole('button', { name: 'Preview' }).click();
    await page.getByRole('button', { name: 'Import 1 figure' }).click();

    await expect
        .poll(async () => Object.values(await fetchCollection(account)))
        .toEqual([{ status: 'wanted', quantity: 0, note: '' }]);
});
