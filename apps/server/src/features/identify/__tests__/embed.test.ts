import { readFile } from 'node:fs/promises';
import * as tf from '@tensorflow/tfjs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { readFigureImage, readMoonJellyPhoto } from '../../../../test/identify';
import { computeSha256 } from '../../../hash';
import { EMBEDDING_VERSION } from '../embedding';
import { compareEmbeddings } from '../vision/compare';
import { embedCatalogueImage, embedPhoto } from '../vision/embed';
import { loadNetwork } from '../vision/network';
import { renderRawImage } from '../vision/raw-image';
import { loadWhitening, WHITENING_FILE } from '../vision/whitening';

const model = { network: await loadNetwork(), whitenDescriptors: await loadWhitening() };
const image = { content: await readFigureImage('moon-jelly'), isTransparent: true };

test('every instance computes the same embedding of an image', async () => {
    expect(await embedCatalogueImage(model, image)).toEqual(
        await embedCatalogueImage(model, image)
    );
});

test('indexing and matching free every tensor', async () => {
    const expectedCount = tf.memory().numTensors;

    const embedding = await embedCatalogueImage(model, image);
    const photo = await embedPhoto(model, await renderRawImage(sharp(await readMoonJellyPhoto())));
    compareEmbeddings(photo, [{ itemId: 'it_1', ...embedding }]);

    expect(tf.memory().numTensors).toBe(expectedCount);
});

test('whitening.json changes only together with the embedding version', async () => {
    const hashesByVersion = { 1: '57aaaae68e76' };

    const whitening = (await readFile(WHITENING_FILE, 'utf8')).trim();

    expect(computeSha256(whitening).slice(0, 12)).toBe(hashesByVersion[EMBEDDING_VERSION]);
});
