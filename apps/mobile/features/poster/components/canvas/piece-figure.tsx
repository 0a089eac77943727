import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PlacedPiece } from '../../rules/content';
import { centerRect, insetRect } from '../../rules/geometry';
import { POSTER_COLORS } from '../../rules/palettes';
import type { PosterLayoutName } from '../../rules/poster';
import { CanvasBox } from './canvas-box';

/** The side of an opaque photo's frame and the gap below it, as fractions of the figure's side. */
const PHOTO_FRAMES: Record<PosterLayoutName, { side: number; bottomGap: number }> = {
    single: { side: 0.8, bottomGap: 0.07 },
    grid: { side: 0.97, bottomGap: 0.03 },
    shelf: { side: 0.88, bottomGap: 0.06 },
};

type PieceFigureProps = { piece: PlacedPiece; layoutName: PosterLayoutName; children: ReactNode };

/** Positions a piece's image. A cut-out stands free; an opaque photo is mounted like a print. */
export function PieceFigure({ piece, layoutName, children }: PieceFigureProps): ReactElement {
    const {
        item,
        cell: { figure },
    } = piece;
    const imageStyle = [styles.image, piece.isMuted && styles.muted];
    if (item.hasTransparentImage || item.imageUrls.length === 0) {
        return (
            <CanvasBox rect={figure} style={imageStyle}>
                {children}
            </CanvasBox>
        );
    }

    const side = figure.width * PHOTO_FRAMES[layoutName].side;
    const bottom = figure.y + figure.height * (1 - PHOTO_FRAMES[layoutName].bottomGap);
    const frame = centerRect(figure, bottom - side, side, side);
    const shadow = insetRect({ ...frame, y: frame.y + side * 0.01 }, -side * 0.005);
    return (
        <>
            <CanvasBox rect={shadow} radius={side * 0.065} style={styles.shadow} />
            <CanvasBox rect={frame} radius={side * 0.06} style={styles.frame} />
            <CanvasBox
                rect={insetRect(frame, side * 0.035)}
                radius={side * 0.032}
                style={imageStyle}
            >
                {children}
            </CanvasBox>
        </>
    );
}

const styles = StyleSheet.create({
    image: { overflow: 'hidden' },
    muted: { opacity: 0.26 },
    frame: { backgroundColor: POSTER_COLORS.photoFrame },
    shadow: { backgroundColor: POSTER_COLORS.shadow, opacity: 0.12 },
});
