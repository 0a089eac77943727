import { describe, expect, test } from 'vitest';
import { createRecords } from '@/test/catalogue-fixtures';
import { getPlannedValues, ITEM_IDS, planImport } from './fixtures';

const THREE_FOXES = createRecords([{ itemId: ITEM_IDS.fox, quantity: 3, note: 'Boxed' }]);
const WANTED_FOX = createRecords([{ itemId: ITEM_IDS.fox, status: 'wanted' }]);
const EMPTY_PLAN = { added: [], changed: [], ambiguous: [], skipped: [] };

function planFox(...parameters: Parameters<typeof planImport>) {
    return getPlannedValues(planImport(...parameters))[ITEM_IDS.fox];
}

describe('into an empty collection', () => {
    test.each(['yes', 'TRUE', '1', 'x', '✓', 'Owned', '已拥有'])(
        '"%s" marks one copy as owned',
        (cell) => {
            expect(planFox(`Name,Owned\nFox,${cell}`)).toEqual({
                status: 'owned',
                quantity: 1,
                note: '',
            });
        }
    );

    test.each(['2', ' 2 ', '2.0', 'x2', '２', '2个'])('the quantity "%s" is 2', (cell) => {
        expect(planFox(`Name,Qty\nFox,${cell}`)?.quantity).toBe(2);
    });

    test.each(['Name,Status\nFox,Wish list', 'Name,Want\nFox,x', 'Name,Own,Want\nFox,no,yes'])(
        '%j marks the item as wanted',
        (csv) => {
            expect(planFox(csv)).toEqual({ status: 'wanted', quantity: 0, note: '' });
        }
    );

    test('a count in the wanted column marks the item as wanted', () => {
        expect(planFox('Name,Have,Want\nFox,0,2')?.status).toBe('wanted');
    });

    test('a list with no status column is owned', () => {
        expect(planFox('Name\nFox')?.status).toBe('owned');
    });

    test('an item marked both owned and wanted is owned', () => {
        expect(planFox('Name,Own,Want\nFox,x,x')?.status).toBe('owned');
    });

    test('unticked rows of a checklist are ignored, matched or not', () => {
        expect(planImport('Name,Owned\nFox,\nRabbit,FALSE\nDragon,no')).toEqual(EMPTY_PLAN);
    });

    test('rows of one item add up their copies and notes', () => {
        expect(planFox('Name,Qty,Note\nFox,2,Gift\nFox,0,\nFox,1,Trade')).toEqual({
            status: 'owned',
            quantity: 3,
            note: 'Gift\nTrade',
        });
    });
});

describe('into an existing collection', () => {
    test('additions are listed apart from changes', () => {
        const plan = planImport('Name,Qty\nFox,5\nButter Toast,1', THREE_FOXES);
        expect(plan.added).toMatchObject([{ item: { id: ITEM_IDS.butterToast } }]);
        expect(plan.changed).toMatchObject([{ before: { quantity: 3 }, after: { quantity: 5 } }]);
    });

    test('quantity 0 removes the item and keeps its note', () => {
        expect(planFox('Name,Status,Qty\nFox,Owned,0', THREE_FOXES)).toEqual({
            status: 'none',
            quantity: 0,
            note: 'Boxed',
        });
    });

    test('quantity 0 leaves a wanted item wanted', () => {
        expect(planImport('Name,Qty\nFox,0', WANTED_FOX)).toEqual(EMPTY_PLAN);
    });

    test('a tick and a blank note keep the stored quantity and note', () => {
        expect(planImport('Name,Owned,Note\nFox,x,', THREE_FOXES)).toEqual(EMPTY_PLAN);
    });

    test('an old wishlist does not remove an owned item', () => {
        expect(planImport('Name,Wishlist\nFox,x', THREE_FOXES)).toEqual(EMPTY_PLAN);
    });

    test('a note deleted from an exported row is removed', () => {
        expect(planFox(`Name,Qty,Note,Boxling ID\nFox,3,,${ITEM_IDS.fox}`, THREE_FOXES)?.note).toBe(
            ''
        );
    });

    test('a quantity typed into an exported wanted row makes it owned', () => {
        const csv = `Name,Status,Qty,Boxling ID\nFox,Wanted,2,${ITEM_IDS.fox}`;
        expect(planFox(csv, WANTED_FOX)).toMatchObject({ status: 'owned', quantity: 2 });
    });
});

describe('an ambiguous row', () => {
    test('changes nothing before the user picks', () => {
        expect(planImport('Name\nRabbit')).toMatchObject({
            added: [],
            ambiguous: [{ lineNumber: 2 }],
        });
    });

    test('applies to the picked item', () => {
        const choices = new Map([[2, ITEM_IDS.secondRabbit]]);
        const plan = planImport('Name\nRabbit', new Map(), choices);
        expect(Object.keys(getPlannedValues(plan))).toEqual([ITEM_IDS.secondRabbit]);
    });

    test('ignores a picked item that is no longer a candidate', () => {
        const plan = planImport('Name\nRabbit', new Map(), new Map([[2, ITEM_IDS.butterToast]]));
        expect(getPlannedValues(plan)).toEqual({});
    });
});

test.each([
    ['notFound', 'Name,Owned\nDragon,x'],
    ['invalidCell', 'Name,Status\nFox,on order'],
    ['invalidCell', 'Name,Qty\nFox,-1'],
    ['invalidCell', 'Name,Qty\nFox,1.5'],
    ['invalidCell', 'Name,Qty\nFox,"1,000"'],
    ['quantityTooLarge', 'Name,Qty\nFox,100'],
    ['statusConflict', 'Name,Status,Qty\nFox,Wanted,1'],
    ['noteTooLong', `Name,Note\nFox,${'a'.repeat(301)}`],
])('a row is skipped as %s (case %#)', (reason, csv) => {
    expect(planImport(csv)).toMatchObject({
        added: [],
        skipped: [{ reason, row: { lineNumber: 2 } }],
    });
});
