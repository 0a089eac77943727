import type { Page } from '@playwright/test';
import { getAddress } from './environment';

type Fiber = {
    type: unknown;
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

const BUNDLE_PATH_PATTERN = /\.(bundle|js)$/;
/** The constant that react-native-web's `Dimensions` reports. */
const FONT_SCALE_PATTERN = /\bfontScale: ?1,/g;

/**
 * Runs in the page. react-native-web drops the scaling props, so they are read from the React
 * components between each element and its parent element.
 */
function scaleTextElements(fontScale: number): void {
    function getElementScale(element: Element): number {
        const fiber: Fiber | undefined = Object.entries(element).find(([key]) =>
            key.startsWith('__reactFiber$')
        )?.[1];
        let owner = fiber?.return;
        while (owner && typeof owner.type !== 'string') {
            const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
            if (allowFontScaling === false) return 1;
            if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
            owner = owner.return;
        }
        return fontScale;
    }

    // An outermost Text and a TextInput have `dir`; a nested Text inherits the scale.
    new MutationObserver(() => {
        for (const element of document.querySelectorAll<HTMLElement>(
            '[dir="auto"]:not([style*="text-size-adjust"])'
        )) {
            element.style.setProperty('text-size-adjust', `${getElementScale(element) * 100}%`);
        }
    }).observe(document, { subtree: true, childList: true });
}

/** Emulates the system text size, where `fontScale` 2 is 200%. Call it before `openApp`. */
export async function emulateTextScale(page: Page, fontScale: number): Promise<void> {
    const appOrigin = new URL(getAddress('E2E_APP_URL')).origin;
    await page.route(
        (url) => url.origin === appOrigin && BUNDLE_PATH_PATTERN.test(url.pathname),
        async (route) => {
            const response = await route.fetch({ timeout: 0 });
            const source = await response.text();
            const body = source.replaceAll(FONT_SCALE_PATTERN, `fontScale: ${fontScale},`);
            await route.fulfill({ response, body });
        }
    );
    await page.addInitScript(scaleTextElements, fontScale);
}
