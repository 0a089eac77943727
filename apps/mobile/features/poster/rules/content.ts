import { LIMITS } from '@boxling/contract';
import type { SeriesProgress } from '@/features/catalogue';
import type { PosterCell, TextBox } from './geometry';
import { createSubtitle, formatProgress, formatRarity, type Translate } from './labels';
import { computePosterLayout, type PosterLayout } from './layout';
import { POSTER_PALETTES, type PosterPalette } from './palettes';
import { findPieceOfCommonSeries, groupPieces, type PosterPiece } from './pieces';
import type { PosterDraft } from './poster';

export type PlacedPiece = PosterPiece & {
    cell: PosterCell;
    /** True when the image is an opaque photo, false for a cut-out or no image. */
    isPhoto: boolean;
    isMuted: boolean;
    rarityLabel: string;
    countLabel: string | null;
};

/** Everything that a poster draws, apart from its title. */
export type PosterContent = {
    layout: PosterLayout;
    palette: PosterPalette;
    subtitle: string;
    progress: { label: string; fraction: number } | null;
    headings: { text: string; box: TextBox }[];
    pieces: PlacedPiece[];
    handle: string | null;
};

export type ContentOptions = Pick<PosterDraft, 'kind' | 'layout' | 'size' | 'background'> & {
    /** In poster order. Those beyond the piece limit are left out. */
    pieces: PosterPiece[];
    /** Null hides the handle. */
    handle: string | null;
    /** Null hides the progress and mutes no piece. */
    progress: SeriesProgress | null;
};

export function createPosterContent(options: ContentOptions, t: Translate): PosterContent {
    const { kind, progress } = options;
    const pieces = options.pieces.slice(0, LIMITS.posterPieceCount);
    const sections = groupPieces(kind, pieces);
    const layout = computePosterLayout({
        layout: options.layout,
        size: options.size,
        pieceCounts: sections.map((section) => section.pieces.length),
        hasHeadings: kind === 'trade',
        showSeriesNames: findPieceOfCommonSeries(pieces) === undefined,
    });

    function placePiece(piece: PosterPiece, cell: PosterCell): PlacedPiece {
        return {
            ...piece,
            cell,
            isPhoto: piece.item.imageUrls.length > 0 && !piece.item.hasTransparentImage,
            isMuted: progress !== null && !piece.isOwned,
            rarityLabel: formatRarity(piece, t),
            countLabel: kind === 'trade' && piece.spareCount > 1 ? `×${piece.spareCount}` : null,
        };
    }

    return {
        layout,
        palette: POSTER_PALETTES[options.background],
        subtitle: createSubtitle(kind, pieces, t),
        progress: progress && {
            label: formatProgress(progress, t),
            fraction: progress.ownedCount / Math.max(1, progress.totalCount),
        },
        headings: sections.flatMap((section, index) => {
            const box = layout.headings[index];
            return box ? { text: t(`sections.${section.name}`), box } : [];
        }),
        pieces: pieces.flatMap((piece, index) => {
            const cell = layout.cells[index];
            return cell ? placePiece(piece, cell) : [];
        }),
        handle: options.handle,
    };
}
