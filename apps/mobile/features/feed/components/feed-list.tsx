import type { FeedTab, Post } from '@boxling/contract';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '@/components/error-state';
import { Icon } from '@/components/icon';
import { List } from '@/components/list';
import { PagedListFooter } from '@/components/paged-list-footer';
import { Text } from '@/components/text';
import { useFeedScroll } from '../hooks/use-feed-scroll';
import { useFeedPosts } from '../hooks/use-post-lists';
import { collapsePlaceholders } from '../rules/lists';
import { OfflineNotice } from './offline-notice';
import { PostCard } from './post/post-card';
import { PostSkeleton } from './post/post-skeleton';

type FeedListProps = { tab: FeedTab; emptyState: ReactElement };

function renderPost({ item }: { item: Post }): ReactElement {
    return <PostCard post={item} />;
}

export function FeedList({ tab, emptyState }: FeedListProps): ReactElement {
    const query = useFeedPosts(tab);
    const posts = useMemo(() => collapsePlaceholders(query.entries), [query.entries]);
    const scrollProps = useFeedScroll(posts[0]?.id);
    const isComplete = posts.length > 0 && query.nextPageStatus === 'none';

    if (query.status === 'pending') return <PostSkeleton />;
    if (query.status === 'error') return <ErrorState error={query.error} onRetry={query.retry} />;
    return (
        <>
            <OfflineNotice />
            <List
                {...scrollProps}
                data={posts}
                keyExtractor={(post) => post.id}
                getItemType={(post) => (post.deleted ? 'placeholder' : 'card')}
                renderItem={renderPost}
                refreshing={query.isRefreshing}
                onRefresh={query.refresh}
                onEndReached={query.loadMore}
                onEndReachedThreshold={3}
                ListEmptyComponent={emptyState}
                ListFooterComponent={isComplete ? <EndOfFeed /> : <PagedListFooter query={query} />}
                contentContainerStyle={posts.length === 0 ? styles.emptyContent : undefined}
            />
        </>
    );
}

function EndOfFeed(): ReactElement {
    const { t } = useTranslation('feed');
    return (
        <View style={styles.end}>
            <Icon name="checkmark-circle-outline" size={36} color="accent" />
            <Text variant="bodyStrong" isCentered>
                {t('endOfFeed')}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    emptyContent: { flexGrow: 1, justifyContent: 'center' },
    end: { alignItems: 'center', gap: 6, padding: 32 },
});
