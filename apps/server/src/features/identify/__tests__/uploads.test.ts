import { LIMITS } from '@boxling/contract';
import { expect, test } from 'vitest';
import { createJpeg } from '../../../../test/factories';
import { postPhoto, readMoonJellyPhoto } from '../../../../test/identify';
import { createTestServer } from '../../../../test/test-server';

const server = await createTestServer();
const photo = await readMoonJellyPhoto();

test.each([
    ['an empty file', Buffer.alloc(0)],
    ['text', Buffer.from('not an image')],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a truncated JPEG', photo.subarray(0, photo.length / 2)],
])('%s is refused as an invalid image', async (_name, source) => {
    expect((await postPhoto(server, source)).json().code).toBe('invalid_image');
});

test('a file of exactly the byte limit is accepted', async () => {
    const padded = Buffer.concat([photo], LIMITS.cropBytes);

    expect((await postPhoto(server, padded)).statusCode).toBe(200);
});

test('a file over the byte limit is refused', async () => {
    const padded = Buffer.concat([photo], LIMITS.cropBytes + 1);

    expect((await postPhoto(server, padded)).json().code).toBe('payload_too_large');
});

test('a small file with too many pixels is refused', async () => {
    const source = await createJpeg('#ffffff', 3000, 3000);

    expect((await postPhoto(server, source)).json()).toEqual({
        code: 'payload_too_large',
        message: expect.stringContaining('3000 x 3000'),
    });
});
