import { readFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { sql } from 'drizzle-orm';
import type { StorageDependencies } from '../../dependencies';
import { editCatalogue } from '../catalogue/edit-catalogue';
import { deleteUnusedMedia } from '../media/service';
import { groupRows } from './group-rows';
import { type LineError, parseCatalogueRows } from './parse-rows';
import { storeImages } from './store-images';
import { writeBrands } from './write-brands';

export type ImportReport = {
    brandCount: number;
    seriesCount: number;
    itemCount: number;
    /** Items that the import created or changed. */
    changedItemCount: number;
    /** The items that more than one row names. */
    repeatedItems: { name: string; lineNumbers: number[] }[];
    ignoredHeaders: string[];
};

function createImportError(errors: LineError[]): Error {
    const lines = errors
        .toSorted((left, right) => left.lineNumber - right.lineNumber)
        .map(({ lineNumber, message }) => `line ${lineNumber}: ${message}`);
    return new Error([...lines, 'Nothing was imported.'].join('\n'));
}

/** Imports the whole catalogue file at `csvPath`, or nothing when a row or image is invalid. */
export async function importCatalogue(
    dependencies: StorageDependencies,
    csvPath: string
): Promise<ImportReport> {
    const { database, mediaStorage } = dependencies;
    const {
        rows,
        errors: rowErrors,
        ignoredHeaders,
    } = parseCatalogueRows(await readFile(csvPath), dirname(csvPath));
    const { mediaIdsByPath, errors: imageErrors } = await storeImages(dependencies, rows);
    if (rowErrors.length > 0 || imageErrors.length > 0) {
        await deleteUnusedMedia(dependencies, [...mediaIdsByPath.values()]);
        throw createImportError([...rowErrors, ...imageErrors]);
    }

    const brands = groupRows(rows);
    const changedItemCount = await editCatalogue(database, async (edit) => {
        await writeBrands({ edit, mediaStorage, mediaIdsByPath }, brands);
        return edit.changedIds.item.size;
    });
    // Without this, queries are planned on the statistics from before the import.
    await database.execute(sql`analyze brands, series, items, item_images, catalogue_changes`);

    const series = brands.flatMap((brand) => brand.series);
    const items = series.flatMap((entry) => entry.items);
    return {
        brandCount: brands.length,
        seriesCount: series.length,
        itemCount: items.length,
        changedItemCount,
        repeatedItems: items.filter(({ lineNumbers }) => lineNumbers.length > 1),
        ignoredHeaders,
    };
}
