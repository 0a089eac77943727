import type { Profile } from '@boxling/contract';
import { updatePages } from '@/lib/paged-cache';
import { updateQueries } from '@/lib/query-cache';

/** The first element of each query key of this feature. */
export const PROFILE_KEY = 'profile';
export const PROFILE_LIST_KEY = 'profileList';
export const TRADE_LIST_KEY = 'tradeList';

/** Applies `changes` to every cached copy of a profile. */
export function patchCachedProfile(userId: string, changes: Partial<Profile>): void {
    const patchProfile = (profile: Profile): Profile =>
        profile.id === userId ? { ...profile, ...changes } : profile;

    updateQueries([PROFILE_KEY, userId], patchProfile);
    updatePages<Profile>([PROFILE_LIST_KEY], (profiles) => profiles.map(patchProfile));
}
