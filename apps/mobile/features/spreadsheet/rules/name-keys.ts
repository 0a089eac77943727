import { normalizeSearchText } from '@/lib/search-text';

export type NameKeys = {
    key: string;
    /** The key without a leading or trailing "secret". */
    unmarkedKey: string;
    /** The key without a bracketed suffix such as "(Glow in the Dark)". */
    baseKey: string;
};

const OPENING_BRACKET = /[(（[【]/;
// These patterns apply to normalised text, in which katakana has become hiragana.
const SECRET_MARKER =
    /^(secret |隐藏款?|隱藏款?|しーくれっと)|( (super )?secret( edition)?| hidden( edition)?|隐藏款?|隱藏款?|しーくれっと)$/g;
const SERIES_STOP_WORDS =
    /\b(the|and|series|figures?|figurines?|collection|blind box(es)?)\b|系列|盲盒|手办|しりーず|ふぃぎゅあ/g;

/** Returns the text under which two spellings of a name compare equal. */
export function createNameKey(name: string): string {
    return joinWords(normalizeSearchText(name)) || name.trim();
}

export function createNameKeys(name: string): NameKeys {
    const text = normalizeSearchText(name);
    const key = joinWords(text) || name.trim();
    const unmarkedText = text.replace(SECRET_MARKER, '');
    const bracketIndex = name.search(OPENING_BRACKET);
    return {
        key,
        unmarkedKey: unmarkedText === text || unmarkedText === '' ? key : joinWords(unmarkedText),
        baseKey: bracketIndex > 0 ? createNameKey(name.slice(0, bracketIndex)) : key,
    };
}

/** Returns the words and numbers that distinguish a series name. */
export function splitSeriesWords(name: string): string[] {
    const text = normalizeSearchText(name).replace(/\d+/g, ' $& ');
    return text.replace(SERIES_STOP_WORDS, ' ').match(/\S+/g) ?? text.match(/\S+/g) ?? [];
}

/** Normalisation removes "&", so "and" is removed too. */
function joinWords(text: string): string {
    return text.replace(/ (and )?/g, '');
}
