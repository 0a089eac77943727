export { BrandLogo } from './components/brand-logo';
export { RowsSkeleton } from './components/browse/rows-skeleton';
export { CompletionBadge } from './components/completion-badge';
export { ItemImage } from './components/item-image';
export { ItemRow } from './components/item-row';
export { OwnershipToggle } from './components/ownership-toggle';
export { ProgressSummary } from './components/progress-summary';
export { QuantityBadge } from './components/quantity-badge';
export { RarityBadge } from './components/rarity-badge';
export { SeriesCelebration } from './components/series-celebration';
export { SeriesCover } from './components/series-cover';
export { onSeriesCompleted } from './data/completion';
export { startCatalogueSync } from './data/start-catalogue-sync';
export { useBrowseAction } from './hooks/use-browse-action';
export * from './hooks/use-catalogue';
export * from './hooks/use-collection-status';
export { useBoxOdds, useSeriesProgress, useTrackedSeries } from './hooks/use-progress';
export {
    type Resource,
    useBrandSeries,
    useBrands,
    useItemDetails,
    useSeriesItems,
} from './hooks/use-resources';
export { useSeriesTint } from './hooks/use-series-tint';
export { type TileSelectionProps, useTilePressProps } from './hooks/use-tile-press-props';
export { catalogueScreens } from './routes';
export type { BoxOdds } from './rules/box-odds';
export type { Catalogue, ItemDetails } from './rules/catalogue';
export { type CollectionTotals, computeCollectionTotals } from './rules/collection-totals';
export type { SeriesProgress } from './rules/progress';
export type { SearchResults } from './rules/search';
export {
    sortTrackedSeries,
    TRACKED_SORT_ORDERS,
    type TrackedSortOrder,
} from './rules/series-order';
export type { TrackedSeries } from './rules/tracked-series';
export { CatalogueScreen } from './screens/catalogue-screen';
export { ItemScreen } from './screens/item-screen';
export {
    getBrandSeries,
    getBrands,
    getCatalogue,
    getItem,
    getItemDetails,
    getSeries,
    getSeriesItems,
    loadItemDetails,
    refreshCatalogue,
} from './store';
