import type { Catalogue } from '@/features/catalogue';
import { splitSeriesWords } from './name-keys';

/** Ids of the series that a typed name equals, and of all series that contain its words. */
export type SeriesMatch = { exactIds: ReadonlySet<string>; partialIds: ReadonlySet<string> };

type SeriesEntry = { id: string; keys: string[]; words: Set<string>; text: string };

/** Chinese and Japanese have no spaces, so their words match as substrings. */
const UNSPACED_SCRIPT = /[\u3040-\u30ff\u3400-\u9fff]/;

function createEntries(catalogue: Catalogue): SeriesEntry[] {
    return Array.from(catalogue.series.values(), ({ id, name, brandId }) => {
        const nameWords = splitSeriesWords(name);
        const brandWords = splitSeriesWords(catalogue.brands.get(brandId)?.name ?? '');
        const unbrandedWords = nameWords.filter((word) => !brandWords.includes(word));
        const allWords = [...brandWords, ...unbrandedWords];
        const keys = [nameWords, unbrandedWords, allWords].map((words) => words.join(''));
        return {
            id,
            keys,
            words: new Set([...allWords, brandWords.join('')]),
            text: allWords.join(''),
        };
    });
}

function findSeries(entries: SeriesEntry[], name: string): SeriesMatch {
    const words = splitSeriesWords(name);
    const key = words.join('');
    const exactEntries = entries.filter(({ keys }) => keys.includes(key));
    let partialEntries = entries;
    for (const word of words) {
        partialEntries = UNSPACED_SCRIPT.test(word)
            ? partialEntries.filter((entry) => entry.text.includes(word))
            : partialEntries.filter((entry) => entry.words.has(word));
    }
    return {
        exactIds: new Set(exactEntries.map(({ id }) => id)),
        partialIds: new Set([...exactEntries, ...partialEntries].map(({ id }) => id)),
    };
}

/** The returned function gives null for a name without words, such as a blank cell or "-". */
export function createSeriesMatcher(catalogue: Catalogue): (name: string) => SeriesMatch | null {
    const entries = createEntries(catalogue);
    const cache = new Map<string, SeriesMatch | null>();
    return function matchSeries(name) {
        if (!cache.has(name)) {
            cache.set(name, splitSeriesWords(name).length > 0 ? findSeries(entries, name) : null);
        }
        return cache.get(name) ?? null;
    };
}
