import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { encode } from 'jpeg-js';
import type { Size } from '../../types';
import { imageEditor } from '../image-editor';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PHOTO_48_MEGAPIXELS = { width: 8064, height: 6048 };
const JPEG_512 = { maxSide: 512, format: 'jpeg' } as const;

/** Simulates both native modules for a photo of `photoSize`, tracking sizes and references. */
function setUpPhoto(photoSize: Size, { isAnimated = false } = {}) {
    const state = { decodedSize: photoSize, size: photoSize, liveReferenceCount: 0 };

    function createReference<Fields>(fields: Fields) {
        state.liveReferenceCount += 1;
        return { ...fields, release: () => state.liveReferenceCount-- };
    }

    const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/output.jpg', ...state.size }));
    const context = {
        crop: jest.fn(({ originX, originY, width, height }) => {
            if (originX + width > state.size.width || originY + height > state.size.height) {
                throw new Error('The crop is outside the bitmap');
            }
            return context.resize({ width, height });
        }),
        resize(size: Size) {
            state.size = size;
            return context;
        },
        renderAsync: async () => createReference({ ...state.size, saveAsync }),
    };

    jest.mocked(Image.loadAsync).mockImplementation(async (_uri, { maxWidth, maxHeight }) => {
        const scale = Math.min(1, maxWidth / photoSize.width, maxHeight / photoSize.height);
        state.decodedSize = {
            width: Math.round(photoSize.width * scale),
            height: Math.round(photoSize.height * scale),
        };
        state.size = state.decodedSize;
        return createReference({ isAnimated });
    });
    jest.mocked(ImageManipulator.manipulate).mockImplementation(() => createReference(context));

    return { photo: { uri: 'file:///cache/photo.heic', ...photoSize }, state, context, saveAsync };
}

test('a whole photo is decoded at the output size', async () => {
    const { photo, state } = setUpPhoto(PHOTO_48_MEGAPIXELS);

    await imageEditor.renderImage(photo, JPEG_512);

    expect(state.decodedSize).toEqual({ width: 512, height: 384 });
});

test('a small crop of a 48-megapixel photo decodes at most 13 megapixels', async () => {
    const { photo, state } = setUpPhoto(PHOTO_48_MEGAPIXELS);

    await imageEditor.renderImage(photo, {
        ...JPEG_512,
        crop: { x: 0, y: 0, width: 400, height: 400 },
    });

    expect(state.decodedSize.width * state.decodedSize.height).toBeLessThan(13_000_000);
});

test('the crop is mapped to the pixels of the downsampled photo', async () => {
    const { photo, context } = setUpPhoto(PHOTO_48_MEGAPIXELS);

    await imageEditor.renderImage(photo, {
        ...JPEG_512,
        crop: { x: 4000, y: 1000, width: 1024, height: 2048 },
    });

    expect(context.crop).toHaveBeenCalledWith({
        originX: 1000,
        originY: 250,
        width: 256,
        height: 512,
    });
});

test('a fractional crop at the edge stays inside the bitmap', async () => {
    const { photo } = setUpPhoto({ width: 101, height: 101 });

    const result = await imageEditor.renderImage(photo, {
        ...JPEG_512,
        crop: { x: 50.5, y: 50.5, width: 50.5, height: 50.5 },
    });

    expect(result).toMatchObject({ width: 50, height: 50 });
});

test.each([
    ['a tiny image is not enlarged', { width: 40, height: 30 }, { width: 40, height: 30 }],
    ['a panorama keeps its shape', { width: 16000, height: 2000 }, { width: 512, height: 64 }],
])('%s', async (_title, photoSize, expectedSize) => {
    const { photo } = setUpPhoto(photoSize);

    expect(await imageEditor.renderImage(photo, JPEG_512)).toMatchObject(expectedSize);
});

test('an animated image is given to the manipulator by its URI', async () => {
    const { photo } = setUpPhoto({ width: 400, height: 400 }, { isAnimated: true });

    await imageEditor.renderImage(photo, JPEG_512);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(photo.uri);
});

test('every native reference is released', async () => {
    const { photo, state } = setUpPhoto(PHOTO_48_MEGAPIXELS);

    await imageEditor.renderImage(photo, JPEG_512);

    expect(state.liveReferenceCount).toBe(0);
});

test('every native reference is released when saving fails', async () => {
    const { photo, state, saveAsync } = setUpPhoto(PHOTO_48_MEGAPIXELS);
    saveAsync.mockRejectedValue(new Error('No space left on device'));

    await expect(imageEditor.renderImage(photo, JPEG_512)).rejects.toThrow('No space');

    expect(state.liveReferenceCount).toBe(0);
});

describe('readPixels', () => {
    const greyJpeg = encode({ width: 2, height: 1, data: Buffer.alloc(8, 128) }, 100).data;
    const temporaryFile = { bytes: async () => new Uint8Array(greyJpeg), delete: jest.fn() };

    beforeEach(() => jest.mocked(File).mockImplementation(() => temporaryFile));

    test('returns RGBA pixels', async () => {
        const { photo } = setUpPhoto({ width: 2, height: 1 });

        expect(await imageEditor.readPixels(photo, 96)).toEqual({
            width: 2,
            height: 1,
            data: Uint8Array.of(128, 128, 128, 255, 128, 128, 128, 255),
        });
    });

    test('deletes its temporary file', async () => {
        await imageEditor.readPixels(setUpPhoto({ width: 2, height: 1 }).photo, 96);

        expect(temporaryFile.delete).toHaveBeenCalled();
    });
});
