import { LIMITS, MEDIA_SIZES, type MediaSize } from '@boxling/contract';
import sharp from 'sharp';
import { computeSha256 } from '../../hash';
import { ApiError } from '../../http/errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const WEBP_OPTIONS = { quality: 84, effort: 2 };
const RESIZE_OPTIONS = { fit: 'inside', withoutEnlargement: true } as const;
/** An image is a cut-out when at least this fraction of its pixels is transparent. */
const MIN_TRANSPARENT_FRACTION = 0.05;

export type EncodedImage = {
    files: Record<MediaSize, Buffer>;
    sourceHash: string;
    width: number;
    height: number;
    isTransparent: boolean;
};

type RgbaImage = { pixels: Buffer; width: number; height: number };

/** Decodes `source` into upright pixels of at most the large size, which drops all metadata. */
async function decodeImage(source: Buffer): Promise<RgbaImage> {
    try {
        const { format, width, height } = await sharp(source, {
            limitInputPixels: false,
        }).metadata();
        if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`unsupported format ${format}`);
        if (width * height > LIMITS.uploadPixels) {
            throw new ApiError(
                'payload_too_large',
                `the image has ${width} x ${height} pixels; the limit is ${LIMITS.uploadPixels}`
            );
        }
        const { data, info } = await sharp(source, { autoOrient: true })
            .resize(MEDIA_SIZES.large, MEDIA_SIZES.large, RESIZE_OPTIONS)
            .toColourspace('srgb')
            .ensureAlpha()
            .raw()
            .toBuffer({ resolveWithObject: true });
        return { pixels: data, width: info.width, height: info.height };
    } catch (cause) {
        if (cause instanceof ApiError) throw cause;
        throw new ApiError(
            'invalid_image',
            'the file is not a readable JPEG, PNG, WebP, GIF or AVIF image',
            { cause }
        );
    }
}

function getTransparentFraction({ pixels, width, height }: RgbaImage): number {
    let transparentCount = 0;
    for (let offset = 3; offset < pixels.length; offset += 4) {
        if (pixels[offset] === 0) transparentCount += 1;
    }
    return transparentCount / (width * height);
}

function encodeWebp({ pixels, width, height }: RgbaImage, size: MediaSize): Promise<Buffer> {
    return sharp(pixels, { raw: { width, height, channels: 4 } })
        .resize(MEDIA_SIZES[size], MEDIA_SIZES[size], RESIZE_OPTIONS)
        .webp(WEBP_OPTIONS)
        .toBuffer();
}

/** Validates `source` by decoding it, and encodes each stored size. */
export async function encodeImage(source: Buffer): Promise<EncodedImage> {
    const image = await decodeImage(source);
    const [large, thumbnail] = await Promise.all([
        encodeWebp(image, 'large'),
        encodeWebp(image, 'thumbnail'),
    ]);
    return {
        files: { large, thumbnail },
        sourceHash: computeSha256(source),
        width: image.width,
        height: image.height,
        isTransparent: getTransparentFraction(image) >= MIN_TRANSPARENT_FRACTION,
    };
}
