import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { type ItemDetails, loadItemDetails } from '@/features/catalogue';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';
import { fetchCandidates } from '../api';
import { renderCrop } from '../render-crop';
import type { CropRect } from '../rules/crop-rect';

export type Match = ItemDetails & { score: number };

export type MatchResult = { cropUri: string; matches: Match[] };

export function useFindMatches(photo: LocalImage): UseMutationResult<MatchResult, Error, CropRect> {
    const services = useServices();
    return useMutation({
        mutationFn: async (rect) => {
            const crop = await renderCrop(services, photo, rect);
            const candidates = await fetchCandidates(services.files, crop.uri);
            const detailsList = await loadItemDetails(candidates.map(({ itemId }) => itemId));
            const matches = candidates.flatMap(({ itemId, score }) => {
                const details = detailsList.find(({ item }) => item.id === itemId);
                return details ? [{ ...details, score }] : [];
            });
            return { cropUri: crop.uri, matches };
        },
    });
}
