import { countCodePoints, LIMITS } from '@boxling/contract';
import { MIN_FONT_SIZE, type TextBox } from './geometry';
import { CJK_CHARACTER, EMOJI, estimateTextWidth, splitGraphemes } from './text-width';

export const TITLE_LINE_HEIGHT = 1.14;

const ELLIPSIS = '…';
/** A line shrinks to this fraction of its font size before it is truncated. */
const MIN_SHRINK_RATIO = 0.75;
const NO_BREAK_BEFORE =
    /[、。，．！？：；）」』】》・ー～々ぁぃぅぇぉっゃゅょァィゥェォッャュョ!?,.:;)]/;
const NO_BREAK_AFTER = /[（「『【《(]/;
const CLAUSE_END = /[、。，！？：,:!?]$/;
const CLAUSE_BREAK_BONUS = 7;
const TRAILING_SEPARATORS = /[\s\-–—:;,·&/(×、，：・]+$/;

type FittedTitle = { lines: string[]; fontSize: number };

function isWordBoundary(previous: string, next: string): boolean {
    if (next === ' ') return true;
    if (NO_BREAK_AFTER.test(previous) || NO_BREAK_BEFORE.test(next)) return false;
    return CJK_CHARACTER.test(previous + next) || EMOJI.test(previous + next);
}

/** Lists the proper prefixes of `text` that end between graphemes, shortest first. */
function listPrefixes(text: string): { prefix: string; endsWord: boolean }[] {
    const graphemes = splitGraphemes(text);
    return graphemes.slice(1).map((next, index) => ({
        prefix: graphemes.slice(0, index + 1).join(''),
        endsWord: isWordBoundary(graphemes[index] ?? '', next),
    }));
}

/** Returns the prefixes of at most `maxLength` that end a word, or all of them if none does. */
function listBreakPrefixes(text: string, maxLength = Number.POSITIVE_INFINITY): string[] {
    const prefixes = listPrefixes(text).filter(
        ({ prefix }) => countCodePoints(prefix) <= maxLength
    );
    const wordPrefixes = prefixes.filter(({ endsWord }) => endsWord);
    return (wordPrefixes.length > 0 ? wordPrefixes : prefixes).map(({ prefix }) => prefix);
}

function collapseWhitespace(text: string): string {
    return text.trim().replace(/\s+/g, ' ');
}

/** Shortens `title` to the title limit at a word boundary. */
export function shortenTitle(title: string): string {
    const text = collapseWhitespace(title);
    if (countCodePoints(text) <= LIMITS.posterTitleLength) return text;
    const head = splitGraphemes(text)
        .slice(0, LIMITS.posterTitleLength + 1)
        .join('');
    const longestPrefix = listBreakPrefixes(head, LIMITS.posterTitleLength).at(-1) ?? '';
    return longestPrefix.replace(TRAILING_SEPARATORS, '');
}

/** The cost is the difference between the widths of the two lines, in em. */
function computeBreakCost(text: string, firstLine: string): number {
    const imbalance = Math.abs(
        2 * estimateTextWidth(firstLine, 'display') - estimateTextWidth(text, 'display')
    );
    return CLAUSE_END.test(firstLine) ? imbalance - CLAUSE_BREAK_BONUS : imbalance;
}

function fitTitleLines(lines: string[], box: TextBox): FittedTitle {
    const width = Math.max(...lines.map((line) => estimateTextWidth(line, 'display')));
    const height = lines.length * TITLE_LINE_HEIGHT;
    return { lines, fontSize: Math.min(box.fontSize, box.width / width, box.height / height) };
}

/** Sets `title` in capitals on one or two lines, whichever allows the larger font in `box`. */
export function fitTitle(title: string, box: TextBox): FittedTitle {
    const text = collapseWhitespace(title).toUpperCase();
    const oneLine = fitTitleLines([text], box);
    const prefixes = listBreakPrefixes(text);
    if (prefixes.length === 0) return oneLine;
    const firstLine = prefixes.reduce((best, prefix) =>
        computeBreakCost(text, prefix) <= computeBreakCost(text, best) ? prefix : best
    );
    const twoLines = fitTitleLines([firstLine.trim(), text.slice(firstLine.length).trim()], box);
    return twoLines.fontSize > oneLine.fontSize ? twoLines : oneLine;
}

/** Fits one line of `text` in `box`: first with a smaller font, then with an ellipsis. */
export function fitLine(
    text: string,
    box: Pick<TextBox, 'width' | 'fontSize'>
): { text: string; fontSize: number } {
    const minFontSize = Math.max(MIN_FONT_SIZE, box.fontSize * MIN_SHRINK_RATIO);
    const fontSize = Math.min(box.fontSize, box.width / estimateTextWidth(text, 'text'));
    if (fontSize >= minFontSize) return { text, fontSize };

    let remainingWidth = box.width / minFontSize - estimateTextWidth(ELLIPSIS, 'text');
    let prefix = '';
    for (const grapheme of splitGraphemes(text)) {
        remainingWidth -= estimateTextWidth(grapheme, 'text');
        if (remainingWidth < 0) break;
        prefix += grapheme;
    }
    return { text: prefix.replace(TRAILING_SEPARATORS, '') + ELLIPSIS, fontSize: minFontSize };
}
