import { describe, expect, test } from 'vitest';
import { fitLine, fitTitle, shortenTitle, TITLE_LINE_HEIGHT } from '../rules/fit-text';
import { estimateTextWidth, splitGraphemes } from '../rules/text-width';
import { createContent } from './fixtures';

const TITLE_BOX = createContent({}).layout.title;
const FAMILY = '👨‍👩‍👧‍👦';

describe('fitTitle', () => {
    test.each([
        ['Latin', 'The figures that I am still looking for!'],
        ['wide Latin without spaces', 'W'.repeat(40)],
        ['Chinese', '我的盲盒收藏清单'.repeat(5)],
        ['Japanese', 'シークレットが出た！'.repeat(4)],
        ['emoji', '🎀'.repeat(40)],
        ['one short word and emoji', `I ${'🎀'.repeat(38)}`],
    ])('fits 40 characters of %s whole', (_, title) => {
        const { lines, fontSize } = fitTitle(title, TITLE_BOX);
        const width =
            Math.max(...lines.map((line) => estimateTextWidth(line, 'display'))) * fontSize;
        expect(lines.join('').replaceAll(' ', '')).toBe(title.toUpperCase().replaceAll(' ', ''));
        expect(Math.round(width)).toBeLessThanOrEqual(TITLE_BOX.width);
        expect(Math.round(lines.length * fontSize * TITLE_LINE_HEIGHT)).toBeLessThanOrEqual(
            TITLE_BOX.height
        );
        expect(fontSize).toBeGreaterThan(32);
    });

    test('sets a short title on one line at the full size', () => {
        expect(fitTitle('My wishlist', TITLE_BOX)).toEqual({
            lines: ['MY WISHLIST'],
            fontSize: TITLE_BOX.fontSize,
        });
    });

    test('breaks a long title between words into balanced lines', () => {
        expect(fitTitle('Every figure that I am still looking for', TITLE_BOX).lines).toEqual([
            'EVERY FIGURE THAT I',
            'AM STILL LOOKING FOR',
        ]);
    });

    test('prefers to break after a clause', () => {
        expect(fitTitle('ずっと探している子たち、交換しませんか', TITLE_BOX).lines).toEqual([
            'ずっと探している子たち、',
            '交換しませんか',
        ]);
    });

    test('starts no line with closing punctuation', () => {
        const { lines } = fitTitle(`${'盲'.repeat(15)}」${'盒'.repeat(14)}`, TITLE_BOX);
        expect(lines[1]).toMatch(/^[盲盒]/);
    });
});

describe('shortenTitle', () => {
    test.each([
        ['keeps 40 code points', '🎀'.repeat(40), '🎀'.repeat(40)],
        [
            'cuts between words',
            'The Monsters Exciting Macaron Vinyl Face Blind Box',
            'The Monsters Exciting Macaron Vinyl Face',
        ],
        [
            'drops a trailing separator',
            'Glubbo and the Midnight Aquarium - Anniversary Edition',
            'Glubbo and the Midnight Aquarium',
        ],
        ['cuts a single long word', 'a'.repeat(50), 'a'.repeat(40)],
        ['cuts Chinese between characters', '盲'.repeat(50), '盲'.repeat(40)],
        ['keeps a joined emoji whole', FAMILY.repeat(6), FAMILY.repeat(5)],
        ['collapses whitespace', '  Deep \n Sea ', 'Deep Sea'],
    ])('%s', (_, title, expected) => {
        expect(shortenTitle(title)).toBe(expected);
    });
});

describe('fitLine', () => {
    const box = { width: 200, fontSize: 24 };

    test('keeps a line that fits', () => {
        expect(fitLine('Moon Jelly', box)).toEqual({ text: 'Moon Jelly', fontSize: 24 });
    });

    test('shrinks a line before it truncates', () => {
        const { text, fontSize } = fitLine('Morning Croissant', box);
        expect(text).toBe('Morning Croissant');
        expect(fontSize).toBeLessThan(24);
    });

    test('truncates a line at the readable size', () => {
        expect(fitLine('Morning Croissant with Apricot Jam', box)).toEqual({
            text: 'Morning Croissant…',
            fontSize: 18,
        });
    });
});

test('splitGraphemes keeps flags, joined emoji, skin tones, keycaps and accents whole', () => {
    const graphemes = ['🇯🇵', '🇨🇳', FAMILY, '👍🏽', '1️⃣', 'e\u0301', '盲'];
    expect(splitGraphemes(graphemes.join(''))).toEqual(graphemes);
});
