import type { Ownership, OwnershipBatch, OwnershipPage, OwnershipResult } from '@boxling/contract';
import { and, eq } from 'drizzle-orm';
import { type Executor, runTransaction } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { lockUsers } from '../../database/lock-users';
import { ownership } from '../../database/schema';
import { createSyncCursors, resolveSyncCursor } from '../../database/sync-cursor';
import type { StorageDependencies } from '../../dependencies';
import { lockCurrentItemIds } from '../catalogue/current-item-ids';
import {
    addToOwnedCount,
    findRecords,
    listRecordsAfter,
    type OwnershipRecord,
    saveRecords,
} from './repository';
import { combineOwnership, resolveWrite } from './rules';

const PAGE_SIZE = 1000;

function serializeRecord(record: OwnershipRecord): Ownership {
    const { userId, itemId, status, quantity, note, updatedAt } = record;
    return { userId, itemId, status, quantity, note, updatedAt: updatedAt.toISOString() };
}

function countOwned(records: OwnershipRecord[]): number {
    return records.filter(({ status }) => status === 'owned').length;
}

/** Applies `changes` by last write wins, and returns the stored record of each, in order. */
export function writeOwnership(
    { database, clock }: StorageDependencies,
    userId: string,
    changes: OwnershipBatch['changes']
): Promise<OwnershipResult[]> {
    return runTransaction(database, async (transaction) => {
        const currentIds = await lockCurrentItemIds(
            transaction,
            changes.map(({ itemId }) => itemId)
        );
        await lockUsers(transaction, [userId]);
        const storedRecords = await findRecords(transaction, userId, [...currentIds.values()]);

        const records = new Map(storedRecords.map((record) => [record.itemId, record]));
        for (const change of changes) {
            const itemId = currentIds.get(change.itemId);
            if (!itemId) continue;
            const value = resolveWrite(change, records.get(itemId), clock.now());
            if (value) records.set(itemId, { ...value, userId, itemId });
        }

        const finalRecords = [...records.values()];
        const storedRecordSet = new Set(storedRecords);
        await saveRecords(
            transaction,
            finalRecords.filter((record) => !storedRecordSet.has(record))
        );
        await addToOwnedCount(
            transaction,
            [userId],
            countOwned(finalRecords) - countOwned(storedRecords)
        );

        return changes.map(({ itemId }): OwnershipResult => {
            const record = records.get(currentIds.get(itemId) ?? itemId);
            if (record) return { itemId, ownership: serializeRecord(record) };
            return { itemId, error: { code: 'not_found', message: `no item has id ${itemId}` } };
        });
    });
}

export async function listOwnership(
    { database, clock }: StorageDependencies,
    userId: string,
    cursor: string | undefined
): Promise<OwnershipPage> {
    const start = await resolveSyncCursor(database, userId, cursor);
    const rows = await listRecordsAfter(database, userId, start.version, PAGE_SIZE);
    return {
        data: rows.map(serializeRecord),
        ...createSyncCursors(start, rows, PAGE_SIZE),
        isReset: start.isReset,
        serverTime: clock.now().toISOString(),
    };
}

/** Moves every record of `sourceId` to `targetId`. The caller holds the source item's row lock. */
export async function transferOwnership(
    transaction: Executor,
    sourceId: string,
    targetId: string
): Promise<void> {
    const isOfSource = eq(ownership.itemId, sourceId);
    const collectors = await transaction
        .select({ userId: ownership.userId })
        .from(ownership)
        .where(isOfSource);
    const userIds = collectors.map(({ userId }) => userId);
    await lockUsers(transaction, userIds);

    const sources = await transaction.delete(ownership).where(isOfSource).returning();
    const targets = await transaction
        .select()
        .from(ownership)
        .where(and(eq(ownership.itemId, targetId), isAnyOf(ownership.userId, userIds)));
    const targetsByUser = new Map(targets.map((record) => [record.userId, record]));
    const merges = sources.map((source) => {
        const target = targetsByUser.get(source.userId);
        return { userId: source.userId, records: target ? [target, source] : [source] };
    });

    await saveRecords(
        transaction,
        merges.map(({ userId, records }) => ({
            ...combineOwnership(records),
            userId,
            itemId: targetId,
        }))
    );
    const ownersOfBoth = merges.filter(({ records }) => countOwned(records) === 2);
    await addToOwnedCount(
        transaction,
        ownersOfBoth.map(({ userId }) => userId),
        -1
    );
}
