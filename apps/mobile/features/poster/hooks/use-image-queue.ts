import { createContext, type Dispatch, useEffect, useMemo, useReducer } from 'react';
import type { PlacedPiece } from '../rules/content';
import {
    createImageQueue,
    IMAGE_TIMEOUT_MS,
    type ImageLoad,
    type ImageQueueEvent,
    reduceImageQueue,
    THUMBNAIL_FALLBACK_MS,
} from '../rules/image-queue';

type ImageQueue = { loads: ImageLoad[]; dispatch: Dispatch<ImageQueueEvent> };

export const ImageQueueContext = createContext<ImageQueue | null>(null);

/** Tracks the image of each of `pieces`, as they are on the first render, until it settles. */
export function useImageQueue(pieces: PlacedPiece[]): ImageQueue {
    const [loads, dispatch] = useReducer(reduceImageQueue, pieces, createImageQueue);
    useEffect(() => {
        const fallbackTimer = setTimeout(
            () => dispatch({ type: 'thumbnailFallback' }),
            THUMBNAIL_FALLBACK_MS
        );
        const timeoutTimer = setTimeout(() => dispatch({ type: 'timeout' }), IMAGE_TIMEOUT_MS);
        return () => {
            clearTimeout(fallbackTimer);
            clearTimeout(timeoutTimer);
        };
    }, []);
    return useMemo(() => ({ loads, dispatch }), [loads]);
}
