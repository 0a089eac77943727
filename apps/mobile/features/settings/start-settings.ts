import { usePreferences } from '@/lib/preferences';
import type { DeviceServices, Unsubscribe } from '@/services/types';

/** Keeps the keyboard and other system UI in the appearance that the user chose. */
export function startSettings({ systemAppearance }: DeviceServices): Unsubscribe {
    return usePreferences.subscribe(({ appearance }) =>
        systemAppearance.setColorScheme(appearance)
    );
}
