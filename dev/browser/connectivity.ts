import type { Connectivity, Unsubscribe } from '@/services/types';

export const connectivity: Connectivity = {
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe {
        const controller = new AbortController();
        const notifyListener = (): void => listener(navigator.onLine);
        window.addEventListener('online', notifyListener, { signal: controller.signal });
        window.addEventListener('offline', notifyListener, { signal: controller.signal });
        notifyListener();
        return () => controller.abort();
    },
};
