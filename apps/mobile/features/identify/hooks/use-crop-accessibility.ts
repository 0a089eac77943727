import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type ViewProps } from 'react-native';
import type { Size } from '@/services/types';
import { type CropRect, computeMinSize, growRect, moveRect } from '../rules/crop-rect';
import type { CropControlProps } from './use-crop-gesture';

const STEP = 0.05;

const ACTIONS = [
    { name: 'increment', move: [0, 0], grow: [2, 2] },
    { name: 'decrement', move: [0, 0], grow: [-2, -2] },
    { name: 'moveLeft', move: [-1, 0], grow: [0, 0] },
    { name: 'moveRight', move: [1, 0], grow: [0, 0] },
    { name: 'moveUp', move: [0, -1], grow: [0, 0] },
    { name: 'moveDown', move: [0, 1], grow: [0, 0] },
    { name: 'widen', move: [0, 0], grow: [2, 0] },
    { name: 'narrow', move: [0, 0], grow: [-2, 0] },
] as const;

function applyAction(
    rect: CropRect,
    { move, grow }: (typeof ACTIONS)[number],
    minSize: Size
): CropRect {
    const grownRect = growRect(rect, { x: grow[0] * STEP, y: grow[1] * STEP }, minSize);
    return moveRect(grownRect, { x: move[0] * STEP, y: move[1] * STEP });
}

/** Returns the props that let a screen reader read, move and resize the frame. */
export function useCropAccessibility({
    rect,
    photoSize,
    isDisabled,
    onChange,
}: CropControlProps): ViewProps {
    const { t } = useTranslation('identify');

    function describeRect({ x, y, w, h }: CropRect): string {
        const [left, top, width, height] = [x, y, w, h].map((value) => Math.round(value * 100));
        return t('frame.value', { left, top, width, height });
    }

    return {
        accessible: true,
        accessibilityRole: 'adjustable',
        'aria-label': t('frame.label'),
        'aria-valuetext': describeRect(rect),
        'aria-disabled': isDisabled,
        accessibilityActions: ACTIONS.map(({ name }) => ({ name, label: t(`frame.${name}`) })),
        onAccessibilityAction: ({ nativeEvent }) => {
            const action = ACTIONS.find(({ name }) => name === nativeEvent.actionName);
            if (!action || isDisabled) return;
            const nextRect = applyAction(rect, action, computeMinSize(photoSize));
            onChange(nextRect);
            AccessibilityInfo.announceForAccessibility(describeRect(nextRect));
        },
    };
}
