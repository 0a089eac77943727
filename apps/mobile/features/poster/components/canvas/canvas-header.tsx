import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/theme';
import type { PosterContent } from '../../rules/content';
import { fitTitle, TITLE_LINE_HEIGHT } from '../../rules/fit-text';
import { estimateTextWidth } from '../../rules/text-width';
import { CanvasBox } from './canvas-box';
import { useCanvas } from './canvas-context';
import { CanvasText, DisplayLine, FittedLine } from './canvas-text';

const PROGRESS = { fontSize: 28, barWidth: 160, barHeight: 14, gap: 18 };

type CanvasHeaderProps = { title: string; content: PosterContent };

export function CanvasHeader({ title, content }: CanvasHeaderProps): ReactElement {
    const { layout, palette, subtitle, progress } = content;
    const { lines, fontSize } = fitTitle(title, layout.title);
    const lineHeight = fontSize * TITLE_LINE_HEIGHT;
    const firstLineY = layout.title.y + (layout.title.height - lines.length * lineHeight) / 2;
    const titleLines = lines.map((text, index) => ({
        text,
        box: { ...layout.title, y: firstLineY + index * lineHeight, height: lineHeight, fontSize },
    }));
    const progressWidth = progress
        ? estimateTextWidth(progress.label, 'text') * PROGRESS.fontSize +
          PROGRESS.barWidth +
          2 * PROGRESS.gap
        : 0;

    return (
        <>
            {titleLines.map((line) => (
                <DisplayLine key={line.box.y} {...line} />
            ))}
            <FittedLine
                text={subtitle}
                box={{ ...layout.subtitle, width: layout.subtitle.width - progressWidth }}
                align="flex-start"
                font="semiBold"
                color={palette.mutedText}
            />
            {progress && (
                <CanvasBox rect={layout.subtitle} style={styles.progress}>
                    <CanvasText
                        text={progress.label}
                        font="bold"
                        fontSize={PROGRESS.fontSize}
                        color={palette.text}
                    />
                    <CanvasProgressBar fraction={progress.fraction} />
                </CanvasBox>
            )}
        </>
    );
}

function CanvasProgressBar({ fraction }: { fraction: number }): ReactElement {
    const { scale, palette } = useCanvas();
    const width = PROGRESS.barWidth * scale;
    const height = PROGRESS.barHeight * scale;
    return (
        <View
            style={[
                styles.bar,
                { width, marginLeft: PROGRESS.gap * scale, backgroundColor: palette.accent },
            ]}
        >
            <View
                style={[
                    styles.bar,
                    { width: width * fraction, height, backgroundColor: palette.text },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    bar: { borderRadius: RADIUS.pill },
});
