import { LIMITS } from '@boxling/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerSystemSettings, type PhotoSource } from '@/components/offer-system-settings';
import { showErrorToast, showToast } from '@/components/toast';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';
import { addDraftPhoto } from '../draft/photos';
import { useDraftStore } from '../draft/store';

export type PhotoImport = {
    /** Photos that are being resized and are not in the draft yet. */
    pendingCount: number;
    importImages: (images: LocalImage[]) => Promise<void>;
    pickImages: (source: PhotoSource) => void;
};

export function usePhotoImport(): PhotoImport {
    const { t } = useTranslation(['feed', 'common']);
    const services = useServices();
    const [pendingCount, setPendingCount] = useState(0);

    async function importImages(images: LocalImage[]): Promise<void> {
        const { id: draftId, photos } = useDraftStore.getState();
        if (photos.length + images.length > LIMITS.postPhotoCount) {
            showToast(t('compose.photoLimit', { max: LIMITS.postPhotoCount }));
        }
        setPendingCount((count) => count + images.length);
        // One at a time: a decoded camera photo takes tens of megabytes.
        for (const image of images) {
            await addDraftPhoto(services, image, draftId).catch(() =>
                showToast(t('common:errors.invalid_image'), { icon: 'alert-circle-outline' })
            );
            setPendingCount((count) => count - 1);
        }
    }

    async function pickImages(source: PhotoSource): Promise<void> {
        const { photoPicker } = services;
        const photoCount = useDraftStore.getState().photos.length + pendingCount;
        const result =
            source === 'camera'
                ? await photoPicker.takePhoto()
                : await photoPicker.pickPhotos(LIMITS.postPhotoCount - photoCount);
        if (result.status === 'picked') await importImages(result.images);
        if (result.status === 'denied') await offerSystemSettings(services.systemSettings, source);
    }

    return {
        pendingCount,
        importImages,
        pickImages: (source) => pickImages(source).catch(showErrorToast),
    };
}
