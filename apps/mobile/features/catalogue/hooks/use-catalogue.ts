import type { Brand, Item, Series } from '@boxling/contract';
import { useLayoutEffect, useState } from 'react';
import { useIsOnline } from '@/lib/connectivity';
import { type DownloadStatus, getDownloadStatus } from '@/lib/download-status';
import { runInSlices } from '@/lib/time-slices';
import type { Catalogue } from '../rules/catalogue';
import { NO_SEARCH_RESULTS, type SearchResults, searchCatalogue } from '../rules/search';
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

/** Searches in slices, so that typing is never delayed. Until it ends, the last results remain. */
export function useCatalogueSearch(query: string): SearchResults {
    const catalogue = useCatalogue();
    const [results, setResults] = useState(NO_SEARCH_RESULTS);
    useLayoutEffect(
        () => runInSlices(searchCatalogue(catalogue, query), setResults),
        [catalogue, query]
    );
    return results;
}
