import { mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { EXPORT_COMMAND, runExpo } from '../../../../dev/expo-cli';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

let outputDirectory: string;

beforeAll(async () => {
    await mkdir(path.join(MOBILE_DIRECTORY, 'dist'), { recursive: true });
    outputDirectory = await mkdtemp(path.join(MOBILE_DIRECTORY, 'dist', 'test-'));
    const exportOptions = [
        '--source-maps',
        'true',
        '--dump-assetmap',
        '--output-dir',
        outputDirectory,
    ];
    await runExpo(MOBILE_DIRECTORY, [...EXPORT_COMMAND, ...exportOptions], {
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
    });
    return () => rm(outputDirectory, { recursive: true });
});

async function readJson(relativePath: string) {
    return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8'));
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
    let bytecode: Buffer;
    let sourcePaths: string[];

    beforeAll(async () => {
        const { bundle } = (await readJson('metadata.json')).fileMetadata[platform];
        bytecode = await readFile(path.join(outputDirectory, bundle));
        sourcePaths = (await readJson(`${bundle}.map`)).sources;
    });

    test('is Hermes bytecode', () => {
        expect(bytecode.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
    });

    test('holds the API address', () => {
        expect(bytecode.includes('https://api.example.com')).toBe(true);
    });

    test('holds the native services', () => {
        expect(sourcePaths).toContain('/apps/mobile/services/native/index.ts');
    });

    test('holds no development, test or server code', () => {
        const excludedPattern =
            /^\/(dev|e2e|bench|apps\/server|apps\/mobile\/test)\/|\/__tests__\//;

        expect(sourcePaths.filter((sourcePath) => excludedPattern.test(sourcePath))).toEqual([]);
    });
});

test('only the fonts that the app shows are bundled', async () => {
    const assets = Object.values<{ name: string; type: string }>(await readJson('assetmap.json'));
    const fontNames = assets
        .filter(({ type }) => ['ttf', 'otf'].includes(type))
        .map(({ name }) => name);

    expect(fontNames.sort()).toEqual([
        'Anton_400Regular',
        'Inter_400Regular',
        'Inter_600SemiBold',
        'Inter_700Bold',
        'Inter_800ExtraBold',
        'Ionicons',
    ]);
});
