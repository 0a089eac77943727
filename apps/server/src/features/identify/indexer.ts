import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { type Executor, runTransaction } from '../../database/client';
import { isDatabaseOutage, unwrapQueryError } from '../../database/errors';
import type { StorageDependencies } from '../../dependencies';
import {
    claimImage,
    getIdentifyStatus,
    isVersionIndexed,
    listPendingImages,
    markVersionIndexed,
    type PendingImage,
    saveEmbedding,
} from './repository';
import type { IndexingPool } from './worker-pools';

/** Pause between passes, while another process finishes the images that it has claimed. */
const PASS_INTERVAL_MS = 200;

export type IndexingRun = {
    pool: IndexingPool;
    /** Images that the run skips. It adds each image that fails. */
    failedMediaIds: Set<string>;
    reportFailure(mediaId: string, error: unknown): void;
    /** Ends the run after the images in progress. */
    signal?: AbortSignal;
};

/** Each image is committed by itself, so an interrupted run loses only the images in progress. */
async function indexImage(
    { database, mediaStorage }: StorageDependencies,
    run: IndexingRun,
    { mediaId, isTransparent }: PendingImage
): Promise<void> {
    if (run.signal?.aborted) return;
    try {
        await runTransaction(database, async (transaction) => {
            if (!(await claimImage(transaction, mediaId))) return;
            const content = await mediaStorage.read(mediaId, 'thumbnail');
            if (!content) throw new Error('the file is missing from the media storage');
            const embedding = await run.pool.embedImage({ content, isTransparent });
            await saveEmbedding(transaction, mediaId, embedding);
        });
    } catch (error) {
        // An outage is no fault of the image, which stays pending for the next pass.
        if (isDatabaseOutage(error)) return;
        run.failedMediaIds.add(mediaId);
        run.reportFailure(mediaId, unwrapQueryError(error));
    }
}

/** An empty index does not count, so that the first import is reported as not ready. */
async function recordCompletion(executor: Executor): Promise<void> {
    if (await isVersionIndexed(executor)) return;
    const { indexedImageCount } = await getIdentifyStatus(executor);
    if (indexedImageCount > 0) await markVersionIndexed(executor);
}

/**
 * Resolves when every image of an active item is indexed or has failed. Processes that run this
 * at the same time share the work.
 */
export async function indexCatalogue(
    dependencies: StorageDependencies,
    run: IndexingRun
): Promise<void> {
    const limitConcurrency = pLimit(run.pool.threadCount);
    while (!run.signal?.aborted) {
        const pendingImages = await listPendingImages(dependencies.database);
        const images = pendingImages.filter(({ mediaId }) => !run.failedMediaIds.has(mediaId));
        if (images.length === 0) return recordCompletion(dependencies.database);
        await Promise.all(
            images.map((image) => limitConcurrency(() => indexImage(dependencies, run, image)))
        );
        await sleep(PASS_INTERVAL_MS);
    }
}
