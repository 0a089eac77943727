import type { OverlayOptions } from 'sharp';
import { openRawImage, type RawImage, renderRawImage, VIEW_SIDE } from './raw-image';

export type Pose = {
    /** The figure's longer side, in fractions of the view. */
    size: number;
    /** The figure's centre, in fractions of the view from its top left corner. */
    centerX: number;
    centerY: number;
    tiltDegrees: number;
    /** Factor on the figure's width. */
    stretch?: number;
    isMirrored?: boolean;
};

/** Along one axis: the part of a layer that is inside the view, and its position there. */
type VisibleSpan = { start: number; length: number; position: number };

function getVisibleSpan(layerLength: number, center: number): VisibleSpan {
    const origin = Math.round(center * (VIEW_SIDE - 1) - layerLength / 2);
    const position = Math.max(origin, 0);
    const end = Math.min(origin + layerLength, VIEW_SIDE);
    return { start: position - origin, length: end - position, position };
}

/** Renders `image` in `pose` as a layer of a view. sharp requires it to fit inside the view. */
export async function renderFigureLayer(image: RawImage, pose: Pose): Promise<OverlayOptions> {
    const { size, centerX, centerY, tiltDegrees, stretch = 1, isMirrored = false } = pose;
    const scale = (size * VIEW_SIDE) / Math.max(image.width, image.height);
    const posed = await renderRawImage(
        openRawImage(image)
            .resize(Math.ceil(image.width * scale * stretch), Math.ceil(image.height * scale), {
                fit: 'fill',
                kernel: 'linear',
            })
            .flop(isMirrored)
            .rotate(tiltDegrees, { background: 'transparent' })
    );
    const x = getVisibleSpan(posed.width, centerX);
    const y = getVisibleSpan(posed.height, centerY);
    const region = { left: x.start, top: y.start, width: x.length, height: y.length };
    const { data, ...raw } = await renderRawImage(openRawImage(posed).extract(region));
    return { input: data, raw, left: x.position, top: y.position };
}
