import type { Files } from '@/services/types';
import { deletePhotoFile, locatePhotos } from './photos';
import { createEmptyDraft, setPublication, useDraftStore } from './store';

export async function restoreDraft(files: Files): Promise<void> {
    await useDraftStore.persist.rehydrate();
    // iOS moves the document directory on an app update, which invalidates the stored URIs.
    useDraftStore.setState({ photos: await locatePhotos(files, useDraftStore.getState().photos) });
}

export function clearDraft(files: Files): void {
    for (const { id } of useDraftStore.getState().photos) deletePhotoFile(files, id);
    useDraftStore.setState(createEmptyDraft());
    setPublication({ status: 'idle' });
}
