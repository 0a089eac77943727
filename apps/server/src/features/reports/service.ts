import type { Report, ReportWrite } from '@boxling/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { getOnlyRow, runTransaction } from '../../database/client';
import { comments, posts, reports } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';

/** Opens a report. A reporter's second open report of one target replaces the first one's reason. */
export function createReport(
    { database, clock }: StorageDependencies,
    newReport: ReportWrite & { reporterId: string }
): Promise<Report> {
    const { targetType, targetId, reason } = newReport;
    const targetTable = targetType === 'post' ? posts : comments;
    return runTransaction(database, async (transaction) => {
        // The lock delays a concurrent removal, which then also resolves this report.
        const [target] = await transaction
            .select({ id: targetTable.id })
            .from(targetTable)
            .where(and(eq(targetTable.id, targetId), not(targetTable.isDeleted)))
            .for('share');
        if (!target) throw new ApiError('not_found', `no ${targetType} has id ${targetId}`);

        const rows = await transaction
            .insert(reports)
            .values({ ...newReport, createdAt: clock.now() })
            .onConflictDoUpdate({
                target: [reports.targetId, reports.reporterId],
                targetWhere: sql`${reports.state} = 'open'`,
                set: { reason },
            })
            .returning();
        return getOnlyRow(rows);
    });
}
