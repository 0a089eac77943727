import type { Page, Profile } from '@boxling/contract';
import { and, eq, gt, isNotNull, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { type UserRow, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { serializeUser } from '../auth/serialize-user';
import { isNotBlocked } from '../blocks/repository';
import type { MediaStorage } from '../media/storage';

export const PROFILE_PAGE_SIZE = 30;

type ProfileRow = Pick<Profile, 'handle' | 'isFollowedByViewer' | 'followsViewer'> & {
    user: UserRow;
};

type ProfileColumns = {
    user: typeof users;
    handle: SQL<string>;
    isFollowedByViewer: SQL<boolean>;
    followsViewer: SQL<boolean>;
};

function hasFollow(followerId: SQLWrapper, followeeId: SQLWrapper): SQL<boolean> {
    return sql`exists (
        select from follows as viewer_follow
        where viewer_follow.follower_id = ${followerId} and viewer_follow.followee_id = ${followeeId})`;
}

/** The selection of a profile. The query must leave out users without a handle. */
export function getProfileColumns(viewerId: string | undefined): ProfileColumns {
    const viewer = sql.param(viewerId ?? null);
    return {
        user: users,
        handle: sql`${users.handle}`,
        isFollowedByViewer: hasFollow(viewer, users.id),
        followsViewer: hasFollow(users.id, viewer),
    };
}

export function serializeProfile(row: ProfileRow, mediaStorage: MediaStorage): Profile {
    const { user, handle, isFollowedByViewer, followsViewer } = row;
    return { ...serializeUser(user, mediaStorage), handle, isFollowedByViewer, followsViewer };
}

/** Returns null for an unknown user, one without a handle, and one blocked in either direction. */
export async function findProfile(
    { database, mediaStorage }: StorageDependencies,
    viewerId: string | undefined,
    userId: string
): Promise<Profile | null> {
    const [row] = await database
        .select(getProfileColumns(viewerId))
        .from(users)
        .where(
            and(eq(users.id, userId), isNotNull(users.handle), isNotBlocked(viewerId, users.id))
        );
    return row ? serializeProfile(row, mediaStorage) : null;
}

/** Lists the users whose handle starts with `handle`, in order, so an exact match is first. */
export async function searchProfiles(
    { database, mediaStorage }: StorageDependencies,
    viewerId: string | undefined,
    { handle, cursor = '' }: { handle: string; cursor?: string }
): Promise<Page<Profile>> {
    const indexedHandle = sql`${users.handle} collate "C"`;
    const rows = await database
        .select(getProfileColumns(viewerId))
        .from(users)
        .where(
            and(
                sql`starts_with(${indexedHandle}, ${handle})`,
                gt(indexedHandle, cursor),
                isNotBlocked(viewerId, users.id)
            )
        )
        .orderBy(indexedHandle)
        .limit(PROFILE_PAGE_SIZE);
    return {
        data: rows.map((row) => serializeProfile(row, mediaStorage)),
        nextCursor: rows[PROFILE_PAGE_SIZE - 1]?.handle ?? null,
    };
}
