import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { openCropper } from 'react-native-image-crop-picker';
import { imageEditor } from '../image-editor';
import { photoPicker } from '../photo-picker';

jest.mock('expo-image-picker', () => ({
    getCameraPermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
}));
jest.mock('react-native-image-crop-picker', () => ({ openCropper: jest.fn() }));
jest.mock('../image-editor', () => ({ imageEditor: { renderImage: jest.fn() } }));

const picker = jest.mocked(ImagePicker);
const PHOTO = { uri: 'file:///cache/photo.heic', width: 6048, height: 8064 };
const AVATAR_OPTIONS = { size: { width: 512, height: 512 }, isCircular: true };

function createNativeError(code: string) {
    return Object.assign(new Error(code), { code });
}

beforeEach(() => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
    picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
});

test('hasCameraPermission does not prompt', async () => {
    picker.getCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await photoPicker.hasCameraPermission()).toBe(false);
    expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

describe('takePhoto', () => {
    test('returns the photo', async () => {
        expect(await photoPicker.takePhoto()).toEqual({ status: 'picked', images: [PHOTO] });
    });

    test('does not open the camera without permission', async () => {
        picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

        expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
        expect(picker.launchCameraAsync).not.toHaveBeenCalled();
    });

    test('reports a refused storage permission as denied', async () => {
        picker.launchCameraAsync.mockRejectedValue(
            createNativeError('ERR_USER_REJECTED_PERMISSIONS')
        );

        expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
    });
});

describe('pickPhotos', () => {
    test('reports a cancelled picker', async () => {
        picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

        expect(await photoPicker.pickPhotos(6)).toEqual({ status: 'cancelled' });
    });

    test('returns at most maxCount photos when the picker ignores the limit', async () => {
        picker.launchImageLibraryAsync.mockResolvedValue({
            canceled: false,
            assets: [PHOTO, PHOTO, PHOTO],
        });

        expect(await photoPicker.pickPhotos(2)).toEqual({
            status: 'picked',
            images: [PHOTO, PHOTO],
        });
    });

    test('rejects a file whose size the system cannot read', async () => {
        picker.launchImageLibraryAsync.mockResolvedValue({
            canceled: false,
            assets: [{ ...PHOTO, width: 0, height: 0 }],
        });

        await expect(photoPicker.pickPhotos(1)).rejects.toThrow('not a readable image');
    });
});

describe('pickCroppedPhoto', () => {
    beforeEach(() => {
        jest.mocked(imageEditor.renderImage).mockResolvedValue({
            uri: 'file:///cache/reduced.jpg',
            width: 2250,
            height: 3000,
        });
        const path = Platform.OS === 'ios' ? '/tmp/crop.jpg' : 'file:///tmp/crop.jpg';
        jest.mocked(openCropper).mockResolvedValue({ path, width: 512, height: 512 });
    });

    function pickAvatar() {
        return photoPicker.pickCroppedPhoto(AVATAR_OPTIONS);
    }

    test('returns the crop as a file URI', async () => {
        expect(await pickAvatar()).toEqual({
            status: 'picked',
            images: [{ uri: 'file:///tmp/crop.jpg', width: 512, height: 512 }],
        });
    });

    test('gives the cropper a reduced JPEG instead of the original', async () => {
        await pickAvatar();

        expect(openCropper).toHaveBeenCalledWith(
            expect.objectContaining({ path: 'file:///cache/reduced.jpg' })
        );
    });

    test.each([
        ['E_PICKER_CANCELLED', 'cancelled'],
        ['E_NO_LIBRARY_PERMISSION', 'denied'],
    ])('reports %s as %s', async (code, status) => {
        jest.mocked(openCropper).mockRejectedValue(createNativeError(code));

        expect(await pickAvatar()).toEqual({ status });
    });

    test('rejects with any other error of the cropper', async () => {
        jest.mocked(openCropper).mockRejectedValue(createNativeError('E_CANNOT_SAVE_IMAGE'));

        await expect(pickAvatar()).rejects.toThrow('E_CANNOT_SAVE_IMAGE');
    });
});
