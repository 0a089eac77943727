import { TEST_LOGINS } from '../../dev/server/test-logins';
import { captureScreen, loadMessages, openApp, openTab, signInAs, test } from '../support';

const LANGUAGES_BY_LOCALE = { 'en-GB': 'en', 'zh-CN': 'zh-Hans', 'ja-JP': 'ja' };

for (const [locale, language] of Object.entries(LANGUAGES_BY_LOCALE)) {
    const messages = loadMessages(language);
    const { tabs, back } = messages.common;

    test.describe(locale, () => {
        test.use({ locale });

        test('catalogue and poster', async ({ page }) => {
            await openApp(page, await signInAs(TEST_LOGINS.collector.email));
            await page.getByRole('button', { name: 'Deep Sea' }).waitFor();
            await captureScreen(page, `languages/${locale}/catalogue`);
            await page.getByRole('button', { name: 'Deep Sea' }).click();
            await captureScreen(page, `languages/${locale}/series`);
            await page.getByRole('button', { name: 'Moon Jelly' }).click();
            await captureScreen(page, `languages/${locale}/item`);
            await page.getByRole('button', { name: messages.catalogue.makePoster }).click();
            await captureScreen(page, `languages/${locale}/poster`);
        });

        test('tabs and settings', async ({ page }) => {
            await openApp(page, await signInAs(TEST_LOGINS.collector.email));
            for (const tab of ['collection', 'identify', 'feed', 'profile'] as const) {
                await openTab(page, tabs[tab]);
                await captureScreen(page, `languages/${locale}/${tab}`);
            }
            await page.getByRole('button', { name: messages.settings.title }).click();
            await captureScreen(page, `languages/${locale}/settings`);
            await page.getByRole('button', { name: messages.settings.guidelines.title }).click();
            await captureScreen(page, `languages/${locale}/guidelines`);
            await page.getByRole('button', { name: back, exact: true }).click();
            await page.getByRole('button', { name: messages.settings.deleteAccount.title }).click();
            await captureScreen(page, `languages/${locale}/delete-account`);
        });
    });
}
