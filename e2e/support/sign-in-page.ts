import type { Page } from '@playwright/test';
import { readSignInCode } from './accounts';

export async function submitEmail(page: Page, email: string): Promise<void> {
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
}

/** Completes the e-mail step and returns the code that was sent. */
export async function requestSignInCode(page: Page, email: string): Promise<string> {
    await submitEmail(page, email);
    await page.getByRole('heading', { name: 'Check your inbox' }).waitFor();
    return readSignInCode(email);
}

export async function submitCode(page: Page, code: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

export async function submitHandle(page: Page, handle: string): Promise<void> {
    await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
    await page.getByRole('button', { name: 'Start collecting' }).click();
}

/** Completes the e-mail and code steps of the open sign-in screen. */
export async function signInWithEmail(page: Page, email: string): Promise<void> {
    await submitCode(page, await requestSignInCode(page, email));
}

export function createWrongCode(code: string): string {
    return code === '000000' ? '111111' : '000000';
}
