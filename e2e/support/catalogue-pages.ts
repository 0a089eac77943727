import type { Locator, Page } from '@playwright/test';

export async function openBrand(page: Page, brandName: string): Promise<void> {
    await page.getByRole('button', { name: brandName }).click();
}

/** Opens Series detail from the Catalogue tab's first screen. */
export async function openSeries(page: Page, brandName: string, seriesName: string): Promise<void> {
    await openBrand(page, brandName);
    await page.getByRole('button', { name: seriesName }).click();
}

/** Opens Item detail through the Catalogue tab's search. */
export async function openItem(page: Page, itemName: string): Promise<void> {
    await page.getByRole('searchbox').fill(itemName);
    await page.getByRole('button', { name: itemName }).first().click();
}

export function getToggle(page: Page, status: 'Owned' | 'Wanted', itemName: string): Locator {
    return page.getByRole('checkbox', { name: `${status}: ${itemName}`, exact: true });
}
