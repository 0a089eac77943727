import type { Page } from '@playwright/test';
import { chooseFiles } from './device';

export async function openImport(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Import a spreadsheet' }).click();
}

export async function chooseSpreadsheet(page: Page, content: string | Buffer): Promise<void> {
    const file = { name: 'my figures.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
    await chooseFiles(page.getByRole('button', { name: 'Choose a file' }), file);
}

/** Goes from Settings to the preview of `content`. */
export async function previewSpreadsheet(page: Page, content: string | Buffer): Promise<void> {
    await openImport(page);
    await chooseSpreadsheet(page, content);
    await page.getByRole('button', { name: 'Preview' }).click();
}
