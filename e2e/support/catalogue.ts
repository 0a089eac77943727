import type { Brand, Item, Series } from '@boxling/contract';
import type { Account } from './accounts';
import { createApiClient, listAll } from './api';

export type SeriesWithItems = { brand: Brand; series: Series; items: Item[] };

/** Finds a series by its name, with its brand and its items in catalogue order. */
export async function findSeries(name: string): Promise<SeriesWithItems> {
    const api = createApiClient();
    for (const brand of await listAll<Brand>(api, '/brands')) {
        const seriesList = await listAll<Series>(api, `/brands/${brand.id}/series`);
        const series = seriesList.find((entry) => entry.name === name);
        if (series)
            return { brand, series, items: await listAll(api, `/series/${series.id}/items`) };
    }
    throw new Error(`No series has the name "${name}"`);
}

/** Marks `items` through the API. An owned item has quantity 1 unless `details` gives another. */
export async function markItems(
    account: Account,
    items: Pick<Item, 'id'>[],
    status: 'owned' | 'wanted',
    details: { quantity?: number; note?: string } = {}
): Promise<void> {
    const record = {
        status,
        quantity: status === 'owned' ? 1 : 0,
        note: '',
        updatedAt: new Date().toISOString(),
        ...details,
    };
    await Promise.all(items.map((item) => account.api.put(`/ownership/${item.id}`, record)));
}
