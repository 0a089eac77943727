import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';
import { fitWithin, scaleRect, snapToPixels } from '../image-geometry';
import type { Bitmap, ImageEditor, ImageRenderOptions, LocalImage, Size } from '../types';

/** Bounds a decoded 4:3 photo to 50 MB; a 48-megapixel photo takes 190 MB at full size. */
const MAX_DECODED_PIXEL_COUNT = 4096 * 3072;

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
const DEFAULT_QUALITY = 0.9;

/** Returns the longer side at which `image` must be decoded for the output to reach `maxSide`. */
function computeDecodeSide(image: Size, { crop, maxSide }: ImageRenderOptions): number {
    if (!crop) return Math.floor(maxSide);
    const requiredScale = maxSide / Math.max(crop.width, crop.height);
    const maxScale = Math.sqrt(MAX_DECODED_PIXEL_COUNT / (image.width * image.height));
    return Math.ceil(Math.max(image.width, image.height) * Math.min(1, requiredScale, maxScale));
}

/** expo-image reports a size in points, so the size in pixels is read from the manipulator. */
async function readPixelSize(context: ImageManipulatorContext): Promise<Size> {
    const rendered = await context.renderAsync();
    const size = { width: rendered.width, height: rendered.height };
    rendered.release();
    return size;
}

async function saveImage(
    context: ImageManipulatorContext,
    options: ImageRenderOptions
): Promise<LocalImage> {
    const rendered = await context.renderAsync();
    try {
        const { uri, width, height } = await rendered.saveAsync({
            format: SAVE_FORMATS[options.format],
            compress: options.quality ?? DEFAULT_QUALITY,
        });
        return { uri, width, height };
    } finally {
        rendered.release();
    }
}

export const imageEditor: ImageEditor = {
    async renderImage(image: LocalImage, options: ImageRenderOptions): Promise<LocalImage> {
        // Unlike the manipulator's own loader, expo-image downsamples while it decodes, and reads
        // a remote image from the disk cache.
        const decodeSide = computeDecodeSide(image, options);
        const decoded = await Image.loadAsync(image.uri, {
            maxWidth: decodeSide,
            maxHeight: decodeSide,
        });
        // On Android the manipulator rejects a reference to an animated image.
        const context = ImageManipulator.manipulate(decoded.isAnimated ? image.uri : decoded);
        try {
            let size = await readPixelSize(context);
            if (options.crop) {
                const { x, y, width, height } = snapToPixels(
                    scaleRect(options.crop, image, size),
                    size
                );
                context.crop({ originX: x, originY: y, width, height });
                size = { width, height };
            }
            return await saveImage(context.resize(fitWithin(size, options.maxSide)), options);
        } finally {
            // Native bitmaps are otherwise held until the next garbage collection.
            context.release();
            decoded.release();
        }
    },

    async readPixels(image: LocalImage, maxSide: number): Promise<Bitmap> {
        const { uri } = await imageEditor.renderImage(image, {
            maxSide,
            format: 'jpeg',
            quality: 1,
        });
        const file = new File(uri);
        const bytes = await file.bytes();
        file.delete();
        // Without useTArray, jpeg-js needs Node's Buffer.
        const { width, height, data } = decode(bytes, { useTArray: true });
        return { width, height, data };
    },
};
