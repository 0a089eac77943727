import type { LocalImage, PhotoPicker, PhotoPickResult, Size } from '@/services/types';
import { chooseFiles } from './file-chooser';
import { createFileUri } from './file-uris';
import { imageEditor } from './image-editor';
import { hasPermission } from './system-settings';

async function readImage(file: File): Promise<LocalImage> {
    const bitmap = await createImageBitmap(file);
    const { width, height } = bitmap;
    bitmap.close();
    return { uri: createFileUri(file, file.name), width, height };
}

async function chooseImages(maxCount: number): Promise<PhotoPickResult> {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    const [first, ...others] = await Promise.all(files.slice(0, maxCount).map(readImage));
    return first ? { status: 'picked', images: [first, ...others] } : { status: 'cancelled' };
}

function cropToCentre(image: LocalImage, size: Size): Promise<LocalImage> {
    const scale = Math.min(image.width / size.width, image.height / size.height);
    const width = size.width * scale;
    const height = size.height * scale;
    return imageEditor.renderImage(image, {
        crop: { x: (image.width - width) / 2, y: (image.height - height) / 2, width, height },
        maxSide: Math.max(size.width, size.height),
        format: 'jpeg',
    });
}

/** The file chooser stands in for the camera and the gallery, and a centre crop for the cropper. */
export const photoPicker: PhotoPicker = {
    async hasCameraPermission(): Promise<boolean> {
        return hasPermission('camera');
    },

    async takePhoto(): Promise<PhotoPickResult> {
        return hasPermission('camera') ? chooseImages(1) : { status: 'denied' };
    },

    async pickPhotos(maxCount: number): Promise<PhotoPickResult> {
        return hasPermission('gallery') ? chooseImages(maxCount) : { status: 'denied' };
    },

    async pickCroppedPhoto({ size }: { size: Size }): Promise<PhotoPickResult> {
        const result = await photoPicker.pickPhotos(1);
        if (result.status !== 'picked') return result;
        return { status: 'picked', images: [await cropToCentre(result.images[0], size)] };
    },
};
