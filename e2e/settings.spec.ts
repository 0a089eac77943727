import {
    createAccount,
    createApiClient,
    emulatePhone,
    emulateTextScale,
    expect,
    openApp,
    openSettings,
    PHONES,
    readClipboard,
    restartApp,
    selectOption,
    test,
} from './support';

test('a new language applies at once and survives a restart', async ({ page }) => {
    await openApp(page);
    await openSettings(page);

    await selectOption(page, 'Language', '日本語');

    await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();
    await restartApp(page);
    await expect(page.getByRole('tab', { name: 'カタログ' })).toBeVisible();
});

test.describe('on a phone set to Chinese', () => {
    test.use({ locale: 'zh-CN' });

    test('the app starts in Chinese', async ({ page }) => {
        await openApp(page);

        await expect(page.getByRole('tab', { name: '图鉴' })).toBeVisible();
    });
});

test('a Japanese heading is bold', async ({ page }) => {
    await openApp(page);
    await openSettings(page);

    await selectOption(page, 'Language', '日本語');

    await expect(page.getByRole('heading', { name: '設定' })).toHaveCSS('font-weight', '600');
});

test('a long title is shown whole on a small phone at 200% text size', async ({ page }) => {
    await emulateTextScale(page, 2);
    await openApp(page);
    await emulatePhone(page, PHONES.small);
    await openSettings(page);

    await page.getByRole('button', { name: 'Community guidelines' }).click();

    const isTruncated = await page
        .getByRole('heading', { name: 'Community guidelines' })
        .evaluate(
            (title) =>
                title.scrollWidth > title.clientWidth || title.scrollHeight > title.clientHeight + 1
        );
    expect(isTruncated).toBe(false);
});

test('the dark appearance overrides a light phone and survives a restart', async ({ page }) => {
    await openApp(page);
    await openSettings(page);

    await selectOption(page, 'Appearance', 'Dark');
    await restartApp(page);

    await expect(page.getByRole('heading', { name: 'Catalogue' })).toHaveCSS(
        'color',
        'rgb(255, 255, 255)'
    );
});

test("a visitor copies the operator's address from the guidelines", async ({ page }) => {
    await openApp(page);
    await openSettings(page);

    await page.getByRole('button', { name: 'Community guidelines' }).click();
    await page.getByRole('button', { name: 'Contact us' }).click();

    await expect.poll(() => readClipboard(page)).toBe('moderators@example.com');
});

test('the trade list switch changes the public profile', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await openSettings(page);

    await page.getByRole('switch', { name: 'Show my trade list' }).click();

    await expect
        .poll(async () => (await createApiClient().get(`/users/${account.user.id}`)).data)
        .toMatchObject({ showsTradeList: true });
});
