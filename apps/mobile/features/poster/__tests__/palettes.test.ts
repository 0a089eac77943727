import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { describe, expect, test } from 'vitest';
import { POSTER_PALETTES } from '../rules/palettes';

extend([a11yPlugin]);

describe.each(Object.entries(POSTER_PALETTES))('the %s palette', (_, palette) => {
    test.each([
        ['text', 'background'],
        ['text', 'card'],
        ['text', 'accent'],
        ['mutedText', 'background'],
        ['mutedText', 'card'],
    ] as const)('has 4.5:1 contrast for %s on %s', (textColor, surfaceColor) => {
        expect(colord(palette[textColor]).contrast(palette[surfaceColor])).toBeGreaterThanOrEqual(
            4.5
        );
    });
});
