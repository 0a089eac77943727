import { createRequire } from 'node:module';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import devConfig from '../../../../dev/app.json';
import { runExpo } from '../../../../dev/expo-cli';
import { FONT_STYLES } from '../../theme/typography';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../..');

type FontFamily = { fontFamily: string; fontDefinitions: { path: string; weight: number }[] };

type Introspection = {
    plugins: [string, { android: { fonts: FontFamily[] } }][];
    locales: Record<string, { ios: Record<string, string> }>;
    ios: { infoPlist: Record<string, unknown> };
    _internal: {
        modResults: {
            android: {
                manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } };
                gradleProperties: unknown[];
            };
        };
    };
};

let config: Introspection;

beforeAll(async () => {
    config = JSON.parse(
        await runExpo(MOBILE_DIRECTORY, ['config', '--type', 'introspect', '--json'])
    );
});

function getUsageDescriptions() {
    const entries = Object.entries(config.ios.infoPlist).filter(
        // expo-dev-client removes the local network entry from a release build.
        ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription'
    );
    return Object.fromEntries(entries);
}

test('the dev server opens the app by its own scheme and identifiers', () => {
    const { scheme, ios, android } = devConfig.expo;

    expect(config).toMatchObject({ scheme, ios, android });
});

test('iOS declares only the camera and photo library permissions', () => {
    expect(Object.keys(getUsageDescriptions()).sort()).toEqual([
        'NSCameraUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
});

test("iOS shows the app's own permission strings, not a plugin's defaults", () => {
    expect(getUsageDescriptions()).toEqual(config.locales.en.ios);
});

test.each(['zh-Hans', 'ja'])('every iOS permission string is translated to %s', (locale) => {
    for (const key of Object.keys(getUsageDescriptions())) {
        expect(config.locales[locale].ios[key]).toMatch(/\p{Script=Han}/u);
    }
});

test('Android declares only the permissions that the app uses', () => {
    const permissions = config._internal.modResults.android.manifest.manifest['uses-permission']
        .filter((element) => element.$['tools:node'] !== 'remove')
        .map((element) => element.$['android:name']);

    expect(permissions.sort()).toEqual([
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
});

test("Android's AsyncStorage may grow to 64 MB", () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual({
        type: 'property',
        key: 'AsyncStorage_db_size_in_MB',
        value: '64',
    });
});

test.each(Object.values(FONT_STYLES).filter(({ fontWeight }) => fontWeight !== '400'))(
    'Android declares the file and weight of $fontFamily',
    ({ fontFamily, fontWeight }) => {
        const [, { android }] = config.plugins.find(([name]) => name === 'expo-font');
        const { fontDefinitions } = android.fonts.find((font) => font.fontFamily === fontFamily);

        const files = fontDefinitions.map((definition) => ({
            name: path.basename(createRequire(import.meta.url).resolve(definition.path)),
            weight: definition.weight,
        }));

        expect(files).toEqual([{ name: `${fontFamily}.ttf`, weight: Number(fontWeight) }]);
    }
);
