import {
    captureScreen,
    createUniqueName,
    createWrongCode,
    getToggle,
    openApp,
    openSeries,
    requestSignInCode,
    submitCode,
    submitEmail,
    submitHandle,
    test,
} from '../support';

test('sign-in', async ({ page }) => {
    await openApp(page);
    await openSeries(page, 'Pomlet', 'Snow Day');
    await getToggle(page, 'Wanted', 'Snow Buddy').click();
    await captureScreen(page, 'auth/email');

    await submitEmail(page, 'jelly@');
    await captureScreen(page, 'auth/email-invalid');

    const code = await requestSignInCode(page, `${createUniqueName('you')}@example.com`);
    await submitCode(page, '481');
    await captureScreen(page, 'auth/code');

    await submitCode(page, createWrongCode(code));
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'auth/code-wrong');

    await submitCode(page, code);
    await page.getByRole('textbox', { name: 'Handle' }).waitFor();
    await captureScreen(page, 'auth/handle');

    await submitHandle(page, 'jelly_shelf');
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'auth/handle-taken');
});
