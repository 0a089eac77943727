import { openCropper } from 'react-native-image-crop-picker';
import { i18n } from '@/lib/i18n';
import type { CropperOptions, LocalImage, PhotoPickResult } from '../types';
import { toFileUri } from './file-uri';
import { imageEditor } from './image-editor';
import { hasNativeErrorCode } from './native-error';

/** The iOS cropper decodes its whole source, which takes 190 MB for a 48-megapixel photo. */
const SOURCE_MAX_SIDE = 3000;

/**
 * Opens the native cropper on a photo that the picker has just returned. On iOS the picker may
 * still be closing; the library then presents from the view controller beneath it.
 */
export async function cropPickedPhoto(
    photo: LocalImage,
    { size, isCircular }: CropperOptions
): Promise<PhotoPickResult> {
    const source = await imageEditor.renderImage(photo, {
        maxSide: SOURCE_MAX_SIDE,
        format: 'jpeg',
        quality: 0.95,
    });
    try {
        const { path, width, height } = await openCropper({
            ...size,
            path: source.uri,
            mediaType: 'photo',
            compressImageQuality: 0.9,
            cropperCircleOverlay: isCircular,
            cropperToolbarTitle: i18n.t('edit'),
            cropperChooseText: i18n.t('done'),
            cropperCancelText: i18n.t('cancel'),
        });
        return { status: 'picked', images: [{ uri: toFileUri(path), width, height }] };
    } catch (error) {
        if (hasNativeErrorCode(error, 'E_PICKER_CANCELLED')) return { status: 'cancelled' };
        // Before Android 11 the cropper asks for the storage permission.
        if (hasNativeErrorCode(error, 'E_NO_LIBRARY_PERMISSION')) return { status: 'denied' };
        throw error;
    }
}
