import type { Size } from '@/services/types';
import type { PosterSizeName } from './poster';

// All poster geometry is in layout units: a poster is 1080 units wide at any rendered size.

export const POSTER_DIMENSIONS: Record<PosterSizeName, Size> = {
    post: { width: 1080, height: 1350 },
    story: { width: 1080, height: 1920 },
    square: { width: 1080, height: 1080 },
};

export const EXPORT_PIXELS_PER_UNIT = 2;

/** The smallest text on a poster. A caption with no room at this size is dropped. */
export const MIN_FONT_SIZE = 18;

export type Rect = Size & { x: number; y: number };

export type TextBox = Rect & { fontSize: number };

export type PosterCell = {
    /** Contains the figure and its captions. */
    frame: Rect;
    /** The square that contains a cut-out or a placeholder. */
    figure: Rect;
    /** The area that an opaque photo covers. */
    photo: Rect;
    name: TextBox | null;
    seriesName: TextBox | null;
};

export type Shelf = { surface: Rect; front: Rect };

/** What a layout places between the header and the footer. */
export type Arrangement = { cells: PosterCell[]; headings: TextBox[]; shelves: Shelf[] };

export function getExportSize(size: PosterSizeName): Size {
    const { width, height } = POSTER_DIMENSIONS[size];
    return { width: width * EXPORT_PIXELS_PER_UNIT, height: height * EXPORT_PIXELS_PER_UNIT };
}

/** Returns the largest size with the aspect ratio of the poster `size` that fits in `bounds`. */
export function fitPosterSize(size: PosterSizeName, bounds: Size): Size {
    const { width, height } = POSTER_DIMENSIONS[size];
    const scale = Math.min(bounds.width / width, bounds.height / height);
    return { width: width * scale, height: height * scale };
}

export function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
    return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** Returns a rectangle at `y` that is centred horizontally on `parent`. */
export function centerRect(parent: Rect, y: number, width: number, height: number): Rect {
    return { x: parent.x + (parent.width - width) / 2, y, width, height };
}
