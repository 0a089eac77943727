import { i18n } from '@/lib/i18n';
import type { SystemSettings } from '@/services/types';
import { confirmAction } from './action-sheet';

export type PhotoSource = 'camera' | 'gallery';

/** Explains that access to `source` is denied, and offers to open the system settings. */
export async function offerSystemSettings(
    systemSettings: SystemSettings,
    source: PhotoSource
): Promise<void> {
    const isAccepted = await confirmAction({
        title: i18n.t(`permission.${source}Title`),
        message: i18n.t(`permission.${source}Message`),
        confirmLabel: i18n.t('openSettings'),
    });
    if (isAccepted) await systemSettings.openSettings();
}
