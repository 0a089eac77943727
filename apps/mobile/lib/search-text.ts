const NON_ASCII = /[^ -~]/;
const APOSTROPHES = /['`‘’]/g;
const SEPARATORS = /[\p{P}\s]+/gu;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const TRADEMARK_SIGNS = /[™®©]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/** Letters that Unicode decomposition does not reduce to ASCII. */
const LETTER_REPLACEMENTS: Record<string, string> = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    đ: 'd',
    ł: 'l',
    ı: 'i',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

function convertToHiragana(katakana: string): string {
    return String.fromCharCode(katakana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET);
}

function foldUnicode(text: string): string {
    return text
        .replace(TRADEMARK_SIGNS, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(LATIN_ACCENTS, '')
        .normalize('NFC')
        .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
        .replace(KATAKANA, convertToHiragana);
}

/**
 * Folds case, accents, full- and half-width forms and katakana, drops apostrophes, and replaces
 * other punctuation with single spaces.
 */
export function normalizeSearchText(text: string): string {
    // `String.normalize` is a slow native call in Hermes, and ASCII text does not need it.
    const foldedText = NON_ASCII.test(text) ? foldUnicode(text) : text.toLowerCase();
    return foldedText.replace(APOSTROPHES, '').replace(SEPARATORS, ' ').trim();
}
