import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/server/test-logins';
import {
    captureScreen,
    createAccount,
    getApiUrl,
    getToggle,
    openApp,
    openSeries,
    openSettings,
    setOffline,
    signInAs,
    test,
} from '../support';

async function captureSheet(page: Page, buttonName: string, name: string) {
    await page.getByRole('button', { name: buttonName }).click();
    await page.getByRole('dialog').waitFor();
    await captureScreen(page, name);
    await page.getByRole('dialog').getByRole('button').last().click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('settings of a collector', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await openSettings(page);
    await captureScreen(page, 'settings/collector');
    await captureSheet(page, 'Language', 'settings/language');
    await captureSheet(page, 'Appearance', 'settings/appearance');
    await page.getByText(/^Boxling \d/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings/collector-end');
    await captureSheet(page, 'Sign out', 'settings/sign-out');
});

test('settings of a moderator', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.moderator.email));
    await openSettings(page);
    await captureScreen(page, 'settings/moderator');
});

test('settings of a visitor, and the guidelines', async ({ page }) => {
    await openApp(page);
    await openSettings(page);
    await captureScreen(page, 'settings/visitor');

    await setOffline(page, true);
    await page.getByRole('button', { name: 'Community guidelines' }).click();
    await captureScreen(page, 'settings/guidelines');
    await page.getByRole('button', { name: 'Retry' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings/guidelines-offline');

    const communityUrl = getApiUrl('/community');
    await page.route(communityUrl, () => {});
    await setOffline(page, false);
    await page.getByRole('progressbar').scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings/guidelines-loading');
});

test('the contact address', async ({ page }) => {
    await openApp(page);
    await openSettings(page);
    await page.getByRole('button', { name: 'Community guidelines' }).click();
    await page.getByRole('button', { name: 'Contact us' }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'settings/guidelines-contact');
});

test('the crash screen', async ({ page }) => {
    // A contact address that is not text makes the guidelines throw while rendering.
    await page.route(getApiUrl('/community'), (route) =>
        route.fulfill({ json: { contactEmail: {} } })
    );
    await openApp(page);
    await openSettings(page);
    await page.getByRole('button', { name: 'Community guidelines' }).click();
    await page.getByRole('heading', { name: 'Something went wrong' }).waitFor();
    await captureScreen(page, 'settings/crash');
});

test('sign-out with unsynced changes', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSeries(page, 'Glubbo', 'Deep Sea');
    await getToggle(page, 'Owned', 'Moon Jelly').waitFor();
    await setOffline(page, true);
    await getToggle(page, 'Owned', 'Moon Jelly').click();
    await getToggle(page, 'Wanted', 'Octo Cap').click();
    await openSettings(page);
    await captureSheet(page, 'Sign out', 'settings/sign-out-unsynced');
});

test('account deletion', async ({ page }) => {
    await openApp(page, await createAccount());
    await openSettings(page);
    await page.getByRole('button', { name: 'Delete account' }).click();
    await captureScreen(page, 'settings/delete');
    await page.getByRole('switch', { name: 'Erase my posts' }).check();
    await captureSheet(page, 'Delete my account', 'settings/delete-confirm');
    await setOffline(page, true);
    await captureScreen(page, 'settings/delete-offline');
});
