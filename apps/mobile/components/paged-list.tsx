import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
    /** Leave it unset under a search field, where the keyboard covers the centre. */
    isEmptyStateCentered?: boolean;
    /** Shown above the entries, when there are any. */
    header?: ReactElement;
};

/** The entries of `query` inside the screen margins, with its states and pull to refresh. */
export function PagedList<Entry>({
    query,
    skeleton,
    emptyState,
    isEmptyStateCentered,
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
            ListEmptyComponent={
                <View style={isEmptyStateCentered && styles.centered}>{emptyState}</View>
            }
            ListFooterComponent={<PagedListFooter query={query} />}
            {...props}
        />
    );
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } });
