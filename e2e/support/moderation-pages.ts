import type { Brand, Comment, Item, Page as ListPage, Post, Series } from '@boxling/contract';
import type { Page } from '@playwright/test';
import { type Account, createAccount, createUniqueName } from './accounts';
import { openApp } from './app';
import type { SeriesWithItems } from './catalogue';
import { openSettings } from './settings-pages';

export function createModerator(): Promise<Account> {
    return createAccount({ name: 'moderator', role: 'moderator' });
}

export async function openConsole(
    page: Page,
    moderator: Account,
    tabName: 'Catalogue' | 'Reports' | 'Paused'
): Promise<void> {
    await openApp(page, moderator);
    await openSettings(page);
    await page.getByRole('button', { name: 'Moderator console' }).click();
    await page.getByRole('tab', { name: tabName }).click();
}

/** Opens a brand, series or item through the search of the console's Catalogue tab. */
export async function openEntry(page: Page, name: string): Promise<void> {
    await page.getByRole('searchbox').fill(name);
    await page.getByRole('button', { name }).first().click();
}

/** Creates a new brand with one series through the API. */
export async function createSeries(
    { api }: Account,
    itemNames: string[]
): Promise<SeriesWithItems> {
    const { data: brand } = await api.post<Brand>('/brands', { name: createUniqueName('Zz') });
    const { data: series } = await api.post<Series>('/series', {
        brandId: brand.id,
        name: createUniqueName('Series'),
    });
    const { data: page } = await api.post<ListPage<Item>>(`/series/${series.id}/items`, {
        items: itemNames.map((name) => ({ name })),
    });
    return { brand, series, items: page.data };
}

/** Writes a comment as `author`, and reports it from a new account for each of `reasons`. */
export async function createReportedComment(
    author: Account,
    post: Post,
    reasons: string[]
): Promise<Comment> {
    const { data: comment } = await author.api.post<Comment>(`/posts/${post.id}/comments`, {
        text: createUniqueName('Cheap secrets'),
    });
    for (const reason of reasons) {
        const reporter = await createAccount();
        await reporter.api.post('/reports', {
            targetType: 'comment',
            targetId: comment.id,
            reason,
        });
    }
    return comment;
}
