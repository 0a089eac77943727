import { eq, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { itemMerges, items, postTags } from '../../database/schema';
import { ApiError } from '../../http/errors';

/** Returns the distinct current ids of `itemIds`, in order: a merged item yields its target. */
async function resolveItemIds(executor: Executor, itemIds: string[]): Promise<string[]> {
    const rows = await unionAll(
        executor
            .select({ requestedId: items.id, currentId: items.id })
            .from(items)
            .where(isAnyOf(items.id, itemIds)),
        executor
            .select({ requestedId: itemMerges.sourceItemId, currentId: itemMerges.targetItemId })
            .from(itemMerges)
            .where(isAnyOf(itemMerges.sourceItemId, itemIds))
    );
    const currentIds = itemIds.map((itemId) => {
        const row = rows.find(({ requestedId }) => requestedId === itemId);
        if (!row) throw new ApiError('not_found', `no item has id ${itemId}`);
        return row.currentId;
    });
    return [...new Set(currentIds)];
}

export async function insertTags(
    transaction: Executor,
    postSequence: number,
    itemIds: string[]
): Promise<void> {
    if (itemIds.length === 0) return;
    const currentIds = await resolveItemIds(transaction, itemIds);
    await transaction
        .insert(postTags)
        .values(currentIds.map((itemId, position) => ({ postSequence, itemId, position })));
}

/** Replaces one item by another in all tags. A post that tags both keeps one tag. */
export async function moveTags(
    transaction: Executor,
    sourceItemId: string,
    targetItemId: string
): Promise<void> {
    const isSourceTag = eq(postTags.itemId, sourceItemId);
    const movedTags = transaction
        .select({
            postSequence: postTags.postSequence,
            itemId: sql`${targetItemId}`.as('item_id'),
            position: postTags.position,
        })
        .from(postTags)
        .where(isSourceTag);
    await transaction.insert(postTags).select(movedTags).onConflictDoNothing();
    await transaction.delete(postTags).where(isSourceTag);
}
