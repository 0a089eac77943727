import path from 'node:path';
import type { Page } from '@playwright/test';
import { SCREENSHOTS_DIRECTORY } from './paths';
import { emulatePhone, PHONES } from './phones';

const SETTLE_LIMITS = { quietFrameCount: 12, timeoutMs: 1500 };

/**
 * Waits until images have loaded and the DOM has stopped changing. A screen with an endless
 * animation never settles, so the wait ends after `timeoutMs`.
 */
async function waitUntilSettled(page: Page): Promise<void> {
    await page.evaluate(async ({ quietFrameCount, timeoutMs }) => {
        const deadline = performance.now() + timeoutMs;
        let frameCount = 0;
        const observer = new MutationObserver(() => {
            frameCount = 0;
        });
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
        while (frameCount < quietFrameCount && performance.now() < deadline) {
            await new Promise(requestAnimationFrame);
            const isLoading = Array.from(document.images).some(
                (image) => !image.complete && image.checkVisibility()
            );
            frameCount = isLoading ? 0 : frameCount + 1;
        }
        observer.disconnect();
    }, SETTLE_LIMITS);
}

/** Writes the screen as it is to `screenshots/<name>.png`. */
export async function captureVariant(page: Page, name: string): Promise<void> {
    await waitUntilSettled(page);
    await page.screenshot({
        path: path.join(SCREENSHOTS_DIRECTORY, `${name}.png`),
        animations: 'disabled',
    });
}

/** Writes `screenshots/<name>-light.png`, `-dark.png` and `-small.png` (320 x 568). */
export async function captureScreen(page: Page, name: string): Promise<void> {
    await captureVariant(page, `${name}-light`);
    await page.emulateMedia({ colorScheme: 'dark' });
    await captureVariant(page, `${name}-dark`);
    await page.emulateMedia({ colorScheme: 'light' });
    await emulatePhone(page, PHONES.small);
    await captureVariant(page, `${name}-small`);
    await emulatePhone(page, PHONES.standard);
    await waitUntilSettled(page);
}
