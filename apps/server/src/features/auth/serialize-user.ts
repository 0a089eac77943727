import type { User } from '@boxling/contract';
import type { UserRow } from '../../database/schema';
import type { MediaStorage } from '../media/storage';

export function serializeUser(row: UserRow, mediaStorage: MediaStorage): User {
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
