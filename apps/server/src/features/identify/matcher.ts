import type { Candidate } from '@boxling/contract';
import pLimit from 'p-limit';
import type { Executor } from '../../database/client';
import { ApiError } from '../../http/errors';
import { rankCandidates } from './confidence';
import { getIdentifyStatus, isVersionIndexed } from './repository';
import { findShortlist } from './shortlist';
import type { RawImage } from './vision/raw-image';
import { createMatchingPool } from './worker-pools';

const THREAD_COUNT = 2;
/** Photos that may wait for a thread. The last of them waits for about two seconds. */
export const MAX_QUEUE_LENGTH = 12;
const RETRY_AFTER_SECONDS = 2;
const BLANK_PHOTO: RawImage = { data: Buffer.alloc(3), width: 1, height: 1, channels: 3 };

export type Matcher = {
    identifyPhoto(photo: RawImage): Promise<Candidate[]>;
    /** Loads the network ahead of the first photo. Further calls do nothing. */
    preloadNetwork(): Promise<void>;
    close(): Promise<void>;
};

export function createMatcher(database: Executor): Matcher {
    const pool = createMatchingPool(THREAD_COUNT);
    const enqueue = pLimit(THREAD_COUNT);
    let isPreloaded = false;

    async function findCandidates(pixels: RawImage): Promise<Candidate[]> {
        const photo = await pool.embedPhoto(pixels);
        const images = await findShortlist(database, photo.signature);
        if (images.length === 0) return [];
        return rankCandidates(await pool.compareEmbeddings({ photo, images }));
    }

    return {
        async identifyPhoto(photo: RawImage): Promise<Candidate[]> {
            if (!(await isVersionIndexed(database))) {
                const { isReady, totalImageCount } = await getIdentifyStatus(database);
                if (totalImageCount === 0) return [];
                if (!isReady) {
                    throw new ApiError('identify_not_ready', 'the catalogue is being indexed');
                }
            }
            if (enqueue.pendingCount >= MAX_QUEUE_LENGTH) {
                throw new ApiError('identify_busy', 'the queue of photos is full', {
                    retryAfterSeconds: RETRY_AFTER_SECONDS,
                });
            }
            return enqueue(() => findCandidates(photo));
        },
        async preloadNetwork(): Promise<void> {
            if (isPreloaded) return;
            isPreloaded = true;
            await pool.embedPhoto(BLANK_PHOTO);
        },
        close: pool.close,
    };
}
