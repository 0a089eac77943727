import type { Item } from '@boxling/contract';
import { type IndexedName, type IndexedSeries, indexName } from './search-index';

type QueryWord = { text: string; asPrefix: string; asWholeWord: string };

/** A query word and its score in the names of the entry's series and brand. */
export type ScoredWord = { word: QueryWord; parentScore: number };

type Query = IndexedName & { words: ScoredWord[] };

const MAX_QUERY_WORD_COUNT = 16;

const WHOLE_WORD_SCORE = 8;
const WORD_PREFIX_SCORE = 6;
const SUBSTRING_SCORE = 2;
const PARENT_NAME_WEIGHT = 0.5;
const EXACT_NAME_BONUS = 12;
const NAME_IN_QUERY_BONUS = 4;
const NAME_PREFIX_BONUS = 1;

export function parseQuery(queryText: string): Query {
    const { paddedText, compactText } = indexName(queryText);
    const texts = Array.from(new Set(paddedText.split(' '))).filter(Boolean);
    const words = texts
        .slice(0, MAX_QUERY_WORD_COUNT)
        .map((text) => ({ text, asPrefix: ` ${text}`, asWholeWord: ` ${text} ` }))
        .map((word) => ({ word, parentScore: 0 }));
    return { words, paddedText, compactText };
}

function scoreWord(name: IndexedName, word: QueryWord): number {
    if (!name.compactText.includes(word.text)) return 0;
    if (name.paddedText.includes(word.asPrefix)) {
        return name.paddedText.includes(word.asWholeWord) ? WHOLE_WORD_SCORE : WORD_PREFIX_SCORE;
    }
    return name.compactText.startsWith(word.text) ? WORD_PREFIX_SCORE : SUBSTRING_SCORE;
}

export function addParentScores(
    words: readonly ScoredWord[],
    parentName: IndexedName
): ScoredWord[] {
    return words.map(({ word, parentScore }) => ({
        word,
        parentScore: Math.max(parentScore, scoreWord(parentName, word) * PARENT_NAME_WEIGHT),
    }));
}

function getNameBonus(name: IndexedName, query: Query): number {
    if (name.compactText === query.compactText) return EXACT_NAME_BONUS;
    if (query.paddedText.includes(name.paddedText)) return NAME_IN_QUERY_BONUS;
    return name.compactText.startsWith(query.compactText) ? NAME_PREFIX_BONUS : 0;
}

/** Returns 0 unless every word occurs in `name` or in the name of a parent. */
export function scoreName(name: IndexedName, query: Query, words: readonly ScoredWord[]): number {
    let score = 0;
    let hasOwnMatch = false;
    for (const { word, parentScore } of words) {
        const ownScore = scoreWord(name, word);
        if (ownScore === 0 && parentScore === 0) return 0;
        hasOwnMatch ||= ownScore > 0;
        score += Math.max(ownScore, parentScore);
    }
    if (!hasOwnMatch) return score;
    // The fraction breaks ties in favour of the shorter name.
    return score + getNameBonus(name, query) + 1 / name.paddedText.length;
}

/** Returns false if neither the series nor any of its items can match. */
export function hasEveryWord(
    { name, items }: IndexedSeries,
    brandWords: readonly ScoredWord[]
): boolean {
    return brandWords.every(
        ({ word, parentScore }) =>
            parentScore > 0 ||
            name.compactText.includes(word.text) ||
            items.joinedText.includes(word.text)
    );
}

/** Reports each matching item of a series to `onMatch`, and returns their number. */
export function scoreItems(
    { name, items }: IndexedSeries,
    query: Query,
    brandWords: readonly ScoredWord[],
    onMatch: (item: Item, score: number) => void
): number {
    const seriesWords = addParentScores(brandWords, name);
    let matchCount = 0;
    for (const indexedItem of items.entries) {
        const score = scoreName(indexedItem, query, seriesWords);
        if (score === 0) continue;
        matchCount += 1;
        onMatch(indexedItem.item, score);
    }
    return matchCount;
}
