import { MEDIA_SIZES } from '@boxling/contract';
import { useState } from 'react';
import { uploadImage } from '@/lib/upload-image';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';
import type { DraftImage } from '../rules/forms';

/** Any other file can be a cut-out, whose transparency a JPEG would lose. */
const OPAQUE_FILE = /\.(jpe?g|hei[cf])$/i;
/** Well within the time for which the server keeps an unused upload. */
const UPLOAD_REUSE_MS = 60 * 60 * 1000;

type Upload = { url: string; expiresAt: number };

/** Returns a function that yields an image's URL. A retried save does not upload it again. */
export function useImageUpload(): (image: DraftImage) => Promise<string> {
    const { imageEditor, files } = useServices();
    const [uploadsByUri] = useState(() => new Map<string, Upload>());

    async function uploadFile(image: LocalImage): Promise<string> {
        const format = OPAQUE_FILE.test(image.uri) ? 'jpeg' : 'png';
        const { uri } = await imageEditor.renderImage(image, {
            maxSide: MEDIA_SIZES.large,
            format,
        });
        return (await uploadImage(files, uri, { mimeType: `image/${format}` })).url;
    }

    return async function getImageUrl(image: DraftImage): Promise<string> {
        if (typeof image === 'string') return image;
        const upload = uploadsByUri.get(image.uri);
        if (upload && Date.now() < upload.expiresAt) return upload.url;
        const url = await uploadFile(image);
        uploadsByUri.set(image.uri, { url, expiresAt: Date.now() + UPLOAD_REUSE_MS });
        return url;
    };
}
