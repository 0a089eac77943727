import type { Profile } from '@boxling/contract';
import { FlashList } from '@shopify/flash-list';
import type { ComponentType, ReactElement } from 'react';
import { ErrorState } from '@/components/error-state';
import { ListGroupCell } from '@/components/list-group';
import { PagedListFooter } from '@/components/paged-list-footer';
import { useBottomInset } from '@/components/use-bottom-inset';
import type { PagedQuery } from '@/lib/use-paged-query';
import { SCREEN_MARGIN } from '@/theme';
import { CollectorRow, CollectorRowsSkeleton } from './collector-row';

type CollectorListProps = {
    query: PagedQuery<Profile>;
    /** The button of each row. */
    RowAction: ComponentType<{ profile: Profile }>;
    emptyState: ReactElement;
    header?: ReactElement;
};

export function CollectorList({
    query,
    RowAction,
    emptyState,
    header,
}: CollectorListProps): ReactElement {
    const paddingBottom = useBottomInset() + SCREEN_MARGIN;
    if (query.status === 'pending') return <CollectorRowsSkeleton />;
    if (query.status === 'error') return <ErrorState error={query.error} onRetry={query.retry} />;
    return (
        <FlashList
            data={query.entries}
            keyExtractor={(profile) => profile.id}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            refreshing={query.isRefreshing}
            onRefresh={query.refresh}
            onEndReached={query.loadMore}
            contentContainerStyle={{
                paddingTop: 12,
                paddingHorizontal: SCREEN_MARGIN,
                paddingBottom,
            }}
            ListHeaderComponent={query.entries.length > 0 ? header : null}
            ListEmptyComponent={emptyState}
            ListFooterComponent={<PagedListFooter query={query} />}
            renderItem={({ item: profile, index }) => (
                <ListGroupCell isFirst={index === 0} isLast={index === query.entries.length - 1}>
                    {/* The key keeps a recycled row from showing another collector's request. */}
                    <CollectorRow
                        profile={profile}
                        action={<RowAction key={profile.id} profile={profile} />}
                    />
                </ListGroupCell>
            )}
        />
    );
}
