import type { TradeEntry, TradeList } from '@boxling/contract';
import { and, desc, eq, gt, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database/client';
import { items, ownership } from '../../database/schema';

const viewerOwnership = alias(ownership, 'viewer_ownership');

/** Lists the spares and wanted items of `userId`, marking those that the viewer could trade. */
export async function findTradeList(
    executor: Executor,
    viewerId: string | undefined,
    userId: string
): Promise<TradeList> {
    function listEntries(isListed: SQL, matchesViewer: SQL): Promise<TradeEntry[]> {
        const isMatch = sql<boolean>`coalesce(${matchesViewer}, false)`;
        return executor
            .select({
                itemId: ownership.itemId,
                duplicateCount: sql<number>`greatest(${ownership.quantity} - 1, 0)`,
                isMatch,
            })
            .from(ownership)
            .innerJoin(items, eq(items.id, ownership.itemId))
            .leftJoin(
                viewerOwnership,
                and(
                    eq(viewerOwnership.itemId, ownership.itemId),
                    eq(viewerOwnership.userId, sql.param(viewerId ?? null))
                )
            )
            .where(and(eq(ownership.userId, userId), isListed))
            .orderBy(desc(isMatch), items.seriesId, items.position);
    }

    const [spares, wanted] = await Promise.all([
        listEntries(gt(ownership.quantity, 1), eq(viewerOwnership.status, 'wanted')),
        listEntries(eq(ownership.status, 'wanted'), gt(viewerOwnership.quantity, 1)),
    ]);
    return { spares, wanted };
}
