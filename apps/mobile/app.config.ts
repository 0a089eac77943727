import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import english from './config/locales/en.json';
import japanese from './config/locales/ja.json';
import simplifiedChinese from './config/locales/zh-hans.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.boxling';
const ACCENT_COLOR = '#112FED';

/** Android's default of 6 MB cannot hold a catalogue of 25,000 items beside a collection. */
const ASYNC_STORAGE_SIZE_MB = 64;

/**
 * Android applies `fontWeight` only to a family that is declared as a font resource. For one loaded
 * at run time it ignores a weight below 700, and from 700 up it draws the system font instead.
 */
const ANDROID_FONTS = [
    { name: '600SemiBold', weight: 600 },
    { name: '700Bold', weight: 700 },
    { name: '800ExtraBold', weight: 800 },
].map(({ name, weight }) => ({
    fontFamily: `Inter_${name}`,
    fontDefinitions: [{ path: `@expo-google-fonts/inter/${name}/Inter_${name}.ttf`, weight }],
}));

function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
    return withGradleProperties(config, (gradleConfig) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            String(ASYNC_STORAGE_SIZE_MB)
        );
        return gradleConfig;
    });
}

export default withAsyncStorageSize({
    name: 'Boxling',
    slug: 'boxling',
    scheme: 'boxling',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: ACCENT_COLOR,
    icon: './assets/icon.png',
    locales: { en: english, 'zh-Hans': simplifiedChinese, ja: japanese },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        config: { usesNonExemptEncryption: false },
        infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
        package: APPLICATION_ID,
        // A restored backup would hold one account's notes and queue without its session.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: ACCENT_COLOR,
        },
        permissions: ['android.permission.CAMERA'],
        // Libraries declare these for features that the app does not use.
        blockedPermissions: [
            'android.permission.ACCESS_WIFI_STATE',
            'android.permission.READ_EXTERNAL_STORAGE',
            'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
            'android.permission.SYSTEM_ALERT_WINDOW',
            'android.permission.USE_BIOMETRIC',
            'android.permission.USE_FINGERPRINT',
            'android.permission.VIBRATE',
        ],
    },
    plugins: [
        ['expo-font', { android: { fonts: ANDROID_FONTS } }],
        [
            'expo-image-picker',
            {
                cameraPermission: english.ios.NSCameraUsageDescription,
                // Never prompted for, but App Review requires it of any app that links PhotoKit.
                photosPermission: english.ios.NSPhotoLibraryUsageDescription,
                microphonePermission: false,
            },
        ],
        [
            'expo-media-library',
            {
                savePhotosPermission: english.ios.NSPhotoLibraryAddUsageDescription,
                granularPermissions: [],
            },
        ],
        ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
        ['expo-localization', { supportedLocales: ['en', 'zh-Hans', 'ja'] }],
        [
            'expo-splash-screen',
            {
                image: './assets/adaptive-icon.png',
                imageWidth: 240,
                backgroundColor: ACCENT_COLOR,
                dark: { image: './assets/adaptive-icon.png', backgroundColor: '#000000' },
            },
        ],
    ],
});
