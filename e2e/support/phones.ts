import type { CDPSession, Page } from '@playwright/test';
import { DEVICE_OPTIONS } from './browser';

type Phone = {
    viewport: { width: number; height: number };
    insets: { top: number; bottom: number };
};

export const PHONES = {
    small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
    standard: { viewport: DEVICE_OPTIONS.viewport, insets: { top: 47, bottom: 34 } },
    large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
} satisfies Record<string, Phone>;

// An override lasts as long as the session that set it, so each page keeps one session.
const sessions = new WeakMap<Page, CDPSession>();

/** Gives the page the screen size and safe-area insets of `phone`. */
export async function emulatePhone(page: Page, phone: Phone): Promise<void> {
    const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
    sessions.set(page, session);
    await page.setViewportSize(phone.viewport);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
}
