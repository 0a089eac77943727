import { type Brand, type Item, type ItemFields, LIMITS, type Series } from '@boxling/contract';
import type { Locator, Page } from '@playwright/test';
import { type Account, createAccount, createUniqueName } from './accounts';
import { openApp } from './app';
import { findSeries, markItems } from './catalogue';
import { getButton, openTab } from './controls';
import { receiveSharedFile } from './device';

const SAMPLE_SERIES_NAMES = ['Deep Sea', 'Fruit Market', 'Little Bakery', 'Night Sky', 'Odd Jobs'];

export function getPreview(page: Page): Locator {
    return page.getByRole('img', { name: /^Preview of/ });
}

export function getTitleField(page: Page): Locator {
    return page.getByRole('textbox', { name: 'Title' });
}

/** Returns up to 64 items of the sample catalogue, in the order of a wishlist. */
export async function listSampleItems(count: number): Promise<Item[]> {
    const seriesList = await Promise.all(SAMPLE_SERIES_NAMES.map(findSeries));
    return seriesList.flatMap(({ items }) => items).slice(0, count);
}

/** Creates a series under a new brand through the moderator API, and returns the brand. */
export async function createSeriesWithItems(
    { api }: Account,
    name: string,
    items: Partial<ItemFields>[]
): Promise<Brand> {
    const { data: brand } = await api.post<Brand>('/brands', { name: createUniqueName('Studio') });
    const { data: series } = await api.post<Series>('/series', {
        brandId: brand.id,
        name,
        releaseYear: 2026,
    });
    for (let start = 0; start < items.length; start += LIMITS.newItemCount) {
        await api.post(`/series/${series.id}/items`, {
            items: items.slice(start, start + LIMITS.newItemCount),
        });
    }
    return brand;
}

export async function openSeriesBySearch(
    page: Page,
    brandName: string,
    seriesName: string
): Promise<void> {
    await page.getByRole('searchbox').fill(brandName);
    await page.getByRole('button', { name: brandName }).first().click();
    await page.getByRole('button', { name: seriesName }).click();
}

export async function openCollectionMenuItem(
    page: Page,
    name: 'Trade poster' | 'My posters'
): Promise<void> {
    await openTab(page, 'Collection');
    await getButton(page, 'More options').click();
    await getButton(page, name).click();
}

async function openWishlistBuilder(page: Page): Promise<void> {
    await openTab(page, 'Collection');
    await page.getByRole('tab', { name: 'Wanted' }).click();
    await getButton(page, 'Select').click();
    await getButton(page, 'Select all').click();
    await getButton(page, 'Make poster').click();
    await getPreview(page).waitFor();
}

/** Opens the app with a new account that wants `items`, and the builder with all of them. */
export async function startWishlistPoster(
    page: Page,
    items: Item[]
): Promise<Account & { handle: string }> {
    const account = await createAccount({ name: 'jelly' });
    await markItems(account, items, 'wanted');
    await openApp(page, account);
    await openWishlistBuilder(page);
    return account;
}

/** The labels of the builder's controls. */
export type PosterChoices = { layout?: string; background?: string; size?: string; title?: string };

export async function choosePosterOptions(
    page: Page,
    { layout, background, size, title }: PosterChoices
): Promise<void> {
    if (layout) await page.getByRole('tab', { name: layout }).click();
    if (background) await page.getByRole('radio', { name: background }).click();
    if (title !== undefined) await getTitleField(page).fill(title);
    if (size) {
        await page.getByRole('button', { name: /^Size/ }).click();
        await page.getByRole('radio', { name: size }).click();
        await page.getByRole('radio', { name: size }).waitFor({ state: 'detached' });
    }
}

export async function generatePoster(page: Page): Promise<void> {
    await getButton(page, 'Generate').click();
    await getButton(page, 'Share').waitFor({ timeout: 45_000 });
}

/** Generates the poster and returns the file that Share passes to the share sheet. */
export async function exportPoster(page: Page): Promise<Buffer> {
    await generatePoster(page);
    return (await receiveSharedFile(getButton(page, 'Share'))).bytes;
}
