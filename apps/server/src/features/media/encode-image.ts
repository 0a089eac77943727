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

/** An image is refused above `sourcePixels`, and scaled down to at most `side` pixels a side. */
type DecodeLimits = { side: number; sourcePixels: number };

/** Decodes `source` into upright pixels, which drops all metadata. */
export async function decodeImage(
    source: Buffer,
    { side, sourcePixels }: DecodeLimits
): Promise<RgbaImage> {
    try {
        const { format, width, height } = await sharp(source, {
            limitInputPixels: false,
        }).metadata();
        if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`unsupported format ${format}`);
        if (width * height > sourcePixels) {
            throw new ApiError(
                'payload_too_large',
                `the image has ${width} x ${height} pixels; the limit is ${sourcePixels}`
            );
        }
        const { data, info } = await sharp(source, { autoOrient: true })
            .resize(side, side, RESIZE_OPTIONS)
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
    const image = await decodeImage(source, {
        side: MEDIA_SIZES.large,
        sourcePixels: LIMITS.uploadPixels,
    });
    const large = await encodeWebp(image, 'large');
    const thumbnail = await encodeWebp(image, 'thumbnail');
    return {
        files: { large, thumbnail },
        sourceHash: computeSha256(source),
        width: image.width,
        height: image.height,
        isTransparent: getTransparentFraction(image) >= MIN_TRANSPARENT_FRACTION,
    };
}
