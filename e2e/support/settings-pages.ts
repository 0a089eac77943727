import type { Page } from '@playwright/test';
import { openTab } from './controls';

/** Opens Settings from any tab. */
export async function openSettings(page: Page): Promise<void> {
    await openTab(page, 'Profile');
    await page.getByRole('button', { name: 'Settings' }).click();
}

/** Selects `optionName` in the sheet of the Settings row `rowName`. */
export async function selectOption(page: Page, rowName: string, optionName: string): Promise<void> {
    await page.getByRole('button', { name: rowName }).click();
    await page.getByRole('radio', { name: optionName }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
