import {
    type BrandInput,
    type BrandUpdate,
    getCustomSortName,
    type SeriesInput,
    type SeriesUpdate,
} from '@boxling/contract';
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

/** Creates a brand, or restores an archived one of that name; returns its id. */
export function createBrand(
    { database }: StorageDependencies,
    moderatorId: string,
    { name, sortName, logoUrl }: BrandInput
): Promise<string> {
    return editCatalogue(database, async (edit) => {
        const { transaction } = edit;
        const archived = keepIfArchived(await findBrandByName(transaction, name));
        const logoMediaId = await resolveImage(
            transaction,
            moderatorId,
            logoUrl,
            archived?.logoMediaId
        );
        return saveBrand(edit, archived, { name, sortName: sortName ?? name, logoMediaId });
    });
}

/** A stored `sortName` that equals the name follows a new name. */
export function updateBrand(
    { database }: StorageDependencies,
    moderatorId: string,
    id: string,
    update: BrandUpdate
): Promise<void> {
    return editCatalogue(database, async (edit) => {
        const { transaction } = edit;
        const stored = await getActiveBrand(transaction, id);
        const { name = stored.name, sortName = getCustomSortName(stored), logoUrl } = update;
        const logoMediaId = await resolveImage(
            transaction,
            moderatorId,
            logoUrl,
            stored.logoMediaId
        );
        await saveBrand(edit, stored, { name, sortName: sortName ?? name, logoMediaId });
    });
}

/** Creates a series, or restores an archived one of that name; returns its id. */
export function createSeries(
    { database, mediaStorage }: StorageDependencies,
    moderatorId: string,
    { brandId, name, releaseYear, coverUrl }: SeriesInput
): Promise<string> {
    return editCatalogue(database, async (edit) => {
        const { transaction } = edit;
        await getActiveBrand(transaction, brandId);
        const archived = keepIfArchived(await findSeriesByName(transaction, brandId, name));
        const coverMediaId = await resolveImage(
            transaction,
            moderatorId,
            coverUrl,
            archived?.coverMediaId
        );
        const tintColor = await readCoverTint(mediaStorage, coverMediaId);
        return saveSeries(edit, archived, { brandId, name, releaseYear, coverMediaId, tintColor });
    });
}

export function updateSeries(
    { database, mediaStorage }: StorageDependencies,
    moderatorId: string,
    id: string,
    { coverUrl, ...fields }: SeriesUpdate
): Promise<void> {
    return editCatalogue(database, async (edit) => {
        const { transaction } = edit;
        const stored = await getActiveSeries(transaction, id);
        const { brandId, name, releaseYear } = { ...stored, ...fields };
        await getActiveBrand(transaction, brandId);
        const coverMediaId = await resolveImage(
            transaction,
            moderatorId,
            coverUrl,
            stored.coverMediaId
        );
        const tintColor = await readCoverTint(mediaStorage, coverMediaId);
        await saveSeries(edit, stored, { brandId, name, releaseYear, coverMediaId, tintColor });
    });
}
