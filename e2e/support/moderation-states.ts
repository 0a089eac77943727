import type { Page } from '@playwright/test';
import { getButton } from './controls';
import { captureScreen } from './screenshots';

export function captureConsole(page: Page, name: string): Promise<void> {
    return captureScreen(page, `moderation/${name}`);
}

export async function captureAfterTap(page: Page, buttonName: string, name: string): Promise<void> {
    await getButton(page, buttonName).click();
    await captureConsole(page, name);
}
