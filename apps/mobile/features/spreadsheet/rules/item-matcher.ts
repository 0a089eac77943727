import type { Item } from '@boxling/contract';
import type { Catalogue } from '@/features/catalogue';
import {
    buildNameIndex,
    findNameVariants,
    findSameNames,
    findSimilarNames,
    type NameEntry,
    type NameIndex,
} from './name-index';
import { createNameKey, createNameKeys } from './name-keys';
import { createSeriesMatcher, type SeriesMatch } from './series-matcher';

/** The cells of a row that say which item it means. Any of them may be blank. */
export type ItemReference = { figure: string; series: string; brand: string; itemId: string };

export type ItemMatch =
    | { kind: 'matched'; item: Item }
    /** The user picks one of `candidates`, even if there is only one. */
    | { kind: 'ambiguous'; candidates: Item[] }
    | { kind: 'unmatched' };

type MatchContext = {
    catalogue: Catalogue;
    index: NameIndex;
    matchSeries: (name: string) => SeriesMatch | null;
};

/** A series name that fits more series than this is too vague to search for similar names. */
const MAX_SEARCHED_SERIES = 3;
const MAX_NAME_LENGTH = 1000;
/** One cell with both names, such as "Little Bakery - Butter Toast". */
const SERIES_AND_FIGURE = /^(.+)(?: [-–—] |[:：/|·])\s*(.+)$/;

/** Keeps the entries that satisfy `predicate`, or all of them if none does. */
function preferEntries(
    entries: NameEntry[],
    predicate: (entry: NameEntry) => boolean
): NameEntry[] {
    const preferredEntries = entries.filter(predicate);
    return preferredEntries.length > 0 ? preferredEntries : entries;
}

function getBestSeriesIds({ exactIds, partialIds }: SeriesMatch): ReadonlySet<string> {
    return exactIds.size > 0 ? exactIds : partialIds;
}

/** Returns the items that agree with every name in `reference`. */
function findAgreeingEntries(
    { catalogue, index, matchSeries }: MatchContext,
    reference: ItemReference
): NameEntry[] {
    const seriesMatch = matchSeries(reference.series);
    // A brand's words are indexed with its series; a "brand" cell often names a character.
    const brandMatch = matchSeries(reference.brand);
    const name = createNameKeys(reference.figure);
    let entries = findSameNames(index, name);
    if (brandMatch && brandMatch.partialIds.size > 0) {
        entries = entries.filter(({ item }) => brandMatch.partialIds.has(item.seriesId));
    } else if (brandMatch && !seriesMatch) {
        return [];
    }
    if (!seriesMatch) return entries;

    const seriesIds = getBestSeriesIds(seriesMatch);
    entries = entries.filter(({ item }) => seriesIds.has(item.seriesId));
    entries = preferEntries(
        entries,
        ({ item }) => catalogue.series.get(item.seriesId)?.name === reference.series
    );
    // Spelling tells apart the items of one series, but says nothing about which series is meant.
    if (new Set(entries.map(({ item }) => item.seriesId)).size > 1) return entries;
    entries = preferEntries(entries, (entry) => entry.key === name.key);
    return preferEntries(entries, ({ item }) => item.name === reference.figure);
}

/** Returns the items that `reference` may mean although a name disagrees. */
function findSuggestedEntries(
    { index, matchSeries }: MatchContext,
    { figure, series }: ItemReference
): NameEntry[] {
    const seriesMatch = matchSeries(series);
    const name = createNameKeys(figure);
    const entries = [...findSameNames(index, name), ...findNameVariants(index, name)];
    if (!seriesMatch) return entries;
    const seriesIds = getBestSeriesIds(seriesMatch);
    if (seriesIds.size <= MAX_SEARCHED_SERIES) {
        for (const seriesId of seriesIds) entries.push(...findSimilarNames(index, name, seriesId));
    }
    return preferEntries(entries, ({ item }) => seriesMatch.partialIds.has(item.seriesId));
}

function createUncertainMatch(items: Item[]): ItemMatch {
    return items.length > 0
        ? { kind: 'ambiguous', candidates: [...new Set(items)] }
        : { kind: 'unmatched' };
}

function matchByNames(context: MatchContext, reference: ItemReference): ItemMatch {
    const { length } = reference.figure;
    if (length === 0 || length > MAX_NAME_LENGTH) return { kind: 'unmatched' };
    const entries = findAgreeingEntries(context, reference);
    const [firstEntry] = entries;
    if (firstEntry && entries.length === 1) return { kind: 'matched', item: firstEntry.item };
    const candidates = firstEntry ? entries : findSuggestedEntries(context, reference);
    if (candidates.length === 0 && reference.series === '') {
        const [, series = '', figure = ''] = SERIES_AND_FIGURE.exec(reference.figure) ?? [];
        return matchByNames(context, { ...reference, series, figure });
    }
    return createUncertainMatch(candidates.map(({ item }) => item));
}

function isBlankOrSameName(typedName: string, name: string): boolean {
    return typedName === '' || createNameKey(typedName) === createNameKey(name);
}

function matchReference(context: MatchContext, reference: ItemReference): ItemMatch {
    const item = context.catalogue.items.get(reference.itemId);
    if (!item) return matchByNames(context, reference);
    const seriesName = context.catalogue.series.get(item.seriesId)?.name ?? '';
    if (
        isBlankOrSameName(reference.figure, item.name) &&
        isBlankOrSameName(reference.series, seriesName)
    ) {
        return { kind: 'matched', item };
    }
    // Either the item was renamed, or the user copied an exported row and typed another name.
    const nameMatch = matchByNames(context, reference);
    if (nameMatch.kind === 'matched' && nameMatch.item === item) return nameMatch;
    return createUncertainMatch([...listCandidates(nameMatch), item]);
}

export function listCandidates(match: ItemMatch): Item[] {
    if (match.kind === 'matched') return [match.item];
    return match.kind === 'ambiguous' ? match.candidates : [];
}

export function createItemMatcher(catalogue: Catalogue): (reference: ItemReference) => ItemMatch {
    const context = {
        catalogue,
        index: buildNameIndex(catalogue),
        matchSeries: createSeriesMatcher(catalogue),
    };
    return (reference) => matchReference(context, reference);
}
