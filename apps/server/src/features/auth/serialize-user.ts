import type { User } from '@boxling/contract';
import { getTableColumns } from 'drizzle-orm';
import { type UserRow, users } from '../../database/schema';
import type { MediaStorage } from '../media/storage';

const {
    email: _email,
    isPostingSuspended: _isSuspended,
    ...publicColumns
} = getTableColumns(users);
export const PUBLIC_USER_COLUMNS = publicColumns;
export type PublicUserRow = Pick<UserRow, keyof typeof PUBLIC_USER_COLUMNS>;

export function serializeUser(row: PublicUserRow, mediaStorage: MediaStorage): User {
    return {
        id: row.id,
        handle: row.handle,
        displayName: row.displayName,
        avatarUrl: row.avatarMediaId && mediaStorage.getUrl(row.avatarMediaId),
        bio: row.bio,
        role: row.role,
        followerCount: row.followerCount,
        followingCount: row.followingCount,
        ownedCount: row.ownedCount,
        showsTradeList: row.showsTradeList,
        createdAt: row.createdAt.toISOString(),
    };
}
