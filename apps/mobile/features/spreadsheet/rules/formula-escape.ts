// Leading apostrophes are part of both patterns, so that text which already looks escaped gains
// another one and unescaping stays exact.
const FORMULA_START = /^['\s]*[=+\-@＝＋－＠]/;
const ESCAPED_FORMULA_START = /^'['\s]*[=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to text that a spreadsheet program would evaluate as a formula. */
export function escapeFormula(text: string): string {
    return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
    return ESCAPED_FORMULA_START.test(text) ? text.slice(1) : text;
}
