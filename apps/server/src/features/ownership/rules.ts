import { LIMITS, type OwnershipWrite, truncateCodePoints } from '@boxling/contract';
import type { OwnershipRow } from '../../database/schema';

export type OwnershipValue = Pick<OwnershipRow, 'status' | 'quantity' | 'note' | 'updatedAt'>;

/** Marking an item owned gives it one copy; taking an owned item's quantity to 0 removes it. */
function normalizeStatus(
    { status, quantity }: OwnershipWrite,
    stored: OwnershipValue | undefined
): Pick<OwnershipValue, 'status' | 'quantity'> {
    if (status !== 'owned') return { status, quantity: 0 };
    if (quantity > 0) return { status, quantity };
    return stored?.status === 'owned' ? { status: 'none', quantity: 0 } : { status, quantity: 1 };
}

/** Returns the value to store, or null when `stored` is at least as recent as `write`. */
export function resolveWrite(
    write: OwnershipWrite,
    stored: OwnershipValue | undefined,
    now: Date
): OwnershipValue | null {
    const updatedAt = new Date(Math.min(Math.max(Date.parse(write.updatedAt), 0), now.getTime()));
    if (stored && stored.updatedAt >= updatedAt) return null;
    return { ...normalizeStatus(write, stored), note: write.note, updatedAt };
}

/** Combines one collector's records of an item and of its duplicate. */
export function combineOwnership(values: OwnershipValue[]): OwnershipValue {
    const quantity = values.reduce((sum, value) => sum + value.quantity, 0);
    const unownedStatus = values.some(({ status }) => status === 'wanted') ? 'wanted' : 'none';
    const notes = new Set(values.map(({ note }) => note).filter(Boolean));
    return {
        status: quantity > 0 ? 'owned' : unownedStatus,
        quantity: Math.min(quantity, LIMITS.quantity),
        note: truncateCodePoints([...notes].join('\n'), LIMITS.noteLength),
        // Later than the copies on phones, yet earlier than an edit that is still queued there.
        updatedAt: new Date(Math.max(...values.map(({ updatedAt }) => updatedAt.getTime())) + 1),
    };
}
