import type { FastifyBaseLogger } from 'fastify';
import type { StorageDependencies } from '../../dependencies';
import { type IndexingRun, indexCatalogue } from './indexer';
import { createIndexingPool } from './worker-pools';

const THREAD_COUNT = 2;
const POLL_INTERVAL_MS = 2000;
const FAILURE_RETRY_INTERVAL_MS = 10 * 60 * 1000;

/** Keeps the index up to date with the catalogue. Returns a function that stops it. */
export function startBackgroundIndexing(
    dependencies: StorageDependencies,
    logger: FastifyBaseLogger
): () => Promise<void> {
    const abortController = new AbortController();
    const run: IndexingRun = {
        pool: createIndexingPool(THREAD_COUNT),
        failedMediaIds: new Set(),
        reportFailure: (mediaId: string, error: unknown): void =>
            logger.error({ err: error, mediaId }, 'indexing an image failed'),
        signal: abortController.signal,
    };
    let activeRun: Promise<void> | null = null;

    function startRun(): void {
        activeRun ??= indexCatalogue(dependencies, run)
            .catch((error: unknown) => logger.error({ err: error }, 'indexing failed'))
            .finally(() => {
                activeRun = null;
            });
    }

    startRun();
    const pollTimer = setInterval(startRun, POLL_INTERVAL_MS);
    const retryTimer = setInterval(() => run.failedMediaIds.clear(), FAILURE_RETRY_INTERVAL_MS);

    return async function stopIndexing(): Promise<void> {
        clearInterval(pollTimer);
        clearInterval(retryTimer);
        abortController.abort();
        await activeRun;
        await run.pool.close();
    };
}
