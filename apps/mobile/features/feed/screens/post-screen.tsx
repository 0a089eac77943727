import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { hasErrorCode } from '@/lib/api-error';
import { PostThread } from '../components/comments/post-thread';
import { OfflineNotice } from '../components/offline-notice';
import { PostSkeleton } from '../components/post/post-skeleton';
import { useLivePost } from '../hooks/use-live-post';

type PostParams = { postId: string; showsComments?: boolean };

export function PostScreen({ route }: StaticScreenProps<PostParams>): ReactElement {
    const { t } = useTranslation('feed');
    return (
        <Screen background="canvas">
            <Header title={t('post.title')} />
            <PostContent key={route.params.postId} {...route.params} />
        </Screen>
    );
}

function PostContent({ postId, showsComments = false }: PostParams): ReactElement {
    const { t } = useTranslation('feed');
    const navigation = useNavigation();
    const { post, error, comments, reload } = useLivePost(postId);
    const isUnavailable = hasErrorCode(error, 'not_found');

    if (isUnavailable || (post?.deleted && post.commentCount === 0)) {
        return (
            <EmptyState
                icon="eye-off-outline"
                title={isUnavailable ? t('post.unavailable') : t('post.removed')}
                message={t('post.missingMessage')}
                action={{
                    label: t('post.openFeed'),
                    onPress: () => navigation.navigate('Home', { screen: 'Feed' }, { pop: true }),
                }}
            />
        );
    }
    if (!post) return error ? <ErrorState error={error} onRetry={reload} /> : <PostSkeleton />;
    return (
        <>
            <OfflineNotice />
            <PostThread post={post} comments={comments} showsComments={showsComments} />
        </>
    );
}
