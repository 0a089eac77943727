import {
    type Arrangement,
    centerRect,
    MIN_FONT_SIZE,
    type PosterCell,
    type Rect,
    type TextBox,
} from './geometry';
import { arrangeRows, type Sections, type SlotShape } from './rows';

const CARD_SHAPE: SlotShape = { minRatio: 0.8, idealRatio: 1.18, maxRatio: 1.5 };
const LINE_HEIGHT = 1.25;
const MAX_NAME_FONT_SIZE = 46;
/** A smaller card has no room for a typical name at `MIN_FONT_SIZE`. */
const MIN_CAPTIONED_CARD_SIDE = 150;

function createCell(frame: Rect): PosterCell {
    const cardSide = Math.min(frame.width, frame.height);
    const padding = cardSide * 0.05;
    const nameSize = Math.min(MAX_NAME_FONT_SIZE, Math.max(MIN_FONT_SIZE, 11 + cardSide * 0.048));
    const seriesSize = nameSize * 0.78;
    const hasName = cardSide >= MIN_CAPTIONED_CARD_SIDE;
    const hasSeriesName = seriesSize >= MIN_FONT_SIZE;
    const captionHeight =
        ((hasName ? nameSize : 0) + (hasSeriesName ? seriesSize : 0)) * LINE_HEIGHT;
    const captionGap = hasName ? padding / 2 : 0;

    const innerWidth = frame.width - 2 * padding;
    const heightForFigure = frame.height - captionGap - captionHeight;
    const figureSide = Math.min(innerWidth, heightForFigure - 2 * padding);
    const figureY = frame.y + (heightForFigure - figureSide) / 2;
    const nameY = figureY + figureSide + captionGap;

    function createCaption(y: number, fontSize: number): TextBox {
        return { ...centerRect(frame, y, innerWidth, fontSize * LINE_HEIGHT), fontSize };
    }

    return {
        frame,
        figure: centerRect(frame, figureY, figureSide, figureSide),
        name: hasName ? createCaption(nameY, nameSize) : null,
        seriesName: hasSeriesName
            ? createCaption(nameY + nameSize * LINE_HEIGHT, seriesSize)
            : null,
    };
}

export function arrangeGrid(area: Rect, sections: Sections): Arrangement {
    const { rows, headings } = arrangeRows(area, sections, CARD_SHAPE);
    return { cells: rows.flatMap((row) => row.slots.map(createCell)), headings, shelves: [] };
}
