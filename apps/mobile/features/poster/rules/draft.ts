import { countCodePoints, LIMITS } from '@boxling/contract';
import { createDefaultTitle, type Translate } from './labels';
import { getItemIds, type PosterPiece } from './pieces';
import type { PosterDraft, PosterKind } from './poster';

type DraftStyle = Pick<PosterDraft, 'layout' | 'background'>;

const SINGLE_PIECE_STYLE: DraftStyle = { layout: 'single', background: 'midnight' };

const DEFAULT_STYLES: Record<PosterKind, DraftStyle> = {
    items: { layout: 'grid', background: 'lilac' },
    wanted: { layout: 'grid', background: 'pink' },
    owned: { layout: 'shelf', background: 'sky' },
    missing: { layout: 'grid', background: 'lemon' },
    series: { layout: 'shelf', background: 'cream' },
    trade: { layout: 'grid', background: 'mint' },
};

export function createDraft(kind: PosterKind, pieces: PosterPiece[], t: Translate): PosterDraft {
    return {
        ...(pieces.length === 1 ? SINGLE_PIECE_STYLE : DEFAULT_STYLES[kind]),
        kind,
        itemIds: getItemIds(pieces),
        size: 'post',
        title: createDefaultTitle(kind, pieces, t),
        showHandle: true,
        // With nothing owned, progress would mute every piece.
        showProgress: kind === 'series' && pieces.some((piece) => piece.isOwned),
    };
}

export function isTitleTooLong(title: string): boolean {
    return countCodePoints(title) > LIMITS.posterTitleLength;
}

export function canGeneratePoster(title: string, pieceCount: number): boolean {
    return pieceCount > 0 && pieceCount <= LIMITS.posterPieceCount && !isTitleTooLong(title);
}
