import { resolve } from 'node:path';
import {
    type CsvRow,
    type CsvTable,
    catalogueNameSchema,
    LIMITS,
    parseCsvBoolean,
    rarityTextSchema,
    readCsv,
    releaseYearSchema,
} from '@boxling/contract';
import { z } from 'zod';

const MAX_FILE_BYTES = 100 * 1024 * 1024;
const REQUIRED_COLUMNS = ['brand', 'series', 'item'] as const;

const HEADER_NAMES = {
    brand: ['brand', 'brand name'],
    series: ['series', 'series name'],
    item: ['item', 'item name', 'figure'],
    release_year: ['release year', 'year'],
    is_secret: ['is secret', 'secret'],
    rarity: ['rarity'],
    images: ['images', 'image'],
    brand_logo: ['brand logo', 'logo'],
    series_cover: ['series cover', 'cover'],
};
type Column = keyof typeof HEADER_NAMES;

const YEAR_MESSAGE = `must be a year from ${LIMITS.minReleaseYear} to ${LIMITS.maxReleaseYear}`;

function splitImagePaths(cell: string): string[] {
    return cell
        .split('|')
        .map((path) => path.trim())
        .filter(Boolean);
}

/** A blank cell arrives as undefined. */
const cellsSchema = z.object({
    brand: catalogueNameSchema,
    series: catalogueNameSchema,
    item: catalogueNameSchema,
    release_year: z
        .string()
        .transform(Number)
        .refine((year) => releaseYearSchema.safeParse(year).success, YEAR_MESSAGE)
        .optional(),
    is_secret: z
        .string()
        .transform(parseCsvBoolean)
        .pipe(z.boolean('must be true or false'))
        .optional(),
    rarity: rarityTextSchema.optional(),
    images: z
        .string()
        .transform(splitImagePaths)
        .refine(
            (paths) => paths.length <= LIMITS.itemImageCount,
            `must list at most ${LIMITS.itemImageCount} files`
        )
        .default([]),
    brand_logo: z.string().optional(),
    series_cover: z.string().optional(),
});

/** An undefined field, or no image paths, leaves the stored value as it is. Paths are absolute. */
export type CatalogueRow = {
    lineNumber: number;
    brandName: string;
    seriesName: string;
    itemName: string;
    releaseYear: number | undefined;
    isSecret: boolean | undefined;
    rarityText: string | undefined;
    imagePaths: string[];
    logoPath: string | undefined;
    coverPath: string | undefined;
};

export type LineError = { lineNumber: number; message: string };

export type ParsedCatalogue = {
    rows: CatalogueRow[];
    errors: LineError[];
    ignoredHeaders: string[];
};

function parseRow(
    { lineNumber, cells }: CsvRow,
    table: CsvTable<Column>,
    baseDirectory: string
): CatalogueRow | LineError {
    if (cells.slice(table.header.cells.length).some((cell) => cell.trim())) {
        return {
            lineNumber,
            message:
                'the row has more cells than the header; quote a cell that holds the delimiter',
        };
    }
    const entries = Object.entries(table.columnIndexes).map(([column, index]) => [
        column,
        cells[index]?.trim() || undefined,
    ]);
    const values: Record<string, string | undefined> = Object.fromEntries(entries);
    const { data, error } = cellsSchema.safeParse(values);
    if (error) {
        const messages = error.issues.map(({ path, message }) => {
            const column = String(path[0]);
            const value = values[column];
            return value
                ? `${column} ${JSON.stringify(value.slice(0, 60))} ${message}`
                : `${column} must not be blank`;
        });
        return { lineNumber, message: messages.join('; ') };
    }
    return {
        lineNumber,
        brandName: data.brand,
        seriesName: data.series,
        itemName: data.item,
        releaseYear: data.release_year,
        isSecret: data.is_secret,
        rarityText: data.rarity,
        imagePaths: data.images.map((path) => resolve(baseDirectory, path)),
        logoPath: data.brand_logo && resolve(baseDirectory, data.brand_logo),
        coverPath: data.series_cover && resolve(baseDirectory, data.series_cover),
    };
}

/** Parses a catalogue file whose image paths are relative to `baseDirectory`. */
export function parseCatalogueRows(bytes: Uint8Array, baseDirectory: string): ParsedCatalogue {
    const table = readCsv(bytes, { headerNames: HEADER_NAMES, maxBytes: MAX_FILE_BYTES });
    const { header, columnIndexes } = table;
    const usedIndexes = Object.values(columnIndexes);
    const ignoredHeaders = header.cells.filter(
        (cell, index) => cell.trim() && !usedIndexes.includes(index)
    );

    const absentColumns = REQUIRED_COLUMNS.filter((column) => columnIndexes[column] === undefined);
    if (absentColumns.length > 0) {
        const message = `the header lacks required columns: ${absentColumns.join(', ')}`;
        return { rows: [], errors: [{ lineNumber: header.lineNumber, message }], ignoredHeaders };
    }
    const results = table.rows.map((row) => parseRow(row, table, baseDirectory));
    return {
        rows: results.filter((result) => 'itemName' in result),
        errors: results.filter((result) => 'message' in result),
        ignoredHeaders,
    };
}
