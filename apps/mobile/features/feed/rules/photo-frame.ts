import type { Size } from '@/services/types';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;
const MAX_WINDOW_HEIGHT_FRACTION = 0.8;
const MAX_CROPPED_FRACTION = 0.07;

export type PhotoFrame = { height: number; contentFit: 'cover' | 'contain' };

function computeCroppedFraction(photo: Size, frameAspectRatio: number): number {
    const ratio = photo.width / photo.height / frameAspectRatio;
    return 1 - Math.min(ratio, 1 / ratio);
}

/**
 * Sizes a post's full-width frame for its first photo. The photos fill the frame unless that
 * would crop much of one of them.
 */
export function computePhotoFrame(photoSizes: Size[], windowSize: Size): PhotoFrame {
    const [firstPhoto = { width: 1, height: 1 }] = photoSizes;
    const aspectRatio = Math.min(
        Math.max(firstPhoto.width / firstPhoto.height, MIN_ASPECT_RATIO),
        MAX_ASPECT_RATIO
    );
    const height = Math.round(
        Math.min(windowSize.width / aspectRatio, windowSize.height * MAX_WINDOW_HEIGHT_FRACTION)
    );
    const canFill = photoSizes.every(
        (photo) => computeCroppedFraction(photo, windowSize.width / height) <= MAX_CROPPED_FRACTION
    );
    return { height, contentFit: canFill ? 'cover' : 'contain' };
}
