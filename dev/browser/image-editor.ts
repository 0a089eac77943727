import { fitWithin, snapToPixels } from '@/services/image-geometry';
import type {
    Bitmap,
    ImageEditor,
    ImageRenderOptions,
    LocalImage,
    PixelRect,
} from '@/services/types';
import { createFileUri, readBlob } from './file-uris';

async function drawImage(
    uri: string,
    maxSide: number,
    crop?: PixelRect
): Promise<OffscreenCanvasRenderingContext2D> {
    const bitmap = await createImageBitmap(await readBlob(uri));
    const bounds = { x: 0, y: 0, width: bitmap.width, height: bitmap.height };
    const source = snapToPixels(crop ?? bounds, bounds);
    const { width, height } = fitWithin(source, maxSide);
    const context = new OffscreenCanvas(width, height).getContext('2d', {
        willReadFrequently: true,
    });
    if (!context) throw new Error(`Cannot create a canvas of ${width} x ${height} pixels`);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, source.x, source.y, source.width, source.height, 0, 0, width, height);
    bitmap.close();
    return context;
}

export const imageEditor: ImageEditor = {
    async renderImage(image: LocalImage, options: ImageRenderOptions): Promise<LocalImage> {
        const { format, quality } = options;
        const { canvas } = await drawImage(image.uri, options.maxSide, options.crop);
        const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
        return {
            uri: createFileUri(blob, `image.${format}`),
            width: canvas.width,
            height: canvas.height,
        };
    },

    async readPixels(image: LocalImage, maxSide: number): Promise<Bitmap> {
        const context = await drawImage(image.uri, maxSide);
        const { width, height } = context.canvas;
        const { data } = context.getImageData(0, 0, width, height);
        return { width, height, data: new Uint8Array(data.buffer) };
    },
};
