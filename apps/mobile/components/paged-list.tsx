import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { PagedQuery } from '@/lib/use-paged-query';
import { SCREEN_MARGIN } from '@/theme';
import { ErrorState } from './error-state';
import { List } from './list';
import { PagedListFooter } from './paged-list-footer';
import { useBottomInset } from './use-bottom-inset';

type PagedListProps<Entry> = Pick<FlashListProps<Entry>, 'keyExtractor' | 'renderItem'> & {
    query: PagedQuery<Entry>;
    skeleton: ReactElement;
    emptyState: ReactElement;
    /** Shown above the entries, when there are any. */
    header?: ReactElement;
};

/** The entries of `query` inside the screen margins, with its states and pull to refresh. */
export function PagedList<Entry>({
    query,
    skeleton,
    emptyState,
    header,
    ...props
}: PagedListProps<Entry>): ReactElement {
    const paddingBottom = useBottomInset() + SCREEN_MARGIN;
    if (query.status === 'pending') return skeleton;
    if (query.status === 'error') return <ErrorState error={query.error} onRetry={query.retry} />;
    return (
        <List
            data={query.entries}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshing={query.isRefreshing}
            onRefresh={query.refresh}
            onEndReached={query.loadMore}
            contentContainerStyle={{ flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
            ListHeaderComponent={query.entries.length > 0 ? header : null}
            ListEmptyComponent={emptyState}
            ListFooterComponent={<PagedListFooter query={query} />}
            {...props}
        />
    );
}
