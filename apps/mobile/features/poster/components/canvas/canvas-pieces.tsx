import { type ComponentType, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '@/theme';
import type { PlacedPiece, PosterContent } from '../../rules/content';
import { fitLine } from '../../rules/fit-text';
import { insetRect, type TextBox } from '../../rules/geometry';
import { getArchRect } from '../../rules/single-layout';
import { estimateTextWidth } from '../../rules/text-width';
import { Arch, ShelfBoard } from './artwork';
import { CanvasBox } from './canvas-box';
import { useCanvas } from './canvas-context';
import { CanvasText, FittedLine } from './canvas-text';
import { PILL, PieceBadges, Pill } from './piece-badges';
import { PieceFigure } from './piece-figure';

const CAPTION_PILL = { width: 300, fontSize: 28 };
const CAPTION_GAP = 20;

export type PieceImageProps = { piece: PlacedPiece };

type PieceProps = { piece: PlacedPiece; figure: ReactNode };

function SingleCaption({ piece, box }: { piece: PlacedPiece; box: TextBox }): ReactElement {
    const { scale, palette } = useCanvas();
    const label = fitLine(
        [piece.countLabel, piece.rarityLabel].filter(Boolean).join(' · '),
        CAPTION_PILL
    );
    const hasPill = label.text !== '';
    const pillWidth = (estimateTextWidth(label.text, 'text') + 2 * PILL.padding) * label.fontSize;
    const nameWidth = hasPill ? box.width - pillWidth - CAPTION_GAP : box.width;
    const pillColors = piece.item.isSecret
        ? {
              color: PALETTES.light.secretForeground,
              backgroundColor: PALETTES.light.secretBackground,
          }
        : { color: palette.text, backgroundColor: palette.card };
    return (
        <CanvasBox rect={box} style={[styles.caption, { gap: CAPTION_GAP * scale }]}>
            <CanvasText
                {...fitLine(piece.item.name, { ...box, width: nameWidth })}
                font="bold"
                color={palette.text}
            />
            {hasPill && <Pill {...label} {...pillColors} />}
        </CanvasBox>
    );
}

function SinglePiece({ piece, figure }: PieceProps): ReactElement {
    return (
        <>
            <Arch rect={getArchRect(piece.cell)} isSecret={piece.item.isSecret} />
            {figure}
            {piece.cell.name && <SingleCaption piece={piece} box={piece.cell.name} />}
        </>
    );
}

function GridPiece({ piece, figure }: PieceProps): ReactElement {
    const { scale, palette } = useCanvas();
    const { frame, name, seriesName } = piece.cell;
    const radius = 8 + Math.min(frame.width, frame.height) * 0.065;
    const cardStyle = piece.isMuted
        ? { borderWidth: 2 * scale, borderColor: palette.accent }
        : { backgroundColor: palette.card };
    return (
        <>
            <CanvasBox rect={frame} radius={radius} style={[styles.card, cardStyle]} />
            {figure}
            {name && (
                <FittedLine text={piece.item.name} box={name} font="bold" color={palette.text} />
            )}
            {seriesName && (
                <FittedLine
                    text={piece.series.name}
                    box={seriesName}
                    font="regular"
                    color={palette.mutedText}
                />
            )}
            <PieceBadges piece={piece} rect={insetRect(frame, radius * 0.4)} />
        </>
    );
}

function ShelfPiece({ piece, figure }: PieceProps): ReactElement {
    const { palette } = useCanvas();
    const { name } = piece.cell;
    return (
        <>
            {figure}
            {name && (
                <FittedLine text={piece.item.name} box={name} font="bold" color={palette.text} />
            )}
            <PieceBadges piece={piece} rect={piece.cell.figure} />
        </>
    );
}

const PIECE_COMPONENTS = { single: SinglePiece, grid: GridPiece, shelf: ShelfPiece };

type CanvasPiecesProps = { content: PosterContent; PieceImage: ComponentType<PieceImageProps> };

/** Memoised, so that typing a title or loading an image does not render the pieces again. */
export const CanvasPieces = memo(function CanvasPieces({
    content: { layout, pieces },
    PieceImage,
}: CanvasPiecesProps): ReactElement {
    const Piece = PIECE_COMPONENTS[layout.name];
    return (
        <>
            {layout.shelves.map((shelf) => (
                <ShelfBoard key={shelf.front.y} shelf={shelf} />
            ))}
            {pieces.map((piece) => (
                <Piece
                    key={piece.item.id}
                    piece={piece}
                    figure={
                        <PieceFigure piece={piece} layoutName={layout.name}>
                            <PieceImage piece={piece} />
                        </PieceFigure>
                    }
                />
            ))}
        </>
    );
});

const styles = StyleSheet.create({
    // iOS draws the border of a clipped view itself, and any other as a stretched bitmap.
    card: { overflow: 'hidden' },
    caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
