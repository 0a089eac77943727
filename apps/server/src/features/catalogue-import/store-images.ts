import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { LIMITS } from '@boxling/contract';
import { and, isNull, not } from 'drizzle-orm';
import pLimit from 'p-limit';
import { isUnreferenced } from '../../database/conditions';
import { media } from '../../database/schema';
import type { StorageDependencies } from '../../dependencies';
import { computeSha256 } from '../../hash';
import { ApiError } from '../../http/errors';
import { storeImage } from '../media/service';
import type { CatalogueRow, LineError } from './parse-rows';

export type StoredImages = { mediaIdsByPath: Map<string, string>; errors: LineError[] };

/** Maps each image path to the first line that names it. */
function listImagePaths(rows: CatalogueRow[]): Map<string, number> {
    const lineNumbers = new Map<string, number>();
    for (const { lineNumber, imagePaths, logoPath, coverPath } of rows) {
        for (const path of [...imagePaths, logoPath, coverPath]) {
            if (path && !lineNumbers.has(path)) lineNumbers.set(path, lineNumber);
        }
    }
    return lineNumbers;
}

async function readImageFile(path: string): Promise<Buffer> {
    const throwUnreadable = ({ code }: NodeJS.ErrnoException): never => {
        throw new ApiError('invalid_image', `the file cannot be read (${code})`);
    };
    const { size } = await stat(path).catch(throwUnreadable);
    if (size > LIMITS.uploadBytes) {
        throw new ApiError(
            'payload_too_large',
            `the file has ${size} bytes; the limit is ${LIMITS.uploadBytes}`
        );
    }
    return readFile(path).catch(throwUnreadable);
}

/** Stores the images that `rows` name. A file that an earlier import stored is not stored again. */
export async function storeImages(
    dependencies: StorageDependencies,
    rows: CatalogueRow[]
): Promise<StoredImages> {
    const { database, mediaStorage } = dependencies;
    const importedMedia = await database
        .select({ id: media.id, sourceHash: media.sourceHash })
        .from(media)
        .where(and(isNull(media.uploaderId), not(isUnreferenced(media.id))));
    const mediaIdsByHash = new Map(importedMedia.map(({ id, sourceHash }) => [sourceHash, id]));

    async function storeFile(path: string): Promise<string> {
        const source = await readImageFile(path);
        const mediaId = mediaIdsByHash.get(computeSha256(source));
        if (mediaId && (await mediaStorage.read(mediaId, 'thumbnail'))) return mediaId;
        return (await storeImage(dependencies, source, null)).id;
    }

    const result: StoredImages = { mediaIdsByPath: new Map(), errors: [] };
    const limitConcurrency = pLimit(availableParallelism());
    await Promise.all(
        [...listImagePaths(rows)].map(async ([path, lineNumber]) => {
            try {
                result.mediaIdsByPath.set(path, await limitConcurrency(storeFile, path));
            } catch (error) {
                if (!(error instanceof ApiError)) throw error;
                result.errors.push({ lineNumber, message: `${path}: ${error.message}` });
            }
        })
    );
    return result;
}
