import { countCodePoints, type Item, LIMITS } from '@boxling/contract';
import type { OwnershipValue } from '@/features/ownership';
import { listCandidates } from './item-matcher';
import type { ImportRow } from './match-rows';
import { applyRowValues, hasContent, mergeRowValues, type RowValues } from './row-values';

export type PlannedChange = { item: Item; before: OwnershipValue; after: OwnershipValue };

type SkipReason =
    'notFound' | 'invalidCell' | 'quantityTooLarge' | 'noteTooLong' | 'statusConflict';

export type SkippedRow = { row: ImportRow; reason: SkipReason };

export type ImportPlan = {
    added: PlannedChange[];
    changed: PlannedChange[];
    /** Rows for which the user picks the item, including those already decided. */
    ambiguous: ImportRow[];
    skipped: SkippedRow[];
};

/** The id of the item picked for an ambiguous row, by line number. Null leaves the row out. */
export type Choices = ReadonlyMap<number, string | null>;

type GetOwnership = (itemId: string) => OwnershipValue;

/** A choice lapses if a change of columns leaves its item out of the row's candidates. */
export function findChosenItem(row: ImportRow, choices: Choices): Item | undefined {
    const itemId = choices.get(row.lineNumber);
    return listCandidates(row.match).find((item) => item.id === itemId);
}

export function isRowLeftOut(row: ImportRow, choices: Choices): boolean {
    return choices.get(row.lineNumber) === null;
}

export function isRowUndecided(row: ImportRow, choices: Choices): boolean {
    return !isRowLeftOut(row, choices) && findChosenItem(row, choices) === undefined;
}

function planChange(item: Item, values: RowValues, getOwnership: GetOwnership): PlannedChange {
    const before = getOwnership(item.id);
    return { item, before, after: applyRowValues(before, values) };
}

function isEffective({ before, after }: PlannedChange): boolean {
    return (
        before.status !== after.status ||
        before.quantity !== after.quantity ||
        before.note !== after.note
    );
}

/** False for a checklist's unticked row that changes nothing, whichever item it means. */
function isRelevant(row: ImportRow, getOwnership: GetOwnership): boolean {
    if (row.invalidCell !== undefined || hasContent(row.values)) return true;
    return listCandidates(row.match).some((item) =>
        isEffective(planChange(item, row.values, getOwnership))
    );
}

function findExceededLimit({ quantity = 0, note = '' }: RowValues): SkipReason | undefined {
    if (quantity > LIMITS.quantity) return 'quantityTooLarge';
    return countCodePoints(note) > LIMITS.noteLength ? 'noteTooLong' : undefined;
}

/** True if a row has copies but is marked as not owned, unless it is an export with a new quantity. */
function hasStatusConflict({ reference, values }: ImportRow, getOwnership: GetOwnership): boolean {
    if (values.isOwned !== false || !values.quantity) return false;
    return reference.itemId === '' || getOwnership(reference.itemId).quantity === values.quantity;
}

function findSkipReason(row: ImportRow, getOwnership: GetOwnership): SkipReason | undefined {
    if (row.match.kind === 'unmatched') return 'notFound';
    if (row.invalidCell !== undefined) return 'invalidCell';
    return hasStatusConflict(row, getOwnership) ? 'statusConflict' : undefined;
}

/** Computes what importing `rows` would do. Items that no row names are left unchanged. */
export function buildImportPlan(
    rows: readonly ImportRow[],
    choices: Choices,
    getOwnership: GetOwnership
): ImportPlan {
    const valuesByItem = new Map<Item, RowValues>();
    const ambiguous: ImportRow[] = [];
    const skipped: SkippedRow[] = [];

    for (const row of rows) {
        if (!isRelevant(row, getOwnership)) continue;
        const item = row.match.kind === 'matched' ? row.match.item : findChosenItem(row, choices);
        const earlierValues = item && valuesByItem.get(item);
        const values = earlierValues ? mergeRowValues(earlierValues, row.values) : row.values;
        const reason = findSkipReason(row, getOwnership) ?? findExceededLimit(values);
        if (reason) {
            skipped.push({ row, reason });
            continue;
        }
        if (row.match.kind === 'ambiguous') ambiguous.push(row);
        if (item) valuesByItem.set(item, values);
    }

    const changes = Array.from(valuesByItem, ([item, values]) =>
        planChange(item, values, getOwnership)
    ).filter(isEffective);
    const isAddition = ({ before, after }: PlannedChange): boolean =>
        before.status === 'none' && after.status !== 'none';
    return {
        added: changes.filter(isAddition),
        changed: changes.filter((change) => !isAddition(change)),
        ambiguous,
        skipped,
    };
}
