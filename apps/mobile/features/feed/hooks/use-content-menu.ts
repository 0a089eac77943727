import type { Author, Comment, Post, ReportTarget } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import { confirmAction, type SheetAction, showActionSheet } from '@/components/action-sheet';
import { showErrorToast, showToast } from '@/components/toast';
import { useRequireSignIn, useSessionStore } from '@/features/auth';
import { i18n } from '@/lib/i18n';
import { deleteComment, deletePost } from '../api';
import { markCachedCommentDeleted, removeCachedPost } from '../cache';
import { useBlockCollector } from './use-block-collector';

type MenuSubject = {
    target: ReportTarget;
    author: Author | null;
    deleteContent: () => Promise<void>;
    onAuthorBlocked?: () => void;
};

async function confirmDeletion({ target, deleteContent }: MenuSubject): Promise<void> {
    const isConfirmed = await confirmAction({
        title: i18n.t(`feed:${target.targetType}.deleteTitle`),
        message: i18n.t(`feed:${target.targetType}.deleteMessage`),
        confirmLabel: i18n.t('delete'),
        isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteContent();
    showToast(i18n.t(`feed:${target.targetType}.deleted`), { icon: 'trash-outline' });
}

/** The author can delete, others can report and block, and a moderator can do all three. */
function useContentMenu(subject: MenuSubject): () => void {
    const navigation = useNavigation();
    const requireSignIn = useRequireSignIn();
    const blockCollector = useBlockCollector();

    return function openMenu(): void {
        const { target, author, onAuthorBlocked } = subject;
        const { user } = useSessionStore.getState();
        const isOwn = author !== null && author.id === user?.id;
        const actions: SheetAction[] = [];
        if (!isOwn) {
            actions.push({
                label: i18n.t(`feed:${target.targetType}.report`),
                icon: 'flag-outline',
                onPress: () => requireSignIn(() => navigation.navigate('ReportContent', target)),
            });
        }
        if (!isOwn && author) {
            actions.push({
                label: i18n.t('feed:block.action', { handle: author.handle }),
                icon: 'hand-left-outline',
                onPress: () => blockCollector(author, onAuthorBlocked),
            });
        }
        if (isOwn || user?.role === 'moderator') {
            actions.push({
                label: i18n.t(`feed:${target.targetType}.delete`),
                icon: 'trash-outline',
                isDestructive: true,
                onPress: () => confirmDeletion(subject).catch(showErrorToast),
            });
        }
        showActionSheet({ actions });
    };
}

/** `onHidden` is called once the user has deleted the post or blocked its author. */
export function usePostMenu(post: Post, onHidden?: () => void): () => void {
    return useContentMenu({
        target: { targetType: 'post', targetId: post.id },
        author: post.author,
        onAuthorBlocked: onHidden,
        async deleteContent(): Promise<void> {
            await deletePost(post.id);
            removeCachedPost(post.id);
            onHidden?.();
        },
    });
}

export function useCommentMenu(comment: Comment): () => void {
    return useContentMenu({
        target: { targetType: 'comment', targetId: comment.id },
        author: comment.author,
        async deleteContent(): Promise<void> {
            await deleteComment(comment.id);
            markCachedCommentDeleted(comment);
        },
    });
}
