import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RemoteImage } from '@/components/remote-image';
import type { Size } from '@/services/types';
import { createThemedStyles, SCREEN_MARGIN } from '@/theme';
import type { PosterContent } from '../rules/content';
import { fitPosterSize } from '../rules/geometry';
import { selectMediaSize } from '../rules/image-queue';
import type { PosterSizeName } from '../rules/poster';
import { PiecePlaceholder } from './canvas/artwork';
import { useCanvas } from './canvas/canvas-context';
import type { PieceImageProps } from './canvas/canvas-pieces';
import { PosterCanvas } from './canvas/poster-canvas';

const WINDOW_HEIGHT_FRACTION = 0.42;

export function usePreviewBounds(): Size {
    const { width, height } = useWindowDimensions();
    return {
        width: width - 2 * SCREEN_MARGIN,
        height: Math.round(height * WINDOW_HEIGHT_FRACTION),
    };
}

function PreviewImage({ piece }: PieceImageProps): ReactElement {
    const { scale } = useCanvas();
    return (
        <RemoteImage
            url={piece.item.imageUrls[0]}
            size={selectMediaSize(piece, scale * PixelRatio.get())}
            contentFit={piece.isPhoto ? 'cover' : 'contain'}
            fallback={<PiecePlaceholder />}
            style={StyleSheet.absoluteFill}
        />
    );
}

type PosterPreviewProps = { title: string; content: PosterContent; size: PosterSizeName };

export function PosterPreview({ title, content, size }: PosterPreviewProps): ReactElement {
    const { t } = useTranslation('poster');
    const styles = useStyles();
    const bounds = usePreviewBounds();
    return (
        <View style={[styles.area, { height: bounds.height }]}>
            <View
                accessible
                role="img"
                aria-label={t('builder.preview', { title, count: content.pieces.length })}
                style={styles.frame}
            >
                <PosterCanvas
                    title={title}
                    content={content}
                    width={fitPosterSize(size, bounds).width}
                    PieceImage={PreviewImage}
                />
            </View>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    area: { alignItems: 'center', justifyContent: 'center' },
    frame: {
        overflow: 'hidden',
        borderRadius: 6,
        boxShadow: `0 0 0 1px ${colors.separator}, 0 1px 6px rgba(0, 0, 0, 0.16)`,
    },
}));
