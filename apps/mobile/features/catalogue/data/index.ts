export { normalizeSearchText } from '@/lib/search-text';
export * from '../hooks/use-catalogue';
export * from '../hooks/use-collection-status';
export * from '../hooks/use-progress';
export * from '../hooks/use-resources';
export type { BoxOdds } from '../rules/box-odds';
export type { Catalogue, ItemDetails } from '../rules/catalogue';
export { type CollectionTotals, computeCollectionTotals } from '../rules/collection-totals';
export { computeSeriesProgress, type ItemFilter, type SeriesProgress } from '../rules/progress';
export type { SearchResults } from '../rules/search';
export {
    SERIES_SORT_ORDERS,
    type SeriesSortOrder,
    sortTrackedSeries,
    TRACKED_SORT_ORDERS,
    type TrackedSortOrder,
} from '../rules/series-order';
export type { TrackedSeries } from '../rules/tracked-series';
export {
    getBrand,
    getBrandSeries,
    getBrands,
    getCatalogue,
    getItem,
    getItemDetails,
    getSeries,
    getSeriesItems,
    loadItemDetails,
    refreshCatalogue,
} from '../store';
export { onSeriesCompleted } from './completion';
export { startCatalogueSync } from './start-catalogue-sync';
