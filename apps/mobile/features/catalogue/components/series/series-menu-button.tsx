import type { Item } from '@boxling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';
import { useRequireSignIn } from '@/features/auth';
import { markItemsOwned, markItemsWanted } from '@/features/ownership';

export function SeriesMenuButton({ items }: { items: readonly Item[] }): ReactElement | null {
    const { t } = useTranslation(['catalogue', 'common']);
    const requireSignIn = useRequireSignIn();
    const regularItemIds = items.filter((item) => !item.isSecret).map((item) => item.id);
    if (regularItemIds.length === 0) return null;

    function showMenu(): void {
        showActionSheet({
            actions: [
                {
                    label: t('series.markAllOwned'),
                    icon: 'checkmark-done-outline',
                    onPress: () => requireSignIn(() => markItemsOwned(regularItemIds)),
                },
                {
                    label: t('series.wantAllMissing'),
                    icon: 'heart-outline',
                    onPress: () => requireSignIn(() => markItemsWanted(regularItemIds)),
                },
            ],
        });
    }

    return <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={showMenu} />;
}
