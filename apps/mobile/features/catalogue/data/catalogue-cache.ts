import type { CatalogueChange } from '@boxling/contract';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { CACHE_KEY_PREFIX, createStoredTable, type KeyValueStorage } from '@/lib/stored-table';
import {
    applyCatalogueChanges,
    buildCatalogue,
    type Catalogue,
    type CatalogueEntries,
    EMPTY_CATALOGUE,
    getChangedId,
    hasEffect,
} from '../rules/catalogue';
import {
    appendCatalogueRows,
    catalogueRowsSchema,
    encodeCatalogueRow,
    findMediaUrlPrefix,
} from './catalogue-rows';

const FORMAT_VERSION = 1;

const headerSchema = z.object({
    cursor: z.string().nullable(),
    /** True once the background download has reached the end of the change list. */
    isComplete: z.boolean(),
    /** The lists that a screen loaded before the download was complete. */
    loadedListKeys: z.array(z.string()),
    mediaUrlPrefix: z.string().nullable(),
});
type CatalogueHeader = z.infer<typeof headerSchema>;

export type CatalogueState = CatalogueHeader & {
    catalogue: Catalogue;
    /** True once device storage has been read. */
    isLoaded: boolean;
    hasDownloadError: boolean;
};

/** The catalogue in memory and in device storage. */
export type CatalogueCache = {
    store: StoreApi<CatalogueState>;
    /** Reads device storage on the first call; never rejects. */
    loadCache(): Promise<void>;
    /** Updates the store synchronously and resolves when the save has ended; never rejects. */
    commitChanges(changes: CatalogueChange[], header?: Partial<CatalogueHeader>): Promise<void>;
};

const INITIAL_STATE: CatalogueState = {
    catalogue: EMPTY_CATALOGUE,
    cursor: null,
    isComplete: false,
    loadedListKeys: [],
    mediaUrlPrefix: null,
    isLoaded: false,
    hasDownloadError: false,
};

export function createCatalogueCache(storage: KeyValueStorage): CatalogueCache {
    const store = createStore<CatalogueState>(() => INITIAL_STATE);
    const table = createStoredTable({
        storage,
        keyPrefix: `${CACHE_KEY_PREFIX}catalogue/`,
        formatVersion: FORMAT_VERSION,
        headerSchema,
        rowsSchema: catalogueRowsSchema,
        getHeader: () => headerSchema.parse(store.getState()),
        getRow(id) {
            const { catalogue, mediaUrlPrefix } = store.getState();
            return encodeCatalogueRow(catalogue, id, mediaUrlPrefix);
        },
    });
    let loaded: Promise<void> | undefined;

    /** A damaged cache keeps its readable entries and loses its cursor, to be downloaded again. */
    async function readStoredState(): Promise<Partial<CatalogueState>> {
        const entries: CatalogueEntries = { brands: [], series: [], items: [] };
        const { header, isIntact } = await table.load((rows, storedHeader) => {
            if (storedHeader) appendCatalogueRows(entries, rows, storedHeader.mediaUrlPrefix);
        });
        const catalogue = buildCatalogue(entries);
        if (isIntact) return { ...header, catalogue };
        return { catalogue, mediaUrlPrefix: header?.mediaUrlPrefix ?? null };
    }

    return {
        store,
        loadCache() {
            loaded ??= readStoredState()
                .catch(() => INITIAL_STATE)
                .then((state) => store.setState({ ...state, isLoaded: true }));
            return loaded;
        },
        async commitChanges(changes, header = {}) {
            const state = store.getState();
            const effectiveChanges = changes.filter((change) => hasEffect(state.catalogue, change));
            store.setState({
                catalogue: applyCatalogueChanges(state.catalogue, effectiveChanges),
                mediaUrlPrefix: state.mediaUrlPrefix ?? findMediaUrlPrefix(effectiveChanges),
                ...header,
            });
            // After a failed save the stored cursor stays behind, so the next launch catches up.
            await table.save(effectiveChanges.map(getChangedId)).catch(() => undefined);
        },
    };
}
