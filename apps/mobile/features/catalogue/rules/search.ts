import type { Brand, Item, Series } from '@boxling/contract';
import type { Catalogue } from './catalogue';
import { listBrands } from './listings';
import { type IndexedName, indexAllSeries, indexEntry, indexName } from './search-index';

/** Each list holds the best matches first, at most 100 of them. */
export type SearchResults = {
    brands: Brand[];
    series: Series[];
    items: Item[];
    /** The number of matching items, including those beyond the limit. */
    itemMatchCount: number;
};

type QueryWord = { text: string; asPrefix: string; asWholeWord: string };
type Query = IndexedName & { words: ScoredWord[] };
/** A query word and its score in the names of the entry's series and brand. */
type ScoredWord = { word: QueryWord; parentScore: number };
type Ranking<Entry> = { addEntry(entry: Entry, score: number): void; listBest(): Entry[] };

const MAX_RESULT_COUNT = 100;
const MAX_QUERY_WORD_COUNT = 16;

const WHOLE_WORD_SCORE = 8;
const WORD_PREFIX_SCORE = 6;
const SUBSTRING_SCORE = 2;
const PARENT_NAME_WEIGHT = 0.5;
const EXACT_NAME_BONUS = 12;
const NAME_IN_QUERY_BONUS = 4;
const NAME_PREFIX_BONUS = 1;

function parseQuery(queryText: string): Query {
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

function addParentScores(words: readonly ScoredWord[], parentName: IndexedName): ScoredWord[] {
    return words.map(({ word, parentScore }) => ({
        word,
        parentScore: Math.max(parentScore, scoreWord(parentName, word) * PARENT_NAME_WEIGHT),
    }));
}

/** Returns 0 unless every word occurs in `name` or in the name of a parent. */
function scoreName(name: IndexedName, query: Query, words: readonly ScoredWord[]): number {
    let score = 0;
    let hasOwnMatch = false;
    for (const { word, parentScore } of words) {
        const ownScore = scoreWord(name, word);
        if (ownScore === 0 && parentScore === 0) return 0;
        hasOwnMatch ||= ownScore > 0;
        score += Math.max(ownScore, parentScore);
    }
    if (!hasOwnMatch) return score;
    if (name.compactText === query.compactText) score += EXACT_NAME_BONUS;
    else if (query.paddedText.includes(name.paddedText)) score += NAME_IN_QUERY_BONUS;
    else if (name.compactText.startsWith(query.compactText)) score += NAME_PREFIX_BONUS;
    // The fraction breaks ties in favour of the shorter name.
    return score + 1 / name.paddedText.length;
}

/** Keeps the best entries without sorting every match. Ties keep their insertion order. */
function createRanking<Entry>(): Ranking<Entry> {
    let matches: { entry: Entry; score: number }[] = [];
    let thresholdScore = 0;
    function truncateMatches(): void {
        matches = matches
            .sort((left, right) => right.score - left.score)
            .slice(0, MAX_RESULT_COUNT);
        thresholdScore = matches[MAX_RESULT_COUNT - 1]?.score ?? 0;
    }
    return {
        addEntry(entry, score) {
            if (score <= thresholdScore) return;
            matches.push({ entry, score });
            if (matches.length >= 2 * MAX_RESULT_COUNT) truncateMatches();
        },
        listBest() {
            truncateMatches();
            return matches.map(({ entry }) => entry);
        },
    };
}

/** Finds the listed entries whose own, series and brand names together contain every word. */
export function findSearchResults(catalogue: Catalogue, queryText: string): SearchResults {
    const query = parseQuery(queryText);
    if (query.words.length === 0) return { brands: [], series: [], items: [], itemMatchCount: 0 };
    const brandRanking = createRanking<Brand>();
    const seriesRanking = createRanking<Series>();
    const itemRanking = createRanking<Item>();
    const wordsByBrand = new Map<string, ScoredWord[]>();
    let itemMatchCount = 0;

    for (const brand of listBrands(catalogue)) {
        const name = indexEntry(brand);
        brandRanking.addEntry(brand, scoreName(name, query, query.words));
        wordsByBrand.set(brand.id, addParentScores(query.words, name));
    }
    for (const { series, name, items } of indexAllSeries(catalogue)) {
        const brandWords = wordsByBrand.get(series.brandId);
        if (!brandWords) continue;
        seriesRanking.addEntry(series, scoreName(name, query, brandWords));
        const seriesWords = addParentScores(brandWords, name);
        const canMatch = seriesWords.every(
            ({ word, parentScore }) => parentScore > 0 || items.joinedText.includes(word.text)
        );
        if (!canMatch) continue;
        for (const indexedItem of items.entries) {
            const score = scoreName(indexedItem, query, seriesWords);
            if (score === 0) continue;
            itemMatchCount += 1;
            itemRanking.addEntry(indexedItem.item, score);
        }
    }
    return {
        brands: brandRanking.listBest(),
        series: seriesRanking.listBest(),
        items: itemRanking.listBest(),
        itemMatchCount,
    };
}
