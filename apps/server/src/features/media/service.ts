import { randomUUID } from 'node:crypto';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import { type Executor, getOnlyRow, runTransaction } from '../../database/client';
import { isAnyOf, isUnreferenced } from '../../database/conditions';
import { type MediaRow, media } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { ApiError } from '../../http/errors';
import { encodeImage } from './encode-image';

const UNUSED_UPLOAD_LIFETIME_MS = 24 * 60 * 60 * 1000;
const MEDIA_URL = /\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/large\.webp$/;
const IS_UNUSED = isUnreferenced(media.id);

function throwStorageError(cause: unknown): never {
    throw new ApiError('service_unavailable', 'the media storage is not writable', { cause });
}

/** Validates and stores an image. `uploaderId` is null for an imported one. */
export async function storeImage(
    { database, mediaStorage, clock }: StorageDependencies,
    source: Buffer,
    uploaderId: string | null
): Promise<MediaRow> {
    const { files, ...properties } = await encodeImage(source);
    // The row comes first, so that the clean-up finds the files of an interrupted write.
    const row = getOnlyRow(
        await database
            .insert(media)
            .values({ ...properties, id: randomUUID(), uploaderId, createdAt: clock.now() })
            .returning()
    );
    await Promise.all([
        mediaStorage.write(row.id, 'large', files.large),
        mediaStorage.write(row.id, 'thumbnail', files.thumbnail),
    ]).catch(throwStorageError);
    return row;
}

export function parseMediaId(url: string): string {
    const mediaId = MEDIA_URL.exec(url)?.[1];
    if (!mediaId) throw new ApiError('unknown_media', 'an image URL is not from POST /media');
    return mediaId;
}

/** Returns the media of `urls`, in order. Throws `unknown_media` unless all match `condition`. */
export async function resolveMediaUrls(
    executor: Executor,
    urls: string[],
    condition: SQL | undefined
): Promise<MediaRow[]> {
    const mediaIds = urls.map(parseMediaId);
    const rows = await executor
        .select()
        .from(media)
        .where(and(isAnyOf(media.id, mediaIds), condition));
    return mediaIds.map((mediaId) => {
        const row = rows.find(({ id }) => id === mediaId);
        if (!row)
            throw new ApiError('unknown_media', `no upload of this account has id ${mediaId}`);
        return row;
    });
}

/** Returns the media of `urls`, in order, provided that `uploaderId` uploaded all of them. */
export function resolveUploads(
    executor: Executor,
    urls: string[],
    uploaderId: string
): Promise<MediaRow[]> {
    return resolveMediaUrls(executor, urls, eq(media.uploaderId, uploaderId));
}

/** The rows commit after the files are gone, so the clean-up repeats an interrupted deletion. */
function deleteUnreferencedMedia(
    { database, mediaStorage }: StorageDependencies,
    condition: SQL
): Promise<void> {
    return runTransaction(database, async (transaction) => {
        const rows = await transaction
            .delete(media)
            .where(and(condition, IS_UNUSED))
            .returning({ id: media.id });
        await Promise.all(rows.map(({ id }) => mediaStorage.delete(id))).catch(throwStorageError);
    });
}

/** Deletes those of `mediaIds` that no row references. Call it after the transaction commits. */
export async function deleteUnusedMedia(
    dependencies: StorageDependencies,
    mediaIds: string[]
): Promise<void> {
    if (mediaIds.length > 0)
        await deleteUnreferencedMedia(dependencies, isAnyOf(media.id, mediaIds));
}

export function deleteExpiredUploads(dependencies: StorageDependencies): Promise<void> {
    const cutoff = new Date(dependencies.clock.now().getTime() - UNUSED_UPLOAD_LIFETIME_MS);
    return deleteUnreferencedMedia(dependencies, lt(media.createdAt, cutoff));
}
