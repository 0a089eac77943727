// The interface between the browser stand-ins and the end-to-end tests that drive them.
import type { PushMessage } from '@boxling/contract';

export type PermissionName = 'camera' | 'gallery';

/**
 * Keys in sessionStorage, which survives a reload. localStorage is left to AsyncStorage, so it
 * holds exactly what a phone's would, apart from the token.
 */
export const STORAGE_KEYS = {
    apiUrl: 'preview:api-url',
    isOffline: 'preview:is-offline',
    camera: 'preview:camera-permission',
    gallery: 'preview:gallery-permission',
} as const;

/** The key of the session token in localStorage. */
export const TOKEN_KEY = 'preview:token';

/** The name, in Cache Storage, of the app's document directory. */
export const FILE_CACHE_NAME = 'documents';

/** Shared and saved files become downloads whose names start with these prefixes. */
export const DOWNLOAD_PREFIXES = { shareSheet: 'shared-', gallery: 'gallery-' } as const;

export const SYSTEM_SETTINGS_TITLE = 'System settings';

declare global {
    interface Window {
        /** Callable from the browser's console. */
        boxling: {
            emitPushMessage(message: PushMessage): void;
            sendTestMessages(): Promise<void>;
        };
    }
}
