import type { Route } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/server/test-logins';
import {
    captureScreen,
    chooseFiles,
    createAccount,
    denyPermission,
    emitPushMessage,
    getApiUrl,
    getSamplePhotoPath,
    openApp,
    openProfile,
    openTab,
    pressButton,
    routeApi,
    searchCollectors,
    setOffline,
    signInAs,
    test,
} from '../support';

test('own profile', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await openTab(page, 'Profile');
    await captureScreen(page, 'profile/own');
    await openTab(page, 'Trade list');
    await captureScreen(page, 'profile/own-trade-list-hidden');
    await pressButton(page, /followers/);
    await captureScreen(page, 'profile/followers');
    await pressButton(page, 'Back');
    await pressButton(page, 'Edit profile');
    await captureScreen(page, 'profile/edit');

    const photoPath = getSamplePhotoPath('desk-moon-jelly');
    await chooseFiles(page.getByRole('button', { name: 'Change photo' }), [photoPath]);
    await page.getByLabel('Display name').fill('');
    await page.getByLabel('Bio').fill('One more box. '.repeat(13));
    await pressButton(page, 'Save');
    await captureScreen(page, 'profile/edit-invalid');
    await denyPermission(page, 'gallery');
    await pressButton(page, 'Change photo');
    await captureScreen(page, 'profile/edit-permission-denied');
});

test('another collector', async ({ page }) => {
    await openApp(page, await signInAs(TEST_LOGINS.collector.email));
    await openProfile(page, 'crumb_club');
    await page.getByText('spares that you want').waitFor();
    await captureScreen(page, 'profile/other');
    await pressButton(page, /spares that you want/);
    await captureScreen(page, 'profile/trade-list');
    await pressButton(page, 'More options');
    await captureScreen(page, 'profile/menu');
});

test('a visitor', async ({ page }) => {
    await openApp(page);
    await openTab(page, 'Profile');
    await captureScreen(page, 'profile/signed-out');
    await searchCollectors(page, '');
    await captureScreen(page, 'profile/find');
    await page.getByRole('searchbox').fill('b');
    await page.getByText('@bo').first().waitFor();
    await captureScreen(page, 'profile/find-results');
    await page.getByRole('searchbox').fill('nobody');
    await page.getByText('No collectors found').waitFor();
    await captureScreen(page, 'profile/find-empty');
});

test('a new account', async ({ page }) => {
    await openApp(page, await createAccount({ name: 'new_shelf' }));
    await openTab(page, 'Profile');
    await captureScreen(page, 'profile/own-empty');
    await pressButton(page, /followers/);
    await captureScreen(page, 'profile/followers-empty');
    await routeApi(page, '/users/**', () => undefined);
    await openTab(page, 'Following');
    await captureScreen(page, 'profile/following-loading');
});

test('a blocked collector', async ({ page }) => {
    const [account, other] = [await createAccount(), await createAccount({ name: 'box_flipper' })];
    await account.api.put(`/blocks/${other.user.id}`);
    await openApp(page, account);
    await openTab(page, 'Profile');
    await pressButton(page, 'Settings');
    await pressButton(page, 'Blocked collectors');
    await captureScreen(page, 'profile/blocked-list');
    await pressButton(page, /@box_flipper/);
    await captureScreen(page, 'profile/blocked');
    await pressButton(page, 'Unblock');
    await page.getByText('No posts yet').last().waitFor();
    await pressButton(page, 'Back');
    await captureScreen(page, 'profile/blocked-list-empty');
});

test('a profile that loads, fails and is deleted', async ({ page }) => {
    const { api, user, handle } = await createAccount({ name: 'a_long_handle' });
    await api.patch('/me', {
        displayName: 'The Very Complete Cabinet of Curiosities',
        bio: 'One more box. '.repeat(11),
    });
    await openApp(page, await createAccount());
    await openTab(page, 'Profile');
    const message = { type: 'follow', userId: user.id, handle } as const;
    await emitPushMessage(page, message);
    await captureScreen(page, 'profile/push-message');

    await setOffline(page, true);
    await emitPushMessage(page, message);
    await pressButton(page, 'View');
    await captureScreen(page, 'profile/offline');

    const profileUrl = getApiUrl(`/users/${user.id}`);
    const heldRoutes: Route[] = [];
    await page.route(profileUrl, (route) => heldRoutes.push(route));
    await setOffline(page, false);
    await captureScreen(page, 'profile/loading');
    await Promise.all(heldRoutes.map((route) => route.fulfill({ status: 503 })));
    await captureScreen(page, 'profile/error');

    await page.unroute(profileUrl);
    await pressButton(page, 'Retry');
    await captureScreen(page, 'profile/long-text');

    await api.delete('/me');
    await setOffline(page, true);
    await setOffline(page, false);
    await page.getByText('This profile isn’t available').waitFor();
    await captureScreen(page, 'profile/unavailable');
});

test.describe('in Japanese', () => {
    test.use({ locale: 'ja-JP' });

    test('a trade list', async ({ page }) => {
        await openApp(page, await signInAs(TEST_LOGINS.collector.email));
        await openTab(page, 'マイページ');
        await captureScreen(page, 'profile/own-ja');
        await pressButton(page, /フォロワー/);
        await captureScreen(page, 'profile/followers-ja');
        await pressButton(page, /@crumb_club/);
        await pressButton(page, /あなたの欲しいもの/);
        await captureScreen(page, 'profile/trade-list-ja');
    });
});
