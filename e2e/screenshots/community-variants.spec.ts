import { TEST_LOGINS } from '../../dev/server/test-logins';
import {
    captureVariant,
    chooseFiles,
    createUniqueName,
    emulatePhone,
    emulateTextScale,
    getButton,
    getComment,
    getSamplePhotoPath,
    loadMessages,
    openApp,
    openTab,
    PHONES,
    pressButton,
    readSignInCode,
    signInAs,
    test,
} from '../support';

const VARIANTS = [
    { suffix: 'large-text', locale: 'en-GB', language: 'en', fontScale: 2, phone: PHONES.standard },
    { suffix: 'zh-large', locale: 'zh-CN', language: 'zh-Hans', fontScale: 1, phone: PHONES.large },
];

for (const { suffix, locale, language, fontScale, phone } of VARIANTS) {
    const { auth, common, feed, moderation, profile, settings } = loadMessages(language);

    const capturePage = (page, name) => captureVariant(page, `${name}-${suffix}`);

    async function openVariant(page, login, tabName) {
        await emulateTextScale(page, fontScale);
        await openApp(page, login && (await signInAs(login.email)));
        await emulatePhone(page, phone);
        await openTab(page, tabName);
    }

    test.describe(suffix, () => {
        test.use({ locale });

        test('sign-in', async ({ page }) => {
            const email = `${createUniqueName('you')}@example.com`;
            const getField = (name) => page.getByRole('textbox', { name });
            await openVariant(page, undefined, common.tabs.profile);
            await pressButton(page, common.signIn);
            await capturePage(page, 'auth/email');
            await getField(auth.email.label).fill(email);
            await pressButton(page, auth.email.submit);
            await getField(auth.code.label).fill('481');
            await capturePage(page, 'auth/code');
            await getField(auth.code.label).fill(await readSignInCode(email));
            await getField(auth.handle.label).waitFor();
            await capturePage(page, 'auth/handle');
        });

        test('feed, post and composer', async ({ page }) => {
            await openVariant(page, TEST_LOGINS.collector, common.tabs.feed);
            await page.getByRole('article').first().waitFor();
            await capturePage(page, 'feed/following');
            await pressButton(page, feed.comment.count_other.replace('{{count}}', '5'));
            await getComment(page, 'One in 144').waitFor();
            await capturePage(page, 'feed/post-comments');
            await pressButton(page, feed.comment.menu);
            await pressButton(page, feed.comment.report);
            await capturePage(page, 'feed/report');
            await pressButton(page, common.close);
            await pressButton(page, common.back);

            await pressButton(page, feed.newPost);
            await capturePage(page, 'compose/empty');
            const photoPaths = ['garden-pair', 'window-toadstool'].map(getSamplePhotoPath);
            await chooseFiles(getButton(page, feed.compose.gallery), photoPaths);
            await getButton(page, feed.compose.moveLater).waitFor();
            await capturePage(page, 'compose/filled');
        });

        test('profiles', async ({ page }) => {
            await openVariant(page, TEST_LOGINS.collector, common.tabs.profile);
            await getButton(page, /Rearranged the shelf/).waitFor();
            await capturePage(page, 'profile/own');
            await pressButton(page, profile.edit.title);
            await capturePage(page, 'profile/edit');
            await pressButton(page, common.close);
            await pressButton(page, new RegExp(profile.counts.followers_other));
            await getButton(page, /@crumb_club/).waitFor();
            await capturePage(page, 'profile/followers');
            await pressButton(page, /@crumb_club/);
            const matchesLabel = profile.trade.spares.matches_other.replace('{{count}}', '2');
            await getButton(page, matchesLabel).waitFor();
            await capturePage(page, 'profile/other');
            await pressButton(page, matchesLabel);
            await capturePage(page, 'profile/trade-list');
        });

        test('settings and console', async ({ page }) => {
            await openVariant(page, TEST_LOGINS.moderator, common.tabs.profile);
            await pressButton(page, settings.title);
            await capturePage(page, 'settings/moderator');
            await pressButton(page, settings.deleteAccount.title);
            await capturePage(page, 'settings/delete');
            await pressButton(page, common.back);

            await pressButton(page, new RegExp(settings.moderatorConsole));
            await page.getByRole('article').first().waitFor();
            await capturePage(page, 'moderation/reports');
            await openTab(page, moderation.tabs.catalogue);
            await page.getByRole('searchbox').fill('Snow Day');
            await pressButton(page, /Snow Day/);
            await capturePage(page, 'moderation/series');
            await pressButton(page, '1. Snow Buddy');
            await capturePage(page, 'moderation/item-edit');
            await pressButton(page, common.close);
            const photoPaths = ['winter-cocoa', 'books-postie'].map(getSamplePhotoPath);
            await chooseFiles(getButton(page, moderation.item.addFromPhotos), photoPaths);
            await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
            await capturePage(page, 'moderation/new-items');
        });
    });
}
