import type { Page } from '@playwright/test';
import {
    chooseFiles,
    createAccount,
    emitPushMessage,
    expect,
    findSeries,
    getButton,
    getSamplePhotoPath,
    markItems,
    openApp,
    openProfile,
    openTab,
    setOffline,
    test,
} from './support';

const getRow = (page: Page, handle: string) => page.getByRole('button', { name: `@${handle}` });

test('acceptance 10: following raises the follower count and lists the follower', async ({
    page,
    secondPage,
}) => {
    const alice = await createAccount({ name: 'alice' });
    const bob = await createAccount({ name: 'bob' });
    await openApp(secondPage, bob);
    await openTab(secondPage, 'Profile');
    await openApp(page, alice);
    await openProfile(page, bob.handle);
    await expect(getButton(secondPage, '0 followers')).toBeVisible();

    await getButton(page, `Follow ${bob.handle}`).click();
    await getButton(page, '1 follower').click();

    await expect(getRow(page, alice.handle)).toBeVisible();
    await expect(getButton(secondPage, '1 follower')).toBeVisible();
});

test('follow counts are live again after a reconnect', async ({ page }) => {
    const [bob, alice, carol] = [
        await createAccount(),
        await createAccount(),
        await createAccount(),
    ];
    await openApp(page);
    await openProfile(page, bob.handle);
    await setOffline(page, true);
    await alice.api.put(`/follows/${bob.user.id}`);

    await setOffline(page, false);
    await expect(getButton(page, '1 follower')).toBeVisible();
    await carol.api.put(`/follows/${bob.user.id}`);

    await expect(getButton(page, '2 followers')).toBeVisible();
});

test('unfollowing from the list keeps the row and lowers the own count', async ({ page }) => {
    const [alice, bob] = [await createAccount(), await createAccount()];
    await alice.api.put(`/follows/${bob.user.id}`);
    await openApp(page, alice);
    await openTab(page, 'Profile');
    await getButton(page, '1 following').click();

    await getButton(page, `Unfollow ${bob.handle}`).click();

    await expect(getButton(page, `Follow ${bob.handle}`)).toBeVisible();
    await getButton(page, 'Back').click();
    await getButton(page, '0 following').click();
    await expect(page.getByText('No one yet')).toBeVisible();
});

test('an edited profile is saved with its avatar', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await openTab(page, 'Profile');
    await getButton(page, 'Edit profile').click();

    await chooseFiles(getButton(page, 'Add photo'), [getSamplePhotoPath('desk-moon-jelly')]);
    await expect(getButton(page, 'Remove photo')).toBeVisible();
    await page.getByLabel('Display name').fill('Jelly Fan');
    await page.getByLabel('Bio').fill('Only jellyfish.');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('heading', { name: 'Jelly Fan' })).toBeVisible();
    expect((await account.api.get('/me')).data).toMatchObject({
        bio: 'Only jellyfish.',
        avatarUrl: expect.stringContaining('/media/'),
    });
});

test('a trade list shows its matches once its owner turns it on', async ({ page, secondPage }) => {
    const [alice, bob] = [await createAccount(), await createAccount()];
    const { items } = await findSeries('Deep Sea');
    await markItems(bob, items.slice(0, 3), 'owned', { quantity: 2 });
    await markItems(bob, items.slice(3, 5), 'wanted');
    await markItems(alice, items.slice(0, 2), 'wanted');
    await markItems(alice, items.slice(3, 4), 'owned', { quantity: 2 });
    await openApp(secondPage, bob);
    await openTab(secondPage, 'Profile');
    await openTab(secondPage, 'Trade list');

    await getButton(secondPage, 'Show on my profile').click();
    await expect(secondPage.getByRole('heading', { name: 'Spares' })).toBeVisible();
    await openApp(page, alice);
    await openProfile(page, bob.handle);

    await expect(getButton(page, 'Has 2 spares that you want')).toBeVisible();
    await expect(getButton(page, 'Wants 1 of your spares')).toBeVisible();
});

test('blocking hides the profile', async ({ page }) => {
    const bob = await createAccount();
    await openApp(page, await createAccount());
    await openProfile(page, bob.handle);

    await getButton(page, 'More options').click();
    await getButton(page, 'Block collector').click();
    await getButton(page, 'Block').click();

    await expect(page.getByRole('heading', { name: 'You blocked this collector' })).toBeVisible();
});

test('unblocking removes a collector from Blocked collectors', async ({ page }) => {
    const [alice, bob] = [await createAccount(), await createAccount()];
    await alice.api.put(`/blocks/${bob.user.id}`);
    await openApp(page, alice);
    await openTab(page, 'Profile');
    await getButton(page, 'Settings').click();
    await getButton(page, 'Blocked collectors').click();

    await getButton(page, `Unblock ${bob.handle}`).click();

    await expect(page.getByText('No one is blocked')).toBeVisible();
});

test('a push message about a follower opens their profile', async ({ page }) => {
    const bob = await createAccount();
    await openApp(page, await createAccount());
    await openTab(page, 'Profile');

    await emitPushMessage(page, { type: 'follow', userId: bob.user.id, handle: bob.handle });
    await getButton(page, 'View').click();

    await expect(page.getByRole('heading', { name: bob.handle })).toBeVisible();
});
