import { LIMITS } from '@boxling/contract';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createJpeg, createSeries } from '../../../../test/factories';
import { listCandidateIds, postPhoto, runIndexing } from '../../../../test/identify';
import { createTestServer } from '../../../../test/test-server';
import {
    imageEmbeddings,
    indexedVersions,
    itemImages,
    items,
    media,
} from '../../../database/schema';
import { editCatalogue } from '../../catalogue/edit-catalogue';
import { storeImage } from '../../media/service';
import { EMBEDDING_VERSION } from '../embedding';
import { findShortlist } from '../shortlist';

const server = await createTestServer();
const image = await createJpeg();
const embedding = { signature: '0110', descriptors: Int8Array.of(-127, 1, 127, -1) };
const pool = { threadCount: 1, embedImage: vi.fn(async () => embedding) };

beforeEach(async () => {
    pool.embedImage.mockReset();
    for (const table of [items, media, indexedVersions]) await server.database.delete(table);
});

/** Adds a series, and raises the catalogue version as every edit does. */
async function addItems(itemCount) {
    const series = await createSeries(server, { itemCount, images: Array(itemCount).fill(image) });
    await editCatalogue(server.database, async (edit) => edit.markSeries(series));
    return series;
}

async function addIndexedItems(itemCount) {
    const series = await addItems(itemCount);
    await runIndexing(server, pool);
    return series;
}

async function getStatus() {
    return (await server.request('GET', '/identify/status')).json();
}

async function interruptIndexingAfterOneImage() {
    const abortController = new AbortController();
    pool.embedImage.mockImplementationOnce(async () => {
        abortController.abort();
        return embedding;
    });
    await runIndexing(server, pool, abortController.signal);
}

describe('readiness', () => {
    test('an empty catalogue is ready and has no candidates', async () => {
        expect((await getStatus()).isReady).toBe(true);
        expect(await listCandidateIds(server, image)).toEqual([]);
    });

    test('the status gives the progress of the first indexing', async () => {
        await addItems(3);

        await interruptIndexingAfterOneImage();

        expect(await getStatus()).toEqual({
            isReady: false,
            indexedImageCount: 1,
            totalImageCount: 3,
        });
    });

    test('a photo is refused until the first import into an empty catalogue is indexed', async () => {
        await runIndexing(server, pool);

        await addItems(1);

        expect((await postPhoto(server, image)).json().code).toBe('identify_not_ready');
    });

    test('an indexed catalogue stays ready while new images are pending', async () => {
        await addIndexedItems(1);

        await addItems(2);

        expect(await getStatus()).toEqual({
            isReady: true,
            indexedImageCount: 1,
            totalImageCount: 3,
        });
    });

    test('the status of a complete index follows the next catalogue edit', async () => {
        await addIndexedItems(1);
        await getStatus();

        await addItems(2);

        expect((await getStatus()).totalImageCount).toBe(3);
    });

    test('the status follows the indexing between two catalogue edits', async () => {
        await addItems(2);
        await getStatus();

        await runIndexing(server, pool);

        expect((await getStatus()).indexedImageCount).toBe(2);
    });

    test('an image that fails does not keep the catalogue from being ready', async () => {
        await addItems(2);
        pool.embedImage.mockRejectedValueOnce(new Error('corrupt file'));

        await runIndexing(server, pool);

        expect(await getStatus()).toEqual({
            isReady: true,
            indexedImageCount: 1,
            totalImageCount: 2,
        });
    });
});

describe('indexing', () => {
    test('resumes after an interruption without repeating an image', async () => {
        await addItems(3);
        await interruptIndexingAfterOneImage();

        await runIndexing(server, pool);

        expect(pool.embedImage).toHaveBeenCalledTimes(3);
    });

    test('embeds each image once when two instances run together', async () => {
        await addItems(6);

        await Promise.all([runIndexing(server, pool), runIndexing(server, pool)]);

        expect(pool.embedImage).toHaveBeenCalledTimes(6);
    });

    test('reports an image whose file is missing', async () => {
        await addItems(1);
        const [{ id }] = await server.database.select().from(media);
        await server.mediaStorage.delete(id);

        expect(String(await runIndexing(server, pool))).toContain('file is missing');
    });

    test('skips archived items and images that belong to no item', async () => {
        await addItems(1);
        await server.database.update(items).set({ isArchived: true });
        await storeImage(server, image, null);

        await runIndexing(server, pool);

        expect(pool.embedImage).not.toHaveBeenCalled();
    });

    test.each([
        ['replaces an embedding of an older version', EMBEDDING_VERSION - 1, EMBEDDING_VERSION],
        ['keeps an embedding of a newer version', EMBEDDING_VERSION + 1, EMBEDDING_VERSION + 1],
    ])('%s', async (_name, storedVersion, expectedVersion) => {
        await addIndexedItems(1);
        await server.database.update(imageEmbeddings).set({ version: storedVersion });

        await runIndexing(server, pool);

        const [{ version }] = await server.database.select().from(imageEmbeddings);
        expect(version).toBe(expectedVersion);
    });
});

describe('the shortlist', () => {
    test('returns the stored embedding unchanged', async () => {
        const series = await addIndexedItems(1);

        expect(await findShortlist(server.database, '0110')).toEqual([
            { itemId: series.items[0].id, ...embedding },
        ]);
    });

    test('is in ascending order of Hamming distance', async () => {
        for (const signature of ['0000', '1111', '0011']) {
            pool.embedImage.mockResolvedValueOnce({ ...embedding, signature });
        }
        await addIndexedItems(3);

        const shortlist = await findShortlist(server.database, '1111');

        expect(shortlist.map(({ signature }) => signature)).toEqual(['1111', '0011', '0000']);
    });

    test('ignores embeddings of another version', async () => {
        await addIndexedItems(1);
        await server.database
            .update(imageEmbeddings)
            .set({ version: EMBEDDING_VERSION + 1, signature: '01' });

        expect(await findShortlist(server.database, '0110')).toEqual([]);
    });

    test('holds five items when each has the maximum number of images', async () => {
        const series = await addItems(LIMITS.candidateCount);
        for (const { id: itemId } of series.items) {
            for (let position = 1; position < LIMITS.itemImageCount; position += 1) {
                const { id: mediaId } = await storeImage(server, image, null);
                await server.database.insert(itemImages).values({ itemId, position, mediaId });
            }
        }
        await runIndexing(server, pool);

        const shortlist = await findShortlist(server.database, '0110');

        expect(new Set(shortlist.map(({ itemId }) => itemId)).size).toBe(LIMITS.candidateCount);
    });
});
