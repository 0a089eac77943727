import type { Profile } from '@boxling/contract';
import type { ComponentType, ReactElement } from 'react';
import { ListGroupCell } from '@/components/list-group';
import { PagedList } from '@/components/paged-list';
import type { PagedQuery } from '@/lib/use-paged-query';
import { CollectorRow, CollectorRowsSkeleton } from './collector-row';

type CollectorListProps = {
    query: PagedQuery<Profile>;
    /** The button of each row. */
    RowAction: ComponentType<{ profile: Profile }>;
    emptyState: ReactElement;
    header?: ReactElement;
};

export function CollectorList({ query, RowAction, ...props }: CollectorListProps): ReactElement {
    return (
        <PagedList
            query={query}
            keyExtractor={(profile) => profile.id}
            skeleton={<CollectorRowsSkeleton />}
            renderItem={({ item: profile, index }) => (
                <ListGroupCell isFirst={index === 0} isLast={index === query.entries.length - 1}>
                    {/* The key keeps a recycled row from showing another collector's request. */}
                    <CollectorRow
                        profile={profile}
                        action={<RowAction key={profile.id} profile={profile} />}
                    />
                </ListGroupCell>
            )}
            {...props}
        />
    );
}
