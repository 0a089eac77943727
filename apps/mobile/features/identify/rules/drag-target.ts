import type { Size } from '@/services/types';
import type { Corner, CropRect } from './crop-rect';

export type DragTarget = Corner | 'frame';

/** Distance in points within which a touch grabs a corner. */
const CORNER_TOUCH_RADIUS = 32;

/** Returns what a touch at `point` drags. `point` and `photoSize` are in points. */
export function findDragTarget(
    rect: CropRect,
    point: { x: number; y: number },
    photoSize: Size
): DragTarget | null {
    'worklet';
    const halfWidth = (rect.w * photoSize.width) / 2;
    const halfHeight = (rect.h * photoSize.height) / 2;
    const offsetX = point.x - (rect.x * photoSize.width + halfWidth);
    const offsetY = point.y - (rect.y * photoSize.height + halfHeight);
    const cornerDistance = Math.hypot(
        Math.abs(offsetX) - halfWidth,
        Math.abs(offsetY) - halfHeight
    );
    // The corners' touch areas cover a small frame, whose centre must still move it.
    if (cornerDistance <= Math.min(CORNER_TOUCH_RADIUS, Math.hypot(offsetX, offsetY))) {
        return { isLeft: offsetX < 0, isTop: offsetY < 0 };
    }
    return Math.abs(offsetX) <= halfWidth && Math.abs(offsetY) <= halfHeight ? 'frame' : null;
}
