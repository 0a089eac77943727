import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { createSeries } from '../../../../test/factories';
import { listCandidateIds, readFigureImage, readMoonJellyPhoto } from '../../../../test/identify';
import { createEnvironment, runEntry, startServerProcess } from '../../../../test/processes';
import { createTestServer } from '../../../../test/test-server';
import { items } from '../../../database/schema';
import { listPendingImages } from '../repository';

const server = await createTestServer();
const image = await readFigureImage('moon-jelly');
const photo = await readMoonJellyPhoto();

beforeEach(async () => {
    await server.database.delete(items);
});

test('import-catalogue exits when its items can be identified', async () => {
    const csvPath = join(server.mediaDirectory, 'catalogue.csv');
    await writeFile(join(server.mediaDirectory, 'jelly.webp'), image);
    await writeFile(csvPath, 'brand,series,item,images\nGlubbo,Deep Sea,Moon Jelly,jelly.webp');

    await runEntry('admin/main.ts', createEnvironment(server), ['import-catalogue', csvPath]);

    expect(await listCandidateIds(server, photo)).toHaveLength(1);
});

test('a running server indexes an item that another instance adds', async () => {
    await startServerProcess({ ...createEnvironment(server), SMTP_URL: 'smtp://mail.invalid:25' });

    const series = await createSeries(server, { itemCount: 1, images: [image] });

    await expect.poll(() => listPendingImages(server.database), { interval: 200 }).toEqual([]);
    expect(await listCandidateIds(server, photo)).toEqual([series.items[0].id]);
});
