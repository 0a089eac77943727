import { parseCsvBoolean } from '@boxling/contract';
import type { OwnershipValue } from '@/features/ownership';
import { createNameKey } from './name-keys';

/** What a row states about an item. An absent field leaves that part of the record unchanged. */
export type RowValues = { isOwned?: boolean; isWanted?: boolean; quantity?: number; note?: string };

type OwnershipCells = Record<'quantity' | 'status' | 'wanted' | 'owned', string>;

const OWNED_WORDS =
    /^(owned|own|have|haveit|got|gotit|collected|incollection|已拥有|拥有|已有|所持|持っている)$/;
const WANTED_WORDS = /^(wanted|want|wish|wishlist|iso|想要|心愿|心愿单|ほしい|欲しい)$/;
const UNTRACKED_WORDS = /^(none|notowned|missing|未拥有|未所持)$/;
/** Matches "2", "2.0", "x2" and "2x". */
const QUANTITY = /^[x×]?\s*(\d+)(?:[.,]0{1,2})?\s*[x×个個体]?$/i;

function parseQuantity(cell: string): RowValues | undefined {
    const digits = QUANTITY.exec(cell.normalize('NFKC'))?.[1];
    return digits === undefined ? undefined : { quantity: Number(digits) };
}

function parseStatusWord(cell: string): RowValues | undefined {
    const word = createNameKey(cell);
    if (OWNED_WORDS.test(word)) return { isOwned: true };
    if (WANTED_WORDS.test(word)) return { isOwned: false, isWanted: true };
    return UNTRACKED_WORDS.test(word) ? { isOwned: false, isWanted: false } : undefined;
}

function parseOwnedCell(cell: string): RowValues | undefined {
    if (cell === '') return {};
    const isOwned = parseCsvBoolean(cell);
    return isOwned === undefined ? (parseStatusWord(cell) ?? parseQuantity(cell)) : { isOwned };
}

function parseWantedCell(cell: string): RowValues | undefined {
    if (cell === '') return {};
    const wantedCount = parseQuantity(cell)?.quantity;
    if (wantedCount !== undefined) return { isWanted: wantedCount > 0 };
    const isWanted = parseCsvBoolean(cell) ?? parseStatusWord(cell)?.isWanted;
    return isWanted === undefined ? undefined : { isWanted };
}

/** Reads trimmed `cells`. Returns the first cell that has no known meaning, if there is one. */
export function parseOwnershipCells(cells: OwnershipCells): {
    values: RowValues;
    invalidCell?: string;
} {
    const results: [cell: string, values: RowValues | undefined][] = [
        [cells.quantity, parseQuantity(cells.quantity) ?? parseOwnedCell(cells.quantity)],
        [cells.status, parseOwnedCell(cells.status)],
        [cells.wanted, parseWantedCell(cells.wanted)],
        [cells.owned, parseOwnedCell(cells.owned)],
    ];
    const values: RowValues = {};
    for (const [cell, cellValues] of results) {
        if (!cellValues) return { values, invalidCell: cell };
        Object.assign(values, cellValues);
    }
    return { values };
}

function countCopies({ quantity, isOwned }: RowValues): number {
    return quantity ?? (isOwned ? 1 : 0);
}

/** False for a row that would add nothing to an empty collection, such as an unticked one. */
export function hasContent(values: RowValues): boolean {
    return countCopies(values) > 0 || values.isWanted === true || Boolean(values.note);
}

/** Combines two rows of one item: their copies add up and their notes are joined. */
export function mergeRowValues(first: RowValues, second: RowValues): RowValues {
    const merged = countCopies(first) > 0 ? { ...first } : { ...first, ...second };
    if (countCopies(second) > 0) {
        merged.quantity =
            countCopies(first) > 0 ? countCopies(first) + countCopies(second) : second.quantity;
    }
    if (first.isWanted) merged.isWanted = true;
    const notes = new Set([first.note, second.note].filter(Boolean));
    if (notes.size > 0) merged.note = [...notes].join('\n');
    return merged;
}

function resolveQuantity(currentQuantity: number, { quantity, isOwned }: RowValues): number {
    if (quantity !== undefined) return quantity;
    if (isOwned === undefined) return currentQuantity;
    return isOwned ? Math.max(1, currentQuantity) : 0;
}

export function applyRowValues(current: OwnershipValue, values: RowValues): OwnershipValue {
    const quantity = resolveQuantity(current.quantity, values);
    const note = values.note ?? current.note;
    if (quantity > 0) return { status: 'owned', quantity, note };
    const isWanted = values.isWanted ?? current.status === 'wanted';
    return { status: isWanted ? 'wanted' : 'none', quantity, note };
}
