import { type Arrangement, centerRect, insetRect, type PosterCell, type Rect } from './geometry';
import { createHeading, HEADING_HEIGHT, type Sections } from './rows';

const NAME_FONT_SIZE = 50;
const NAME_HEIGHT = 72;
const CAPTION_HEIGHT = 100;
const ARCH_RIM_WIDTH = 16;
/** Limits on the arch's height divided by its width. */
const ARCH_RATIO = { min: 1, max: 1.24 };

/** The arch is the cell's photo area plus a rim. */
export function getArchRect({ photo }: PosterCell): Rect {
    return insetRect(photo, -ARCH_RIM_WIDTH);
}

export function arrangeSingle(area: Rect, { hasHeadings }: Sections): Arrangement {
    const headingHeight = hasHeadings ? HEADING_HEIGHT : 0;
    const maxArchHeight = area.height - headingHeight - CAPTION_HEIGHT;
    const archWidth = Math.min(area.width * 0.88, maxArchHeight / ARCH_RATIO.min);
    const archHeight = Math.min(maxArchHeight, archWidth * ARCH_RATIO.max);
    const archY = area.y + headingHeight + (maxArchHeight - archHeight) / 2;
    const frame = { ...area, y: archY, height: archHeight + CAPTION_HEIGHT };
    const figureSide = Math.min(archWidth, archHeight * 0.97);
    const nameY = archY + frame.height - NAME_HEIGHT;
    const cell = {
        frame,
        figure: centerRect(frame, archY + archHeight * 0.985 - figureSide, figureSide, figureSide),
        photo: insetRect(centerRect(frame, archY, archWidth, archHeight), ARCH_RIM_WIDTH),
        name: { ...frame, y: nameY, height: NAME_HEIGHT, fontSize: NAME_FONT_SIZE },
        seriesName: null,
    };
    return {
        cells: [cell],
        headings: hasHeadings ? [createHeading(area, area.y)] : [],
        shelves: [],
    };
}
