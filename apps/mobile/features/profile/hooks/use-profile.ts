import type { Profile } from '@boxling/contract';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { findListedEntry } from '@/lib/paged-cache';
import { useSocketRoom } from '@/lib/use-socket';
import { fetchProfile } from '../api';
import { PROFILE_KEY, PROFILE_LIST_KEY } from '../cache';

/** Loads a profile and keeps its follow counts live. */
export function useProfile(userId: string): UseQueryResult<Profile> {
    const query = useQuery({
        queryKey: [PROFILE_KEY, userId],
        queryFn: ({ signal }) => fetchProfile(userId, signal),
        initialData: () => findListedEntry<Profile>([PROFILE_LIST_KEY], userId),
        staleTime: 0,
    });
    useSocketRoom('profile', userId, () => query.refetch());
    return query;
}
