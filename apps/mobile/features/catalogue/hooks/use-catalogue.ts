import type { Brand, Item, Series } from '@boxling/contract';
import { useDeferredValue, useMemo } from 'react';
import { useIsOnline } from '@/lib/connectivity';
import { type DownloadStatus, getDownloadStatus } from '@/lib/download-status';
import type { Catalogue } from '../rules/catalogue';
import { findSearchResults, type SearchResults } from '../rules/search';
import { useCatalogueStore } from '../store';

export function useCatalogue(): Catalogue {
    return useCatalogueStore((state) => state.catalogue);
}

/** Returns `ready` once the whole catalogue is on the phone. */
export function useCatalogueStatus(): DownloadStatus {
    const isOnline = useIsOnline();
    return useCatalogueStore(({ isLoaded, isComplete, hasDownloadError }) =>
        getDownloadStatus({
            isLoaded,
            isDownloaded: isComplete,
            hasError: hasDownloadError,
            isOnline,
        })
    );
}

export function useBrand(brandId: string | undefined): Brand | undefined {
    return useCatalogueStore(({ catalogue }) => catalogue.brands.get(brandId ?? ''));
}

export function useSeries(seriesId: string | undefined): Series | undefined {
    return useCatalogueStore(({ catalogue }) => catalogue.series.get(seriesId ?? ''));
}

export function useItem(itemId: string | undefined): Item | undefined {
    return useCatalogueStore(({ catalogue }) => catalogue.items.get(itemId ?? ''));
}

/** Searches in a deferred render, so that typing is never delayed. */
export function useCatalogueSearch(query: string): SearchResults {
    const catalogue = useCatalogue();
    const deferredQuery = useDeferredValue(query);
    return useMemo(() => findSearchResults(catalogue, deferredQuery), [catalogue, deferredQuery]);
}
