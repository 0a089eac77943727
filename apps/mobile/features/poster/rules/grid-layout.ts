import {
    type Arrangement,
    centerRect,
    MIN_FONT_SIZE,
    type PosterCell,
    type Rect,
    type TextBox,
} from './geometry';
import { arrangeRows, type Sections, type SlotShape } from './rows';

const CARD_SHAPE: SlotShape = {
    minRatio: 0.8,
    idealRatio: 1.18,
    maxRatio: 1.5,
    hasColumnGap: true,
};
/** Limits how much of a square photo's width is cropped. */
const MAX_PHOTO_RATIO = 1.35;
const LINE_HEIGHT = 1.25;
const MAX_NAME_FONT_SIZE = 46;
/** A smaller card has no room for a typical name at `MIN_FONT_SIZE`. */
const MIN_CAPTIONED_CARD_SIDE = 165;

export type GridOptions = Sections & { showSeriesNames: boolean };

function createCell(frame: Rect, showSeriesNames: boolean): PosterCell {
    const cardSide = Math.min(frame.width, frame.height);
    const nameSize = Math.min(MAX_NAME_FONT_SIZE, Math.max(MIN_FONT_SIZE, 11 + cardSide * 0.048));
    const seriesSize = nameSize * 0.78;
    const hasName = cardSide >= MIN_CAPTIONED_CARD_SIDE;
    const padding = cardSide * (hasName ? 0.05 : 0.025);
    const hasSeriesName = showSeriesNames && seriesSize >= MIN_FONT_SIZE;
    const captionHeight =
        ((hasName ? nameSize : 0) + (hasSeriesName ? seriesSize : 0)) * LINE_HEIGHT;
    const captionGap = hasName ? padding / 2 : 0;

    const imageAreaHeight = frame.height - 2 * padding - captionGap - captionHeight;
    const figureSide = Math.min(frame.width - 2 * padding, imageAreaHeight);
    const photoHeight = Math.min(imageAreaHeight, figureSide * MAX_PHOTO_RATIO);
    const imageCenterY = frame.y + padding + imageAreaHeight / 2;
    const nameY = frame.y + frame.height - padding - captionHeight;

    function createCaption(y: number, fontSize: number): TextBox {
        return { ...centerRect(frame, y, frame.width - padding, fontSize * LINE_HEIGHT), fontSize };
    }

    return {
        frame,
        figure: centerRect(frame, imageCenterY - figureSide / 2, figureSide, figureSide),
        photo: centerRect(frame, imageCenterY - photoHeight / 2, figureSide, photoHeight),
        name: hasName ? createCaption(nameY, nameSize) : null,
        seriesName: hasSeriesName
            ? createCaption(nameY + nameSize * LINE_HEIGHT, seriesSize)
            : null,
    };
}

export function arrangeGrid(area: Rect, options: GridOptions): Arrangement {
    const { rows, headings } = arrangeRows(area, options, CARD_SHAPE);
    return {
        cells: rows.flatMap((row) =>
            row.slots.map((frame) => createCell(frame, options.showSeriesNames))
        ),
        headings,
        shelves: [],
    };
}
