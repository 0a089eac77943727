import type { CatalogueChange } from '@boxling/contract';
import pLimit from 'p-limit';
import { hasErrorCode } from '@/lib/api-error';
import type { KeyValueStorage } from '@/lib/stored-table';
import { type Catalogue, findItemDetails, hasEffect, type ItemDetails } from '../rules/catalogue';
import { type CatalogueCache, createCatalogueCache } from './catalogue-cache';
import { type CatalogueList, fetchListChanges, getListKey, isListCached } from './catalogue-lists';
import type { CatalogueTransport } from './transport';

/** Keeps the cached catalogue up to date. The network operations reject with an `ApiError`. */
type CatalogueClient = Pick<CatalogueCache, 'store' | 'loadCache'> & {
    loadList(list: CatalogueList): Promise<void>;
    /** Fetches the items that are not cached. Keeps the order of `itemIds`; omits deleted items. */
    loadItemDetails(itemIds: readonly string[]): Promise<ItemDetails[]>;
    /** Downloads every change since the stored cursor. An interrupted download resumes. */
    downloadChanges(): Promise<void>;
};

function createRemovals({ brands, series, items }: Catalogue): CatalogueChange[] {
    const entriesByEntity = [
        ['brand', brands],
        ['series', series],
        ['item', items],
    ] as const;
    return entriesByEntity.flatMap(([entity, entries]) =>
        Array.from(entries.keys(), (id): CatalogueChange => ({ type: 'removal', entity, id }))
    );
}

export function createCatalogueClient(
    storage: KeyValueStorage,
    transport: CatalogueTransport
): CatalogueClient {
    const { store, loadCache, commitChanges } = createCatalogueCache(storage);
    const runInOrder = pLimit(1);

    async function loadList(list: CatalogueList): Promise<void> {
        await loadCache();
        const { catalogue } = store.getState();
        const listChanges = await fetchListChanges(transport, list, catalogue);
        // Comparing with the snapshot keeps a slow response from undoing a newer download.
        const changes = listChanges.filter((change) => hasEffect(catalogue, change));
        const state = store.getState();
        const newKeys = isListCached(state, list) ? [] : [getListKey(list)];
        if (changes.length === 0 && newKeys.length === 0) return;
        void commitChanges(changes, { loadedListKeys: state.loadedListKeys.concat(newKeys) });
    }

    async function loadItem(itemId: string): Promise<ItemDetails | undefined> {
        const { items, series: allSeries, brands } = store.getState().catalogue;
        try {
            const item = items.get(itemId) ?? (await transport.fetchItem(itemId));
            const series =
                allSeries.get(item.seriesId) ?? (await transport.fetchSeries(item.seriesId));
            const brand =
                brands.get(series.brandId) ?? (await transport.fetchBrand(series.brandId));
            void commitChanges([
                { type: 'brand', brand },
                { type: 'series', series },
                { type: 'item', item },
            ]);
            return { item, series, brand };
        } catch (error) {
            if (hasErrorCode(error, 'not_found')) return undefined;
            throw error;
        }
    }

    async function loadItemDetails(itemIds: readonly string[]): Promise<ItemDetails[]> {
        await loadCache();
        const { catalogue } = store.getState();
        const details = await Promise.all(
            itemIds.map((itemId) => findItemDetails(catalogue, itemId) ?? loadItem(itemId))
        );
        return details.filter((entry) => entry !== undefined);
    }

    /** Returns true if more pages follow. */
    async function downloadPage(): Promise<boolean> {
        const page = await transport.fetchChanges(store.getState().cursor);
        if (page.isReset) {
            const header = {
                cursor: null,
                isComplete: false,
                loadedListKeys: [],
                mediaUrlPrefix: null,
            };
            await commitChanges(createRemovals(store.getState().catalogue), header);
        }
        const isLastPage = page.nextCursor === null;
        await commitChanges(page.data, {
            cursor: page.nextCursor ?? page.syncCursor,
            ...(isLastPage && { isComplete: true, loadedListKeys: [] }),
        });
        return !isLastPage;
    }

    async function downloadAllPages(): Promise<void> {
        await loadCache();
        store.setState({ hasDownloadError: false });
        try {
            let hasMorePages = true;
            while (hasMorePages) hasMorePages = await downloadPage();
        } catch (error) {
            store.setState({ hasDownloadError: true });
            throw error;
        }
    }

    return {
        store,
        loadCache,
        loadList,
        loadItemDetails,
        downloadChanges: () => runInOrder(downloadAllPages),
    };
}
