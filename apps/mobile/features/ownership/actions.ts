import type { Item } from '@boxling/contract';
import { showToast } from '@/components/toast';
import { i18n } from '@/lib/i18n';
import type { Unsubscribe } from '@/services/types';
import { createUndoEdits, type OwnershipChange, type OwnershipEdit } from './rules/ownership';
import { getOwnership, getOwnershipClient } from './store';

type EditResult = { changedCount: number; undo(): void };

type AcquisitionListener = (itemIds: string[]) => void;

const acquisitionListeners = new Set<AcquisitionListener>();

/** Reports the items that the user marks owned here, but not those of a pull, import or undo. */
export function onItemsAcquired(listener: AcquisitionListener): Unsubscribe {
    acquisitionListeners.add(listener);
    return () => acquisitionListeners.delete(listener);
}

/** Applies `edits` as one update. Does nothing for a visitor. */
export function editOwnership(
    edits: readonly OwnershipEdit[],
    { isImport = false }: { isImport?: boolean } = {}
): EditResult {
    const client = getOwnershipClient();
    const appliedEdits = client?.applyEdits(edits) ?? [];
    const acquiredItemIds = appliedEdits
        .filter(({ before, after }) => before.status !== 'owned' && after.status === 'owned')
        .map(({ itemId }) => itemId);
    if (!isImport && acquiredItemIds.length > 0) {
        for (const listener of acquisitionListeners) listener(acquiredItemIds);
    }
    return {
        changedCount: appliedEdits.length,
        undo() {
            client?.applyEdits(createUndoEdits(appliedEdits, client.store.getState().records));
        },
    };
}

function showUndoToast(message: string, { undo }: EditResult): void {
    showToast(message, { action: { label: i18n.t('undo'), onPress: undo } });
}

function changeItem(itemId: string, change: OwnershipChange): void {
    const { quantity } = getOwnership(itemId);
    const result = editOwnership([{ itemId, ...change }]);
    if (quantity > 1 && getOwnership(itemId).quantity === 0) {
        showUndoToast(i18n.t('ownership:removedCopies', { count: quantity }), result);
    }
}

function toggleStatus(itemId: string, status: 'owned' | 'wanted', shouldSet?: boolean): void {
    const isSet = getOwnership(itemId).status === status;
    if (shouldSet !== isSet) changeItem(itemId, { status: isSet ? 'none' : status });
}

/** With `shouldOwn` the call is idempotent, as a tap that is replayed after sign-in must be. */
export function toggleOwned(itemId: string, shouldOwn?: boolean): void {
    toggleStatus(itemId, 'owned', shouldOwn);
}

export function toggleWanted(itemId: string, shouldWant?: boolean): void {
    toggleStatus(itemId, 'wanted', shouldWant);
}

export function setQuantity(itemId: string, quantity: number): void {
    changeItem(itemId, { quantity });
}

export function setNote(itemId: string, note: string): void {
    changeItem(itemId, { note });
}

/** For a list that `item` leaves once it is owned: the toast names it and offers Undo. */
export function markItemOwned(item: Pick<Item, 'id' | 'name'>): void {
    const result = editOwnership([{ itemId: item.id, status: 'owned' }]);
    if (result.changedCount === 0) return;
    showUndoToast(i18n.t('ownership:markedItemOwned', { name: item.name }), result);
}

export function markItemsOwned(itemIds: readonly string[]): void {
    const result = editOwnership(itemIds.map((itemId) => ({ itemId, status: 'owned' })));
    if (result.changedCount === 0) showToast(i18n.t('ownership:alreadyOwned'));
    else showUndoToast(i18n.t('ownership:markedOwned', { count: result.changedCount }), result);
}

/** Skips the owned items, whose copies would otherwise be discarded. */
export function markItemsWanted(itemIds: readonly string[]): void {
    const unownedItemIds = itemIds.filter((itemId) => getOwnership(itemId).status !== 'owned');
    const result = editOwnership(unownedItemIds.map((itemId) => ({ itemId, status: 'wanted' })));
    if (result.changedCount === 0) showToast(i18n.t('ownership:nothingToWant'));
    else showUndoToast(i18n.t('ownership:markedWanted', { count: result.changedCount }), result);
}

export function removeWantedItems(itemIds: readonly string[]): void {
    const wantedItemIds = itemIds.filter((itemId) => getOwnership(itemId).status === 'wanted');
    const result = editOwnership(wantedItemIds.map((itemId) => ({ itemId, status: 'none' })));
    showUndoToast(i18n.t('ownership:removedWanted', { count: result.changedCount }), result);
}
