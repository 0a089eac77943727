import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';
import type { CropRect } from '../rules/crop-rect';
import { SUGGESTION_BITMAP_SIDE, suggestCropRect } from '../rules/suggest-crop-rect';

export function useSuggestedRect(photo: LocalImage): UseQueryResult<CropRect> {
    const { imageEditor } = useServices();
    return useQuery({
        queryKey: ['identify', 'suggestedRect', photo.uri],
        queryFn: async () =>
            suggestCropRect(await imageEditor.readPixels(photo, SUGGESTION_BITMAP_SIDE)),
        staleTime: 'static',
    });
}
