import { LIMITS } from '@boxling/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client';
import { isAnyOf } from '../../database/conditions';
import { imageEmbeddings, itemImages, items } from '../../database/schema';
import { groupBy } from '../../group-by';
import { EMBEDDING_VERSION, type ItemEmbedding } from './embedding';

/** The cost of the comparison grows with the square of this count. */
const SHORTLIST_IMAGE_COUNT = 18;
/** Both limits leave room for a full list of candidates, however many images each item has. */
const NEAREST_IMAGE_COUNT = LIMITS.candidateCount * LIMITS.itemImageCount;
const MAX_IMAGES_PER_ITEM = Math.floor(SHORTLIST_IMAGE_COUNT / LIMITS.candidateCount);

type NearImage = { itemId: string; mediaId: string; distance: number };

/** Scans every signature for the smallest Hamming distances to `signature`. */
function findNearestImages(executor: Executor, signature: string): Promise<NearImage[]> {
    const distance = sql`bit_count(${imageEmbeddings.signature} # ${signature}::varbit)`
        .mapWith(Number)
        .as('distance');
    // Sorting before the joins lets PostgreSQL join only the rows that reach the limit.
    const ranked = executor
        .select({ mediaId: imageEmbeddings.mediaId, distance })
        .from(imageEmbeddings)
        .where(eq(imageEmbeddings.version, EMBEDDING_VERSION))
        .orderBy(distance)
        .as('ranked');
    return executor
        .select({ itemId: itemImages.itemId, mediaId: ranked.mediaId, distance: ranked.distance })
        .from(ranked)
        .innerJoin(itemImages, eq(itemImages.mediaId, ranked.mediaId))
        .innerJoin(items, eq(items.id, itemImages.itemId))
        .where(not(items.isArchived))
        .orderBy(ranked.distance, itemImages.itemId)
        .limit(NEAREST_IMAGE_COUNT);
}

/** Returns the embeddings of the images of active items that are nearest to `signature`. */
export async function findShortlist(
    executor: Executor,
    signature: string
): Promise<ItemEmbedding[]> {
    const nearestImages = await findNearestImages(executor, signature);
    const shortlist = [...groupBy(nearestImages, ({ itemId }) => itemId).values()]
        .flatMap((images) => images.slice(0, MAX_IMAGES_PER_ITEM))
        .sort((first, second) => first.distance - second.distance)
        .slice(0, SHORTLIST_IMAGE_COUNT);

    const mediaIds = shortlist.map(({ mediaId }) => mediaId);
    const embeddings = await executor
        .select()
        .from(imageEmbeddings)
        .where(
            and(
                isAnyOf(imageEmbeddings.mediaId, mediaIds),
                eq(imageEmbeddings.version, EMBEDDING_VERSION)
            )
        );
    return shortlist.flatMap(({ itemId, mediaId }) =>
        embeddings
            .filter((embedding) => embedding.mediaId === mediaId)
            .map(({ signature, descriptors }) => ({ itemId, signature, descriptors }))
    );
}
