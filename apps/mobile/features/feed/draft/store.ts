import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistOptions } from '@/lib/storage';
import type { Draft } from '../rules/draft';

export function createEmptyDraft(): Draft {
    return { id: randomUUID(), text: '', photos: [], tags: [] };
}

/** The one unpublished post of the signed-in account. */
export const useDraftStore = create<Draft>()(
    persist(createEmptyDraft, {
        ...createPersistOptions<Draft>('post-draft', 1),
        skipHydration: true,
    })
);

type Publication =
    | { status: 'idle' }
    /** `progress` is the uploaded fraction of the photos, from 0 to 1. */
    | { status: 'running'; progress: number }
    | { status: 'failed'; message: string };

export const usePublicationStore = create<Publication>(() => ({ status: 'idle' }));

export function setPublication(publication: Publication): void {
    usePublicationStore.setState(publication, true);
}
