import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { ItemRow, useItem, useSeries } from '@/features/catalogue';
import {
    discardChange,
    type OwnershipRecord,
    retryFailedChanges,
    useSyncCounts,
    useSyncQueue,
} from '@/features/ownership';
import { useIsOnline } from '@/lib/connectivity';

const MAX_ROW_COUNT = 4;

type SyncSheetProps = { isOpen: boolean; onClose: () => void };

function useSyncSummary(): 'failed' | 'pending' | 'offline' | 'synced' {
    const { pendingCount, failedCount } = useSyncCounts();
    const isOnline = useIsOnline();
    if (failedCount > 0) return 'failed';
    if (!isOnline) return 'offline';
    return pendingCount > 0 ? 'pending' : 'synced';
}

export function SyncSheet({ isOpen, onClose }: SyncSheetProps): ReactElement {
    const { t } = useTranslation(['collection', 'common']);
    const summary = useSyncSummary();
    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={t(`sync.${summary}.title`)}
            message={t(`sync.${summary}.message`)}
        >
            <QueuedChanges />
            {(summary === 'failed' || summary === 'pending') && (
                <Button label={t('common:retry')} onPress={retryFailedChanges} />
            )}
            <Button label={t('common:done')} variant="secondary" onPress={onClose} />
        </Sheet>
    );
}

/** Lists the first queued changes, failed ones first. */
function QueuedChanges(): ReactElement | null {
    const { t } = useTranslation('collection');
    const records = Array.from(useSyncQueue().values());
    if (records.length === 0) return null;
    const shownRecords = (['failed', 'pending'] as const)
        .flatMap((syncState) => records.filter((record) => record.syncState === syncState))
        .slice(0, MAX_ROW_COUNT);
    const hiddenCount = records.length - shownRecords.length;
    return (
        <>
            <ListGroup>
                {shownRecords.map((record) => (
                    <QueuedChangeRow key={record.itemId} record={record} />
                ))}
            </ListGroup>
            {hiddenCount > 0 && (
                <Text variant="footnote" color="mutedForeground" isCentered>
                    {t('sync.more', { count: hiddenCount })}
                </Text>
            )}
        </>
    );
}

function QueuedChangeRow({ record }: { record: OwnershipRecord }): ReactElement {
    const { t } = useTranslation('collection');
    const item = useItem(record.itemId);
    const series = useSeries(item?.seriesId);
    const change = t(`sync.change.${record.status}`, { quantity: record.quantity });

    async function confirmDiscard(): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('sync.discard.title'),
            message: t('sync.discard.message'),
            confirmLabel: t('sync.discard.confirm'),
            isDestructive: true,
        });
        if (isConfirmed) discardChange(record.itemId);
    }

    const trailing =
        record.syncState === 'failed' ? (
            <Button
                variant="link"
                size="small"
                label={t('sync.discard.action')}
                onPress={confirmDiscard}
            />
        ) : (
            <Icon name="time-outline" color="mutedForeground" />
        );
    if (!item || !series)
        return <ListRow title={t('sync.unknownItem')} subtitle={change} trailing={trailing} />;
    return <ItemRow item={item} subtitle={`${series.name} · ${change}`} trailing={trailing} />;
}
