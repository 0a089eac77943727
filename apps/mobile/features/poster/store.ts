import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onSignOut } from '@/features/auth';
import { createPersistOptions } from '@/lib/storage';
import type { DeviceServices, Files, Unsubscribe } from '@/services/types';
import type { PosterDraft, SavedPoster } from './rules/poster';

const POSTERS_DIRECTORY = 'posters';

/** `posters` is ordered newest first. */
type PosterState = { posters: SavedPoster[] };

export const usePosterStore = create<PosterState>()(
    persist((): PosterState => ({ posters: [] }), createPersistOptions<PosterState>('posters', 1))
);

function findPoster({ posters }: PosterState, posterId: string): SavedPoster | undefined {
    return posters.find((poster) => poster.id === posterId);
}

export function useSavedPoster(posterId: string): SavedPoster | undefined {
    return usePosterStore((state) => findPoster(state, posterId));
}

function listOtherPosters(posterId: string): SavedPoster[] {
    return usePosterStore.getState().posters.filter((poster) => poster.id !== posterId);
}

/** Stores the image at `imageUri` with its draft, replacing an earlier version of the poster. */
export async function savePoster(
    files: Files,
    posterId: string,
    draft: PosterDraft,
    imageUri: string
): Promise<void> {
    const generatedAt = Date.now();
    // Each version has its own file name, because image views cache by URI.
    const filePath = `${POSTERS_DIRECTORY}/${posterId}/boxling-poster-${generatedAt}.png`;
    await files.storeFile(imageUri, filePath);
    const previousVersion = findPoster(usePosterStore.getState(), posterId);
    const poster = { ...draft, id: posterId, filePath, generatedAt };
    await usePosterStore.setState({ posters: [poster, ...listOtherPosters(posterId)] });
    if (previousVersion) await files.deleteStoredPath(previousVersion.filePath);
}

export async function deletePoster(files: Files, posterId: string): Promise<void> {
    await files.deleteStoredPath(`${POSTERS_DIRECTORY}/${posterId}`);
    await usePosterStore.setState({ posters: listOtherPosters(posterId) });
}

/** Erases the posters and their files when their account signs out. */
export function startPosterCleanup({ files }: DeviceServices): Unsubscribe {
    return onSignOut(async () => {
        await Promise.all([
            usePosterStore.setState({ posters: [] }),
            files.deleteStoredPath(POSTERS_DIRECTORY),
        ]);
    });
}
