import type { Page } from '@playwright/test';
import { openTab } from './controls';

export async function searchCollectors(page: Page, text: string): Promise<void> {
    await openTab(page, 'Profile');
    await page.getByRole('button', { name: 'Find collectors' }).click();
    await page.getByRole('searchbox', { name: 'Search by handle' }).fill(text);
}

/** Opens a collector's profile through the search by handle. */
export async function openProfile(page: Page, handle: string): Promise<void> {
    await searchCollectors(page, handle);
    await page.getByRole('button', { name: `@${handle}` }).click();
}
