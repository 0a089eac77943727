import { z } from 'zod';

/** Maximum length, in pixels, of the longer side of each stored size. */
export const MEDIA_SIZES = { thumbnail: 400, large: 1600 } as const;
export type MediaSize = keyof typeof MEDIA_SIZES;

/** Response of `POST /media`. */
export const uploadedMediaSchema = z.object({ url: z.string(), width: z.int(), height: z.int() });
export type UploadedMedia = z.infer<typeof uploadedMediaSchema>;

/** Converts an API image URL, `<PUBLIC_URL>/media/<id>/large.webp`, to the URL of `size`. */
export function getSizedImageUrl(imageUrl: string, size: MediaSize): string {
    return imageUrl.replace(/\/large\.webp$/, `/${size}.webp`);
}
