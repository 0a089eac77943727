import type { IdentifyStatus } from '@boxling/contract';
import type { Executor } from '../../database/client';
import { getCatalogueVersion, getIdentifyStatus } from './repository';

/**
 * Returns `getIdentifyStatus` with a cache, because that function counts every image. Once all
 * images are indexed, only a catalogue edit changes the status.
 */
export function createStatusCache(executor: Executor): () => Promise<IdentifyStatus> {
    let cached: { catalogueVersion: number; status: IdentifyStatus } | undefined;

    return async function getCachedStatus(): Promise<IdentifyStatus> {
        const catalogueVersion = await getCatalogueVersion(executor);
        if (cached?.catalogueVersion === catalogueVersion) return cached.status;
        const status = await getIdentifyStatus(executor);
        const isComplete = status.indexedImageCount === status.totalImageCount;
        if (isComplete) cached = { catalogueVersion, status };
        return status;
    };
}
