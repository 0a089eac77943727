import type { Page } from '@playwright/test';
import { STORAGE_KEYS, TOKEN_KEY } from '../../dev/browser/preview-settings';
import type { Account } from './accounts';
import { getAddress } from './environment';
import { emulatePhone, PHONES } from './phones';

const METRO_SOCKET_PATTERN = /\/(hot|message)$/;
const STORED_ACCOUNT_KEY = 'boxling:account';
const LAUNCH_TIMEOUT_MS = 60_000;

/** Runs `navigate` and waits for the first screen. A bundler error is reported with its message. */
async function launchApp(page: Page, navigate: () => Promise<unknown>): Promise<void> {
    const [bundle] = await Promise.all([
        page.waitForResponse((response) => response.request().resourceType() === 'script', {
            timeout: LAUNCH_TIMEOUT_MS,
        }),
        navigate(),
    ]);
    if (bundle.status() >= 400) {
        const response = await page.request.get(bundle.url());
        throw new Error(`The bundle failed to build: ${(await response.json()).message}`);
    }
    await page
        .locator('#root')
        .getByText(/\S/)
        .first()
        .waitFor({ state: 'attached', timeout: LAUNCH_TIMEOUT_MS });
}

/** Opens the app on a new device, signed in to `account` or as a visitor. Call it once per page. */
export async function openApp(page: Page, account?: Account): Promise<void> {
    // An unanswered socket keeps a running Metro from reloading the page when a file changes.
    await page.routeWebSocket(METRO_SOCKET_PATTERN, () => {});
    await page.addInitScript(
        ({ apiUrlKey, apiUrl, tokenKey, token }) => {
            const isFirstLaunch = window === window.top && !sessionStorage.getItem(apiUrlKey);
            if (!isFirstLaunch) return;
            sessionStorage.setItem(apiUrlKey, apiUrl);
            if (token) localStorage.setItem(tokenKey, token);
        },
        {
            apiUrlKey: STORAGE_KEYS.apiUrl,
            apiUrl: getAddress('E2E_API_URL'),
            tokenKey: TOKEN_KEY,
            token: account?.token,
        }
    );
    await emulatePhone(page, PHONES.standard);
    await launchApp(page, () => page.goto(getAddress('E2E_APP_URL')));
    // With only a token, the app treats its user as a visitor until `GET /me` has answered.
    if (account) await page.waitForFunction((key) => localStorage.getItem(key), STORED_ACCOUNT_KEY);
}

/** Kills and relaunches the app, keeping its storage. Like a phone, it also launches offline. */
export async function restartApp(page: Page): Promise<void> {
    const isOffline = await page.evaluate(
        (key) => sessionStorage.getItem(key) === 'true',
        STORAGE_KEYS.isOffline
    );
    // The browser needs the network to load the bundle; the app still reads the stored state.
    await page.context().setOffline(false);
    await launchApp(page, () => page.reload());
    await page.context().setOffline(isOffline);
}

/** Switches aeroplane mode on or off. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
    await page.evaluate(({ key, value }) => sessionStorage.setItem(key, value), {
        key: STORAGE_KEYS.isOffline,
        value: String(isOffline),
    });
    await page.context().setOffline(isOffline);
    // After a restart in aeroplane mode, the browser does not send this event by itself.
    await page.evaluate(
        (type) => window.dispatchEvent(new Event(type)),
        isOffline ? 'offline' : 'online'
    );
}
