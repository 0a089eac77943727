import { useWindowDimensions } from 'react-native';
import { SCREEN_MARGIN } from '@/theme';

export const CARD_PADDING = 14;
export const TILE_GAP = 8;

const MIN_TILE_WIDTH = 68;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;

type GridLayout = { columnCount: number; tileWidth: number };

/** A narrow phone or large text gets fewer columns, so that names stay readable. */
export function useGridLayout(): GridLayout {
    const { width, fontScale } = useWindowDimensions();
    const availableWidth = width - 2 * (SCREEN_MARGIN + CARD_PADDING) + TILE_GAP;
    const fittingCount = Math.floor(availableWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
    const columnCount = Math.min(Math.max(fittingCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT);
    // A fractional tile size would leave hairline gaps between the rows of a card.
    return { columnCount, tileWidth: Math.floor(availableWidth / columnCount) - TILE_GAP };
}
