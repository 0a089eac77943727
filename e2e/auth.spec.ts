import {
    createAccount,
    createUniqueName,
    createWrongCode,
    expect,
    findSeries,
    getToggle,
    markItems,
    openApp,
    openSeries,
    openTab,
    queryDatabase,
    requestSignInCode,
    restartApp,
    setOffline,
    signInWithEmail,
    submitCode,
    submitEmail,
    submitHandle,
    test,
} from './support';

function createEmail() {
    return `${createUniqueName('mailbox')}@example.com`;
}

async function openSignIn(page) {
    await openApp(page);
    await openTab(page, 'Collection');
    await page.getByRole('button', { name: 'Sign in' }).click();
}

async function tapToggleAsVisitor(page, status) {
    await openApp(page);
    await openSeries(page, 'Pomlet', 'Fruit Market');
    await getToggle(page, status, 'Honey Peach').click();
}

test('acceptance 12: a visitor who taps a wanted toggle gets the sign-in screen', async ({
    page,
}) => {
    await tapToggleAsVisitor(page, 'Wanted');

    await expect(page.getByRole('heading', { name: 'Welcome to Boxling' })).toBeVisible();
});

test("a visitor's tap is carried out on its screen after a first sign-in", async ({ page }) => {
    await tapToggleAsVisitor(page, 'Wanted');
    await signInWithEmail(page, createEmail());
    await submitHandle(page, createUniqueName('newcomer'));

    await expect(getToggle(page, 'Wanted', 'Honey Peach')).toBeChecked();
});

test("a visitor's tap keeps the quantity that the account already has", async ({ page }) => {
    const account = await createAccount();
    const { items } = await findSeries('Fruit Market');
    await markItems(account, items.slice(0, 1), 'owned', { quantity: 3 });

    await tapToggleAsVisitor(page, 'Owned');
    await signInWithEmail(page, account.email);

    await expect(page.getByText('×3')).toBeVisible();
});

test('a wrong code shows a message', async ({ page }) => {
    await openSignIn(page);
    await submitCode(page, createWrongCode(await requestSignInCode(page, createEmail())));

    await expect(page.getByRole('alert')).toContainText('That code isn’t right');
});

test('a handle that is taken in another case shows a message', async ({ page }) => {
    const { handle } = await createAccount();
    await openSignIn(page);
    await signInWithEmail(page, createEmail());
    await submitHandle(page, handle.toUpperCase());

    await expect(page.getByRole('alert')).toContainText('That handle is taken');
});

test('signing in without a connection says Offline', async ({ page }) => {
    await openSignIn(page);
    await setOffline(page, true);
    await submitEmail(page, createEmail());

    await expect(page.getByRole('alert')).toContainText('Offline');
});

test('the session survives a restart without a connection', async ({ page }) => {
    const { email } = await createAccount();
    await openSignIn(page);
    await signInWithEmail(page, email);
    await page.getByRole('button', { name: 'Browse catalogue' }).waitFor();

    await setOffline(page, true);
    await restartApp(page);
    await openTab(page, 'Collection');

    await expect(page.getByRole('button', { name: 'Browse catalogue' })).toBeVisible();
});

test('a mark queued when the session expires is sent after the next sign-in', async ({ page }) => {
    const account = await createAccount();
    const { email, user } = account;
    await openApp(page, account);
    await openSeries(page, 'Pomlet', 'Fruit Market');
    await page.getByRole('tab', { name: 'Missing' }).waitFor();
    await getToggle(page, 'Owned', 'Honey Peach').waitFor();
    await setOffline(page, true);
    await getToggle(page, 'Owned', 'Honey Peach').click();
    await queryDatabase('delete from sessions where user_id = $1', [user.id]);
    await setOffline(page, false);
    await page.getByText('Your session has ended').waitFor();

    await openTab(page, 'Collection');
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    await signInWithEmail(page, email);

    await expect
        .poll(() => queryDatabase('select status from ownership where user_id = $1', [user.id]))
        .toEqual([{ status: 'owned' }]);
});
