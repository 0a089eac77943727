import { Image } from 'expo-image';
import { imageCache } from '../image-cache';

jest.mock('expo-image', () => ({ Image: { prefetch: jest.fn() } }));

test('reports a failed download', async () => {
    jest.mocked(Image.prefetch).mockResolvedValue(false);

    expect(await imageCache.prefetchImages(['https://example.com/1.webp'])).toBe(false);
});

test('resolves for an empty list, which the native module never settles', async () => {
    jest.mocked(Image.prefetch).mockReturnValue(new Promise(() => {}));

    expect(await imageCache.prefetchImages([])).toBe(true);
});
