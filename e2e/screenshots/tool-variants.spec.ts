import {
    captureVariant,
    chooseFiles,
    createAccount,
    denyPermission,
    emulatePhone,
    emulateTextScale,
    getButton,
    getSamplePhotoPath,
    loadMessages,
    markItems,
    openApp,
    openTab,
    PHONES,
    pressButton,
    test,
} from '../support';
import { INDEXING_TIMEOUT_MS, waitUntilIndexed } from '../support/identify-pages';
import { listSampleItems } from '../support/poster-pages';

const VARIANTS = [
    { suffix: 'large-text', locale: 'en-GB', language: 'en', fontScale: 2, phone: PHONES.small },
    { suffix: 'zh-large', locale: 'zh-CN', language: 'zh-Hans', fontScale: 1, phone: PHONES.large },
];

const CHECKLIST = `Set,Name,Have
little bakery,morning croissant,2
deep sea,perl diver,x
deep sea,shark snack,on order`;

for (const { suffix, locale, language, fontScale, phone } of VARIANTS) {
    const { collection, common, identify, poster, settings, spreadsheet } = loadMessages(language);

    const capturePage = (page, name) => captureVariant(page, `${name}-${suffix}`);

    async function openVariant(page, account, tabName) {
        await emulateTextScale(page, fontScale);
        await openApp(page, account);
        await emulatePhone(page, phone);
        await openTab(page, tabName);
    }

    test.describe(suffix, () => {
        test.use({ locale });

        test('poster', async ({ page }) => {
            const account = await createAccount({ name: 'jelly' });
            const items = await listSampleItems(62);
            await markItems(account, items.slice(0, 20), 'wanted');
            await markItems(account, items.slice(20), 'owned', { quantity: 2 });
            await openVariant(page, account, common.tabs.collection);
            await pressButton(page, common.more);
            await pressButton(page, collection.menu.tradePoster);
            await capturePage(page, 'poster/limit');
            await pressButton(page, poster.limit.removePieces);
            await capturePage(page, 'poster/pieces-over-limit');
            await pressButton(page, poster.limit.keepFirst.replace('{{max}}', '60'));
            await pressButton(page, common.done);
            await page.getByRole('switch').scrollIntoViewIfNeeded();
            await capturePage(page, 'poster/builder');

            await pressButton(page, poster.builder.generate);
            await getButton(page, poster.result.share).waitFor({ timeout: 45_000 });
            await denyPermission(page, 'gallery');
            await pressButton(page, poster.result.saveToGallery);
            await capturePage(page, 'poster/gallery-denied');
            for (const name of [common.done, common.more, poster.saved.title]) {
                await pressButton(page, name);
            }
            await capturePage(page, 'poster/my-posters');
        });

        test('identify', async ({ page }) => {
            test.setTimeout(2 * INDEXING_TIMEOUT_MS);
            await waitUntilIndexed();
            await openVariant(page, await createAccount(), common.tabs.identify);
            await capturePage(page, 'identify/start');
            await chooseFiles(
                getButton(page, identify.gallery.open),
                getSamplePhotoPath('desk-moon-jelly')
            );
            await page.getByRole('slider').waitFor();
            await capturePage(page, 'identify/crop');
            await pressButton(page, identify.crop.submit);
            await getButton(page, identify.matches.reject).waitFor();
            await capturePage(page, 'identify/matches');
            await pressButton(page, identify.matches.reject);
            await capturePage(page, 'identify/crop-rejected');
        });

        test('spreadsheet', async ({ page }) => {
            await openVariant(page, await createAccount(), common.tabs.profile);
            await pressButton(page, settings.title);
            await pressButton(page, spreadsheet.pick.title);
            await capturePage(page, 'spreadsheet/pick');
            await chooseFiles(getButton(page, spreadsheet.pick.submit), {
                name: 'my figures.csv',
                mimeType: 'text/csv',
                buffer: Buffer.from(CHECKLIST),
            });
            await getButton(page, spreadsheet.mapping.submit).waitFor();
            await capturePage(page, 'spreadsheet/columns');
            await pressButton(page, spreadsheet.mapping.submit);
            await capturePage(page, 'spreadsheet/preview-new');
            await page.getByRole('tab', { name: spreadsheet.tabs.ambiguous }).click();
            await capturePage(page, 'spreadsheet/preview-choose');
            await page.getByRole('tab', { name: spreadsheet.tabs.skipped }).click();
            await capturePage(page, 'spreadsheet/preview-unmatched');
        });
    });
}
