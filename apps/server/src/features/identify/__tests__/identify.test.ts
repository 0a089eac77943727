import { readdir } from 'node:fs/promises';
import { CONFIDENT_MATCH_SCORE, LIMITS } from '@boxling/contract';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createFileForm, createJpeg, createSeries, createUser } from '../../../../test/factories';
import {
    listCandidateIds,
    postPhoto,
    readFigureImage,
    readMoonJellyPhoto,
    runIndexing,
} from '../../../../test/identify';
import { createTestServer } from '../../../../test/test-server';
import { itemImages, items } from '../../../database/schema';
import { storeImage } from '../../media/service';
import { MAX_QUEUE_LENGTH } from '../matcher';
import { createIndexingPool } from '../worker-pools';

const server = await createTestServer();
const photo = await readMoonJellyPhoto();
const pool = createIndexingPool(1);
afterAll(() => pool.close());

async function addIndexedItems(images) {
    const series = await createSeries(server, { itemCount: images.length, images });
    expect(await runIndexing(server, pool)).toEqual([]);
    return series.items.map(({ id }) => id);
}

async function replaceCatalogue(figureNames) {
    await server.database.delete(items);
    return addIndexedItems(await Promise.all(figureNames.map(readFigureImage)));
}

async function listScores(source) {
    return (await postPhoto(server, source)).json().candidates.map(({ score }) => score);
}

describe('among six figures with one body', () => {
    let moonJellyId = '';

    beforeAll(async () => {
        const others = ['octo-cap', 'crab-claws', 'whale-spout', 'puffer-pop', 'pearl-diver'];
        moonJellyId = (await replaceCatalogue([...others, 'moon-jelly'])).at(-1);
    }, 180_000);

    test('the photographed figure is the first candidate', async () => {
        expect((await listCandidateIds(server, photo))[0]).toBe(moonJellyId);
    });

    test('the photographed figure is a confident match', async () => {
        expect((await listScores(photo))[0]).toBeGreaterThan(CONFIDENT_MATCH_SCORE);
    });

    test('five candidates are listed in descending order of score', async () => {
        const scores = await listScores(photo);

        expect(scores).toHaveLength(LIMITS.candidateCount);
        expect(scores).toEqual(scores.toSorted((first, second) => second - first));
    });

    test.each([
        ['a blank wall', 400, 300],
        ['one pixel', 1, 1],
        ['a thin strip', 2000, 1],
    ])('a photo of %s is no confident match', async (_name, width, height) => {
        const [firstScore] = await listScores(await createJpeg('#d8d2c4', width, height));

        expect(firstScore).toBeLessThan(CONFIDENT_MATCH_SCORE);
    });

    test('the EXIF orientation of a photo is applied', async () => {
        const rotated = await sharp(photo).rotate(180).png().toBuffer();
        const tagged = await sharp(rotated).withMetadata({ orientation: 3 }).jpeg().toBuffer();

        expect((await listScores(tagged))[0]).toBeCloseTo((await listScores(photo))[0], 1);
    });

    test('the crop is not stored', async () => {
        const listFiles = () => readdir(server.mediaDirectory, { recursive: true });
        const expected = await listFiles();

        await postPhoto(server, photo);

        expect(await listFiles()).toEqual(expected);
    });

    test('a full queue refuses a photo before the queued ones are answered', async () => {
        const as = await createUser(server);
        const outcomes = [];

        await Promise.all(
            Array.from({ length: 3 * MAX_QUEUE_LENGTH }, async () => {
                const body = createFileForm(photo);
                const response = await server.request('POST', '/identify', { as, body });
                outcomes.push(response.json().code ?? 'answered');
            })
        );

        expect(new Set(outcomes)).toEqual(new Set(['identify_busy', 'answered']));
        expect(outcomes.at(-1)).toBe('answered');
    });

    test('an archived item is no candidate', async () => {
        await server.database
            .update(items)
            .set({ isArchived: true })
            .where(eq(items.id, moonJellyId));
        onTestFinished(async () => {
            await server.database.update(items).set({ isArchived: false });
        });

        expect(await listCandidateIds(server, photo)).not.toContain(moonJellyId);
    });
});

test('a catalogue of one item identifies it with confidence', async () => {
    const [itemId] = await replaceCatalogue(['moon-jelly']);

    expect((await postPhoto(server, photo)).json().candidates).toEqual([
        { itemId, score: expect.toSatisfy((score) => score > CONFIDENT_MATCH_SCORE) },
    ]);
});

test('a catalogue of one other item gives no confident match', async () => {
    await replaceCatalogue(['crab-claws']);

    expect((await listScores(photo))[0]).toBeLessThan(CONFIDENT_MATCH_SCORE);
});

test('a catalogue whose last item was deleted gives no candidates', async () => {
    await replaceCatalogue(['moon-jelly']);

    await server.database.delete(items);

    expect(await listCandidateIds(server, photo)).toEqual([]);
});

test('an item is identified by its new image without a restart', async () => {
    await replaceCatalogue(['octo-cap', 'crab-claws']);
    const [, secondId] = await listCandidateIds(server, photo);
    const { id: mediaId } = await storeImage(server, await readFigureImage('moon-jelly'), null);

    await server.database
        .update(itemImages)
        .set({ mediaId })
        .where(eq(itemImages.itemId, secondId));
    await runIndexing(server, pool);

    expect((await listCandidateIds(server, photo))[0]).toBe(secondId);
});

test('two items with the same image get the same score', async () => {
    await replaceCatalogue(['moon-jelly', 'moon-jelly']);

    const [firstScore, secondScore] = await listScores(photo);

    expect(secondScore).toBeCloseTo(firstScore);
});

test('blank, transparent and one-pixel-wide item images do not outrank a figure', async () => {
    const [moonJellyId] = await replaceCatalogue(['moon-jelly']);
    const transparent = { width: 8, height: 8, channels: 4, background: 'transparent' };

    await addIndexedItems([
        await createJpeg('#000000'),
        await sharp({ create: transparent }).png().toBuffer(),
        await createJpeg('#cc3366', 1, 900),
    ]);

    expect((await listCandidateIds(server, photo))[0]).toBe(moonJellyId);
});
