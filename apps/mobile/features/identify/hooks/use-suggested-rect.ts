import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';
import type { CropRect } from '../rules/crop-rect';
import { SUGGESTION_BITMAP_SIDE, suggestCropRect } from '../rules/suggest-crop-rect';

type Suggestion = { rect: CropRect | undefined; isError: boolean };

/** The suggestion blocks the JavaScript thread, so it is computed only once `isPhotoLoaded`. */
export function useSuggestedRect(photo: LocalImage, isPhotoLoaded: boolean): Suggestion {
    const { imageEditor } = useServices();
    const { data: bitmap, isError } = useQuery({
        queryKey: ['identify', 'bitmap', photo.uri],
        queryFn: () => imageEditor.readPixels(photo, SUGGESTION_BITMAP_SIDE),
        staleTime: 'static',
    });
    const rect = useMemo(
        () => (bitmap && isPhotoLoaded ? suggestCropRect(bitmap) : undefined),
        [bitmap, isPhotoLoaded]
    );
    return { rect, isError };
}
