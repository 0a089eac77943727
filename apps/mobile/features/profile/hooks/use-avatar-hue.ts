import { getSizedImageUrl } from '@boxling/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '@/services/context';
import type { ImageEditor } from '@/services/types';
import { findDominantHue } from '../rules/banner-colors';

const SAMPLE_SIDE = 24;

async function readHue(imageEditor: ImageEditor, avatarUrl: string): Promise<number | null> {
    const uri = getSizedImageUrl(avatarUrl, 'thumbnail');
    const image = { uri, width: SAMPLE_SIDE, height: SAMPLE_SIDE };
    return findDominantHue(await imageEditor.readPixels(image, SAMPLE_SIDE));
}

/** `hue` is null for an avatar that is absent, grey or unreadable. */
export function useAvatarHue(avatarUrl: string | null): { hue: number | null; isLoading: boolean } {
    const { imageEditor } = useServices();
    const { data: hue = null, isLoading } = useQuery({
        queryKey: ['avatarHue', avatarUrl],
        queryFn: avatarUrl ? () => readHue(imageEditor, avatarUrl) : skipToken,
        staleTime: Number.POSITIVE_INFINITY,
    });
    return { hue, isLoading };
}
