import type { CatalogueChange } from '@boxling/contract';
import { vi } from 'vitest';
import { ApiError } from '@/lib/api-error';
import { applyCatalogueChanges, EMPTY_CATALOGUE } from '../rules/catalogue';
import { listBrandSeries, listBrands, listSeriesItems } from '../rules/listings';

function requireEntry<Entry>(entry: Entry | undefined) {
    if (!entry) throw new ApiError('not_found', 'no such entry', 404);
    return entry;
}

/** Serves the catalogue that results from `changeLog`, to which a test may append. */
export function createFakeTransport(changeLog: CatalogueChange[], pageSize = 4) {
    const getCatalogue = () => applyCatalogueChanges(EMPTY_CATALOGUE, changeLog);
    return {
        fetchBrands: async () => [...listBrands(getCatalogue())],
        fetchBrandSeries: async (id: string) => [...listBrandSeries(getCatalogue(), id)],
        fetchSeriesItems: vi.fn(async (id: string) => [...listSeriesItems(getCatalogue(), id)]),
        fetchBrand: async (id: string) => requireEntry(getCatalogue().brands.get(id)),
        fetchSeries: async (id: string) => requireEntry(getCatalogue().series.get(id)),
        fetchItem: vi.fn(async (id: string) => requireEntry(getCatalogue().items.get(id))),
        fetchChanges: vi.fn(async (cursor: string | null) => {
            const data = changeLog.slice(Number(cursor), Number(cursor) + pageSize);
            const syncCursor = String(Number(cursor) + data.length);
            const nextCursor: string | null = data.length === pageSize ? syncCursor : null;
            return { data, syncCursor, nextCursor, isReset: false };
        }),
    };
}
