import type { Connectivity, Unsubscribe } from '@/services/types';
import { STORAGE_KEYS } from './preview-settings';

/** Under Chromium's offline emulation, `navigator.onLine` is true again after a reload. */
function getIsOnline(): boolean {
    return navigator.onLine && sessionStorage.getItem(STORAGE_KEYS.isOffline) !== 'true';
}

export const connectivity: Connectivity = {
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
        const controller = new AbortController();
        const notifyListener = (): void => listener(getIsOnline());
        // In the capture phase the app learns the state before TanStack Query's listener refetches.
        const options = { capture: true, signal: controller.signal };
        window.addEventListener('online', notifyListener, options);
        window.addEventListener('offline', notifyListener, options);
        notifyListener();
        return () => controller.abort();
    },
};
