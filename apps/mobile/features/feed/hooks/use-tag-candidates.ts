import type { Item } from '@boxling/contract';
import { useMemo } from 'react';
import { useCatalogue, useCatalogueSearch } from '@/features/catalogue';
import { useOwnershipRecords } from '@/features/ownership';

const SUGGESTION_COUNT = 30;

/** Returns the items that match `query`, or for an empty one the most recently marked as owned. */
export function useTagCandidates(query: string): Item[] {
    const { items: matchingItems } = useCatalogueSearch(query);
    const { items } = useCatalogue();
    const records = useOwnershipRecords();
    const recentItems = useMemo(
        () =>
            [...records.values()]
                .filter(({ status }) => status === 'owned')
                .sort((left, right) => right.updatedAt - left.updatedAt)
                .slice(0, SUGGESTION_COUNT)
                .flatMap(({ itemId }) => items.get(itemId) ?? []),
        [records, items]
    );
    return query === '' ? recentItems : matchingItems;
}
