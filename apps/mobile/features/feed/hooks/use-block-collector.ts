import type { Author } from '@boxling/contract';
import { confirmAction } from '@/components/action-sheet';
import { showErrorToast, showToast } from '@/components/toast';
import { refreshCurrentUser, useRequireSignIn, useSessionStore } from '@/features/auth';
import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/query-client';
import { blockUser } from '../api';
import { removeCachedPostsOfAuthor } from '../cache';

type Collector = Pick<Author, 'id' | 'handle'>;

async function confirmBlock({ id, handle }: Collector, onBlocked?: () => void): Promise<void> {
    // A visitor can turn out to be this collector.
    if (useSessionStore.getState().user?.id === id) return;
    const isConfirmed = await confirmAction({
        title: i18n.t('feed:block.title', { handle }),
        message: i18n.t('feed:block.message'),
        confirmLabel: i18n.t('feed:block.confirm'),
        isDestructive: true,
    });
    if (!isConfirmed) return;
    await blockUser(id);
    onBlocked?.();
    removeCachedPostsOfAuthor(id);
    // A block also changes comments, profiles, follow lists and the user's own counts.
    queryClient.invalidateQueries();
    refreshCurrentUser();
    showToast(i18n.t('feed:block.done', { handle }), { icon: 'hand-left-outline' });
}

/** Returns a function that blocks a collector after sign-in and a confirmation. */
export function useBlockCollector(): (collector: Collector, onBlocked?: () => void) => void {
    const requireSignIn = useRequireSignIn();
    return (collector, onBlocked) =>
        requireSignIn(() => confirmBlock(collector, onBlocked).catch(showErrorToast));
}
