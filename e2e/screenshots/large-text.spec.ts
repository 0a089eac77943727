import { TEST_LOGINS } from '../../dev/server/test-logins';
import {
    captureVariant,
    chooseFiles,
    createAccount,
    emulatePhone,
    emulateTextScale,
    getButton,
    getSamplePhotoPath,
    getToggle,
    openApp,
    openBrand,
    openSeries,
    openSettings,
    openTab,
    PHONES,
    pressButton,
    setOffline,
    signInAs,
    test,
} from '../support';
import { openConsole, openEntry } from '../support/moderation-pages';

test('catalogue and collection at 200% text size', async ({ page }) => {
    await emulateTextScale(page, 2);
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await page.getByText('Almost there').waitFor();
    await captureVariant(page, 'catalogue/brands-large-text');
    await openBrand(page, 'Pomlet');
    await captureVariant(page, 'catalogue/brand-large-text');
    await page.getByRole('button', { name: 'Little Bakery' }).click();
    await captureVariant(page, 'catalogue/series-large-text');
    await page.getByRole('button', { name: 'Butter Toast' }).click();
    await page.getByRole('textbox', { name: 'Private note' }).scrollIntoViewIfNeeded();
    await captureVariant(page, 'catalogue/item-large-text');
    await pressButton(page, 'Back');

    await openTab(page, 'Collection');
    await captureVariant(page, 'collection/owned-large-text');
    await page.getByRole('tab', { name: 'Missing' }).click();
    await captureVariant(page, 'collection/missing-large-text');
    await page.getByRole('button', { name: 'chance' }).first().click();
    await captureVariant(page, 'collection/odds-large-text');
});

test.describe('on a small phone at 200% text size', () => {
    test.beforeEach(async ({ page }) => {
        await emulateTextScale(page, 2);
    });

    function captureSmall(page, name) {
        return captureVariant(page, `${name}-small-large-text`);
    }

    test('tab headers with their badges, and settings', async ({ page }) => {
        await openApp(page, await createAccount());
        await openSeries(page, 'Glubbo', 'Deep Sea');
        await getToggle(page, 'Owned', 'Moon Jelly').waitFor();
        await setOffline(page, true);
        await getToggle(page, 'Owned', 'Moon Jelly').click();
        await emulatePhone(page, PHONES.small);
        await openTab(page, 'Catalogue');
        await captureSmall(page, 'catalogue/brands-offline');
        await openTab(page, 'Collection');
        await captureSmall(page, 'collection/pending');
        await openSettings(page);
        await page.getByRole('switch').scrollIntoViewIfNeeded();
        await captureSmall(page, 'settings/collector');
        await pressButton(page, 'Community guidelines');
        await captureSmall(page, 'settings/guidelines');
        await pressButton(page, 'Back');
        await pressButton(page, 'Delete account');
        await page.getByRole('switch').scrollIntoViewIfNeeded();
        await captureSmall(page, 'settings/delete');
    });

    test('the moderator console', async ({ page }) => {
        await openConsole(page, await signInAs(TEST_LOGINS.moderator.email), 'Reports');
        await emulatePhone(page, PHONES.small);
        await page.getByRole('article').first().waitFor();
        await captureSmall(page, 'moderation/reports');
        await getButton(page, 'Dismiss').first().scrollIntoViewIfNeeded();
        await captureSmall(page, 'moderation/report-actions');
        await openTab(page, 'Catalogue');
        await captureSmall(page, 'moderation/catalogue');
        await openEntry(page, 'Snow Day');
        await captureSmall(page, 'moderation/series');
        await pressButton(page, '1. Snow Buddy');
        await captureSmall(page, 'moderation/item-edit');
        await pressButton(page, 'Merge into another figure');
        await captureSmall(page, 'moderation/merge-picker');
        await pressButton(page, 'Back');
        await pressButton(page, 'Close');
        const photoPaths = ['winter-cocoa', 'books-postie'].map(getSamplePhotoPath);
        await chooseFiles(getButton(page, 'From photos'), photoPaths);
        await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
        await captureSmall(page, 'moderation/new-items');
    });
});
