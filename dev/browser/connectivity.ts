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
        window.addEventListener('online', notifyListener, { signal: controller.signal });
        window.addEventListener('offline', notifyListener, { signal: controller.signal });
        notifyListener();
        return () => controller.abort();
    },
};
