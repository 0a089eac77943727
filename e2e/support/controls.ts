import { expect, type Locator, type Page } from '@playwright/test';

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

/**
 * Holds a tile of a sortable grid until it grows, and returns its initial bounds. The grid ignores
 * touches for 100 ms after it is measured, so the press is repeated.
 */
export async function startDrag(tile: Locator): Promise<DOMRect> {
    const measureTile = (): Promise<DOMRect> =>
        tile.evaluate((element) => element.getBoundingClientRect().toJSON());
    const { mouse } = tile.page();
    await tile.hover();
    const bounds = await measureTile();
    await expect(async () => {
        await mouse.up();
        await mouse.down();
        await expect
            .poll(async () => (await measureTile()).width, { timeout: 2000 })
            .toBeGreaterThan(bounds.width + 1);
    }).toPass();
    return bounds;
}
