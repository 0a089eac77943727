import type { FastifyBaseLogger } from 'fastify';
import type { StorageDependencies } from '../../dependencies';
import { type IndexingRun, indexCatalogue } from './indexer';
import { getCatalogueVersion } from './repository';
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
    let indexedCatalogueVersion: number | null = null;

    async function indexChanges(): Promise<void> {
        const catalogueVersion = await getCatalogueVersion(dependencies.database);
        if (catalogueVersion === indexedCatalogueVersion) return;
        await indexCatalogue(dependencies, run);
        indexedCatalogueVersion = catalogueVersion;
    }

    function resetFailures(): void {
        run.failedMediaIds.clear();
        indexedCatalogueVersion = null;
    }

    function startRun(): void {
        activeRun ??= indexChanges()
            .catch((error: unknown) => logger.error({ err: error }, 'indexing failed'))
            .finally(() => {
                activeRun = null;
            });
    }

    startRun();
    const pollTimer = setInterval(startRun, POLL_INTERVAL_MS);
    const retryTimer = setInterval(resetFailures, FAILURE_RETRY_INTERVAL_MS);

    return async function stopIndexing(): Promise<void> {
        clearInterval(pollTimer);
        clearInterval(retryTimer);
        abortController.abort();
        await activeRun;
        await run.pool.close();
    };
}
