import type { OwnershipStatus } from '@boxling/contract';
import Papa from 'papaparse';
import type { Catalogue } from '@/features/catalogue';
import type { OwnershipValue } from '@/features/ownership';
import { compareNames } from '@/lib/natural-order';
import type { Column } from './columns';
import { escapeFormula } from './formula-escape';

type ExportedRecord = OwnershipValue & { itemId: string };

type ExportLabels = {
    columns: Record<Column, string>;
    statuses: Record<OwnershipStatus, string>;
};

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const EXPORTED_COLUMNS = [
    'brand',
    'series',
    'figure',
    'status',
    'quantity',
    'note',
    'itemId',
] as const;

type ExportedRow = Record<(typeof EXPORTED_COLUMNS)[number], string> & { position: number };

/** A removed item is exported only for its note. */
export function isExportable({ status, note }: OwnershipValue): boolean {
    return status !== 'none' || note !== '';
}

function createRow(
    record: ExportedRecord,
    catalogue: Catalogue,
    labels: ExportLabels
): ExportedRow {
    const item = catalogue.items.get(record.itemId);
    const series = item && catalogue.series.get(item.seriesId);
    const brand = series && catalogue.brands.get(series.brandId);
    return {
        brand: brand?.name ?? '',
        series: series?.name ?? '',
        figure: item?.name ?? '',
        status: labels.statuses[record.status],
        quantity: record.status === 'owned' ? String(record.quantity) : '',
        note: record.note,
        itemId: record.itemId,
        position: item?.position ?? 0,
    };
}

function compareRows(left: ExportedRow, right: ExportedRow): number {
    return (
        compareNames(left.brand, right.brand) ||
        compareNames(left.series, right.series) ||
        left.position - right.position
    );
}

export function formatCollectionCsv(
    records: readonly ExportedRecord[],
    catalogue: Catalogue,
    labels: ExportLabels
): string {
    const header = EXPORTED_COLUMNS.map((column) => labels.columns[column]);
    const rows = records
        .map((record) => createRow(record, catalogue, labels))
        .sort(compareRows)
        .map((row) => EXPORTED_COLUMNS.map((column) => escapeFormula(row[column])));
    return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...rows], { quotes: true })}\r\n`;
}
