import type { Profile, ProfileUpdate } from '@boxling/contract';
import { eq } from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../../database/client';
import { type UserRow, users } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { hasBlocked } from '../blocks/repository';
import { deleteUnusedMedia, resolveUploads } from '../media/service';
import { findProfile } from './repository';

/** Throws `blocked` for the user who made a block. For the blocked user, the profile is absent. */
export async function getVisibleProfile(
    dependencies: StorageDependencies,
    viewerId: string | undefined,
    userId: string
): Promise<Profile> {
    const profile = await findProfile(dependencies, viewerId, userId);
    if (profile) return profile;
    if (viewerId && (await hasBlocked(dependencies.database, viewerId, userId))) {
        throw new ApiError('blocked', `this account has blocked user ${userId}`);
    }
    throw new ApiError('not_found', `no user has id ${userId}`);
}

async function resolveAvatarId(executor: Executor, userId: string, url: string): Promise<string> {
    return getOnlyRow(await resolveUploads(executor, [url], userId)).id;
}

/** Applies `update`, and deletes the image of a replaced avatar. */
export async function updateProfile(
    dependencies: StorageDependencies,
    user: UserRow,
    update: ProfileUpdate
): Promise<UserRow> {
    if (Object.keys(update).length === 0) return user;
    const { database } = dependencies;
    const { avatarUrl, ...fields } = update;
    const avatarMediaId = avatarUrl && (await resolveAvatarId(database, user.id, avatarUrl));
    const [updatedUser] = await database
        .update(users)
        .set({ ...fields, avatarMediaId })
        .where(eq(users.id, user.id))
        .returning();
    if (!updatedUser) throw new ApiError('unauthenticated', 'the account has been deleted');
    if (user.avatarMediaId && user.avatarMediaId !== updatedUser.avatarMediaId) {
        await deleteUnusedMedia(dependencies, [user.avatarMediaId]);
    }
    return updatedUser;
}
