import { type ItemUpdate, LIMITS } from '@boxling/contract';
import { eq, or } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { media } from '../../database/schema';
import { ApiError } from '../../http/errors';
import { parseMediaId, resolveMediaUrls } from '../media/service';

/** Returns the media ids of `urls`: the moderator's uploads, or images that the entry has now. */
export async function resolveImages(
    executor: Executor,
    moderatorId: string,
    urls: string[],
    currentIds: string[]
): Promise<string[]> {
    const isAllowed = or(eq(media.uploaderId, moderatorId), isAnyOf(media.id, currentIds));
    const rows = await resolveMediaUrls(executor, urls, isAllowed);
    return rows.map(({ id }) => id);
}

/** An undefined `url` keeps the image `currentId`, and null removes it. */
export async function resolveImage(
    executor: Executor,
    moderatorId: string,
    url: string | null | undefined,
    currentId: string | null = null
): Promise<string | null> {
    if (url === undefined) return currentId;
    if (url === null) return null;
    const [mediaId] = await resolveImages(
        executor,
        moderatorId,
        [url],
        currentId ? [currentId] : []
    );
    return mediaId ?? null;
}

/** Returns the media ids that an item with the images `currentIds` has after `update`. */
export async function resolveItemImages(
    executor: Executor,
    moderatorId: string,
    { imageUrls, previousImageUrls }: ItemUpdate,
    currentIds: string[]
): Promise<string[]> {
    if (!imageUrls) return currentIds;
    const previousIds = previousImageUrls?.map(parseMediaId) ?? currentIds;
    const removedIds = previousIds.filter((id) => !currentIds.includes(id));
    const remainingUrls = imageUrls.filter((url) => !removedIds.includes(parseMediaId(url)));
    const requestedIds = await resolveImages(executor, moderatorId, remainingUrls, currentIds);
    const addedIds = currentIds.filter((id) => !previousIds.includes(id));

    const mergedIds = [...new Set([...requestedIds, ...addedIds])];
    if (mergedIds.length > LIMITS.itemImageCount) {
        throw new ApiError(
            'conflict',
            `imageUrls and the images added since previousImageUrls exceed ${LIMITS.itemImageCount}`
        );
    }
    // The first image is the main one. An update that leaves it alone keeps the current choice.
    const mainId = requestedIds[0] === previousIds[0] ? currentIds[0] : requestedIds[0];
    return [...mergedIds.filter((id) => id === mainId), ...mergedIds.filter((id) => id !== mainId)];
}
