import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { useSyncCounts } from '@/features/ownership';
import { useIsOnline } from '@/lib/connectivity';
import { SyncSheet } from './sync-sheet';

/** Online, a change that syncs faster than this does not flash the badge. */
const SLOW_SYNC_MS = 500;

/** In a narrower window the badge shows only its count, to leave room for the title. */
const MIN_WIDTH_FOR_LABEL = 370;

export function SyncBadge(): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <SyncButton onPress={() => setIsSheetOpen(true)} />
            <SyncSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
        </>
    );
}

function SyncButton({ onPress }: { onPress: () => void }): ReactElement | null {
    const { t } = useTranslation(['collection', 'common']);
    const { width, fontScale } = useWindowDimensions();
    const { pendingCount, failedCount } = useSyncCounts();
    const isOnline = useIsOnline();
    const [isSlow] = useDebounce(pendingCount > 0, SLOW_SYNC_MS);
    const hasFailed = failedCount > 0;
    const count = hasFailed ? failedCount : pendingCount;
    const pendingIcon = isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline';

    if (count === 0 && !isOnline) {
        return (
            <IconButton icon={pendingIcon} label={t('common:offline.title')} onPress={onPress} />
        );
    }
    if (count === 0 || (isOnline && !hasFailed && !isSlow)) return null;

    const label = t(hasFailed ? 'sync.failedBadge' : 'sync.pendingBadge', { count });
    return (
        <Button
            size="small"
            variant={hasFailed ? 'destructive' : 'card'}
            icon={hasFailed ? 'alert-circle' : pendingIcon}
            label={width / fontScale < MIN_WIDTH_FOR_LABEL ? String(count) : label}
            aria-label={label}
            onPress={onPress}
        />
    );
}
