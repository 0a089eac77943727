import type { Page, ReportGroup, ReportTarget } from '@boxling/contract';
import { and, countDistinct, eq, type SQL, sql } from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../../database/client';
import { reports } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { groupBy } from '../../group-by';
import { formatTimeCursor, parseTimeCursor } from '../../http/time-cursor';
import { findComments } from '../comments/repository';
import { findPosts } from '../posts/repository';
import { findSuspendedIds } from './suspensions';

export const REPORT_PAGE_SIZE = 20;

const isOpen = eq(reports.state, 'open');
const firstReportedAt = sql`min(${reports.createdAt})`.mapWith(reports.createdAt);

type TargetRow = ReportTarget & { reasons: string[]; firstReportedAt: Date };

function isAfterCursor(cursor: string | undefined): SQL | undefined {
    const start = parseTimeCursor(cursor);
    return start && sql`(${firstReportedAt}, ${reports.targetId}) > (${start.time}, ${start.id})`;
}

function listTargets(executor: Executor, cursor: string | undefined): Promise<TargetRow[]> {
    return executor
        .select({
            targetType: reports.targetType,
            targetId: reports.targetId,
            reasons: sql<string[]>`array_agg(${reports.reason} order by ${reports.createdAt})`,
            firstReportedAt,
        })
        .from(reports)
        .where(isOpen)
        .groupBy(reports.targetType, reports.targetId)
        .having(isAfterCursor(cursor))
        .orderBy(firstReportedAt, reports.targetId)
        .limit(REPORT_PAGE_SIZE);
}

function countReasons(reasons: string[]): ReportGroup['reasons'] {
    return [...groupBy(reasons, (reason) => reason)]
        .map(([reason, group]) => ({ reason, count: group.length }))
        .sort((left, right) => right.count - left.count);
}

/** Lists the posts and comments that have open reports, the longest waiting first. */
export async function listReportGroups(
    dependencies: StorageDependencies,
    cursor: string | undefined
): Promise<Page<ReportGroup>> {
    const targets = await listTargets(dependencies.database, cursor);
    const targetIds = targets.map(({ targetId }) => targetId);
    const comments = await findComments(dependencies, targetIds);
    const posts = await findPosts(dependencies, [
        ...targetIds,
        ...comments.map(({ postId }) => postId),
    ]);
    const authorIds = [...posts, ...comments].flatMap(({ authorId }) => authorId ?? []);
    const suspendedIds = await findSuspendedIds(dependencies.database, authorIds);

    const data = targets.map((target): ReportGroup => {
        const comment = comments.find(({ id }) => id === target.targetId) ?? null;
        const post = getOnlyRow(
            posts.filter(({ id }) => id === (comment?.postId ?? target.targetId))
        );
        const { authorId } = comment ?? post;
        return {
            ...target,
            post,
            comment,
            isAuthorSuspended: authorId !== null && suspendedIds.includes(authorId),
            reportCount: target.reasons.length,
            reasons: countReasons(target.reasons),
            firstReportedAt: target.firstReportedAt.toISOString(),
        };
    });
    const last = targets[REPORT_PAGE_SIZE - 1];
    return {
        data,
        nextCursor: last
            ? formatTimeCursor({ time: last.firstReportedAt, id: last.targetId })
            : null,
    };
}

export async function countReportedTargets(executor: Executor): Promise<number> {
    const rows = await executor
        .select({ count: countDistinct(reports.targetId) })
        .from(reports)
        .where(isOpen);
    return getOnlyRow(rows).count;
}

export async function dismissReports(
    executor: Executor,
    { targetType, targetId }: ReportTarget
): Promise<void> {
    await executor
        .update(reports)
        .set({ state: 'resolved' })
        .where(and(isOpen, eq(reports.targetType, targetType), eq(reports.targetId, targetId)));
}
