import { test as baseTest, expect, type Page } from '@playwright/test';

async function runWithErrorCheck(
    page: Page,
    runTest: (page: Page) => Promise<void>
): Promise<void> {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await runTest(page);
    expect(errors, 'uncaught errors in the app').toEqual([]);
}

/** `page` and `secondPage` are two phones with separate storage. An uncaught error fails a test. */
export const test = baseTest.extend<{ secondPage: Page }>({
    page: async ({ page }, runTest) => {
        await runWithErrorCheck(page, runTest);
    },
    secondPage: async ({ browser }, runTest) => {
        const page = await browser.newPage();
        await runWithErrorCheck(page, runTest).finally(() => page.close());
    },
});
