import {
    answerSheet,
    getButton,
    getSamplePhotoPath,
    loadMessages,
    openApp,
    openTab,
    routeApi,
    setOffline,
    stubList,
    test,
    uploadImage,
} from '../support';
import { createModerator, openConsole, openEntry } from '../support/moderation-pages';
import { captureAfterTap, captureConsole } from '../support/moderation-states';

async function createReportGroups({ api, user }) {
    const photoUrls = await Promise.all(
        ['deep-sea-trio', 'desk-moon-jelly'].map((name) =>
            uploadImage(api, getSamplePhotoPath(name))
        )
    );
    const createdAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
    const seller = { ...user, handle: 'rare_deals_4u', displayName: 'Rare Deals' };
    const reposter = { ...user, id: 'reposter', handle: 'shelf_copy', displayName: 'Sam' };
    const post = {
        id: 'post',
        author: reposter,
        text: 'My whole Deep Sea shelf!',
        photoUrls,
        createdAt,
    };
    const comment = {
        author: seller,
        text: 'Selling every secret for half price. Pay first, message me!',
        createdAt,
    };
    return [
        {
            targetType: 'comment',
            targetId: 'comment',
            post,
            comment,
            isAuthorSuspended: false,
            reasons: [
                { reason: 'scam', count: 3 },
                { reason: 'spam', count: 1 },
            ],
        },
        {
            targetType: 'post',
            targetId: 'post',
            post,
            comment: null,
            isAuthorSuspended: true,
            reasons: [{ reason: 'These are my photos, posted without asking.', count: 1 }],
        },
    ];
}

test('reports and suspensions', async ({ page }) => {
    const moderator = await createModerator();
    const groups = await createReportGroups(moderator);
    await stubList(page, '/reports', groups);
    await stubList(page, '/suspensions', [groups[0].comment.author, groups[0].post.author]);
    await routeApi(page, '/reports/count', (route) => route.fulfill({ json: { count: 2 } }));
    await openConsole(page, moderator, 'Reports');
    await captureConsole(page, 'reports');
    await getButton(page, 'Remove').first().click();
    await captureConsole(page, 'remove-comment');
    await answerSheet(page, 'Cancel');
    await captureAfterTap(page, 'Pause posting for rare_deals_4u', 'suspend-author');
    await answerSheet(page, 'Cancel');
    await page.getByRole('tab', { name: 'Paused' }).click();
    await captureConsole(page, 'suspensions');
});

test('states of the report queue', async ({ page }) => {
    const pendingRoute = new Promise((resolve) => routeApi(page, '/reports', resolve));
    await routeApi(page, '/reports/count', (route) => route.fulfill({ json: { count: 0 } }));
    await stubList(page, '/suspensions', []);
    await openConsole(page, await createModerator(), 'Reports');
    await captureConsole(page, 'reports-loading');
    await (await pendingRoute).fulfill({ status: 503, json: {} });
    await captureConsole(page, 'reports-error');
    await setOffline(page, true);
    await captureAfterTap(page, 'Retry', 'reports-offline');
    await stubList(page, '/reports', []);
    await setOffline(page, false);
    await captureConsole(page, 'reports-empty');
    await page.getByRole('tab', { name: 'Paused' }).click();
    await captureConsole(page, 'suspensions-empty');
});

for (const [locale, language] of Object.entries({ 'zh-CN': 'zh-Hans', 'ja-JP': 'ja' })) {
    const messages = loadMessages(language);
    const { common, moderation, settings } = messages;

    test.describe(locale, () => {
        test.use({ locale });

        test('the console is translated', async ({ page }) => {
            const moderator = await createModerator();
            await stubList(page, '/reports', await createReportGroups(moderator));
            await openApp(page, moderator);
            await openTab(page, common.tabs.profile);
            await getButton(page, settings.title).click();
            await page.getByRole('button', { name: settings.moderatorConsole }).click();
            await page.getByRole('tab', { name: moderation.tabs.reports }).click();
            await captureConsole(page, `${locale}-reports`);
            await openTab(page, moderation.tabs.catalogue);
            await openEntry(page, 'Snow Day');
            await captureConsole(page, `${locale}-series`);
            await captureAfterTap(page, '1. Snow Buddy', `${locale}-item`);
        });
    });
}
