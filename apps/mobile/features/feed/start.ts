import { showErrorToast } from '@/components/toast';
import { onSignOut } from '@/features/auth';
import { onSocketEvent } from '@/lib/socket';
import { combineSubscriptions } from '@/lib/subscriptions';
import type { DeviceServices, Unsubscribe } from '@/services/types';
import { refreshPost } from './cache';
import { clearDraft, restoreDraft } from './draft/lifecycle';

/** Restores the draft, erases it on sign-out, and keeps the counts of the user's posts current. */
export function startFeed({ files }: DeviceServices): Unsubscribe {
    restoreDraft(files).catch(showErrorToast);
    return combineSubscriptions([
        onSignOut(() => clearDraft(files)),
        onSocketEvent('push:message', (message) => {
            if (message.type === 'comment') refreshPost(message.postId);
        }),
    ]);
}
