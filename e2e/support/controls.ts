import type { Locator, Page } from '@playwright/test';

/** A string `name` matches the button's whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
    return scope.getByRole('button', { name, exact: true });
}

/** Presses the first button that matches `name`. */
export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
    await getButton(scope, name).first().click();
}

/** Presses a button of the open sheet and waits until the sheet has closed. */
export async function answerSheet(page: Page, buttonName: string): Promise<void> {
    await pressButton(page.getByRole('dialog'), buttonName);
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function openTab(page: Page, name: string): Promise<void> {
    await page.getByRole('tab', { name, exact: true }).click();
}
