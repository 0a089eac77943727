import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Button, type ButtonProps } from '@/components/button';
import { useSyncCounts } from '@/features/ownership';
import { useIsOnline } from '@/lib/connectivity';
import { SyncSheet } from './sync-sheet';

/** Online, a change that syncs faster than this does not flash the badge. */
const SLOW_SYNC_MS = 500;

export function SyncBadge(): ReactElement {
    const { t } = useTranslation(['collection', 'common']);
    const { pendingCount, failedCount } = useSyncCounts();
    const isOnline = useIsOnline();
    const [isSlow] = useDebounce(pendingCount > 0, SLOW_SYNC_MS);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    function getAppearance(): Pick<ButtonProps, 'label' | 'icon' | 'variant'> | null {
        if (failedCount > 0) {
            const label = t('sync.failedBadge', { count: failedCount });
            return { label, icon: 'alert-circle', variant: 'destructive' };
        }
        const pendingLabel = t('sync.pendingBadge', { count: pendingCount });
        if (!isOnline) {
            const label = pendingCount > 0 ? pendingLabel : t('common:offline.title');
            return { label, icon: 'cloud-offline-outline', variant: 'card' };
        }
        if (pendingCount === 0 || !isSlow) return null;
        return { label: pendingLabel, icon: 'cloud-upload-outline', variant: 'card' };
    }

    const appearance = getAppearance();
    return (
        <>
            {appearance && (
                <Button size="small" onPress={() => setIsSheetOpen(true)} {...appearance} />
            )}
            <SyncSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
    );
}
