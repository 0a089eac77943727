import type { Profile } from '@boxling/contract';
import { useQuery } from '@tanstack/react-query';
import { findListedEntry } from '@/lib/paged-cache';
import { restartQuery } from '@/lib/query-cache';
import { useSocketRoom } from '@/lib/use-socket';
import { fetchProfile } from '../api';
import { PROFILE_KEY, PROFILE_LIST_KEY } from '../cache';

type ProfileQuery = { profile: Profile | undefined; error: Error | null; refetch: () => void };

/** Loads a profile, showing its copy from a list meanwhile, and keeps its follow counts live. */
export function useProfile(userId: string): ProfileQuery {
    const { data, error, refetch } = useQuery({
        queryKey: [PROFILE_KEY, userId],
        queryFn: ({ signal }) => fetchProfile(userId, signal),
        staleTime: 0,
    });
    useSocketRoom('profile', userId, () => restartQuery([PROFILE_KEY, userId]));
    // As `initialData`, the copy would outlive a sign-out: a cache reset restores that value.
    const profile = data ?? findListedEntry<Profile>([PROFILE_LIST_KEY], userId);
    return { profile, error, refetch };
}
