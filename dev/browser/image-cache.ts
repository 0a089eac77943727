import type { ImageCache } from '@/services/types';

function loadImage(url: string): Promise<boolean> {
    return new Promise((resolve) => {
        const image = new Image();
        image.onload = () => resolve(true);
        image.onerror = () => resolve(false);
        image.src = url;
    });
}

/** The browser's HTTP cache stands in for the disk cache. */
export const imageCache: ImageCache = {
    async prefetchImages(urls: string[]): Promise<boolean> {
        const results = await Promise.all(urls.map(loadImage));
        return results.every(Boolean);
    },
};
