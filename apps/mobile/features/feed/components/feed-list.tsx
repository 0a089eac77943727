import type { FeedTab, Post } from '@boxling/contract';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorState } from '@/components/error-state';
import { PagedListFooter } from '@/components/paged-list-footer';
import { usePublicationStore } from '../draft/store';
import { useFeedPosts } from '../hooks/use-post-lists';
import { collapsePlaceholders } from '../rules/lists';
import { OfflineNotice } from './offline-notice';
import { PostCard } from './post/post-card';
import { PostSkeleton } from './post/post-skeleton';

/** New posts come into view at the top of the list, and do not move it anywhere else. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

type FeedListProps = { tab: FeedTab; emptyState: ReactElement };

function renderPost({ item }: { item: Post }): ReactElement {
    return <PostCard post={item} />;
}

export function FeedList({ tab, emptyState }: FeedListProps): ReactElement {
    const query = useFeedPosts(tab);
    const posts = useMemo(() => collapsePlaceholders(query.entries), [query.entries]);
    const listRef = useRef<FlashListRef<Post>>(null);
    const isPublishing = usePublicationStore(({ status }) => status === 'running');
    useScrollToTop(listRef);
    useEffect(() => {
        if (isPublishing) listRef.current?.scrollToTop();
    }, [isPublishing]);

    if (query.status === 'pending') return <PostSkeleton />;
    if (query.status === 'error') return <ErrorState error={query.error} onRetry={query.retry} />;
    return (
        <>
            <OfflineNotice />
            <FlashList
                ref={listRef}
                data={posts}
                keyExtractor={(post) => post.id}
                getItemType={(post) => (post.deleted ? 'placeholder' : 'card')}
                renderItem={renderPost}
                maintainVisibleContentPosition={SCROLL_ANCHORING}
                refreshing={query.isRefreshing}
                onRefresh={query.refresh}
                onEndReached={query.loadMore}
                onEndReachedThreshold={3}
                ListEmptyComponent={emptyState}
                ListFooterComponent={<PagedListFooter query={query} />}
                contentContainerStyle={posts.length === 0 ? styles.emptyContent : undefined}
            />
        </>
    );
}

const styles = StyleSheet.create({ emptyContent: { flexGrow: 1, justifyContent: 'center' } });
