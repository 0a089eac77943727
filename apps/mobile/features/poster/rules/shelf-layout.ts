import type { Size } from '@/services/types';
import {
    type Arrangement,
    centerRect,
    MIN_FONT_SIZE,
    type PosterCell,
    type Rect,
    type Shelf,
} from './geometry';
import { arrangeRows, type Sections, type SlotShape } from './rows';

const SLOT_SHAPE: SlotShape = {
    minRatio: 0.75,
    idealRatio: 1.2,
    maxRatio: 1.6,
    hasColumnGap: false,
};
const SHELF_OVERHANG = 16;
const MAX_LABEL_FONT_SIZE = 34;
/** A smaller slot has no room for a typical name at `MIN_FONT_SIZE`. */
const MIN_LABELLED_SLOT_SIDE = 165;

type ShelfMetrics = { labelSize: number | null; frontHeight: number; figureSide: number };

function computeMetrics(slot: Size): ShelfMetrics {
    const slotSide = Math.min(slot.width, slot.height);
    const labelSize =
        slotSide >= MIN_LABELLED_SLOT_SIDE
            ? Math.min(MAX_LABEL_FONT_SIZE, Math.max(MIN_FONT_SIZE, 11 + slotSide * 0.044))
            : null;
    const frontHeight = labelSize === null ? slotSide * 0.11 : labelSize * 2;
    return { labelSize, frontHeight, figureSide: Math.min(slot.width, slot.height - frontHeight) };
}

/** Returns the top of the shelf's front edge, with figure and shelf centred in `slot`. */
function computeFrontY(slot: Rect, { figureSide, frontHeight }: ShelfMetrics): number {
    return slot.y + (slot.height + figureSide - frontHeight) / 2;
}

function createCell(frame: Rect, metrics: ShelfMetrics): PosterCell {
    const { labelSize, frontHeight, figureSide } = metrics;
    const frontY = computeFrontY(frame, metrics);
    const photoSide = figureSide * 0.84;
    const label = centerRect(frame, frontY, frame.width * 0.95, frontHeight);
    return {
        frame,
        figure: centerRect(frame, frontY - figureSide, figureSide, figureSide),
        photo: centerRect(frame, frontY - figureSide * 0.91, photoSide, photoSide),
        name: labelSize === null ? null : { ...label, fontSize: labelSize },
        seriesName: null,
    };
}

function createShelf(area: Rect, row: Rect, metrics: ShelfMetrics): Shelf {
    const width = area.width + 2 * SHELF_OVERHANG;
    const frontY = computeFrontY(row, metrics);
    const surfaceHeight = metrics.figureSide * 0.15;
    return {
        surface: centerRect(area, frontY - surfaceHeight, width, surfaceHeight),
        front: centerRect(area, frontY, width, metrics.frontHeight),
    };
}

export function arrangeShelves(area: Rect, sections: Sections): Arrangement {
    const { rows, headings, slot } = arrangeRows(area, sections, SLOT_SHAPE);
    const metrics = computeMetrics(slot);
    return {
        cells: rows.flatMap((row) => row.slots.map((frame) => createCell(frame, metrics))),
        shelves: rows.map((row) => createShelf(area, row.bounds, metrics)),
        headings,
    };
}
