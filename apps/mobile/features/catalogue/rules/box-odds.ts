import type { Item } from '@boxling/contract';
import type { OwnershipRecords } from '@/features/ownership';
import { filterItems, isListedSecret, isRegularItem } from './progress';

export type BoxOdds = {
    /** The probability that one sealed box holds a missing item. */
    nextBoxProbability: number;
    /** The mean number of single boxes to finish; null if regular items are not equally likely. */
    expectedBoxCount: number | null;
    regularCount: number;
    missingCount: number;
    secretProbability: number;
};

const RATIO = /(\d+(?:\.\d+)?)\s*[/:]\s*(\d+(?:,\d{3})*(?:\.\d+)?)/;

/** Reads `1/144` or `1:144`. Returns null unless `rarityText` states a probability below 1. */
export function parseRarity(rarityText: string | null): number | null {
    const [, numerator, denominator] = rarityText?.normalize('NFKC').match(RATIO) ?? [];
    const probability = Number(numerator) / Number(denominator?.replace(/,/g, ''));
    return probability > 0 && probability < 1 ? probability : null;
}

function sumRarities(items: readonly Item[], defaultProbability = 0): number {
    return items.reduce(
        (sum, item) => sum + (parseRarity(item.rarityText) ?? defaultProbability),
        0
    );
}

function computeHarmonicNumber(termCount: number): number {
    let sum = 0;
    for (let term = 1; term <= termCount; term += 1) sum += 1 / term;
    return sum;
}

/** An item without stated odds is taken to be one in `regularItems.length`. */
function areEquallyLikely(regularItems: readonly Item[]): boolean {
    const probabilities = regularItems.map(
        (item) => parseRarity(item.rarityText) ?? 1 / regularItems.length
    );
    return new Set(probabilities).size === 1;
}

/** Returns null if no regular item of the series is missing. */
export function computeBoxOdds(items: readonly Item[], records: OwnershipRecords): BoxOdds | null {
    const regularItems = items.filter(isRegularItem);
    const missingItems = filterItems(regularItems, 'missing', records);
    if (missingItems.length === 0) return null;

    const statedSecretSum = sumRarities(items.filter(isListedSecret));
    const secretProbability = statedSecretSum < 1 ? statedSecretSum : 0;
    const regularProbability = 1 - secretProbability;
    const regularCount = regularItems.length;
    const missingCount = missingItems.length;
    const counts = { regularCount, missingCount, secretProbability };

    if (areEquallyLikely(regularItems)) {
        return {
            ...counts,
            nextBoxProbability: (missingCount * regularProbability) / regularCount,
            expectedBoxCount:
                (regularCount / regularProbability) * computeHarmonicNumber(missingCount),
        };
    }
    // Items without stated odds share the probability that the stated odds leave over.
    const unstatedCount = regularItems.filter((item) => !parseRarity(item.rarityText)).length;
    const remainder = Math.max(regularProbability - sumRarities(regularItems), 0);
    const missingSum = sumRarities(missingItems, remainder / Math.max(unstatedCount, 1));
    return { ...counts, nextBoxProbability: Math.min(missingSum, 1), expectedBoxCount: null };
}
