import { createItemNameKey, createNameKey } from '@boxling/contract';
import { groupBy } from '../../group-by';
import type { CatalogueRow } from './parse-rows';

export type ImportedItem = Pick<CatalogueRow, 'isSecret' | 'rarityText'> & {
    name: string;
    imagePaths: string[] | undefined;
    lineNumbers: number[];
};
export type ImportedSeries = Pick<CatalogueRow, 'releaseYear' | 'coverPath'> & {
    name: string;
    items: ImportedItem[];
};
export type ImportedBrand = Pick<CatalogueRow, 'logoPath'> & {
    name: string;
    series: ImportedSeries[];
};

type RowGroup = [CatalogueRow, ...CatalogueRow[]];

function groupByName(
    rows: CatalogueRow[],
    field: 'brandName' | 'seriesName' | 'itemName'
): RowGroup[] {
    const createKey = field === 'itemName' ? createItemNameKey : createNameKey;
    return [...groupBy(rows, (row) => createKey(row[field])).values()];
}

function findFirstValue<Field extends keyof CatalogueRow>(
    rows: RowGroup,
    field: Field
): CatalogueRow[Field] | undefined {
    return rows.find((row) => row[field] !== undefined)?.[field];
}

function createItem(rows: RowGroup): ImportedItem {
    return {
        name: rows[0].itemName,
        isSecret: findFirstValue(rows, 'isSecret'),
        rarityText: findFirstValue(rows, 'rarityText'),
        imagePaths: rows.find(({ imagePaths }) => imagePaths.length > 0)?.imagePaths,
        lineNumbers: rows.map(({ lineNumber }) => lineNumber),
    };
}

function createSeries(rows: RowGroup): ImportedSeries {
    return {
        name: rows[0].seriesName,
        releaseYear: findFirstValue(rows, 'releaseYear'),
        coverPath: findFirstValue(rows, 'coverPath'),
        items: groupByName(rows, 'itemName').map(createItem),
    };
}

/** Nests `rows` by name, in file order. Each field comes from the first row that fills it. */
export function groupRows(rows: CatalogueRow[]): ImportedBrand[] {
    return groupByName(rows, 'brandName').map((brandRows) => ({
        name: brandRows[0].brandName,
        logoPath: findFirstValue(brandRows, 'logoPath'),
        series: groupByName(brandRows, 'seriesName').map(createSeries),
    }));
}
