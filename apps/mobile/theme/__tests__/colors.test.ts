import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { describe, expect, test } from 'vitest';
import { PALETTES } from '../colors';

extend([a11yPlugin]);

const TEXT_BACKGROUNDS = {
    foreground: ['background', 'card', 'separator', 'selectedSegment'],
    mutedForeground: ['background', 'card', 'inset', 'separator', 'sheet'],
    accent: ['background', 'card', 'separator', 'accentBackground'],
    destructive: ['background', 'card'],
    inverseForeground: ['foreground', 'accent', 'wishlist', 'destructive'],
    secretForeground: ['secretBackground'],
};

const COLOR_PAIRS = Object.entries(TEXT_BACKGROUNDS).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background])
);

describe.each(Object.entries(PALETTES))('the %s palette', (_scheme, colors) => {
    test.each(COLOR_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
        expect(colord(colors[text]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
    });
});
