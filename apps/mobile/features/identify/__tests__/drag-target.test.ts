import { expect, test } from 'vitest';
import { findDragTarget } from '../rules/drag-target';

const PHOTO_SIZE = { width: 400, height: 400 };

test.each([
    ['just outside the top left corner', { x: 85, y: 85 }, { isLeft: true, isTop: true }],
    ['just inside the bottom right corner', { x: 285, y: 285 }, { isLeft: false, isTop: false }],
    ['inside the frame', { x: 200, y: 110 }, 'frame'],
    ['outside the frame', { x: 200, y: 50 }, null],
])('a touch %s', (_, point, expectedTarget) => {
    expect(findDragTarget({ x: 0.25, y: 0.25, w: 0.5, h: 0.5 }, point, PHOTO_SIZE)).toEqual(
        expectedTarget
    );
});

test('the centre of the smallest frame moves it', () => {
    expect(findDragTarget({ x: 0, y: 0, w: 0.11, h: 0.11 }, { x: 25, y: 25 }, PHOTO_SIZE)).toBe(
        'frame'
    );
});
