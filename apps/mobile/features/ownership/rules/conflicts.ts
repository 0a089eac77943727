import type { Ownership } from '@boxling/contract';
import { isSameValue, type OwnershipRecord } from './ownership';

export function createSyncedRecord(ownership: Ownership): OwnershipRecord {
    const { itemId, status, quantity, note } = ownership;
    const updatedAt = Date.parse(ownership.updatedAt);
    return { itemId, status, quantity, note, updatedAt, syncState: 'synced', attempts: 0 };
}

/** Last write wins; on a tie the server's record stays. Keeps `local` if nothing differs. */
export function resolveConflict(
    local: OwnershipRecord | undefined,
    remote: OwnershipRecord
): OwnershipRecord {
    if (!local) return remote;
    if (local.syncState !== 'synced') return local.updatedAt > remote.updatedAt ? local : remote;
    return local.updatedAt === remote.updatedAt && isSameValue(local, remote) ? local : remote;
}

/**
 * Rebases an edit that was made before `base` had loaded, such as a tap right after sign-in. The
 * user could not see `base`, so the edit discards neither its note nor its spare copies.
 */
export function rebaseEdit(
    edit: OwnershipRecord,
    base: OwnershipRecord | undefined
): OwnershipRecord {
    if (!base) return edit;
    const isDestructive = edit.status === 'none' || base.quantity > Math.max(edit.quantity, 1);
    const { status, quantity } = isDestructive ? base : edit;
    return { ...edit, status, quantity, note: edit.note || base.note };
}
