import { LIMITS, type OwnershipStatus } from '@boxling/contract';
import type { ImmutableMap } from '@/lib/immutable-map';

/** Invariant: `status` is `owned` exactly when `quantity` is at least 1. */
export type OwnershipValue = { status: OwnershipStatus; quantity: number; note: string };

export type SyncState = 'pending' | 'synced' | 'failed';

export type OwnershipRecord = OwnershipValue & {
    itemId: string;
    /** Epoch milliseconds on the server's clock. */
    updatedAt: number;
    /**
     * The device's time of an edit made while its clock was set back. `updatedAt` is then only a
     * lower bound, until the next pull corrects it.
     */
    deviceTime?: number;
    syncState: SyncState;
    /** Failed attempts to send this version. */
    attempts: number;
};

/** Records by item id, including removals (status `none`). */
export type RecordSnapshot = ImmutableMap<OwnershipRecord>;

/** The read operations of a `RecordSnapshot`. */
export type OwnershipRecords = Pick<RecordSnapshot, 'get' | 'size' | 'values'>;

export type OwnershipChange = Partial<OwnershipValue>;
export type OwnershipEdit = OwnershipChange & { itemId: string };
export type AppliedEdit = { itemId: string; before: OwnershipValue; after: OwnershipValue };

export const UNTRACKED: OwnershipValue = { status: 'none', quantity: 0, note: '' };

export function applyOwnershipChange(
    current: OwnershipValue,
    change: OwnershipChange
): OwnershipValue {
    const note = change.note ?? current.note;
    if (change.status === 'wanted' || change.status === 'none') {
        return { status: change.status, quantity: 0, note };
    }
    const quantity = Math.min(Math.trunc(change.quantity ?? current.quantity), LIMITS.quantity);
    if (quantity >= 1) return { status: 'owned', quantity, note };
    if (change.status === 'owned') return { status: 'owned', quantity: 1, note };
    return { status: current.status === 'wanted' ? 'wanted' : 'none', quantity: 0, note };
}

function hasSameStatusAndQuantity(left: OwnershipValue, right: OwnershipValue): boolean {
    return left.status === right.status && left.quantity === right.quantity;
}

export function isSameValue(left: OwnershipValue, right: OwnershipValue): boolean {
    return hasSameStatusAndQuantity(left, right) && left.note === right.note;
}

export function getDuplicateCount(value: OwnershipValue): number {
    return Math.max(value.quantity - 1, 0);
}

/** Returns the edits that revert `appliedEdits`, except for fields that were edited again. */
export function createUndoEdits(
    appliedEdits: readonly AppliedEdit[],
    records: OwnershipRecords
): OwnershipEdit[] {
    return appliedEdits.map(({ itemId, before, after }) => {
        const current = records.get(itemId) ?? UNTRACKED;
        const { status, quantity } = hasSameStatusAndQuantity(current, after) ? before : current;
        const { note } = current.note === after.note ? before : current;
        return { itemId, status, quantity, note };
    });
}
