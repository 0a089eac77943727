import type { Page } from '@playwright/test';
import {
    type Account,
    answerSheet,
    createAccount,
    createApiClient,
    expect,
    findSeries,
    getToggle,
    listAll,
    markItems,
    openApp,
    openItem,
    openSeries,
    openSettings,
    openTab,
    publishPost,
    queryDatabase,
    readDeviceStorage,
    setOffline,
    signInWithEmail,
    test,
} from './support';

const PRIVATE_NOTE = 'Paid 40 at the night market';
const DRAFT_TEXT = 'An unfinished caption';

async function signOut(page: Page) {
    await openSettings(page);
    await page.getByRole('button', { name: 'Sign out' }).click();
    await answerSheet(page, 'Sign out');
    await page.getByText('You’re signed out').waitFor();
}

async function deleteAccount(page: Page, { eraseContent = false } = {}) {
    await openSettings(page);
    await page.getByRole('button', { name: 'Delete account' }).click();
    await page.getByRole('switch', { name: 'Erase my posts' }).setChecked(eraseContent);
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await answerSheet(page, 'Delete for good');
    await page.getByText('Your account has been deleted').waitFor();
}

/** Leaves a collection with a note, a poster and a post draft of `account` on the phone. */
async function openAppWithPrivateData(page: Page, account: Account) {
    const { items } = await findSeries('Deep Sea');
    await markItems(account, items.slice(0, 2), 'owned', { note: PRIVATE_NOTE });
    await openApp(page, account);
    await openItem(page, items[0].name);
    await page.getByRole('button', { name: 'Post about this' }).click();
    await page.getByRole('textbox', { name: 'Caption' }).fill(DRAFT_TEXT);
    await page.getByRole('button', { name: 'Close' }).click();
    await answerSheet(page, 'Keep draft');
    await page.getByRole('button', { name: 'Make poster' }).click();
    await page.getByRole('button', { name: 'Generate' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    const storage = await readDeviceStorage(page);
    expect(storage.text).toContain(PRIVATE_NOTE);
    expect(storage.text).toContain(DRAFT_TEXT);
    expect(storage.filePaths).not.toEqual([]);
}

/** Searches every column of every table. */
async function findTablesContaining(text: string) {
    const rows = await queryDatabase(
        `select tablename from pg_tables
         where schemaname = 'public' and query_to_xml(
             format('select 1 from %I as entry where strpos(entry::text, %L) > 0', tablename, $1::text),
             false, true, ''
         )::text <> ''`,
        [text]
    );
    return rows.map((row) => row.tablename);
}

for (const [action, leaveAccount] of [
    ['sign-out', signOut],
    ['account deletion', deleteAccount],
] as const) {
    test(`after ${action} the next account finds nothing of the last`, async ({ page }) => {
        const [lastAccount, nextAccount] = await Promise.all([createAccount(), createAccount()]);
        await openAppWithPrivateData(page, lastAccount);

        await leaveAccount(page);
        await openTab(page, 'Collection');
        await page.getByRole('button', { name: 'Sign in' }).click();
        await signInWithEmail(page, nextAccount.email);
        await openTab(page, 'Collection');

        await expect(page.getByText('Your shelf is waiting')).toBeVisible();
        await openSettings(page);
        await page.getByRole('button', { name: 'My posters' }).click();
        await expect(page.getByText('No posters yet')).toBeVisible();
        const storage = await readDeviceStorage(page);
        const { user, handle, email, token } = lastAccount;
        const privateTexts = [user.id, handle, email, token, PRIVATE_NOTE, DRAFT_TEXT];
        expect(privateTexts.filter((text) => storage.text.includes(text))).toEqual([]);
        expect(storage.filePaths).toEqual([]);
    });
}

test('signing out offline names the unsynced change, and staying keeps it', async ({ page }) => {
    const account = await createAccount();
    await openApp(page, account);
    await openSeries(page, 'Glubbo', 'Deep Sea');
    await getToggle(page, 'Wanted', 'Moon Jelly').waitFor();
    await setOffline(page, true);
    await getToggle(page, 'Wanted', 'Moon Jelly').click();
    await openSettings(page);

    await page.getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByRole('heading', { name: '1 change hasn’t synced' })).toBeVisible();
    await answerSheet(page, 'Stay signed in');
    await setOffline(page, false);
    await expect
        .poll(() => listAll(account.api, '/me/ownership'))
        .toMatchObject([{ status: 'wanted' }]);
});

test("a deleted account's address and handle are nowhere in the database", async ({ page }) => {
    const [account, friend] = await Promise.all([createAccount(), createAccount()]);
    const post = await publishPost(account);
    await account.api.post(`/posts/${post.id}/comments`, { text: 'Goodbye' });
    await account.api.put(`/follows/${friend.user.id}`);
    await friend.api.put(`/follows/${account.user.id}`);
    expect(await findTablesContaining(account.email)).toContain('users');
    await openApp(page, account);

    await deleteAccount(page);

    expect(await findTablesContaining(account.email)).toEqual([]);
    expect(await findTablesContaining(account.handle)).toEqual([]);
});

for (const eraseContent of [false, true]) {
    test(`account deletion ${eraseContent ? 'erases posts on request' : 'anonymises posts'}`, async ({
        page,
    }) => {
        const account = await createAccount();
        const post = await publishPost(account);
        await openApp(page, account);

        await deleteAccount(page, { eraseContent });

        const response = await createApiClient().get(`/posts/${post.id}`);
        expect(response.data).toMatchObject({ author: null, text: eraseContent ? '' : post.text });
    });
}
