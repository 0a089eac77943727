import {
    createAccount,
    expect,
    findSeries,
    getButton,
    getToggle,
    markItems,
    openApp,
    openSeries,
    openTab,
    restartApp,
    routeApi,
    setOffline,
    test,
} from './support';

test('acceptance 1: an empty collection offers to browse the catalogue', async ({ page }) => {
    await openApp(page, await createAccount());
    await openTab(page, 'Collection');

    await expect(page.getByText('Your shelf is waiting')).toBeVisible();
    await getButton(page, 'Browse catalogue').click();
    await expect(page.getByRole('heading', { name: 'Catalogue' })).toBeVisible();
});

test('acceptance 3: an offline mark applies at once and reaches a second device', async ({
    page,
    secondPage,
}) => {
    const account = await createAccount();
    await openApp(page, account);
    await openSeries(page, 'Glubbo', 'Deep Sea');
    const toggle = getToggle(page, 'Wanted', 'Moon Jelly');
    await toggle.waitFor();
    await setOffline(page, true);

    await toggle.click();
    await expect(toggle).toBeChecked();
    await openTab(page, 'Collection');
    await expect(getButton(page, '1 to sync')).toBeVisible();

    const write = page.waitForResponse((response) => response.request().method() === 'PUT');
    await setOffline(page, false);
    await write;
    await expect(getButton(page, '1 to sync')).toBeHidden();
    await openApp(secondPage, account);
    await openTab(secondPage, 'Collection');
    await openTab(secondPage, 'Wanted 1');
    await expect(getButton(secondPage, 'Moon Jelly')).toBeVisible();
});

test('acceptance 4: marking a wanted item owned moves it to Owned with quantity 1', async ({
    page,
}) => {
    const account = await createAccount();
    const { items } = await findSeries('Deep Sea');
    await markItems(account, items.slice(0, 1), 'wanted');
    await openApp(page, account);
    await openSeries(page, 'Glubbo', 'Deep Sea');
    await expect(getToggle(page, 'Wanted', 'Moon Jelly')).toBeChecked();

    await getToggle(page, 'Owned', 'Moon Jelly').click();

    await openTab(page, 'Collection');
    await expect(getButton(page, 'Moon Jelly, 1 copy')).toBeVisible();
    await openTab(page, 'Wanted 0');
    await expect(page.getByText('Nothing on your wishlist')).toBeVisible();
});

test('acceptance 5: Missing lists the unowned regular items and no secret', async ({ page }) => {
    const account = await createAccount();
    const { items } = await findSeries('Pool Party');
    const regularItems = items.filter((item) => !item.isSecret);
    const [secret] = items.filter((item) => item.isSecret);
    await markItems(account, regularItems.slice(0, 1), 'owned');
    await openApp(page, account);

    await openTab(page, 'Collection');
    await openTab(page, 'Missing 5');

    for (const item of regularItems.slice(1))
        await expect(getButton(page, item.name)).toBeVisible();
    await expect(page.getByText(secret.name)).toHaveCount(0);
});

test('Missing explains what finishing a series takes', async ({ page }) => {
    const account = await createAccount();
    await markItems(account, (await findSeries('Deep Sea')).items.slice(0, 10), 'owned');
    await openApp(page, account);
    await openTab(page, 'Collection');
    await openTab(page, 'Missing 2');

    await getButton(page, '17% chance your next box is one of these').click();

    await expect(page.getByText('About 18 boxes')).toBeVisible();
});

test('marking a selection owned can be undone', async ({ page }) => {
    const account = await createAccount();
    await markItems(account, (await findSeries('Deep Sea')).items.slice(0, 4), 'wanted');
    await openApp(page, account);
    await openTab(page, 'Collection');

    for (const name of ['Select', 'Select all', 'Mark owned']) await getButton(page, name).click();
    await expect(page.getByRole('tab', { name: 'Owned 4' })).toBeVisible();
    await getButton(page, 'Undo').click();

    await expect(page.getByRole('tab', { name: 'Wanted 4' })).toBeVisible();
});

test('a change queued offline survives a restart and then syncs', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await openSeries(page, 'Glubbo', 'Deep Sea');
    await getToggle(page, 'Owned', 'Moon Jelly').waitFor();
    await setOffline(page, true);
    await getToggle(page, 'Owned', 'Moon Jelly').click();

    await restartApp(page);
    await openTab(page, 'Collection');
    await expect(getButton(page, 'Moon Jelly, 1 copy')).toBeVisible();
    await expect(getButton(page, '1 to sync')).toBeVisible();

    await setOffline(page, false);
    await expect.poll(async () => (await account.api.get('/me')).data.ownedCount).toBe(1);
});

test('a new device restores quantities and notes with no further action', async ({ page }) => {
    const account = await createAccount();
    const { items } = await findSeries('Deep Sea');
    await markItems(account, items.slice(0, 1), 'owned', { quantity: 3, note: 'From Osaka' });
    await openApp(page, account);

    await openTab(page, 'Collection');
    await page.getByRole('checkbox', { name: 'Spares 2' }).click();
    await getButton(page, 'Moon Jelly, 3 copies').click();

    await expect(page.getByRole('textbox', { name: 'Private note' })).toHaveValue('From Osaka');
});

test('a rejected change shows as failed, and Retry sends it', async ({ page }) => {
    const account = await createAccount();
    await routeApi(
        page,
        '/ownership/*',
        (route) => route.fulfill({ status: 400, json: { code: 'invalid_request', message: '' } }),
        { times: 1 }
    );
    await openApp(page, account);
    await openSeries(page, 'Glubbo', 'Deep Sea');
    await getToggle(page, 'Owned', 'Moon Jelly').click();
    await openTab(page, 'Collection');

    await getButton(page, '1 failed').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText('Everything is synced')).toBeVisible();
    expect((await account.api.get('/me')).data.ownedCount).toBe(1);
});
