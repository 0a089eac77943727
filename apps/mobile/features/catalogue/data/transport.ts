import type { Brand, CatalogueChangePage, Item, Series } from '@boxling/contract';

/** The catalogue calls of the API. Each rejects with an `ApiError`; lists hold every page. */
export interface CatalogueTransport {
    fetchBrands(): Promise<Brand[]>;
    fetchBrandSeries(brandId: string): Promise<Series[]>;
    fetchSeriesItems(seriesId: string): Promise<Item[]>;
    fetchBrand(brandId: string): Promise<Brand>;
    fetchSeries(seriesId: string): Promise<Series>;
    fetchItem(itemId: string): Promise<Item>;
    fetchChanges(cursor: string | null): Promise<CatalogueChangePage>;
}
