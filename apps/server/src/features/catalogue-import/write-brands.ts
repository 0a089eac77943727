import { createItemNameKey } from '@boxling/contract';
import { eq } from 'drizzle-orm';
import { items } from '../../database/schema';
import { groupBy } from '../../group-by';
import type { CatalogueEdit } from '../catalogue/edit-catalogue';
import {
    findStoredItems,
    getNextPosition,
    type ItemValues,
    insertItems,
    updateItem,
} from '../catalogue/item-writes';
import {
    findBrandByName,
    findSeriesByName,
    saveBrand,
    saveSeries,
} from '../catalogue/parent-writes';
import { readCoverTint } from '../catalogue/tint-color';
import type { MediaStorage } from '../media/storage';
import type { ImportedBrand, ImportedItem, ImportedSeries } from './group-rows';

type ImportContext = {
    edit: CatalogueEdit;
    mediaStorage: MediaStorage;
    mediaIdsByPath: Map<string, string>;
};

function findMediaId(
    { mediaIdsByPath }: ImportContext,
    path: string | undefined
): string | undefined {
    return path && mediaIdsByPath.get(path);
}

/**
 * The listed items take, in row order, the positions that they hold plus new ones at the end.
 * Items that the file does not list therefore stay where they are.
 */
async function writeItems(
    context: ImportContext,
    seriesId: string,
    importedItems: ImportedItem[]
): Promise<void> {
    const { edit } = context;
    const storedItems = await findStoredItems(edit.transaction, eq(items.seriesId, seriesId));
    const storedByName = groupBy(storedItems, ({ name }) => createItemNameKey(name));
    const matches = importedItems.map((item) => ({
        item,
        stored: storedByName.get(createItemNameKey(item.name))?.[0],
    }));
    const heldPositions = matches
        .flatMap(({ stored }) => stored?.position ?? [])
        .sort((left, right) => left - right);
    const nextPosition = getNextPosition(storedItems);

    const newItems: ItemValues[] = [];
    for (const [index, { item, stored }] of matches.entries()) {
        const mediaIds = item.imagePaths?.flatMap((path) => findMediaId(context, path) ?? []);
        const values = {
            seriesId,
            name: stored?.name ?? item.name,
            isSecret: item.isSecret ?? stored?.isSecret ?? false,
            rarityText: item.rarityText ?? stored?.rarityText ?? null,
            mediaIds: mediaIds ?? stored?.mediaIds ?? [],
            position: heldPositions[index] ?? nextPosition + index - heldPositions.length,
        };
        if (stored) await updateItem(edit, stored, values);
        else newItems.push(values);
    }
    await insertItems(edit, newItems);
}

async function writeSeries(
    context: ImportContext,
    brandId: string,
    series: ImportedSeries
): Promise<void> {
    const { edit, mediaStorage } = context;
    const stored = await findSeriesByName(edit.transaction, brandId, series.name);
    const coverMediaId = findMediaId(context, series.coverPath) ?? stored?.coverMediaId ?? null;
    const seriesId = await saveSeries(edit, stored, {
        brandId,
        name: stored?.name ?? series.name,
        releaseYear: series.releaseYear ?? stored?.releaseYear ?? null,
        coverMediaId,
        tintColor: await readCoverTint(mediaStorage, coverMediaId),
    });
    await writeItems(context, seriesId, series.items);
}

/** Creates or updates each of `brands` with its series and items, matching entries by name. */
export async function writeBrands(context: ImportContext, brands: ImportedBrand[]): Promise<void> {
    for (const brand of brands) {
        const stored = await findBrandByName(context.edit.transaction, brand.name);
        const brandId = await saveBrand(context.edit, stored, {
            name: stored?.name ?? brand.name,
            sortName: stored?.sortName ?? brand.name,
            logoMediaId: findMediaId(context, brand.logoPath) ?? stored?.logoMediaId ?? null,
        });
        for (const series of brand.series) await writeSeries(context, brandId, series);
    }
}
