import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { gallery } from '../gallery';

jest.mock('expo-media-library', () => ({
    Asset: { create: jest.fn() },
    requestPermissionsAsync: jest.fn(),
}));

const POSTER_URI = 'file:///documents/poster.png';

function setAndroidApiLevel(apiLevel: number) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(
        Platform.OS === 'android' ? apiLevel : '30.0'
    );
}

beforeEach(() => {
    setAndroidApiLevel(29);
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
});

test('adds the image to the library', async () => {
    expect(await gallery.saveImage(POSTER_URI)).toBe('saved');
    expect(Asset.create).toHaveBeenCalledWith(POSTER_URI);
});

test('asks for write-only access', async () => {
    await gallery.saveImage(POSTER_URI);

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});

test('saves nothing without permission', async () => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await gallery.saveImage(POSTER_URI)).toBe('denied');
    expect(Asset.create).not.toHaveBeenCalled();
});

test('skips the permission prompt only on Android 11 and later', async () => {
    setAndroidApiLevel(30);

    await gallery.saveImage(POSTER_URI);

    expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
});
