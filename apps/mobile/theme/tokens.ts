export const SCREEN_MARGIN = 16;

export const MIN_TOUCH_SIZE = 44;

export const RADIUS = { card: 16, field: 12, pill: 999 } as const;

export const MOTION = {
    shortMs: 200,
    longMs: 350,
    spring: { stiffness: 200, damping: 20, mass: 1 },
} as const;
