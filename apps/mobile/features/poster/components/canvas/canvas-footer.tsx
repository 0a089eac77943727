import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '@/components/logo';
import type { TextBox } from '../../rules/geometry';
import { CanvasBox } from './canvas-box';
import { useCanvas } from './canvas-context';
import { CanvasText, FittedLine } from './canvas-text';

const LOGO_GAP = 12;

export function CanvasFooter({
    box,
    handle,
}: {
    box: TextBox;
    handle: string | null;
}): ReactElement {
    const { scale, palette } = useCanvas();
    return (
        <>
            {handle !== null && (
                <FittedLine
                    text={`@${handle}`}
                    box={box}
                    align="flex-start"
                    font="bold"
                    color={palette.text}
                />
            )}
            <CanvasBox rect={box} style={[styles.brand, { gap: LOGO_GAP * scale }]}>
                <Logo
                    size={box.height * scale}
                    color={palette.text}
                    faceColor={palette.background}
                />
                <CanvasText
                    text="Boxling"
                    font="bold"
                    fontSize={box.fontSize}
                    color={palette.text}
                />
            </CanvasBox>
        </>
    );
}

const styles = StyleSheet.create({
    brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
