import * as ImagePicker from 'expo-image-picker';
import type { CropperOptions, PhotoPicker, PhotoPickResult } from '../types';
import { cropPickedPhoto } from './cropper';
import { hasNativeErrorCode } from './native-error';

// At quality 1 the picker copies the original file without decoding it, and reports its size after
// EXIF orientation. The file may be HEIC and holds the photo's location: upload only what
// `imageEditor` renders from it.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

function toPickResult(
    { assets }: ImagePicker.ImagePickerResult,
    maxCount: number
): PhotoPickResult {
    // Android's fallback picker ignores selectionLimit.
    const [first, ...others] = (assets ?? []).slice(0, maxCount).map(({ uri, width, height }) => {
        if (width < 1 || height < 1)
            throw new Error(`The picked file is not a readable image: ${uri}`);
        return { uri, width, height };
    });
    return first ? { status: 'picked', images: [first, ...others] } : { status: 'cancelled' };
}

export const photoPicker: PhotoPicker = {
    async hasCameraPermission(): Promise<boolean> {
        const permission = await ImagePicker.getCameraPermissionsAsync();
        return permission.granted;
    },

    /**
     * The photo is lost if Android ends the app while the camera is open. `getPendingResultAsync`
     * cannot return it: Expo saves a pending request only in `onDestroy`, which a killed process
     * skips, and registers a recreated activity's callbacks under new keys.
     */
    async takePhoto(): Promise<PhotoPickResult> {
        const permission = await ImagePicker.requestCameraPermissionsAsync();
        if (!permission.granted) return { status: 'denied' };
        try {
            return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS), 1);
        } catch (error) {
            // Before Android 10 the camera also asks for the storage permission.
            if (hasNativeErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS'))
                return { status: 'denied' };
            throw error;
        }
    },

    /** The system's photo picker runs outside the app and needs no permission. */
    async pickPhotos(maxCount: number): Promise<PhotoPickResult> {
        const result = await ImagePicker.launchImageLibraryAsync({
            ...PICKER_OPTIONS,
            allowsMultipleSelection: maxCount > 1,
            orderedSelection: maxCount > 1,
            selectionLimit: maxCount,
        });
        return toPickResult(result, maxCount);
    },

    async pickCroppedPhoto(options: CropperOptions): Promise<PhotoPickResult> {
        const result = await photoPicker.pickPhotos(1);
        return result.status === 'picked' ? cropPickedPhoto(result.images[0], options) : result;
    },
};
