import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { postTags } from '../../database/schema';
import { ApiError } from '../../http/errors';
import { lockCurrentItemIds } from '../catalogue/current-item-ids';

/** Returns the distinct current ids of `itemIds`, in order: a merged item yields its target. */
async function resolveItemIds(transaction: Executor, itemIds: string[]): Promise<string[]> {
    const currentIdsByItemId = await lockCurrentItemIds(transaction, itemIds);
    const currentIds = itemIds.map((itemId) => {
        const currentId = currentIdsByItemId.get(itemId);
        if (!currentId) throw new ApiError('not_found', `no item has id ${itemId}`);
        return currentId;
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
