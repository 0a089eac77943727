/** `display` is Anton; `text` is Inter, measured at its bold weight. */
type Typeface = 'display' | 'text';

/** Advance widths in em from the font files, rounded up to 0.05. */
const GLYPH_WIDTHS: Record<Typeface, [width: number, characters: string][]> = {
    display: [
        [0.25, " !',.:;I|’‘·"],
        [0.35, '()-1<=>[]`{}×–'],
        [0.4, '+FLT_'],
        [0.45, '"/EYZ\\'],
        [0.5, '$*023456789?ABCDGHJKNOPQRSUVX^~“”'],
        [0.6, '#&—'],
        [0.75, 'MW…'],
    ],
    text: [
        [0.25, ' '],
        [0.3, 'Iijl'],
        [0.35, "!',.:;’‘·"],
        [0.4, '()/[\\]`ft|'],
        [0.45, '1r'],
        [0.5, '-^_{}–'],
        [0.6, '"*7?FJLaceksvxz“”'],
        [0.65, '#23569EPbdghnopquy'],
        [0.7, '$&+048<=>BRSTZ~×'],
        [0.75, 'ACDHKUVXY'],
        [0.8, 'GNOQ'],
        [0.95, 'Mmw'],
    ],
};

const CJK_WIDTH = 1.02;
const EMOJI_WIDTH = 1.4;
const UNKNOWN_WIDTH = 1.15;

/** Chinese and Japanese characters, with their punctuation and full-width forms. */
export const CJK_CHARACTER = /[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF]/;
export const EMOJI = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;
// Hermes has no Intl.Segmenter. This keeps flags, joined emoji and accented letters whole.
const GRAPHEME =
    /\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/gu;

export function splitGraphemes(text: string): string[] {
    return text.match(GRAPHEME) ?? [];
}

function estimateGraphemeWidth(grapheme: string, typeface: Typeface): number {
    if (EMOJI.test(grapheme)) return EMOJI_WIDTH;
    if (CJK_CHARACTER.test(grapheme)) return CJK_WIDTH;
    const baseLetter = grapheme.normalize('NFD').charAt(0);
    const entry = GLYPH_WIDTHS[typeface].find(([, characters]) => characters.includes(baseLetter));
    return entry?.[0] ?? UNKNOWN_WIDTH;
}

/**
 * Returns an upper estimate of the width of `text`, in em. Unlike a native measurement, it gives
 * the preview and the export the same line breaks.
 */
export function estimateTextWidth(text: string, typeface: Typeface): number {
    return splitGraphemes(text).reduce(
        (width, grapheme) => width + estimateGraphemeWidth(grapheme, typeface),
        0
    );
}
