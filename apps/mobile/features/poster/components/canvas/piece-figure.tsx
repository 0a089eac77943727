import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlacedPiece } from '../../rules/content';
import { insetRect, type Rect } from '../../rules/geometry';
import { POSTER_COLORS } from '../../rules/palettes';
import type { PosterLayoutName } from '../../rules/poster';
import { CanvasBox } from './canvas-box';

type PhotoFrameProps = { rect: Rect; children: ReactNode };

/** Clips with a rounded rectangle and a taller pill. On iOS, unequal radii need a mask layer. */
function ArchedPhoto({ rect, children }: PhotoFrameProps): ReactElement {
    const bounds = { ...rect, x: 0, y: 0 };
    return (
        <CanvasBox rect={rect} radius={rect.width * 0.035} style={styles.clip}>
            <CanvasBox
                rect={{ ...bounds, height: rect.height + rect.width / 2 }}
                radius={rect.width / 2}
                style={styles.clip}
            >
                <CanvasBox rect={bounds}>{children}</CanvasBox>
            </CanvasBox>
        </CanvasBox>
    );
}

function RoundedPhoto({ rect, children }: PhotoFrameProps): ReactElement {
    return (
        <CanvasBox rect={rect} radius={rect.width * 0.055} style={styles.clip}>
            {children}
        </CanvasBox>
    );
}

function FramedPhoto({ rect, children }: PhotoFrameProps): ReactElement {
    const radius = rect.width * 0.085;
    const shadow = insetRect({ ...rect, y: rect.y + rect.width * 0.012 }, -rect.width * 0.006);
    return (
        <>
            <CanvasBox rect={shadow} radius={radius} style={styles.shadow} />
            <CanvasBox rect={rect} radius={radius} style={styles.frame} />
            <RoundedPhoto rect={insetRect(rect, rect.width * 0.04)}>{children}</RoundedPhoto>
        </>
    );
}

const PHOTO_FRAMES = { single: ArchedPhoto, grid: RoundedPhoto, shelf: FramedPhoto };

type PieceFigureProps = { piece: PlacedPiece; layoutName: PosterLayoutName; children: ReactNode };

/** Positions a piece's image. A cut-out stands free, and an opaque photo gets a frame. */
export function PieceFigure({ piece, layoutName, children }: PieceFigureProps): ReactElement {
    const PhotoFrame = PHOTO_FRAMES[layoutName];
    const image = piece.isMuted ? <View style={styles.muted}>{children}</View> : children;
    if (piece.isPhoto) return <PhotoFrame rect={piece.cell.photo}>{image}</PhotoFrame>;
    return <CanvasBox rect={piece.cell.figure}>{image}</CanvasBox>;
}

const styles = StyleSheet.create({
    clip: { overflow: 'hidden' },
    muted: { flex: 1, opacity: 0.26 },
    frame: { backgroundColor: POSTER_COLORS.photoFrame },
    shadow: { backgroundColor: POSTER_COLORS.shadow, opacity: 0.12 },
});
