import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '@/components/action-sheet';
import { offerSystemSettings, type PhotoSource } from '@/components/offer-system-settings';
import { showErrorToast } from '@/components/toast';
import { useServices } from '@/services/context';
import type { LocalImage, PhotoPickResult, Size } from '@/services/types';

type ImagePicker = {
    pickPhotos(maxCount: number): Promise<void>;
    /** The ways to add images: one cropped to `cropSize`, up to `maxCount` whole, or the camera. */
    listSources(cropSize: Size, maxCount: number): SheetAction[];
};

export function useImagePicker(
    onPicked: (images: [LocalImage, ...LocalImage[]]) => void
): ImagePicker {
    const { t } = useTranslation('moderation');
    const { photoPicker, systemSettings } = useServices();
    // A pick can take seconds to resolve, and the form can change meanwhile.
    const onPickedRef = useRef(onPicked);
    useEffect(() => {
        onPickedRef.current = onPicked;
    });

    async function handleResult(
        source: PhotoSource,
        pendingResult: Promise<PhotoPickResult>
    ): Promise<void> {
        try {
            const result = await pendingResult;
            if (result.status === 'picked') onPickedRef.current(result.images);
            if (result.status === 'denied') await offerSystemSettings(systemSettings, source);
        } catch (error) {
            showErrorToast(error);
        }
    }

    function pickPhotos(maxCount: number): Promise<void> {
        return handleResult('gallery', photoPicker.pickPhotos(maxCount));
    }

    function listSources(size: Size, maxCount: number): SheetAction[] {
        return [
            {
                label: t('images.crop'),
                icon: 'crop-outline',
                onPress: () =>
                    handleResult(
                        'gallery',
                        photoPicker.pickCroppedPhoto({ size, isCircular: false })
                    ),
            },
            {
                label: t('images.whole'),
                icon: 'images-outline',
                onPress: () => pickPhotos(maxCount),
            },
            {
                label: t('images.camera'),
                icon: 'camera-outline',
                onPress: () => handleResult('camera', photoPicker.takePhoto()),
            },
        ];
    }

    return { pickPhotos, listSources };
}
