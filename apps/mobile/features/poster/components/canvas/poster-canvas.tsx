import { type ComponentType, type ReactElement, type Ref, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PosterContent } from '../../rules/content';
import { CanvasContext } from './canvas-context';
import { CanvasFooter } from './canvas-footer';
import { CanvasHeader } from './canvas-header';
import { CanvasPieces, type PieceImageProps } from './canvas-pieces';
import { DisplayLine } from './canvas-text';

type PosterCanvasProps = {
    title: string;
    content: PosterContent;
    /** In points. */
    width: number;
    /** Fills a piece's square with its image or a placeholder. */
    PieceImage: ComponentType<PieceImageProps>;
    ref?: Ref<View>;
};

/** Draws a poster at any width. The preview and the export are both this component. */
export function PosterCanvas({
    title,
    content,
    width,
    PieceImage,
    ref,
}: PosterCanvasProps): ReactElement {
    const { layout, palette } = content;
    const scale = width / layout.width;
    const canvas = useMemo(() => ({ scale, palette }), [scale, palette]);
    return (
        <View
            ref={ref}
            collapsable={false}
            style={[
                styles.canvas,
                { width, height: layout.height * scale, backgroundColor: palette.background },
            ]}
        >
            <CanvasContext value={canvas}>
                <CanvasPieces content={content} PieceImage={PieceImage} />
                <CanvasHeader title={title} content={content} />
                {content.headings.map(({ text, box }) => (
                    <DisplayLine key={text} text={text.toUpperCase()} box={box} />
                ))}
                <CanvasFooter box={layout.footer} handle={content.handle} />
            </CanvasContext>
        </View>
    );
}

const styles = StyleSheet.create({ canvas: { overflow: 'hidden' } });
