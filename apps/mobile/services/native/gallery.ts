import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import type { Gallery } from '../types';

/** From Android 11 an app adds images through MediaStore without any permission. */
const ANDROID_11_API_LEVEL = 30;

async function requestAddOnlyPermission(): Promise<boolean> {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_11_API_LEVEL) return true;
    const isWriteOnly = true;
    const permission = await requestPermissionsAsync(isWriteOnly);
    return permission.granted;
}

export const gallery: Gallery = {
    async saveImage(uri: string): Promise<'saved' | 'denied'> {
        if (!(await requestAddOnlyPermission())) return 'denied';
        await Asset.create(uri);
        return 'saved';
    },
};
