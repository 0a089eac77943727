import type { PushMessage } from '@boxling/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '@/components/toast';
import { useCurrentUser } from '@/features/auth';
import { useServices } from '@/services/context';

/** Shows each push message as a toast whose action opens the post or profile. */
export function PushListener(): null {
    const { t } = useTranslation('profile');
    const navigation = useNavigation();
    const { push } = useServices();
    const userId = useCurrentUser()?.id;

    function isPostOpen(postId: string): boolean {
        const route = navigation.getState()?.routes.at(-1);
        const params = route?.params ?? {};
        return route?.name === 'Post' && 'postId' in params && params.postId === postId;
    }

    const showMessage = useEffectEvent((message: PushMessage) => {
        const isComment = message.type === 'comment';
        // An open post shows the comment itself, and a toast would cover its input.
        if (isComment && isPostOpen(message.postId)) return;
        // `navigate` would replace a post or profile that is on screen.
        const navigationAction = isComment
            ? StackActions.push('Post', { postId: message.postId })
            : StackActions.push('Profile', { userId: message.userId });
        showToast(isComment ? t('push.comment', message) : t('push.follow', message), {
            icon: isComment ? 'chatbubble-outline' : 'person-add-outline',
            action: { label: t('push.view'), onPress: () => navigation.dispatch(navigationAction) },
        });
    });

    useEffect(() => push.onMessage((message) => showMessage(message)), [push]);
    useEffect(() => {
        if (userId !== undefined) push.register().catch(showErrorToast);
    }, [push, userId]);

    return null;
}
