import type { Brand, Item, Series } from '@boxling/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { getOwnershipRecords } from '@/features/ownership';
import { catalogueTransport } from './data/api';
import type { CatalogueState } from './data/catalogue-cache';
import { createCatalogueClient } from './data/catalogue-client';
import { type Catalogue, findItemDetails, type ItemDetails } from './rules/catalogue';
import { listBrandSeries, listBrands, listSeriesItems } from './rules/listings';
import { createTrackedSeriesSelector, type TrackedSeries } from './rules/tracked-series';

export const catalogueClient = createCatalogueClient(AsyncStorage, catalogueTransport);

export const { loadItemDetails, downloadChanges: refreshCatalogue } = catalogueClient;

export const selectTrackedSeries = createTrackedSeriesSelector();

export function useCatalogueStore<Value>(selectValue: (state: CatalogueState) => Value): Value {
    return useStore(catalogueClient.store, selectValue);
}

export function getCatalogue(): Catalogue {
    return catalogueClient.store.getState().catalogue;
}

export function getBrand(brandId: string): Brand | undefined {
    return getCatalogue().brands.get(brandId);
}

export function getSeries(seriesId: string): Series | undefined {
    return getCatalogue().series.get(seriesId);
}

export function getItem(itemId: string): Item | undefined {
    return getCatalogue().items.get(itemId);
}

export function getItemDetails(itemId: string): ItemDetails | undefined {
    return findItemDetails(getCatalogue(), itemId);
}

export function getBrands(): readonly Brand[] {
    return listBrands(getCatalogue());
}

export function getBrandSeries(brandId: string): readonly Series[] {
    return listBrandSeries(getCatalogue(), brandId);
}

export function getSeriesItems(seriesId: string): readonly Item[] {
    return listSeriesItems(getCatalogue(), seriesId);
}

export function getTrackedSeries(): readonly TrackedSeries[] {
    return selectTrackedSeries(getCatalogue(), getOwnershipRecords());
}
