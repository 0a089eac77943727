import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { FONT_STYLES } from '@/theme';
import { fitLine } from '../../rules/fit-text';
import { insetRect, type TextBox } from '../../rules/geometry';
import { CanvasBox } from './canvas-box';
import { useCanvas } from './canvas-context';

/** Matches runs of text. The first group is set for a run that Anton has glyphs for. */
const SCRIPT_RUN =
    /([ -\u024F\u1E00-\u1EFF\u2010-\u2027]+)(?!\p{M})|.[^ -\u024F\u1E00-\u1EFF\u2010-\u2027]*/gu;

type Alignment = 'flex-start' | 'center';

type TextAppearance = { font: keyof typeof FONT_STYLES; color: string };

type CanvasTextProps = TextAppearance & { text: string; fontSize: number };

/** Poster text is part of an image, so it ignores the system text size. */
export function CanvasText({ text, font, fontSize, color }: CanvasTextProps): ReactElement {
    const { scale } = useCanvas();
    return (
        <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.text, FONT_STYLES[font], { fontSize: fontSize * scale, color }]}
        >
            {text}
        </Text>
    );
}

type LineBoxProps = { box: TextBox; align: Alignment; children: ReactNode };

/** Extends past `box`, so that font metrics and pixel rounding never clip a fitted line. */
function LineBox({ box, align, children }: LineBoxProps): ReactElement {
    const outerRect = insetRect(box, -box.fontSize);
    return (
        <CanvasBox
            rect={align === 'center' ? outerRect : { ...outerRect, x: box.x }}
            style={[styles.line, { alignItems: align }]}
        >
            {children}
        </CanvasBox>
    );
}

type FittedLineProps = TextAppearance & { text: string; box: TextBox; align?: Alignment };

export function FittedLine({
    text,
    box,
    align = 'center',
    ...appearance
}: FittedLineProps): ReactElement {
    return (
        <LineBox box={box} align={align}>
            <CanvasText {...fitLine(text, box)} {...appearance} />
        </LineBox>
    );
}

/** One line in Anton. Other scripts use the system font at a matching weight. */
export function DisplayLine({ text, box }: { text: string; box: TextBox }): ReactElement {
    const { scale, palette } = useCanvas();
    return (
        <LineBox box={box} align="flex-start">
            <Text
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.text, { fontSize: box.fontSize * scale, color: palette.text }]}
            >
                {Array.from(text.matchAll(SCRIPT_RUN), (run) => (
                    <Text
                        key={run.index}
                        allowFontScaling={false}
                        style={run[1] ? styles.antonRun : styles.systemRun}
                    >
                        {run[0]}
                    </Text>
                ))}
            </Text>
        </LineBox>
    );
}

const styles = StyleSheet.create({
    line: { justifyContent: 'center' },
    text: { includeFontPadding: false },
    antonRun: FONT_STYLES.poster,
    systemRun: { fontWeight: '900' },
});
