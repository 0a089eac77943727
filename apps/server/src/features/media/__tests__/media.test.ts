import { mkdir, rm, writeFile } from 'node:fs/promises';
import { getSizedImageUrl, LIMITS } from '@boxling/contract';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import {
    createFileForm,
    createJpeg,
    createSeries,
    createUpload,
    createUser,
} from '../../../../test/factories';
import { publishPost } from '../../../../test/post-factories';
import { createTestServer } from '../../../../test/test-server';
import { deleteExpiredData } from '../../../clean-up';
import { encodeImage } from '../encode-image';
import { resolveUploads } from '../service';

const HOUR_MS = 3_600_000;
const server = await createTestServer({ settings: { logLevel: 'silent' } });
const user = await createUser(server);

function uploadFile(content) {
    return server.request('POST', '/media', { as: user, body: createFileForm(content) });
}

async function readMetadata(url) {
    return sharp((await server.request('GET', url)).rawPayload).metadata();
}

test('an upload is served in two WebP sizes', async () => {
    const { url } = (await uploadFile(await createJpeg('red', 3200, 2400))).json();

    expect(await readMetadata(url)).toMatchObject({ format: 'webp', width: 1600, height: 1200 });
    expect(await readMetadata(getSizedImageUrl(url, 'thumbnail'))).toMatchObject({
        format: 'webp',
        width: 400,
        height: 300,
    });
});

test('an image is cached as immutable', async () => {
    const response = await server.request('GET', await createUpload(server, user));

    expect(response.headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test('an upload is turned upright', async () => {
    const source = await sharp(await createJpeg('red', 60, 40))
        .withMetadata({ orientation: 6 })
        .toBuffer();

    expect((await uploadFile(source)).json()).toMatchObject({ width: 40, height: 60 });
});

test('an upload loses its metadata', async () => {
    const source = await sharp(await createJpeg())
        .withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } })
        .toBuffer();

    expect((await readMetadata((await uploadFile(source)).json().url)).exif).toBeUndefined();
});

test.each(['b-w', 'cmyk'])('a %s JPEG keeps its tone', async (colourspace) => {
    const source = await sharp(await createJpeg('#808080'))
        .toColourspace(colourspace)
        .toBuffer();
    const [expectedRed] = await sharp(source).toColourspace('srgb').raw().toBuffer();

    const { channels } = await sharp((await encodeImage(source)).files.large).stats();

    expect(Math.abs(channels[0].mean - expectedRed)).toBeLessThan(3);
});

test.each([
    ['transparent', true],
    ['white', false],
])('a figure on a %s background has isTransparent %s', async (background, expected) => {
    const source = await sharp(await createJpeg())
        .ensureAlpha()
        .extend({ top: 20, background })
        .png()
        .toBuffer();

    expect((await encodeImage(source)).isTransparent).toBe(expected);
});

test.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a truncated JPEG', (await createJpeg('red', 800, 800)).subarray(0, 1000)],
])('rejects %s as invalid_image', async (_description, content) => {
    expect((await uploadFile(content)).json().code).toBe('invalid_image');
});

test('rejects a file past the size limit', async () => {
    expect((await uploadFile(Buffer.alloc(LIMITS.uploadBytes + 1))).statusCode).toBe(413);
});

test('rejects an image past the pixel limit', async () => {
    expect((await uploadFile(await createJpeg('red', 7200, 7200))).statusCode).toBe(413);
});

test("another account's upload cannot be used", async () => {
    const url = await createUpload(server, await createUser(server));

    await expect(resolveUploads(server.database, [url], user.id)).rejects.toMatchObject({
        code: 'unknown_media',
    });
});

test.each([
    [23, 200],
    [25, 404],
])('an upload unused for %i hours answers %i after the clean-up', async (hourCount, status) => {
    const url = await createUpload(server, user);
    server.clock.advance(hourCount * HOUR_MS);

    await deleteExpiredData(server);

    expect((await server.request('GET', url)).statusCode).toBe(status);
});

test('the clean-up keeps an image that is in use', async () => {
    const { items } = await createSeries(server, { images: [await createJpeg()] });
    const { imageUrls } = (await server.request('GET', `/items/${items[0].id}`)).json();
    server.clock.advance(25 * HOUR_MS);

    await deleteExpiredData(server);

    expect((await server.request('GET', imageUrls[0])).statusCode).toBe(200);
});

test('uploads answer 503 until the media directory is writable again', async () => {
    await rm(server.mediaDirectory, { recursive: true });
    await writeFile(server.mediaDirectory, '');
    const duringFault = await uploadFile(await createJpeg());
    await rm(server.mediaDirectory);
    await mkdir(server.mediaDirectory);
    const afterFault = await uploadFile(await createJpeg());

    expect([duringFault.statusCode, afterFault.statusCode]).toEqual([503, 201]);
});

test('the clean-up removes a photo whose deletion failed', async () => {
    const post = await publishPost(server, user);
    vi.spyOn(server.mediaStorage, 'delete').mockRejectedValueOnce(new Error('EROFS'));
    await server.request('DELETE', `/posts/${post.id}`, { as: user });
    server.clock.advance(25 * HOUR_MS);

    await deleteExpiredData(server);

    expect((await server.request('GET', post.photoUrls[0])).statusCode).toBe(404);
});
