import type { Size } from '@/services/types';
import { centerRect, type Rect, type TextBox } from './geometry';

const MAX_COLUMN_COUNT = 15;
const MAX_GAP = 24;
/** Shared among the rows or columns, so that gaps narrow as the pieces get smaller. */
const TOTAL_GAP = 64;
const HEADING_FONT_SIZE = 52;
const SECTION_GAP = 26;
export const HEADING_HEIGHT = 74;

export type Sections = {
    /** The number of pieces in each section, each at least 1. */
    pieceCounts: number[];
    hasHeadings: boolean;
};

/** Each ratio is a slot's height divided by its width. */
export type SlotShape = {
    minRatio: number;
    idealRatio: number;
    maxRatio: number;
    hasColumnGap: boolean;
};

type RowPlan = {
    columnCount: number;
    columnGap: number;
    rowGap: number;
    slot: Size;
    height: number;
    score: number;
};

export type Row = { bounds: Rect; slots: Rect[] };

function planRows(
    area: Rect,
    { pieceCounts, hasHeadings }: Sections,
    shape: SlotShape,
    columnCount: number
): RowPlan {
    const sectionCount = pieceCounts.length;
    const pieceCount = pieceCounts.reduce((total, count) => total + count, 0);
    const rowCount = pieceCounts.reduce(
        (total, count) => total + Math.ceil(count / columnCount),
        0
    );
    const rowGap = Math.min(MAX_GAP, TOTAL_GAP / Math.max(columnCount, rowCount));
    const columnGap = shape.hasColumnGap ? rowGap : 0;
    const spacingHeight =
        (hasHeadings ? sectionCount * HEADING_HEIGHT : 0) +
        (sectionCount - 1) * SECTION_GAP +
        (rowCount - sectionCount) * rowGap;

    const maxWidth = (area.width - (columnCount - 1) * columnGap) / columnCount;
    const maxHeight = (area.height - spacingHeight) / rowCount;
    const slot = {
        width: Math.min(maxWidth, maxHeight / shape.minRatio),
        height: Math.min(maxHeight, maxWidth * shape.maxRatio),
    };
    // Large figures score highest, discounted by the share of slots that stay empty.
    const figureSide = Math.min(slot.width, slot.height / shape.idealRatio);
    const score = figureSide * Math.sqrt(pieceCount / (rowCount * columnCount));
    return {
        columnCount,
        columnGap,
        rowGap,
        slot,
        height: spacingHeight + rowCount * slot.height,
        score,
    };
}

function selectBestPlan(area: Rect, sections: Sections, shape: SlotShape): RowPlan {
    const plans = Array.from({ length: MAX_COLUMN_COUNT }, (_, index) =>
        planRows(area, sections, shape, index + 1)
    );
    return plans.reduce((best, plan) => (plan.score > best.score ? plan : best));
}

function createRow(area: Rect, y: number, slotCount: number, { slot, columnGap }: RowPlan): Row {
    const bounds = centerRect(
        area,
        y,
        slotCount * (slot.width + columnGap) - columnGap,
        slot.height
    );
    const slots = Array.from({ length: slotCount }, (_, index) => ({
        ...slot,
        x: bounds.x + index * (slot.width + columnGap),
        y,
    }));
    return { bounds, slots };
}

export function createHeading(area: Rect, y: number): TextBox {
    return { ...area, y, height: HEADING_FONT_SIZE * 1.15, fontSize: HEADING_FONT_SIZE };
}

/** Divides `area` into centred rows of equal slots, one per piece. Each section starts a row. */
export function arrangeRows(
    area: Rect,
    sections: Sections,
    shape: SlotShape
): { rows: Row[]; headings: TextBox[]; slot: Size } {
    const plan = selectBestPlan(area, sections, shape);
    const rows: Row[] = [];
    const headings: TextBox[] = [];
    let y = area.y + (area.height - plan.height) / 2;
    for (const pieceCount of sections.pieceCounts) {
        if (sections.hasHeadings) {
            headings.push(createHeading(area, y));
            y += HEADING_HEIGHT;
        }
        for (let index = 0; index < pieceCount; index += plan.columnCount) {
            rows.push(createRow(area, y, Math.min(plan.columnCount, pieceCount - index), plan));
            y += plan.slot.height + plan.rowGap;
        }
        y += SECTION_GAP - plan.rowGap;
    }
    return { rows, headings, slot: plan.slot };
}
