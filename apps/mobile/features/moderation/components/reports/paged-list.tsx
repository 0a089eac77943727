import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ErrorState } from '@/components/error-state';
import { PagedListFooter } from '@/components/paged-list-footer';
import { useBottomInset } from '@/components/use-bottom-inset';
import type { PagedQuery } from '@/lib/use-paged-query';
import { SCREEN_MARGIN } from '@/theme';
import { OfflineNotice } from '../offline-notice';

type PagedListProps<Entry> = {
    query: PagedQuery<Entry>;
    getKey: (entry: Entry) => string;
    renderItem: ListRenderItem<Entry>;
    skeleton: ReactElement;
    emptyState: ReactElement;
};

export function PagedList<Entry>({
    query,
    getKey,
    renderItem,
    skeleton,
    emptyState,
}: PagedListProps<Entry>): ReactElement {
    const paddingBottom = useBottomInset() + SCREEN_MARGIN;
    if (query.status === 'pending') return skeleton;
    if (query.status === 'error') return <ErrorState error={query.error} onRetry={query.retry} />;
    return (
        <>
            <OfflineNotice />
            <FlashList
                data={query.entries}
                keyExtractor={getKey}
                renderItem={renderItem}
                ListEmptyComponent={emptyState}
                ListFooterComponent={<PagedListFooter query={query} />}
                onEndReached={query.loadMore}
                refreshing={query.isRefreshing}
                onRefresh={query.refresh}
                contentContainerStyle={{
                    paddingHorizontal: SCREEN_MARGIN,
                    paddingBottom,
                    paddingTop: query.entries.length === 0 ? 72 : 0,
                }}
            />
        </>
    );
}
