import type { Page, Profile } from '@boxling/contract';
import { and, between, eq, gt, isNotNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { PUBLIC_USER_COLUMNS, type PublicUserRow, serializeUser } from '../auth/serialize-user';
import { isNotBlocked, VIEWER_ID } from '../blocks/repository';
import type { MediaStorage } from '../media/storage';

export const PROFILE_PAGE_SIZE = 30;

type ProfileRow = PublicUserRow & Pick<Profile, 'handle' | 'isFollowedByViewer' | 'followsViewer'>;

function hasFollow(followerId: SQLWrapper, followeeId: SQLWrapper): SQL<boolean> {
    return sql`exists (
        select from follows as viewer_follow
        where viewer_follow.follower_id = ${followerId} and viewer_follow.followee_id = ${followeeId})`;
}

/** The selection of a profile. The query must leave out users without a handle. */
export const PROFILE_COLUMNS = {
    ...PUBLIC_USER_COLUMNS,
    handle: sql<string>`${users.handle}`,
    isFollowedByViewer: hasFollow(VIEWER_ID, users.id),
    followsViewer: hasFollow(users.id, VIEWER_ID),
};

export function serializeProfile(row: ProfileRow, mediaStorage: MediaStorage): Profile {
    const { handle, isFollowedByViewer, followsViewer } = row;
    return Object.assign(serializeUser(row, mediaStorage), {
        handle,
        isFollowedByViewer,
        followsViewer,
    });
}

const selectProfile = definePreparedQuery('profile', (executor) =>
    executor
        .select(PROFILE_COLUMNS)
        .from(users)
        .where(
            and(
                eq(users.id, sql.placeholder('userId')),
                isNotNull(users.handle),
                isNotBlocked(users.id)
            )
        )
);

/** Returns null for an unknown user, one without a handle, and one blocked in either direction. */
export async function findProfile(
    { database, mediaStorage }: StorageDependencies,
    viewerId: string | undefined,
    userId: string
): Promise<Profile | null> {
    const [row] = await selectProfile(database, { viewerId, userId });
    return row ? serializeProfile(row, mediaStorage) : null;
}

/** Unlike `starts_with`, a range uses the index for a parameter. "~" sorts after every handle. */
const selectProfilesByPrefix = definePreparedQuery('profiles_by_prefix', (executor) => {
    const indexedHandle = sql`${users.handle} collate "C"`;
    const prefix = sql.placeholder('prefix');
    return executor
        .select(PROFILE_COLUMNS)
        .from(users)
        .where(
            and(
                between(indexedHandle, prefix, sql`${prefix} || '~'`),
                gt(indexedHandle, sql.placeholder('cursor')),
                isNotBlocked(users.id)
            )
        )
        .orderBy(indexedHandle)
        .limit(PROFILE_PAGE_SIZE);
});

/** Lists the users whose handle starts with `handle`, in order, so an exact match is first. */
export async function searchProfiles(
    { database, mediaStorage }: StorageDependencies,
    viewerId: string | undefined,
    { handle, cursor = '' }: { handle: string; cursor?: string }
): Promise<Page<Profile>> {
    const rows = await selectProfilesByPrefix(database, { viewerId, prefix: handle, cursor });
    return {
        data: rows.map((row) => serializeProfile(row, mediaStorage)),
        nextCursor: rows[PROFILE_PAGE_SIZE - 1]?.handle ?? null,
    };
}
