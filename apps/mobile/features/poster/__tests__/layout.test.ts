import { describe, expect, test } from 'vitest';
import { getExportSize, MIN_FONT_SIZE, type Rect } from '../rules/geometry';
import { computePosterLayout, type PosterLayout, type PosterLayoutOptions } from '../rules/layout';
import { POSTER_LAYOUTS, POSTER_SIZES } from '../rules/poster';

const TOLERANCE = 1e-6;
const PIECE_COUNTS = Array.from({ length: 60 }, (_, index) => index + 1);
const VARIANTS = POSTER_LAYOUTS.flatMap((layout) => POSTER_SIZES.map((size) => ({ layout, size })));

function computeLayout(pieceCount: number, options: Partial<PosterLayoutOptions> = {}) {
    return computePosterLayout({
        layout: 'grid',
        size: 'post',
        pieceCounts: [pieceCount],
        hasHeadings: false,
        showSeriesNames: true,
        ...options,
    });
}

function computeOverlapArea(first: Rect, second: Rect) {
    const width =
        Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
    const height =
        Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
    return Math.max(0, width) * Math.max(0, height);
}

function isInside(inner: Rect, outer: Rect) {
    const area = inner.width * inner.height;
    return area > 0 && computeOverlapArea(inner, outer) > area - TOLERANCE;
}

function hasOverlap(rects: Rect[]) {
    return rects.some((rect, index) =>
        rects.slice(0, index).some((other) => computeOverlapArea(rect, other) > TOLERANCE)
    );
}

function listBlocks({ title, subtitle, footer, headings, cells }: PosterLayout) {
    return [title, subtitle, footer, ...headings, ...cells.map((cell) => cell.frame)];
}

describe.each(VARIANTS)('$layout layout, $size size, 1 to 60 pieces', (variant) => {
    const plainLayouts = PIECE_COUNTS.map((count) => computeLayout(count, variant));
    const tradeLayouts = PIECE_COUNTS.flatMap((count) =>
        PIECE_COUNTS.slice(0, count).map((wantedCount) =>
            computePosterLayout({
                ...variant,
                pieceCounts: [wantedCount, count - wantedCount].filter(
                    (sectionCount) => sectionCount > 0
                ),
                hasHeadings: true,
                showSeriesNames: true,
            })
        )
    );
    const layouts = [...plainLayouts, ...tradeLayouts];

    test('gives each piece a cell', () => {
        expect(plainLayouts.map((layout) => layout.cells.length)).toEqual(PIECE_COUNTS);
    });

    test('keeps every cell between the header and the footer', () => {
        const outsideCells = layouts.flatMap(({ cells, content }) =>
            cells.filter((cell) => !isInside(cell.frame, content))
        );
        expect(outsideCells).toEqual([]);
    });

    test('keeps text and shelves inside the frame', () => {
        const outsideRects = layouts.flatMap((layout) =>
            [...listBlocks(layout), ...layout.shelves.map((shelf) => shelf.front)].filter(
                (rect) =>
                    !isInside(rect, { x: 0, y: 0, width: layout.width, height: layout.height })
            )
        );
        expect(outsideRects).toEqual([]);
    });

    test('overlaps no cell with another cell or with text', () => {
        expect(layouts.find((layout) => hasOverlap(listBlocks(layout)))).toBeUndefined();
    });

    test.each(['figure', 'photo'] as const)(
        'keeps a %s and its captions apart inside their cell',
        (imageKind) => {
            const invalidCell = layouts
                .flatMap((layout) => layout.cells)
                .find((cell) => {
                    const parts = [cell[imageKind], cell.name, cell.seriesName].filter(
                        (part) => part !== null
                    );
                    return hasOverlap(parts) || !parts.every((part) => isInside(part, cell.frame));
                });
            expect(invalidCell).toBeUndefined();
        }
    );

    test('covers at least half of the content area with cells', () => {
        for (const { cells, content } of plainLayouts) {
            const cellArea = cells.reduce(
                (area, { frame }) => area + frame.width * frame.height,
                0
            );
            expect(
                cellArea / (content.width * content.height),
                `${cells.length} pieces`
            ).toBeGreaterThan(0.5);
        }
    });

    test('centres the last row', () => {
        for (const { cells, width } of plainLayouts) {
            const lastRow = cells.filter((cell) => cell.frame.y === cells.at(-1)?.frame.y);
            const centerSum = lastRow.reduce(
                (sum, { frame }) => sum + frame.x + frame.width / 2,
                0
            );
            expect(centerSum / lastRow.length).toBeCloseTo(width / 2);
        }
    });

    test('has no caption below the readable size', () => {
        const captions = layouts.flatMap((layout) =>
            layout.cells.flatMap((cell) => [cell.name, cell.seriesName])
        );
        expect(captions.filter((caption) => caption && caption.fontSize < MIN_FONT_SIZE)).toEqual(
            []
        );
    });
});

test.each([
    { pieceCount: 4, hasName: true, hasSeriesName: true },
    { pieceCount: 13, hasName: true, hasSeriesName: false },
    { pieceCount: 60, hasName: false, hasSeriesName: false },
])(
    'a grid of $pieceCount pieces drops the captions that lack room',
    ({ pieceCount, ...expected }) => {
        const [cell] = computeLayout(pieceCount).cells;
        expect({ hasName: cell?.name !== null, hasSeriesName: cell?.seriesName !== null }).toEqual(
            expected
        );
    }
);

test('twelve pieces stand on three shelves', () => {
    expect(computeLayout(12, { layout: 'shelf' }).shelves).toHaveLength(3);
});

test('the single layout becomes a grid for two pieces', () => {
    expect(computeLayout(2, { layout: 'single' }).name).toBe('grid');
});

test.each(POSTER_SIZES)('the name of a single piece spans the content of a %s poster', (size) => {
    const { cells, content } = computeLayout(1, { layout: 'single', size });
    expect(cells[0]?.name?.width).toBe(content.width);
});

test('no pieces give no cells', () => {
    expect(computeLayout(0, { pieceCounts: [] }).cells).toEqual([]);
});

test.each([
    ['post', 2700],
    ['story', 3840],
    ['square', 2160],
] as const)('the %s export is 2160 x %i pixels', (size, height) => {
    expect(getExportSize(size)).toEqual({ width: 2160, height });
});
