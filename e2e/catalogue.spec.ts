import type { Page } from '@playwright/test';
import {
    createAccount,
    expect,
    getToggle,
    listAll,
    openApp,
    openBrand,
    openItem,
    openSeries,
    setOffline,
    test,
} from './support';

async function openSeriesAsCollector(page: Page, seriesName: string) {
    await openApp(page, await createAccount());
    await openSeries(page, 'Pomlet', seriesName);
}

async function markAllOwned(page: Page) {
    await page.getByRole('button', { name: 'More options' }).click();
    await page.getByRole('button', { name: 'Mark all regular figures owned' }).click();
}

test('acceptance 2: three owned items show 3 / 12 in the header and the series row', async ({
    page,
}) => {
    await openSeriesAsCollector(page, 'Fruit Market');
    for (const name of ['Honey Peach', 'Crisp Apple', 'Lemon Squeeze']) {
        await getToggle(page, 'Owned', name).click();
    }

    await expect(page.getByTestId('series-progress')).toHaveText('3 / 12');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: 'Fruit Market' })).toContainText('3 / 12');
});

test('marking a full case completes the series without its secret', async ({ page }) => {
    await openSeriesAsCollector(page, 'Snow Day');
    await markAllOwned(page);

    await expect(page.getByText('Series complete!')).toBeVisible();
    await expect(page.getByTestId('series-progress')).toHaveText('6 / 6');
});

test('Undo reverts the figures marked through multi-select', async ({ page }) => {
    await openSeriesAsCollector(page, 'Snow Day');
    await page.getByRole('button', { name: 'Select pieces' }).click();
    await page.getByRole('checkbox', { name: 'Snow Buddy' }).click();
    await page.getByRole('checkbox', { name: 'Penguin Parka' }).click();
    await page.getByRole('button', { name: 'Mark owned' }).click();
    await expect(page.getByTestId('series-progress')).toHaveText('2 / 6');

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(page.getByTestId('series-progress')).toHaveText('0 / 6');
});

test('the Missing filter hides owned figures and the secret', async ({ page }) => {
    await openSeriesAsCollector(page, 'Snow Day');
    await getToggle(page, 'Owned', 'Snow Buddy').click();
    await page.getByRole('tab', { name: 'Missing' }).click();

    await expect(page.getByRole('checkbox', { name: 'Owned:' })).toHaveCount(5);
});

test('sorting by name moves Fruit Market above Little Bakery', async ({ page }) => {
    await openApp(page);
    await openBrand(page, 'Pomlet');
    await page.getByRole('button', { name: 'Sort series' }).click();
    await page.getByRole('radio', { name: 'Name' }).click();

    const getTop = async (name: string) =>
        (await page.getByRole('button', { name }).boundingBox()).y;
    await expect
        .poll(async () => (await getTop('Little Bakery')) - (await getTop('Fruit Market')))
        .toBeGreaterThan(0);
});

test('search finds a figure of a series never opened, without a connection', async ({ page }) => {
    const download = page.waitForResponse('**/catalogue/changes*');
    await openApp(page);
    await (await download).finished();
    await setOffline(page, true);

    await page.getByRole('searchbox').fill('GOLDEN gâteau');

    await expect(page.getByRole('button', { name: 'Golden Gateau' })).toContainText(
        'Little Bakery'
    );
});

test('the quantity and a note typed just before leaving reach the server', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await openItem(page, 'Butter Toast');
    await page.getByRole('button', { name: 'Increase quantity' }).click();
    await page.getByRole('button', { name: 'Increase quantity' }).click();
    await page.getByRole('textbox', { name: 'Private note' }).fill('Still in its bag');
    await page.getByRole('button', { name: 'Back' }).click();

    await expect
        .poll(() => listAll(account.api, '/me/ownership'))
        .toMatchObject([{ status: 'owned', quantity: 2, note: 'Still in its bag' }]);
});
