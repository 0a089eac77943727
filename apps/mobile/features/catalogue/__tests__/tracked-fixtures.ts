import {
    createCatalogue,
    createLineUp,
    createRecords,
    createSeriesFixture,
} from '@/test/catalogue-fixtures';
import { createTrackedSeriesSelector } from '../rules/tracked-series';

export const catalogue = createCatalogue([
    createSeriesFixture(1, createLineUp(6, 1), { name: 'Series 10', releaseYear: 2026 }),
    createSeriesFixture(2, createLineUp(2), { name: 'Series 2', releaseYear: 2024 }),
    createSeriesFixture(3, [{ isArchived: true }, {}], { name: 'Éclair' }),
]);

export function selectTracked(entries: Parameters<typeof createRecords>[0]) {
    return createTrackedSeriesSelector()(catalogue, createRecords(entries));
}

export function listIds(entries: readonly { id: string }[] = []) {
    return entries.map(({ id }) => id);
}
