import { useTranslation } from 'react-i18next';
import { type SheetAction, showActionSheet } from '@/components/action-sheet';
import { moveEntry } from '@/lib/move-entry';
import { getItemIds, groupPieces, type PosterPiece } from '../rules/pieces';
import type { PosterDraftState } from './use-poster-draft';

type PieceActions = {
    setPieces: (pieces: PosterPiece[]) => void;
    removePiece: (piece: PosterPiece) => void;
    /** Moves the piece with `itemId` to the index that `target` has now. */
    movePiece: (itemId: string, target: PosterPiece | undefined) => void;
    /** Offers the moves of a drag to those who cannot drag. */
    showPieceMenu: (piece: PosterPiece) => void;
};

export function usePieceActions({ draft, pieces, updateDraft }: PosterDraftState): PieceActions {
    const { t } = useTranslation('poster');

    function setPieces(nextPieces: PosterPiece[]): void {
        updateDraft({ itemIds: getItemIds(nextPieces) });
    }

    function removePiece({ item }: PosterPiece): void {
        setPieces(pieces.filter((piece) => piece.item.id !== item.id));
    }

    function movePiece(itemId: string, target: PosterPiece | undefined): void {
        if (!target) return;
        const itemIds = getItemIds(pieces);
        updateDraft({ itemIds: moveEntry(itemIds, itemId, itemIds.indexOf(target.item.id)) });
    }

    function showPieceMenu(piece: PosterPiece): void {
        const siblings =
            groupPieces(draft.kind, pieces).find((section) => section.pieces.includes(piece))
                ?.pieces ?? [];
        const index = siblings.indexOf(piece);
        const moves = [
            { label: t('pieces.moveFirst'), icon: 'play-skip-back-outline', target: siblings[0] },
            { label: t('pieces.moveEarlier'), icon: 'arrow-back', target: siblings[index - 1] },
            { label: t('pieces.moveLater'), icon: 'arrow-forward', target: siblings[index + 1] },
            {
                label: t('pieces.moveLast'),
                icon: 'play-skip-forward-outline',
                target: siblings.at(-1),
            },
        ] as const;
        const moveActions = moves
            .filter(({ target }) => target !== undefined && target !== piece)
            .map(
                ({ target, ...move }): SheetAction => ({
                    ...move,
                    onPress: () => movePiece(piece.item.id, target),
                })
            );
        const removeAction: SheetAction = {
            label: t('pieces.removeFromPoster'),
            icon: 'close-circle-outline',
            isDestructive: true,
            onPress: () => removePiece(piece),
        };
        showActionSheet({
            title: piece.item.name,
            message: piece.series.name,
            actions: [...moveActions, removeAction],
        });
    }

    return { setPieces, removePiece, movePiece, showPieceMenu };
}
