import type { Page } from '@boxling/contract';
import { api } from '@/lib/api';
import type { CatalogueTransport } from './transport';

async function fetchBody<Body>(url: string, cursor: string | null = null): Promise<Body> {
    return (await api.get<Body>(url, { params: { cursor } })).data;
}

async function fetchAllPages<Entry>(url: string): Promise<Entry[]> {
    let page = await fetchBody<Page<Entry>>(url);
    let entries = page.data;
    while (page.nextCursor !== null) {
        page = await fetchBody<Page<Entry>>(url, page.nextCursor);
        entries = entries.concat(page.data);
    }
    return entries;
}

export const catalogueTransport: CatalogueTransport = {
    fetchBrands: () => fetchAllPages('/brands'),
    fetchBrandSeries: (brandId) => fetchAllPages(`/brands/${brandId}/series`),
    fetchSeriesItems: (seriesId) => fetchAllPages(`/series/${seriesId}/items`),
    fetchBrand: (brandId) => fetchBody(`/brands/${brandId}`),
    fetchSeries: (seriesId) => fetchBody(`/series/${seriesId}`),
    fetchItem: (itemId) => fetchBody(`/items/${itemId}`),
    fetchChanges: (cursor) => fetchBody('/catalogue/changes', cursor),
};
