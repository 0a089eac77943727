import type { FeedTab } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { SignInPrompt, useSessionStore } from '@/features/auth';
import { FeedList } from './feed-list';

type FeedPaneProps = { tab: FeedTab; onShowLatest: () => void; onCompose: () => void };

/** The content of one feed tab, with that tab's empty and signed-out states. */
export function FeedPane({ tab, onShowLatest, onCompose }: FeedPaneProps): ReactElement {
    const { t } = useTranslation('feed');
    const navigation = useNavigation();
    const isSignedIn = useSessionStore((session) => session.token !== null);
    const showLatestAction = { label: t('empty.showLatest'), onPress: onShowLatest };

    if (tab === 'following' && !isSignedIn) {
        return (
            <SignInPrompt
                icon="people-outline"
                title={t('empty.signedOutTitle')}
                message={t('empty.signedOutMessage')}
                secondaryAction={showLatestAction}
            />
        );
    }
    const emptyState =
        tab === 'following' ? (
            <EmptyState
                isInline
                icon="people-outline"
                title={t('empty.followingTitle')}
                message={t('empty.followingMessage')}
                action={showLatestAction}
                secondaryAction={{
                    label: t('empty.findCollectors'),
                    onPress: () => navigation.navigate('FindCollectors'),
                }}
            />
        ) : (
            <EmptyState
                isInline
                icon="images-outline"
                title={t('empty.latestTitle')}
                message={t('empty.latestMessage')}
                action={{ label: t('empty.compose'), onPress: onCompose }}
            />
        );
    return <FeedList tab={tab} emptyState={emptyState} />;
}
