import { identifyResponseSchema, identifyStatusSchema, LIMITS } from '@boxling/contract';
import type { Dependencies } from '../../dependencies';
import { readUploadedFile } from '../../http/multipart';
import type { App } from '../../http/types';
import { decodeImage } from '../media/encode-image';
import { createMatcher } from './matcher';
import { createStatusCache } from './status-cache';

/** A crop of up to four times the app's side is scaled down; decoding a larger one is refused. */
const CROP_LIMITS = { side: LIMITS.cropSidePixels, sourcePixels: (4 * LIMITS.cropSidePixels) ** 2 };

export function registerIdentifyRoutes(app: App, { database }: Dependencies): void {
    const matcher = createMatcher(database);
    const getCachedStatus = createStatusCache(database);
    app.addHook('onClose', () => matcher.close());

    app.post(
        '/identify',
        {
            config: { access: 'signedIn', rateLimit: { max: 60, windowSeconds: 60 } },
            schema: {
                summary: 'Find the items that match the crop in the multipart field "file"',
                consumes: ['multipart/form-data'],
                response: { 200: identifyResponseSchema },
            },
        },
        async (request) => {
            const source = await readUploadedFile(request, LIMITS.cropBytes);
            const { pixels, width, height } = await decodeImage(source, CROP_LIMITS);
            const photo = { data: pixels, width, height, channels: 4 } as const;
            return { candidates: await matcher.identifyPhoto(photo) };
        }
    );

    app.get(
        '/identify/status',
        {
            config: { access: 'public' },
            schema: {
                summary: 'Get the readiness of identification and the progress of indexing',
                response: { 200: identifyStatusSchema },
            },
        },
        async (request) => {
            const status = await getCachedStatus();
            // The app asks when Identify opens, so the network loads while the photo is taken.
            if (status.indexedImageCount > 0) {
                matcher
                    .preloadNetwork()
                    .catch((error: unknown) => request.log.error({ err: error }, 'preload failed'));
            }
            return status;
        }
    );
}
