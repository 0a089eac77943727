import { LIMITS } from '@boxling/contract';
import type { Files, ImageEditor, LocalImage } from '@/services/types';
import { type CropRect, convertToPixelRect } from './rules/crop-rect';

type CropServices = {
    imageEditor: Pick<ImageEditor, 'renderImage'>;
    files: Pick<Files, 'readBytes'>;
};

const JPEG_QUALITIES = [0.9, 0.7, 0.4];

/** Writes the part of `photo` inside `rect` as a JPEG within the upload limits. */
export async function renderCrop(
    { imageEditor, files }: CropServices,
    photo: LocalImage,
    rect: CropRect
): Promise<LocalImage> {
    for (const quality of JPEG_QUALITIES) {
        const crop = await imageEditor.renderImage(photo, {
            crop: convertToPixelRect(rect, photo),
            maxSide: LIMITS.cropSidePixels,
            format: 'jpeg',
            quality,
        });
        const bytes = await files.readBytes(crop.uri);
        if (bytes.length <= LIMITS.cropBytes) return crop;
    }
    throw new Error(`The crop of ${photo.uri} exceeds ${LIMITS.cropBytes} bytes at every quality`);
}
