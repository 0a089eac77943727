import { showToast } from '@/components/toast';
import { editOwnership, getOwnership } from '@/features/ownership';
import { i18n } from '@/lib/i18n';

/** Adds the unowned items among `itemIds` to the wishlist and offers Undo. */
export function markItemsWanted(itemIds: string[]): void {
    const unownedItemIds = itemIds.filter((itemId) => getOwnership(itemId).status !== 'owned');
    const { changedCount, undo } = editOwnership(
        unownedItemIds.map((itemId) => ({ itemId, status: 'wanted' }))
    );
    if (changedCount === 0) {
        showToast(i18n.t('catalogue:series.nothingToWant'));
        return;
    }
    showToast(i18n.t('catalogue:series.markedWanted', { count: changedCount }), {
        icon: 'heart',
        action: { label: i18n.t('undo'), onPress: undo },
    });
}
