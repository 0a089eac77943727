import type { Brand, Item, Series } from '@boxling/contract';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { showErrorToast } from '@/components/toast';
import { ApiError, hasErrorCode } from '@/lib/api-error';
import type { DownloadStatus } from '@/lib/download-status';
import { type CatalogueList, getListKey, isListCached } from '../data/catalogue-lists';
import { findItemDetails, type ItemDetails } from '../rules/catalogue';
import { listBrandSeries, listBrands, listSeriesItems } from '../rules/listings';
import { catalogueClient, useCatalogueStore } from '../store';
import { useCatalogue } from './use-catalogue';

/** `ready` whenever the data is cached, even while it is being fetched again. */
export type LoadStatus = DownloadStatus | 'notFound';

export type Resource<Data> = {
    data: Data;
    status: LoadStatus;
    /** The reason for the status `offline`, `error` or `notFound`. */
    error: unknown;
    /** Fetches again. A failure is shown in a toast and does not reject. */
    refresh(): Promise<void>;
};

const NO_ITEM_ERROR = new ApiError('not_found', 'None of itemIds is in the catalogue', 404);

function getUncachedStatus(error: unknown): LoadStatus {
    if (error === null) return 'loading';
    if (hasErrorCode(error, 'not_found')) return 'notFound';
    return hasErrorCode(error, 'offline') ? 'offline' : 'error';
}

/** Reports server errors, and a timeout unless the user is already looking at cached data. */
async function revalidateList(list: CatalogueList): Promise<null> {
    try {
        await catalogueClient.loadList(list);
        return null;
    } catch (error) {
        const isCached = isListCached(catalogueClient.store.getState(), list);
        const isSilentTimeout = isCached && hasErrorCode(error, 'timeout');
        if (getUncachedStatus(error) === 'error' && !isSilentTimeout) showErrorToast(error);
        throw error;
    }
}

async function reportRefetchError(refetch: Promise<{ error: unknown }>): Promise<void> {
    const { error } = await refetch;
    if (error) showErrorToast(error);
}

function useList<Data>(list: CatalogueList, data: Data): Resource<Data> {
    const isCached = useCatalogueStore((state) => isListCached(state, list));
    // The query only tracks the request; the data is in the catalogue store.
    const { error, refetch } = useQuery({
        queryKey: ['catalogue', getListKey(list)],
        queryFn: () => revalidateList(list),
    });
    const refreshResource = (): Promise<void> => reportRefetchError(refetch());
    if (isCached) return { data, status: 'ready', error: null, refresh: refreshResource };
    return { data, status: getUncachedStatus(error), error, refresh: refreshResource };
}

export function useBrands(): Resource<readonly Brand[]> {
    const brands = useCatalogueStore(({ catalogue }) => listBrands(catalogue));
    return useList({ entity: 'brand', parentId: '' }, brands);
}

export function useBrandSeries(brandId: string): Resource<readonly Series[]> {
    const series = useCatalogueStore(
        useShallow(({ catalogue }) => listBrandSeries(catalogue, brandId))
    );
    return useList({ entity: 'series', parentId: brandId }, series);
}

export function useSeriesItems(seriesId: string): Resource<readonly Item[]> {
    const items = useCatalogueStore(({ catalogue }) => listSeriesItems(catalogue, seriesId));
    return useList({ entity: 'item', parentId: seriesId }, items);
}

/** Fetches the items that are not cached. Keeps the order of `itemIds`; omits deleted items. */
export function useItemDetails(itemIds: readonly string[]): Resource<ItemDetails[]> {
    const catalogue = useCatalogue();
    const joinedIds = itemIds.join();
    const cachedDetails = useMemo(
        () => joinedIds.split(',').flatMap((itemId) => findItemDetails(catalogue, itemId) ?? []),
        [catalogue, joinedIds]
    );
    const isCached = cachedDetails.length === itemIds.length;
    const { data, error, refetch } = useQuery({
        queryKey: ['catalogue', 'details', joinedIds, cachedDetails.length],
        queryFn: () => catalogueClient.loadItemDetails(itemIds),
        enabled: !isCached,
    });
    const refreshResource = (): Promise<void> => reportRefetchError(refetch());
    if (isCached)
        return { data: cachedDetails, status: 'ready', error: null, refresh: refreshResource };
    if (data?.length === 0)
        return { data, status: 'notFound', error: NO_ITEM_ERROR, refresh: refreshResource };
    if (data) return { data, status: 'ready', error: null, refresh: refreshResource };
    return {
        data: cachedDetails,
        status: getUncachedStatus(error),
        error,
        refresh: refreshResource,
    };
}
