import type { Brand, Item, Series } from '@boxling/contract';
import type { Task } from '@/lib/time-slices';
import type { Catalogue } from './catalogue';
import { listBrands } from './listings';
import { indexCatalogue, indexEntry } from './search-index';
import {
    addParentScores,
    hasEveryWord,
    parseQuery,
    type ScoredWord,
    scoreItems,
    scoreName,
} from './search-score';

/** Each list holds the best matches first, at most 100 of them. */
export type SearchResults = {
    queryText: string;
    brands: Brand[];
    series: Series[];
    items: Item[];
    /** The number of matching items, including those beyond the limit. */
    itemMatchCount: number;
};

type Ranking<Entry> = { addEntry(entry: Entry, score: number): void; listBest(): Entry[] };

const MAX_RESULT_COUNT = 100;

export const NO_SEARCH_RESULTS: SearchResults = {
    queryText: '',
    brands: [],
    series: [],
    items: [],
    itemMatchCount: 0,
};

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
export function* searchCatalogue(catalogue: Catalogue, queryText: string): Task<SearchResults> {
    const query = parseQuery(queryText);
    if (query.words.length === 0) return { ...NO_SEARCH_RESULTS, queryText };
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
    for (const indexedSeries of yield* indexCatalogue(catalogue)) {
        const brandWords = wordsByBrand.get(indexedSeries.series.brandId);
        if (brandWords && hasEveryWord(indexedSeries, brandWords)) {
            const { series, name } = indexedSeries;
            seriesRanking.addEntry(series, scoreName(name, query, brandWords));
            itemMatchCount += scoreItems(indexedSeries, query, brandWords, itemRanking.addEntry);
        }
        yield;
    }
    return {
        queryText,
        brands: brandRanking.listBest(),
        series: seriesRanking.listBest(),
        items: itemRanking.listBest(),
        itemMatchCount,
    };
}
