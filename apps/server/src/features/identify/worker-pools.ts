import { Piscina } from 'piscina';
import type { Embedding, ImageMatch } from './embedding';
import type { CatalogueImage } from './vision/cut-out';
import type { RawImage } from './vision/raw-image';
import type { Comparison } from './vision/tasks';

const WORKER_URL = new URL('./identify-worker.js', import.meta.url).href;
/** The operating system runs requests and photo matching before threads with this nice value. */
const INDEXING_NICE_INCREMENT = 10;
const INDEXING_IDLE_TIMEOUT_MS = 30_000;

export type MatchingPool = {
    embedPhoto(photo: RawImage): Promise<Embedding>;
    compareEmbeddings(comparison: Comparison): Promise<ImageMatch[]>;
    close(): Promise<void>;
};

export type IndexingPool = {
    threadCount: number;
    embedImage(image: CatalogueImage): Promise<Embedding>;
    close(): Promise<void>;
};

/** A thread starts, and loads the network, when it is first needed. It then stays. */
export function createMatchingPool(threadCount: number): MatchingPool {
    const pool = new Piscina({
        filename: WORKER_URL,
        minThreads: 0,
        maxThreads: threadCount,
        idleTimeout: Number.POSITIVE_INFINITY,
    });
    return {
        embedPhoto: (photo: RawImage): Promise<Embedding> =>
            pool.run(photo, { name: 'runPhotoEmbedding' }),
        compareEmbeddings: (comparison: Comparison): Promise<ImageMatch[]> =>
            pool.run(comparison, { name: 'runComparison' }),
        close: (): Promise<void> => pool.destroy(),
    };
}

/** The threads have low priority, and exist only while there are images to index. */
export function createIndexingPool(threadCount: number): IndexingPool {
    const pool = new Piscina({
        filename: WORKER_URL,
        minThreads: 0,
        maxThreads: threadCount,
        idleTimeout: INDEXING_IDLE_TIMEOUT_MS,
        // Only Linux keeps a nice value for each thread.
        niceIncrement: process.platform === 'linux' ? INDEXING_NICE_INCREMENT : 0,
    });
    return {
        threadCount,
        embedImage: (image: CatalogueImage): Promise<Embedding> =>
            pool.run(image, { name: 'runImageEmbedding' }),
        close: (): Promise<void> => pool.destroy(),
    };
}
