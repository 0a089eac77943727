import { TEST_LOGINS } from '../../dev/server/test-logins';
import {
    captureVariant,
    emulateTextScale,
    openApp,
    openBrand,
    openTab,
    pressButton,
    signInAs,
    test,
} from '../support';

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
