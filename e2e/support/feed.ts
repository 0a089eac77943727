import type { Post } from '@boxling/contract';
import type { Locator, Page } from '@playwright/test';
import { type Account, createUniqueName } from './accounts';
import { uploadImage } from './api';
import { openTab, pressButton } from './controls';
import { chooseFiles } from './device';
import { getSamplePhotoPath } from './paths';

type PostOptions = { text?: string; photoName?: string; itemIds?: string[] };

/** Publishes a post with one sample photo through the API. By default its text is unique. */
export async function publishPost(
    { api }: Account,
    {
        text = createUniqueName('New find'),
        photoName = 'deep-sea-trio',
        itemIds = [],
    }: PostOptions = {}
): Promise<Post> {
    const photoUrls = [await uploadImage(api, getSamplePhotoPath(photoName))];
    return (await api.post<Post>('/posts', { text, photoUrls, itemIds })).data;
}

export function getPostCard(page: Page, text: string): Locator {
    return page.getByRole('article').filter({ hasText: text });
}

export function getComment(page: Page, text: string): Locator {
    return page.getByRole('listitem').filter({ hasText: text });
}

export async function openPost(page: Page, text: string): Promise<void> {
    await openTab(page, 'Feed');
    await getPostCard(page, text)
        .getByRole('button', { name: /comment/ })
        .click();
}

export async function openComposer(page: Page): Promise<void> {
    await openTab(page, 'Feed');
    await pressButton(page, 'Post');
}

/** Adds sample photos to a draft that has none, and waits until they are ready. */
export async function addPhotos(page: Page, photoNames: string[]): Promise<void> {
    await chooseFiles(
        page.getByRole('button', { name: 'Gallery' }),
        photoNames.map(getSamplePhotoPath)
    );
    await page.getByRole('radio', { name: `Photo ${photoNames.length} of` }).waitFor();
}
