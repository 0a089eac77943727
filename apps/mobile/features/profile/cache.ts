import type { Profile } from '@boxling/contract';
import { updatePages } from '@/lib/paged-cache';
import { queryClient } from '@/lib/query-client';

/** The first element of each query key of this feature. */
export const PROFILE_KEY = 'profile';
export const PROFILE_LIST_KEY = 'profileList';
export const TRADE_LIST_KEY = 'tradeList';

/** Applies `changes` to every cached copy of a profile. */
export function patchCachedProfile(userId: string, changes: Partial<Profile>): void {
    const patchProfile = (profile: Profile): Profile =>
        profile.id === userId ? { ...profile, ...changes } : profile;

    queryClient.setQueryData<Profile>(
        [PROFILE_KEY, userId],
        (profile) => profile && patchProfile(profile)
    );
    updatePages<Profile>([PROFILE_LIST_KEY], (profiles) => profiles.map(patchProfile));
}
