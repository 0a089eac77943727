import type { Profile } from '@boxling/contract';
import { type PagedQuery, usePagedQuery } from '@/lib/use-paged-query';
import { useRefetchOnFocus } from '@/lib/use-refetch-on-focus';
import { PROFILE_LIST_KEY } from '../cache';

/**
 * Loads the profiles at `url`. The list is refetched on focus and not after an unfollow, so the
 * row stays in place and the tap can be reversed.
 */
export function useProfileList(url: string): PagedQuery<Profile> {
    const query = usePagedQuery<Profile>({ queryKey: [PROFILE_LIST_KEY, url], url });
    useRefetchOnFocus(PROFILE_LIST_KEY, url);
    return query;
}
