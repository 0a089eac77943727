import type { Page, User } from '@boxling/contract';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { serializeUser } from '../auth/serialize-user';

const isSuspended = eq(users.isPostingSuspended, true);

export async function findSuspendedIds(executor: Executor, userIds: string[]): Promise<string[]> {
    const rows = await executor
        .select({ id: users.id })
        .from(users)
        .where(and(isSuspended, isAnyOf(users.id, userIds)));
    return rows.map(({ id }) => id);
}

export async function listSuspendedUsers({
    database,
    mediaStorage,
}: StorageDependencies): Promise<Page<User>> {
    const rows = await database.select().from(users).where(isSuspended).orderBy(users.handle);
    return { data: rows.map((row) => serializeUser(row, mediaStorage)), nextCursor: null };
}

export async function setPostingSuspended(
    executor: Executor,
    userId: string,
    isPostingSuspended: boolean
): Promise<void> {
    const result = await executor
        .update(users)
        .set({ isPostingSuspended })
        .where(eq(users.id, userId));
    if (result.rowCount === 0) throw new ApiError('not_found', `no user has id ${userId}`);
}
