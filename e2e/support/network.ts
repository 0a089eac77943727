import type { Page, Route } from '@playwright/test';
import { getAddress } from './environment';

export function getApiUrl(path: string): string {
    return `${getAddress('E2E_API_URL')}${path}`;
}

/** Intercepts the page's API calls whose path and query match the glob `pathPattern`. */
export async function routeApi(
    page: Page,
    pathPattern: string,
    handleRoute: (route: Route) => unknown,
    options?: { times: number }
): Promise<void> {
    await page.route(getApiUrl(pathPattern), handleRoute, options);
}

/** Answers the list at `path`, with any query, by one page of `data`. */
export function stubList(page: Page, path: string, data: unknown[]): Promise<void> {
    return routeApi(page, `${path}*`, (route) =>
        route.fulfill({ json: { data, nextCursor: null } })
    );
}
