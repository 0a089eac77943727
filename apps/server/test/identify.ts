import { readFile } from 'node:fs/promises';
import type { IdentifyResponse } from '@boxling/contract';
import type { LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';
import { type IndexingRun, indexCatalogue } from '../src/features/identify/indexer';
import type { IndexingPool } from '../src/features/identify/worker-pools';
import { createFileForm, createUser } from './factories';
import type { TestServer } from './test-server';

const SAMPLE_DIRECTORY = new URL('../../../dev/sample-catalogue/', import.meta.url);

/** Reads the first image of a figure of the sample series "Deep Sea", which share one body. */
export function readFigureImage(name: string): Promise<Buffer> {
    return readFile(new URL(`items/glubbo/deep-sea/${name}-1.webp`, SAMPLE_DIRECTORY));
}

/** Reads a cluttered photo of the figure `moon-jelly`. */
export async function readMoonJellyPhoto(): Promise<Buffer> {
    const photo = await readFile(new URL('photos/desk-moon-jelly.jpg', SAMPLE_DIRECTORY));
    return sharp(photo).resize(512, 512).jpeg().toBuffer();
}

export async function postPhoto(
    server: TestServer,
    photo: Buffer
): Promise<LightMyRequestResponse> {
    const options = { as: await createUser(server), body: createFileForm(photo) };
    return server.request('POST', '/identify', options);
}

export async function listCandidateIds(server: TestServer, photo: Buffer): Promise<string[]> {
    const { candidates } = (await postPhoto(server, photo)).json<IdentifyResponse>();
    return candidates.map(({ itemId }) => itemId);
}

/** Indexes the catalogue, and returns the errors of the images that failed. */
export async function runIndexing(
    server: TestServer,
    pool: IndexingPool,
    signal?: IndexingRun['signal']
): Promise<unknown[]> {
    const errors: unknown[] = [];
    await indexCatalogue(server, {
        pool,
        signal,
        failedMediaIds: new Set(),
        reportFailure: (_mediaId, error) => errors.push(error),
    });
    return errors;
}
