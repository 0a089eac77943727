import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { MediaSize } from '@boxling/contract';

export type MediaStorage = {
    /** Returns the public URL of the large size. */
    getUrl(mediaId: string): string;
    write(mediaId: string, size: MediaSize, content: Buffer): Promise<void>;
    /** Returns the WebP file, or null when it does not exist. */
    read(mediaId: string, size: MediaSize): Promise<Buffer | null>;
    /** Deletes every size. */
    delete(mediaId: string): Promise<void>;
};

export function createDiskMediaStorage(mediaDirectory: string, publicUrl: string): MediaStorage {
    const getDirectory = (mediaId: string): string =>
        resolve(mediaDirectory, mediaId.slice(0, 2), mediaId);
    const getPath = (mediaId: string, size: MediaSize): string =>
        join(getDirectory(mediaId), `${size}.webp`);

    return {
        getUrl(mediaId: string): string {
            return `${publicUrl}/media/${mediaId}/large.webp`;
        },
        async write(mediaId: string, size: MediaSize, content: Buffer): Promise<void> {
            await mkdir(getDirectory(mediaId), { recursive: true });
            await writeFile(getPath(mediaId, size), content, { flush: true });
        },
        read(mediaId: string, size: MediaSize): Promise<Buffer | null> {
            return readFile(getPath(mediaId, size)).catch((error: NodeJS.ErrnoException) => {
                if (error.code === 'ENOENT') return null;
                throw error;
            });
        },
        delete(mediaId: string): Promise<void> {
            return rm(getDirectory(mediaId), { recursive: true, force: true });
        },
    };
}
