import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { expect, test } from 'vitest';
import { PALETTES } from '@/theme/colors';
import { computeBannerColors, findDominantHue } from '../rules/banner-colors';

extend([a11yPlugin]);

const GREY = [90, 90, 90, 255];
const BLUE = [0, 0, 200, 255];
const PALE_RED = [250, 230, 230, 255];

const createBitmap = (...pixels) => ({
    width: pixels.length,
    height: 1,
    data: Uint8Array.from(pixels.flat()),
});

test('one strong colour outweighs more pixels that are pale or grey', () => {
    expect(findDominantHue(createBitmap(GREY, GREY, PALE_RED, PALE_RED, BLUE))).toBe(240);
});

test('a grey image has no hue', () => {
    expect(findDominantHue(createBitmap(GREY, GREY))).toBeNull();
});

test.each(['light', 'dark'])(
    'the %s status bar has a contrast of 4.5 on every banner',
    (scheme) => {
        const colors = Array.from({ length: 360 }, (_, hue) =>
            computeBannerColors(hue, scheme)
        ).flat();

        const contrasts = colors.map((color) =>
            colord(color).contrast(PALETTES[scheme].foreground)
        );

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    }
);
