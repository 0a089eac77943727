import type { Page, Route } from '@playwright/test';
import { getAddress } from './environment';
import { getButton } from './moderation-pages';
import { captureScreen } from './screenshots';

/** Replaces one API call, so that a state can be shown without changing shared data. */
export async function routeApi(
    page: Page,
    pathname: string,
    handler: (route: Route) => unknown
): Promise<void> {
    await page.route(
        (url) => url.origin + url.pathname === getAddress('E2E_API_URL') + pathname,
        handler
    );
}

export function stubList(page: Page, pathname: string, data: unknown[]): Promise<void> {
    return routeApi(page, pathname, (route) => route.fulfill({ json: { data, nextCursor: null } }));
}

export function captureConsole(page: Page, name: string): Promise<void> {
    return captureScreen(page, `moderation/${name}`);
}

export async function captureAfterTap(page: Page, buttonName: string, name: string): Promise<void> {
    await getButton(page, buttonName).click();
    await captureConsole(page, name);
}
