import type { PushMessage } from '@boxling/contract';
import { api } from '@/lib/api';
import type { PushService, Unsubscribe } from '@/services/types';

type Listener = (message: PushMessage) => void;
type FeedPage = { data: { id: string; authorId: string; author: { handle: string } | null }[] };

const listeners = new Set<Listener>();

export const fakePush: PushService = {
    async register(): Promise<void> {},

    onMessage(listener: Listener): Unsubscribe {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};

export function emitPushMessage(message: PushMessage): void {
    for (const listener of listeners) listener(message);
}

/** Emits one message of each type. They refer to the latest post, so that a tap opens a screen. */
export async function sendTestMessages(): Promise<void> {
    const response = await api.get<FeedPage>('/feed', { params: { tab: 'latest' } });
    const post = response.data.data.find(({ author }) => author);
    if (!post?.author) throw new Error('sendTestMessages requires at least one post in the feed');
    const { handle } = post.author;
    emitPushMessage({ type: 'comment', postId: post.id, handle, text: 'Nice find' });
    emitPushMessage({ type: 'follow', userId: post.authorId, handle });
}
