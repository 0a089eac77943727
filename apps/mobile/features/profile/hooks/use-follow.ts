import type { Profile } from '@boxling/contract';
import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '@/components/toast';
import { refreshCurrentUser, useRequireSignIn, useSessionStore } from '@/features/auth';
import { invalidateFeeds } from '@/features/feed';
import { restartQuery } from '@/lib/query-cache';
import { setFollowing } from '../api';
import { PROFILE_KEY, patchCachedProfile } from '../cache';

type FollowControl = { isFollowing: boolean; toggleFollow: () => void };

/** `isFollowing` shows a tap at once, and reverts when its request fails. */
export function useFollow({ id, isFollowedByViewer }: Profile): FollowControl {
    const requireSignIn = useRequireSignIn();
    const mutation = useMutation({
        // Requests of one scope are sent in order, so the last tap decides.
        scope: { id: `follow ${id}` },
        mutationFn: (shouldFollow: boolean) => setFollowing(id, shouldFollow),
        onSuccess: (_result, shouldFollow) => {
            patchCachedProfile(id, { isFollowedByViewer: shouldFollow });
            restartQuery([PROFILE_KEY, id]);
            invalidateFeeds();
            refreshCurrentUser();
        },
        onError: showErrorToast,
    });
    const isFollowing = mutation.isPending ? mutation.variables : isFollowedByViewer;

    function toggleFollow(): void {
        requireSignIn(() => {
            // A visitor can turn out to be the owner of this profile.
            if (useSessionStore.getState().user?.id !== id) mutation.mutate(!isFollowing);
        });
    }

    return { isFollowing, toggleFollow };
}
