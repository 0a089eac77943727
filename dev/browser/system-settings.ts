import type { SystemSettings } from '@/services/types';
import { type PermissionName, STORAGE_KEYS, SYSTEM_SETTINGS_TITLE } from './preview-settings';

export function hasPermission(name: PermissionName): boolean {
    return sessionStorage.getItem(STORAGE_KEYS[name]) !== 'denied';
}

function createPermissionSwitch(name: PermissionName): HTMLElement {
    const checkbox = document.createElement('input');
    checkbox.type = 'checkbox';
    checkbox.checked = hasPermission(name);
    checkbox.addEventListener('change', () => {
        sessionStorage.setItem(STORAGE_KEYS[name], checkbox.checked ? 'granted' : 'denied');
    });
    const label = document.createElement('label');
    label.style.cssText = 'display: block; margin-bottom: 16px';
    label.append(checkbox, ` Allow ${name}`);
    return label;
}

/** A dialog with the app's permissions stands in for the phone's settings app. */
export const systemSettings: SystemSettings = {
    async openSettings(): Promise<void> {
        const dialog = document.createElement('dialog');
        dialog.ariaLabel = SYSTEM_SETTINGS_TITLE;
        dialog.style.fontFamily = 'system-ui';
        dialog.innerHTML = '<form method="dialog"><button>Return to Boxling</button></form>';
        dialog.prepend(createPermissionSwitch('camera'), createPermissionSwitch('gallery'));
        dialog.addEventListener('close', () => {
            dialog.remove();
            // AppState reports 'active' on this event, as it does when a phone returns to the app.
            document.dispatchEvent(new Event('visibilitychange'));
        });
        document.body.append(dialog);
        dialog.showModal();
    },
};
