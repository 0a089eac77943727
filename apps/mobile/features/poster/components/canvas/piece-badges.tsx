import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlacedPiece } from '../../rules/content';
import { MIN_FONT_SIZE, type Rect } from '../../rules/geometry';
import { SecretMark } from './artwork';
import { CanvasBox } from './canvas-box';
import { useCanvas } from './canvas-context';
import { CanvasText } from './canvas-text';

/** Measured in multiples of the pill's font size. */
export const PILL = { height: 1.7, padding: 0.55 };

type PillProps = { text: string; fontSize: number; color: string; backgroundColor: string };

export function Pill({ backgroundColor, ...textProps }: PillProps): ReactElement {
    const fontPoints = textProps.fontSize * useCanvas().scale;
    const height = fontPoints * PILL.height;
    return (
        <View
            style={[
                styles.pill,
                {
                    height,
                    borderRadius: height / 2,
                    paddingHorizontal: fontPoints * PILL.padding,
                    backgroundColor,
                },
            ]}
        >
            <CanvasText font="bold" {...textProps} />
        </View>
    );
}

/** The secret mark and the spare count, in the top corners of `rect`. */
export function PieceBadges({ piece, rect }: { piece: PlacedPiece; rect: Rect }): ReactElement {
    const { palette } = useCanvas();
    const markSide = 14 + rect.width * 0.09;
    return (
        <>
            {piece.item.isSecret && (
                <SecretMark rect={{ ...rect, width: markSide, height: markSide }} />
            )}
            {piece.countLabel !== null && (
                <CanvasBox rect={rect} style={styles.count}>
                    <Pill
                        text={piece.countLabel}
                        fontSize={Math.max(MIN_FONT_SIZE, markSide * 0.66)}
                        color={palette.background}
                        backgroundColor={palette.text}
                    />
                </CanvasBox>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    pill: { justifyContent: 'center' },
    count: { alignItems: 'flex-end' },
});
