import { Image } from 'expo-image';
import { type Dispatch, memo, type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { ImageQueueContext } from '../hooks/use-image-queue';
import type { ImageLoad, ImageQueueEvent } from '../rules/image-queue';
import { PiecePlaceholder } from './canvas/artwork';
import type { PieceImageProps } from './canvas/canvas-pieces';

type QueuedImageProps = { load: ImageLoad; isPhoto: boolean; dispatch: Dispatch<ImageQueueEvent> };

const QueuedImage = memo(function QueuedImage({
    load: { itemId, urls, status },
    isPhoto,
    dispatch,
}: QueuedImageProps): ReactElement | null {
    const [url] = urls;
    if (status === 'queued') return null;
    if (status === 'failed' || url === undefined) return <PiecePlaceholder />;
    return (
        <Image
            key={url}
            testID="poster-export-image"
            source={{ uri: url }}
            contentFit={isPhoto ? 'cover' : 'contain'}
            cachePolicy="disk"
            loading="eager"
            // Android decodes at the size of the view by default; iOS needs this flag. It fits the
            // image inside the view, which would blur a photo that has to cover it.
            enforceEarlyResizing={!isPhoto}
            // `onLoad` fires before the view has the image.
            onDisplay={() => dispatch({ type: 'displayed', itemId, url })}
            onError={() => dispatch({ type: 'failed', itemId, url })}
            style={StyleSheet.absoluteFill}
        />
    );
});

/**
 * A piece's image in the export. It uses expo-image, because an SVG `Image` reports no failure and
 * does not read the disk cache that holds the catalogue's images offline.
 */
export function ExportImage({ piece }: PieceImageProps): ReactElement | null {
    const queue = useContext(ImageQueueContext);
    const load = queue?.loads.find(({ itemId }) => itemId === piece.item.id);
    return queue && load ? (
        <QueuedImage load={load} isPhoto={piece.isPhoto} dispatch={queue.dispatch} />
    ) : null;
}
