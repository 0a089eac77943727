import { fitWithin } from '@/services/image-geometry';
import type {
    DeviceServices,
    Files,
    LocalImage,
    PhotoPickResult,
    TokenStorage,
} from '@/services/types';

export const FAKE_PHOTO: LocalImage = { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 };

function createFakeTokenStorage(): TokenStorage {
    let storedToken: string | null = null;
    return {
        readToken: jest.fn(async () => storedToken),
        writeToken: jest.fn(async (token) => {
            storedToken = token;
        }),
        deleteToken: jest.fn(async () => {
            storedToken = null;
        }),
    };
}

function createFakeFiles(): Files {
    const storedPaths = new Set<string>();
    return {
        storeFile: jest.fn(async (_sourceUri, path) => {
            storedPaths.add(path);
        }),
        findStoredFile: jest.fn(async (path) =>
            storedPaths.has(path) ? `file:///documents/${path}` : null
        ),
        deleteStoredPath: jest.fn(async (path) => {
            for (const storedPath of storedPaths) {
                if (`${storedPath}/`.startsWith(`${path}/`)) storedPaths.delete(storedPath);
            }
        }),
        writeTemporaryText: jest.fn(async (fileName) => `file:///cache/${fileName}`),
        readBytes: jest.fn(async () => new Uint8Array(1024)),
        pickDocument: jest.fn(async () => null),
        createUploadBody: jest.fn(async () => new FormData()),
    };
}

/** Every method is a `jest.fn` that succeeds; a test changes one with `mockResolvedValue`. */
export function createFakeServices(): jest.MockedObjectDeep<DeviceServices> {
    const pickPhoto = async (): Promise<PhotoPickResult> => ({
        status: 'picked',
        images: [FAKE_PHOTO],
    });
    return jest.mocked<DeviceServices>({
        tokenStorage: createFakeTokenStorage(),
        photoPicker: {
            hasCameraPermission: jest.fn(async () => true),
            takePhoto: jest.fn(pickPhoto),
            pickPhotos: jest.fn(pickPhoto),
            pickCroppedPhoto: jest.fn(pickPhoto),
        },
        imageEditor: {
            renderImage: jest.fn(async (image, { crop, maxSide, format }) => ({
                uri: `file:///cache/rendered.${format}`,
                ...fitWithin(crop ?? image, maxSide),
            })),
            readPixels: jest.fn(async (image, maxSide) => {
                const { width, height } = fitWithin(image, maxSide);
                return { width, height, data: new Uint8Array(width * height * 4).fill(255) };
            }),
        },
        imageCache: { prefetchImages: jest.fn(async () => true) },
        viewCapture: { captureView: jest.fn(async () => 'file:///cache/capture.png') },
        gallery: { saveImage: jest.fn(async () => 'saved') },
        shareSheet: { shareFile: jest.fn(async () => {}) },
        files: createFakeFiles(),
        clipboard: { copyText: jest.fn(async () => {}) },
        systemSettings: { openSettings: jest.fn(async () => {}) },
        systemAppearance: { setColorScheme: jest.fn() },
        haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
        connectivity: {
            subscribe: jest.fn((listener) => {
                listener(true);
                return () => {};
            }),
        },
        push: { register: jest.fn(async () => {}), onMessage: jest.fn(() => () => {}) },
    });
}
