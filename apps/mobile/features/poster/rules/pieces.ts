import type { ItemDetails } from '@/features/catalogue';
import type { PosterDraft, PosterKind } from './poster';

export type PosterPiece = ItemDetails & { isOwned: boolean; isWanted: boolean; spareCount: number };

type PieceSection = { name: 'all' | 'wanted' | 'spare'; pieces: PosterPiece[] };

/** Groups `pieces` into non-empty sections. A trade poster omits what is not wanted or spare. */
export function groupPieces(kind: PosterKind, pieces: PosterPiece[]): PieceSection[] {
    const sections: PieceSection[] =
        kind === 'trade'
            ? [
                  { name: 'wanted', pieces: pieces.filter((piece) => piece.isWanted) },
                  { name: 'spare', pieces: pieces.filter((piece) => piece.spareCount > 0) },
              ]
            : [{ name: 'all', pieces }];
    return sections.filter((section) => section.pieces.length > 0);
}

/** Returns `pieces` in the order in which a poster of `kind` shows them. */
export function orderPieces(kind: PosterKind, pieces: PosterPiece[]): PosterPiece[] {
    return groupPieces(kind, pieces).flatMap((section) => section.pieces);
}

export function selectPieces(
    draft: Pick<PosterDraft, 'kind' | 'itemIds'>,
    availablePieces: PosterPiece[]
): PosterPiece[] {
    const piecesById = new Map(availablePieces.map((piece) => [piece.item.id, piece]));
    const pieces = [...new Set(draft.itemIds)].flatMap((itemId) => piecesById.get(itemId) ?? []);
    return orderPieces(draft.kind, pieces);
}

export function getItemIds(pieces: PosterPiece[]): string[] {
    return pieces.map((piece) => piece.item.id);
}

/** Returns the first piece if all of `pieces` belong to its series. */
export function findPieceOfCommonSeries(pieces: PosterPiece[]): PosterPiece | undefined {
    const [first] = pieces;
    return pieces.every((piece) => piece.series.id === first?.series.id) ? first : undefined;
}
