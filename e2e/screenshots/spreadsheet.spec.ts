import {
    captureScreen,
    createAccount,
    expect,
    findSeries,
    markItems,
    openApp,
    openSettings,
    routeApi,
    test,
} from '../support';
import { chooseSpreadsheet, openImport, previewSpreadsheet } from '../support/spreadsheet-pages';

const CHECKLIST = `My shelf

Set,Name,Have,Want,Paid,Notes
little bakery,BUTTER TOAST ,x,,12.90,
little bakery,melon bun,2,,12.90,One to trade
little bakery,Golden Gateau,,x,,
hidden garden,toadstool,x,,14.50,
night sky,crescent moon,,x,,
deep sea,moon jelly,3,,11.00,
deep sea,lantern angler,0,,,Gave it to Mei
deep sea,octo cap,x,,,Box signed
little bakery,cake,x,,12.90,
deep sea,perl diver,x,,11.00,
deep sea,kraken,x,,30.00,
deep sea,shark snack,on order,,11.00,`;

test('import steps', async ({ page }) => {
    const account = await createAccount();
    const { items } = await findSeries('Deep Sea');
    await markItems(account, items.slice(0, 3), 'owned');
    await openApp(page, account);
    await openSettings(page);
    await openImport(page);
    await captureScreen(page, 'spreadsheet/pick');

    await chooseSpreadsheet(page, Buffer.from(CHECKLIST, 'utf16le'));
    await expect(page.getByText('isn’t UTF-8 text')).toBeVisible();
    await captureScreen(page, 'spreadsheet/pick-error');

    await chooseSpreadsheet(page, CHECKLIST);
    await expect(page.getByText('12 rows')).toBeVisible();
    await captureScreen(page, 'spreadsheet/columns');
    await page.getByRole('button', { name: 'Paid: Ignore' }).click();
    await captureScreen(page, 'spreadsheet/column-choice');
    await page.getByRole('button', { name: 'Cancel' }).click();

    await page.getByRole('button', { name: 'Preview' }).click();
    for (const tab of ['new', 'changed', 'unmatched', 'choose']) {
        await page.getByRole('tab', { name: tab }).click();
        await captureScreen(page, `spreadsheet/preview-${tab}`);
    }
    await page.getByRole('button', { name: 'cake' }).click();
    await captureScreen(page, 'spreadsheet/item-choice');
    await page.getByRole('radio', { name: 'Berry Cream Cake' }).click();
    await page.getByRole('button', { name: 'perl diver' }).click();
    await page.getByRole('button', { name: 'Leave this row out' }).click();
    await captureScreen(page, 'spreadsheet/preview-chosen');

    await page.getByRole('button', { name: 'Import 9 figures' }).click();
    await captureScreen(page, 'spreadsheet/done');
});

test('a plain list with merged series cells', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSettings(page);
    await openImport(page);
    await chooseSpreadsheet(page, 'Series,Name\nDeep Sea,Moon Jelly\n,Octo Cap');
    await page.getByRole('switch').click();
    await captureScreen(page, 'spreadsheet/columns-plain-list');
});

test('nothing to import', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSettings(page);
    await previewSpreadsheet(page, 'Name,Owned\nMoon Jelly,no');
    await expect(page.getByText('already matches this file')).toBeVisible();
    await captureScreen(page, 'spreadsheet/preview-empty');
});

test('before the catalogue is downloaded', async ({ page }) => {
    await routeApi(page, '/catalogue/changes*', (route) => route.abort());
    await openApp(page, await createAccount());
    await openSettings(page);
    await previewSpreadsheet(page, CHECKLIST);
    await expect(page.getByText('have to download once')).toBeVisible();
    await captureScreen(page, 'spreadsheet/preview-offline');
});
