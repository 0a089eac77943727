import { LIMITS, MEDIA_SIZES } from '@boxling/contract';
import { randomUUID } from 'expo-crypto';
import { showErrorToast } from '@/components/toast';
import type { DeviceServices, Files, ImageRenderOptions, LocalImage } from '@/services/types';
import type { DraftPhoto } from '../rules/draft';
import { useDraftStore } from './store';

const RENDER_OPTIONS: ImageRenderOptions = {
    maxSide: MEDIA_SIZES.large,
    format: 'jpeg',
    quality: 0.88,
};

function getPhotoPath(photoId: string): string {
    return `post-draft/${photoId}.jpg`;
}

export function deletePhotoFile(files: Files, photoId: string): void {
    files.deleteStoredPath(getPhotoPath(photoId)).catch(showErrorToast);
}

/** Stores a resized copy of `image`, without metadata, and appends it to the draft. */
export async function addDraftPhoto(
    { imageEditor, files }: DeviceServices,
    image: LocalImage,
    draftId: string
): Promise<void> {
    const id = randomUUID();
    const rendered = await imageEditor.renderImage(image, RENDER_OPTIONS);
    await files.storeFile(rendered.uri, getPhotoPath(id));
    const addedPhotos = await locatePhotos(files, [{ id, uri: rendered.uri }]);

    const draft = useDraftStore.getState();
    if (draft.id === draftId && draft.photos.length < LIMITS.postPhotoCount) {
        useDraftStore.setState({ photos: [...draft.photos, ...addedPhotos] });
    } else {
        deletePhotoFile(files, id);
    }
}

export function removeDraftPhoto(files: Files, photoId: string): void {
    useDraftStore.setState(({ photos }) => ({ photos: photos.filter(({ id }) => id !== photoId) }));
    deletePhotoFile(files, photoId);
}

/** Returns `photos` with the current URIs of their files, omitting those whose file is absent. */
export async function locatePhotos(files: Files, photos: DraftPhoto[]): Promise<DraftPhoto[]> {
    const uris = await Promise.all(photos.map(({ id }) => files.findStoredFile(getPhotoPath(id))));
    return photos.flatMap((photo, index) => {
        const uri = uris[index];
        return uri ? { ...photo, uri } : [];
    });
}
