import sharp, { type Channels, type Sharp } from 'sharp';

/** Side, in pixels, of the square RGB views that the network describes. */
export const VIEW_SIDE = 160;
export const PADDING_COLOR = '#808080';

export type RawImage = { data: Buffer; width: number; height: number; channels: Channels };

export function openRawImage({ data, width, height, channels }: RawImage): Sharp {
    return sharp(data, { raw: { width, height, channels } });
}

export async function renderRawImage(pipeline: Sharp): Promise<RawImage> {
    const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height, channels: info.channels };
}
