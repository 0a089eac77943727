import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { definePreparedQuery } from '../../database/prepared-query';
import { itemMerges, items } from '../../database/schema';

const selectItemsForShare = definePreparedQuery('lock_items', (executor) =>
    executor
        .select({ id: items.id })
        .from(items)
        .where(isAnyOf(items.id, sql.placeholder('itemIds')))
        .orderBy(items.id)
        .for('key share')
);

/**
 * Maps each of `itemIds` to itself or, when merged, to its target; unknown ids are left out. The
 * items cannot be deleted or merged until the transaction ends.
 */
export async function lockCurrentItemIds(
    transaction: Executor,
    itemIds: string[]
): Promise<Map<string, string>> {
    const rows = await selectItemsForShare(transaction, { itemIds });
    const currentIds = new Map(rows.map(({ id }) => [id, id]));
    const absentIds = itemIds.filter((id) => !currentIds.has(id));
    if (absentIds.length === 0) return currentIds;

    const merges = await transaction
        .select({ sourceId: itemMerges.sourceItemId, targetId: items.id })
        .from(itemMerges)
        .innerJoin(items, eq(items.id, itemMerges.targetItemId))
        .where(isAnyOf(itemMerges.sourceItemId, absentIds))
        .for('key share', { of: items });
    for (const { sourceId, targetId } of merges) currentIds.set(sourceId, targetId);
    return currentIds;
}
