import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { listCandidateIds, readFigureImage, readMoonJellyPhoto } from '../../../../test/identify';
import { createEnvironment, runEntry, startServerProcess } from '../../../../test/processes';
import { createTestServer } from '../../../../test/test-server';
import { items } from '../../../database/schema';
import { importCatalogue } from '../../catalogue-import/import-catalogue';
import { listPendingImages } from '../repository';

const server = await createTestServer();
const photo = await readMoonJellyPhoto();
const csvPath = join(server.mediaDirectory, 'catalogue.csv');
await writeFile(join(server.mediaDirectory, 'jelly.webp'), await readFigureImage('moon-jelly'));
await writeFile(csvPath, 'brand,series,item,images\nGlubbo,Deep Sea,Moon Jelly,jelly.webp');

beforeEach(async () => {
    await server.database.delete(items);
});

test('import-catalogue exits when its items can be identified', async () => {
    await runEntry('admin/main.ts', createEnvironment(server), ['import-catalogue', csvPath]);

    expect(await listCandidateIds(server, photo)).toHaveLength(1);
});

test('a running server indexes an item that another instance adds', async () => {
    await startServerProcess({ ...createEnvironment(server), SMTP_URL: 'smtp://mail.invalid:25' });

    await importCatalogue(server, csvPath);

    await expect.poll(() => listPendingImages(server.database), { interval: 200 }).toEqual([]);
    expect(await listCandidateIds(server, photo)).toHaveLength(1);
});
