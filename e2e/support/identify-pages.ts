import type { IdentifyStatus } from '@boxling/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Account } from './accounts';
import { createApiClient } from './api';
import { openApp } from './app';
import { openTab } from './controls';
import { chooseFiles } from './device';

/** A new database indexes the sample catalogue while other tests run. */
export const INDEXING_TIMEOUT_MS = 360_000;

export async function waitUntilIndexed(): Promise<void> {
    const api = createApiClient();
    await expect
        .poll(async () => (await api.get<IdentifyStatus>('/identify/status')).data.isReady, {
            timeout: INDEXING_TIMEOUT_MS,
        })
        .toBe(true);
}

export async function openIdentify(page: Page, account?: Account): Promise<void> {
    await openApp(page, account);
    await openTab(page, 'Identify');
}

export function getCropFrame(page: Page): Locator {
    return page.getByRole('slider', { name: 'Frame' });
}

/** Taps the button that opens the camera or gallery, and waits for the suggested frame. */
export async function choosePhoto(
    page: Page,
    buttonName: string,
    photo: Parameters<typeof chooseFiles>[1]
): Promise<void> {
    const previousFrames = await getCropFrame(page).elementHandles();
    await chooseFiles(page.getByRole('button', { name: buttonName, exact: true }), photo);
    await previousFrames[0]?.waitForElementState('hidden');
    await expect(getCropFrame(page)).toBeVisible();
}

/** Drags a corner of the frame to (`x`, `y`), in fractions of the photo. */
export async function dragCorner(
    page: Page,
    corner: 'topLeft' | 'bottomRight',
    x: number,
    y: number
): Promise<void> {
    await getCropFrame(page).hover();
    const frame = await getCropFrame(page).boundingBox();
    const photo = await page.getByTestId('crop-photo').boundingBox();
    if (!frame || !photo) throw new Error('The crop view is not visible');
    const fraction = corner === 'topLeft' ? 0 : 1;
    await page.mouse.move(frame.x + frame.width * fraction, frame.y + frame.height * fraction);
    await page.mouse.down();
    await page.mouse.move(photo.x + photo.width * x, photo.y + photo.height * y, { steps: 5 });
    await page.mouse.up();
}

export async function findMatch(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Find match' }).click();
    await expect(page.getByRole('heading', { name: 'Matches' })).toBeVisible();
}
