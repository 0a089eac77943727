import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast';
import { onForeground } from '@/lib/app-state';
import { useServices } from '@/services/context';
import type { LocalImage } from '@/services/types';

export type PhotoSource = 'camera' | 'gallery';

type PhotoSourceState = {
    pickPhoto: (source: PhotoSource) => Promise<void>;
    /** The source whose permission the user has denied. */
    deniedSource: PhotoSource | null;
};

export function usePhotoSource(
    onPicked: (photo: LocalImage, source: PhotoSource) => void
): PhotoSourceState {
    const { t } = useTranslation('identify');
    const { photoPicker } = useServices();
    const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
    const isPickerOpenRef = useRef(false);

    useEffect(() => {
        if (!deniedSource) return;
        // The gallery's permission cannot be read without opening it, so the next tap checks it.
        return onForeground(async () => {
            if (deniedSource === 'gallery' || (await photoPicker.hasCameraPermission())) {
                setDeniedSource(null);
            }
        });
    }, [deniedSource, photoPicker]);

    async function pickPhoto(source: PhotoSource): Promise<void> {
        if (isPickerOpenRef.current) return;
        isPickerOpenRef.current = true;
        try {
            const result = await (source === 'camera'
                ? photoPicker.takePhoto()
                : photoPicker.pickPhotos(1));
            setDeniedSource(result.status === 'denied' ? source : null);
            if (result.status === 'picked') onPicked(result.images[0], source);
        } catch {
            showToast(t(`${source}.failure`), { icon: 'alert-circle-outline' });
        } finally {
            isPickerOpenRef.current = false;
        }
    }

    return { pickPhoto, deniedSource };
}
