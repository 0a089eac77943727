import { MEDIA_SIZES } from '@boxling/contract';
import { useQueryClient } from '@tanstack/react-query';
import { uploadImage } from '@/lib/upload-image';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';
import type { DraftImage } from '../rules/forms';

/** Any other file can be a cut-out, whose transparency a JPEG would lose. */
const OPAQUE_FILE = /\.(jpe?g|hei[cf])$/i;
/** Well within the time for which the server keeps an unused upload. */
const UPLOAD_REUSE_MS = 60 * 60 * 1000;

/** Returns a function that yields an image's URL. A retried save does not upload it again. */
export function useImageUpload(): (image: DraftImage) => Promise<string> {
    const { imageEditor, files } = useServices();
    const queryClient = useQueryClient();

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
        return queryClient.fetchQuery({
            queryKey: ['moderation', 'upload', image.uri],
            queryFn: () => uploadFile(image),
            staleTime: UPLOAD_REUSE_MS,
        });
    };
}
