import type { BrandInput, SeriesInput } from '@boxling/contract';
import { and, eq, not } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { type BrandRow, brands, type SeriesRow, series } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { editCatalogue } from '../catalogue/edit-catalogue';
import {
    findBrandByName,
    findSeriesByName,
    saveBrand,
    saveSeries,
} from '../catalogue/parent-writes';
import { requireFound } from '../catalogue/repository';
import { readCoverTint } from '../catalogue/tint-color';
import { resolveImage } from './images';

export async function getActiveBrand(executor: Executor, id: string): Promise<BrandRow> {
    const isMatch = and(eq(brands.id, id), not(brands.isArchived));
    return requireFound(await executor.select().from(brands).where(isMatch), id);
}

export async function getActiveSeries(executor: Executor, id: string): Promise<SeriesRow> {
    const isMatch = and(eq(series.id, id), not(series.isArchived));
    return requireFound(await executor.select().from(series).where(isMatch), id);
}

function keepIfArchived<Row extends { isArchived: boolean }>(
    row: Row | undefined
): Row | undefined {
    return row?.isArchived ? row : undefined;
}

/** Updates the brand `id`. Without `id`, creates one, or restores an archived one of that name. */
export function writeBrand(
    { database }: StorageDependencies,
    moderatorId: string,
    input: BrandInput,
    id?: string
): Promise<string> {
    return editCatalogue(database, async (edit) => {
        const { transaction } = edit;
        const { name, sortName, logoUrl } = input;
        const stored = id
            ? await getActiveBrand(transaction, id)
            : keepIfArchived(await findBrandByName(transaction, name));
        const logoMediaId = await resolveImage(
            transaction,
            moderatorId,
            logoUrl,
            stored?.logoMediaId
        );
        return saveBrand(edit, stored, { name, sortName: sortName ?? name, logoMediaId });
    });
}

/** Updates the series `id`. Without `id`, creates one, or restores an archived one of that name. */
export function writeSeries(
    { database, mediaStorage }: StorageDependencies,
    moderatorId: string,
    input: SeriesInput,
    id?: string
): Promise<string> {
    return editCatalogue(database, async (edit) => {
        const { transaction } = edit;
        const { brandId, name, releaseYear, coverUrl } = input;
        await getActiveBrand(transaction, brandId);
        const stored = id
            ? await getActiveSeries(transaction, id)
            : keepIfArchived(await findSeriesByName(transaction, brandId, name));
        const coverMediaId = await resolveImage(
            transaction,
            moderatorId,
            coverUrl,
            stored?.coverMediaId
        );
        const tintColor = await readCoverTint(mediaStorage, coverMediaId);
        return saveSeries(edit, stored, { brandId, name, releaseYear, coverMediaId, tintColor });
    });
}
