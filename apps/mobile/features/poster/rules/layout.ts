import type { Size } from '@/services/types';
import { type Arrangement, POSTER_DIMENSIONS, type Rect, type TextBox } from './geometry';
import { arrangeGrid, type GridOptions } from './grid-layout';
import { type PosterLayoutName, type PosterSizeName, resolveLayoutName } from './poster';
import { arrangeShelves } from './shelf-layout';
import { arrangeSingle } from './single-layout';

const SIDE_MARGIN = 72;
/** Story viewers draw their own controls over the top and bottom of the image. */
const VERTICAL_MARGINS: Record<PosterSizeName, number> = { post: 54, story: 150, square: 46 };
const TITLE = { height: 146, fontSize: 124 };
const SUBTITLE = { height: 40, fontSize: 32 };
const FOOTER = { height: 40, fontSize: 30 };
const TITLE_GAP = 6;
const CONTENT_GAP = 32;

const ARRANGERS = { single: arrangeSingle, grid: arrangeGrid, shelf: arrangeShelves };
const EMPTY_ARRANGEMENT: Arrangement = { cells: [], headings: [], shelves: [] };

export type PosterLayoutOptions = GridOptions & { layout: PosterLayoutName; size: PosterSizeName };

export type PosterLayout = Size &
    Arrangement & {
        name: PosterLayoutName;
        title: TextBox;
        subtitle: TextBox;
        content: Rect;
        footer: TextBox;
    };

/**
 * Positions every part of a poster, in layout units. The title's text is not an input: a native
 * image view reloads when it is resized, so typing must not move a cell.
 */
export function computePosterLayout({
    layout,
    size,
    ...options
}: PosterLayoutOptions): PosterLayout {
    const { width, height } = POSTER_DIMENSIONS[size];
    const margin = VERTICAL_MARGINS[size];
    const column = { x: SIDE_MARGIN, width: width - 2 * SIDE_MARGIN };
    const title = { ...column, ...TITLE, y: margin };
    const subtitle = { ...column, ...SUBTITLE, y: title.y + title.height + TITLE_GAP };
    const footer = { ...column, ...FOOTER, y: height - margin - FOOTER.height };
    const contentY = subtitle.y + subtitle.height + CONTENT_GAP;
    const content = { ...column, y: contentY, height: footer.y - CONTENT_GAP - contentY };

    const pieceCount = options.pieceCounts.reduce((total, count) => total + count, 0);
    const name = resolveLayoutName(layout, pieceCount);
    const arrangement = pieceCount === 0 ? EMPTY_ARRANGEMENT : ARRANGERS[name](content, options);
    return { name, width, height, title, subtitle, content, footer, ...arrangement };
}
