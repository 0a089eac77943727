import type { Post, User } from '@boxling/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import type { PagedQuery } from '@/lib/use-paged-query';
import type { TradeListQuery } from '../hooks/use-trade-list';
import { useUpdateProfile } from '../hooks/use-update-profile';
import { GridSkeleton } from './grid-row-view';
import { PrivateTradeList } from './private-trade-list';

type TabStateProps<Query> = { user: User; isOwn: boolean; query: Query };

/** What the Posts tab shows while it has no rows. */
export function PostsState({ user, isOwn, query }: TabStateProps<PagedQuery<Post>>): ReactElement {
    const { t } = useTranslation('profile');
    const navigation = useNavigation();
    if (query.status === 'pending') return <GridSkeleton />;
    if (query.status === 'error')
        return <ErrorState isInline error={query.error} onRetry={query.retry} />;

    const composeAction = {
        label: t('posts.compose'),
        onPress: (): void => navigation.navigate('ComposePost', {}),
    };
    return (
        <EmptyState
            isInline
            icon="images-outline"
            title={t('posts.emptyTitle')}
            message={isOwn ? t('posts.emptyOwn') : t('posts.emptyOther', { handle: user.handle })}
            action={isOwn ? composeAction : undefined}
        />
    );
}

/** What the Trade list tab shows while it has no rows. Only its owner sees a hidden list's tab. */
export function TradeListState({
    user,
    isOwn,
    query,
}: TabStateProps<TradeListQuery>): ReactElement {
    const { t } = useTranslation('profile');
    const update = useUpdateProfile();
    if (update.isPending) return <GridSkeleton />;
    if (!user.showsTradeList) {
        return <PrivateTradeList onShow={() => update.mutate({ showsTradeList: true })} />;
    }
    if (!query.sections) {
        return query.error ? (
            <ErrorState isInline error={query.error} onRetry={query.refresh} />
        ) : (
            <GridSkeleton />
        );
    }
    return (
        <EmptyState
            isInline
            icon="swap-horizontal-outline"
            title={t('trade.emptyTitle')}
            message={isOwn ? t('trade.emptyOwn') : t('trade.emptyOther', { handle: user.handle })}
        />
    );
}
