import type { IdentifyStatus } from '@boxling/contract';
import {
    and,
    count,
    eq,
    exists,
    gte,
    isNull,
    max,
    not,
    notInArray,
    type SQL,
    sql,
} from 'drizzle-orm';
import { type Executor, getOnlyRow } from '../../database/client';
import {
    catalogueChanges,
    imageEmbeddings,
    indexedVersions,
    itemImages,
    items,
    media,
} from '../../database/schema';
import { EMBEDDING_VERSION, type Embedding } from './embedding';

export type PendingImage = { mediaId: string; isTransparent: boolean };

/** A newer version counts, so that an instance of the previous release does not replace it. */
const IS_UP_TO_DATE = gte(imageEmbeddings.version, EMBEDDING_VERSION);
const IS_EMBEDDING_OF_MEDIA = and(eq(imageEmbeddings.mediaId, media.id), IS_UP_TO_DATE);

function isImageOfActiveItem(executor: Executor): SQL {
    return exists(
        executor
            .select({ itemId: items.id })
            .from(itemImages)
            .innerJoin(items, eq(items.id, itemImages.itemId))
            .where(and(eq(itemImages.mediaId, media.id), not(items.isArchived)))
    );
}

/** Returns a number that every edit of the catalogue increases. */
export async function getCatalogueVersion(executor: Executor): Promise<number> {
    const rows = await executor
        .select({ version: max(catalogueChanges.version) })
        .from(catalogueChanges);
    return getOnlyRow(rows).version ?? 0;
}

/** Lists the images of active items that have no up-to-date embedding. */
export function listPendingImages(executor: Executor): Promise<PendingImage[]> {
    return executor
        .select({ mediaId: media.id, isTransparent: media.isTransparent })
        .from(media)
        .leftJoin(imageEmbeddings, IS_EMBEDDING_OF_MEDIA)
        .where(and(isNull(imageEmbeddings.mediaId), isImageOfActiveItem(executor)))
        .orderBy(media.createdAt);
}

/** Locks an image until `transaction` ends. Returns false if it is locked or indexed already. */
export async function claimImage(transaction: Executor, mediaId: string): Promise<boolean> {
    const { rows } = await transaction.execute<{ isLocked: boolean }>(
        sql`select pg_try_advisory_xact_lock(hashtext('identify'), hashtext(${mediaId})) as "isLocked"`
    );
    if (!getOnlyRow(rows).isLocked) return false;
    const isOwnEmbedding = and(eq(imageEmbeddings.mediaId, mediaId), IS_UP_TO_DATE);
    return (await transaction.$count(imageEmbeddings, isOwnEmbedding)) === 0;
}

export async function saveEmbedding(
    executor: Executor,
    mediaId: string,
    embedding: Embedding
): Promise<void> {
    const values = { ...embedding, version: EMBEDDING_VERSION };
    await executor
        .insert(imageEmbeddings)
        .values({ mediaId, ...values })
        .onConflictDoUpdate({ target: imageEmbeddings.mediaId, set: values });
}

export async function isVersionIndexed(executor: Executor): Promise<boolean> {
    const isCurrent = eq(indexedVersions.version, EMBEDDING_VERSION);
    return (await executor.$count(indexedVersions, isCurrent)) > 0;
}

export async function markVersionIndexed(executor: Executor): Promise<void> {
    await executor
        .insert(indexedVersions)
        .values({ version: EMBEDDING_VERSION })
        .onConflictDoNothing();
}

/** Identification is ready once the catalogue has been indexed, and stays so as it grows. */
export async function getIdentifyStatus(executor: Executor): Promise<IdentifyStatus> {
    const archivedIds = executor
        .select({ id: items.id })
        .from(items)
        .where(eq(items.isArchived, true));
    const activeImages = executor
        .selectDistinct({ mediaId: itemImages.mediaId })
        .from(itemImages)
        .where(notInArray(itemImages.itemId, archivedIds))
        .as('active_images');
    const counts = getOnlyRow(
        await executor
            .select({ indexedImageCount: count(imageEmbeddings.mediaId), totalImageCount: count() })
            .from(activeImages)
            .leftJoin(
                imageEmbeddings,
                and(eq(imageEmbeddings.mediaId, activeImages.mediaId), IS_UP_TO_DATE)
            )
    );
    const isComplete = counts.indexedImageCount === counts.totalImageCount;
    return { isReady: isComplete || (await isVersionIndexed(executor)), ...counts };
}
