import { readFile } from 'node:fs/promises';
import type { PushMessage } from '@boxling/contract';
import type { FileChooser, Locator, Page } from '@playwright/test';
import {
    DOWNLOAD_PREFIXES,
    FILE_CACHE_NAME,
    type PermissionName,
    STORAGE_KEYS,
    SYSTEM_SETTINGS_TITLE,
} from '../../dev/browser/preview-settings';

type ReceivedFile = { name: string; bytes: Buffer };

/** Denies a permission in an open app. `gallery` covers both picking and saving photos. */
export async function denyPermission(page: Page, name: PermissionName): Promise<void> {
    await page.evaluate((key) => sessionStorage.setItem(key, 'denied'), STORAGE_KEYS[name]);
}

export function getSystemSettings(page: Page): Locator {
    return page.getByRole('dialog', { name: SYSTEM_SETTINGS_TITLE });
}

/** Grants a permission in the open system settings and returns to the app. */
export async function grantPermissionInSettings(page: Page, name: PermissionName): Promise<void> {
    await getSystemSettings(page).getByRole('checkbox', { name }).check();
    await getSystemSettings(page).getByRole('button').click();
}

/** Taps `control` and answers the camera, photo picker or document picker that it opens. */
export async function chooseFiles(
    control: Locator,
    files: Parameters<FileChooser['setFiles']>[0]
): Promise<void> {
    const [chooser] = await Promise.all([
        control.page().waitForEvent('filechooser'),
        control.click(),
    ]);
    await chooser.setFiles(files);
}

async function receiveFile(control: Locator, namePrefix: string): Promise<ReceivedFile> {
    const [download] = await Promise.all([
        control
            .page()
            .waitForEvent('download', (event) => event.suggestedFilename().startsWith(namePrefix)),
        control.click(),
    ]);
    return {
        name: download.suggestedFilename().slice(namePrefix.length),
        bytes: await readFile(await download.path()),
    };
}

/** Taps `control` and returns the file that the app passes to the share sheet. */
export function receiveSharedFile(control: Locator): Promise<ReceivedFile> {
    return receiveFile(control, DOWNLOAD_PREFIXES.shareSheet);
}

/** Taps `control` and returns the image that the app saves to the gallery. */
export function receiveSavedImage(control: Locator): Promise<ReceivedFile> {
    return receiveFile(control, DOWNLOAD_PREFIXES.gallery);
}

export function readClipboard(page: Page): Promise<string> {
    return page.evaluate(() => navigator.clipboard.readText());
}

export async function emitPushMessage(page: Page, message: PushMessage): Promise<void> {
    await page.evaluate((pushMessage) => window.boxling.emitPushMessage(pushMessage), message);
}

/** Returns all stored keys and values as one text, and the paths of the stored files. */
export function readDeviceStorage(page: Page): Promise<{ text: string; filePaths: string[] }> {
    return page.evaluate(async (cacheName) => {
        const requests = await (await caches.open(cacheName)).keys();
        return {
            text: JSON.stringify(localStorage),
            filePaths: requests.map(({ url }) => new URL(url).pathname),
        };
    }, FILE_CACHE_NAME);
}
