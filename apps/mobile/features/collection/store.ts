import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { TrackedSortOrder } from '@/features/catalogue';
import { createPersistOptions } from '@/lib/storage';
import type { Segment } from './rules/rows';

type SortOrders = Record<Segment, TrackedSortOrder>;

const useSortOrderStore = create<SortOrders>()(
    persist(
        (): SortOrders => ({ owned: 'name', wanted: 'name', missing: 'closest' }),
        createPersistOptions('collection-sort', 1)
    )
);

export function useSortOrder(segment: Segment): TrackedSortOrder {
    return useSortOrderStore((sortOrders) => sortOrders[segment]);
}

export function setSortOrder(segment: Segment, order: TrackedSortOrder): void {
    useSortOrderStore.setState({ [segment]: order });
}
