import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '@/services/types';
import { MOTION } from '@/theme';
import { type CropRect, computeMinSize, moveRect, resizeRect } from '../rules/crop-rect';
import { type DragTarget, findDragTarget } from '../rules/drag-target';

/** Padding between the gesture's view and the photo, in which a corner can still be grabbed. */
export const PHOTO_PADDING = 20;

export type CropControlProps = {
    rect: CropRect;
    /** Size of the photo on screen, in points. */
    photoSize: Size;
    isDisabled: boolean;
    onChange: (rect: CropRect) => void;
};

type Drag = { target: DragTarget; startRect: CropRect; startX: number; startY: number };

/** Tracks a drag on the UI thread in `liveRect`, and calls `onChange` when it ends. */
export function useCropGesture({ rect, photoSize, isDisabled, onChange }: CropControlProps): {
    gesture: PanGesture;
    liveRect: SharedValue<CropRect>;
} {
    const liveRect = useSharedValue(rect);
    const activeDrag = useSharedValue<Drag | null>(null);
    const minSize = computeMinSize(photoSize);

    useEffect(() => {
        liveRect.set(withTiming(rect, { duration: MOTION.shortMs }));
    }, [liveRect, rect]);

    const gesture = Gesture.Pan()
        .enabled(!isDisabled)
        .maxPointers(1)
        .minDistance(0)
        .onBegin(({ x, y }) => {
            const startRect = liveRect.get();
            const point = { x: x - PHOTO_PADDING, y: y - PHOTO_PADDING };
            const target = findDragTarget(startRect, point, photoSize);
            activeDrag.set(target && { target, startRect, startX: x, startY: y });
        })
        .onUpdate(({ x, y }) => {
            const drag = activeDrag.get();
            if (!drag) return;
            const offset = {
                x: (x - drag.startX) / photoSize.width,
                y: (y - drag.startY) / photoSize.height,
            };
            liveRect.set(
                drag.target === 'frame'
                    ? moveRect(drag.startRect, offset)
                    : resizeRect(drag.startRect, drag.target, offset, minSize)
            );
        })
        .onEnd(() => {
            if (activeDrag.get()) scheduleOnRN(onChange, liveRect.get());
        });

    return { gesture, liveRect };
}
