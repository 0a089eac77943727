import type { Brand, CatalogueChange, Item, Series } from '@boxling/contract';
import { ImmutableMap } from '@/lib/immutable-map';

/** An immutable snapshot of the cached catalogue, including archived entries. */
export type Catalogue = {
    brands: ReadonlyMap<string, Brand>;
    series: ReadonlyMap<string, Series>;
    items: ImmutableMap<Item>;
    /** Items by series id, in the moderator's order. An unchanged series keeps its array. */
    itemsBySeries: ReadonlyMap<string, readonly Item[]>;
};

export type CatalogueEntries = { brands: Brand[]; series: Series[]; items: Item[] };

export type ItemDetails = { item: Item; series: Series; brand: Brand };

export const EMPTY_CATALOGUE: Catalogue = {
    brands: new Map(),
    series: new Map(),
    items: new ImmutableMap(),
    itemsBySeries: new Map(),
};

export const NO_ITEMS: readonly Item[] = [];

function getChangedEntry(change: CatalogueChange): Brand | Series | Item | undefined {
    if (change.type === 'brand') return change.brand;
    if (change.type === 'series') return change.series;
    return change.type === 'item' ? change.item : undefined;
}

export function getChangedId(change: CatalogueChange): string {
    if (change.type === 'brand') return change.brand.id;
    if (change.type === 'series') return change.series.id;
    return change.type === 'item' ? change.item.id : change.id;
}

/** Returns false if `catalogue` already reflects `change`. */
export function hasEffect(catalogue: Catalogue, change: CatalogueChange): boolean {
    const id = getChangedId(change);
    const current = catalogue.items.get(id) ?? catalogue.series.get(id) ?? catalogue.brands.get(id);
    const entry = getChangedEntry(change);
    if (!current || !entry) return current !== entry;
    const keys = Object.keys(current);
    return JSON.stringify(current, keys) !== JSON.stringify(entry, keys);
}

export function compareItems(left: Item, right: Item): number {
    return left.position - right.position || (left.id < right.id ? -1 : 1);
}

export function groupItemsBySeries(items: readonly Item[]): Map<string, Item[]> {
    const itemsBySeries = new Map<string, Item[]>();
    for (const item of items) {
        const group = itemsBySeries.get(item.seriesId);
        if (group) group.push(item);
        else itemsBySeries.set(item.seriesId, [item]);
    }
    return itemsBySeries;
}

/** `updates` maps an id to its new entry, or to null for a removal. */
function applyUpdates<Entry>(
    entries: ReadonlyMap<string, Entry>,
    updates: ReadonlyMap<string, Entry | null>
): ReadonlyMap<string, Entry> {
    if (updates.size === 0) return entries;
    const updatedEntries = new Map(entries);
    updates.forEach((entry, id) => {
        if (entry) updatedEntries.set(id, entry);
        else updatedEntries.delete(id);
    });
    return updatedEntries;
}

/** Returns the new item list of each series that an updated item enters, leaves or stays in. */
function regroupItems(
    catalogue: Catalogue,
    itemUpdates: ReadonlyMap<string, Item | null>
): Map<string, Item[]> {
    const itemsBySeries = new Map<string, Item[]>();
    function getGroup(seriesId: string): Item[] {
        const cachedItems = catalogue.itemsBySeries.get(seriesId) ?? NO_ITEMS;
        const group =
            itemsBySeries.get(seriesId) ?? cachedItems.filter(({ id }) => !itemUpdates.has(id));
        itemsBySeries.set(seriesId, group);
        return group;
    }
    itemUpdates.forEach((item, id) => {
        const previousItem = catalogue.items.get(id);
        if (previousItem) getGroup(previousItem.seriesId);
        if (item) getGroup(item.seriesId).push(item);
    });
    for (const group of itemsBySeries.values()) group.sort(compareItems);
    return itemsBySeries;
}

export function applyCatalogueChanges(
    catalogue: Catalogue,
    changes: readonly CatalogueChange[]
): Catalogue {
    if (changes.length === 0) return catalogue;
    const updates = {
        brand: new Map<string, Brand | null>(),
        series: new Map<string, Series | null>(),
        item: new Map<string, Item | null>(),
    };
    for (const change of changes) {
        if (change.type === 'item') updates.item.set(change.item.id, change.item);
        else if (change.type === 'series') updates.series.set(change.series.id, change.series);
        else if (change.type === 'brand') updates.brand.set(change.brand.id, change.brand);
        else updates[change.entity].set(change.id, null);
    }
    return {
        brands: applyUpdates(catalogue.brands, updates.brand),
        series: applyUpdates(catalogue.series, updates.series),
        items: catalogue.items.applyUpdates(updates.item),
        itemsBySeries: applyUpdates(catalogue.itemsBySeries, regroupItems(catalogue, updates.item)),
    };
}

/** Faster than `applyCatalogueChanges` for a whole catalogue. Ids must be unique. */
export function buildCatalogue({ brands, series, items }: CatalogueEntries): Catalogue {
    const itemsBySeries = groupItemsBySeries(items);
    for (const group of itemsBySeries.values()) group.sort(compareItems);
    return {
        brands: new Map(brands.map((entry) => [entry.id, entry])),
        series: new Map(series.map((entry) => [entry.id, entry])),
        items: EMPTY_CATALOGUE.items.applyUpdates(items.map((item) => [item.id, item])),
        itemsBySeries,
    };
}

export function findItemDetails(catalogue: Catalogue, itemId: string): ItemDetails | undefined {
    const item = catalogue.items.get(itemId);
    const series = item && catalogue.series.get(item.seriesId);
    const brand = series && catalogue.brands.get(series.brandId);
    return item && series && brand ? { item, series, brand } : undefined;
}
