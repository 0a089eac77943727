import { Image } from 'expo-image';
import type { ImageCache } from '../types';

export const imageCache: ImageCache = {
    async prefetchImages(urls: string[]): Promise<boolean> {
        // The native promise never settles for an empty list.
        if (urls.length === 0) return true;
        return Image.prefetch(urls, 'disk');
    },
};
