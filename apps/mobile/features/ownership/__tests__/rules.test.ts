import { describe, expect, test } from 'vitest';
import { createRecords } from '@/test/catalogue-fixtures';
import {
    applyOwnershipChange,
    createUndoEdits,
    getDuplicateCount,
    UNTRACKED,
} from '../rules/ownership';

const WISHLISTED = { status: 'wanted', quantity: 0, note: 'gift' } as const;
const THREE_COPIES = { status: 'owned', quantity: 3, note: 'gift' } as const;

describe('applyOwnershipChange', () => {
    test.each([
        ['owned clears wanted and sets quantity 1', WISHLISTED, { status: 'owned' }, 'owned', 1],
        ['owned keeps an existing quantity', THREE_COPIES, { status: 'owned' }, 'owned', 3],
        ['wanted clears owned', THREE_COPIES, { status: 'wanted' }, 'wanted', 0],
        ['quantity 0 removes owned', THREE_COPIES, { quantity: 0 }, 'none', 0],
        ['quantity 0 keeps wanted', WISHLISTED, { quantity: 0 }, 'wanted', 0],
        ['a positive quantity marks owned', WISHLISTED, { quantity: 2 }, 'owned', 2],
        ['quantity is limited to 99', THREE_COPIES, { quantity: 100 }, 'owned', 99],
        ['a negative quantity counts as 0', THREE_COPIES, { quantity: -1 }, 'none', 0],
    ] as const)('%s, and the note survives', (_, current, change, status, quantity) => {
        expect(applyOwnershipChange(current, change)).toEqual({ status, quantity, note: 'gift' });
    });

    test('a note alone changes no status', () => {
        expect(applyOwnershipChange(WISHLISTED, { note: '' })).toEqual({ ...WISHLISTED, note: '' });
    });
});

test('spares are the copies beyond the first', () => {
    expect([THREE_COPIES, WISHLISTED].map(getDuplicateCount)).toEqual([2, 0]);
});

describe('createUndoEdits', () => {
    const markedOwned = [
        { itemId: 'it_1', before: UNTRACKED, after: { status: 'owned', quantity: 1, note: '' } },
    ] as const;

    test('restores the previous value', () => {
        expect(createUndoEdits(markedOwned, createRecords(['it_1']))).toEqual([
            { itemId: 'it_1', ...UNTRACKED },
        ]);
    });

    test('keeps a note that was written since', () => {
        const records = createRecords([{ itemId: 'it_1', note: 'boxed' }]);
        expect(createUndoEdits(markedOwned, records)).toMatchObject([
            { status: 'none', note: 'boxed' },
        ]);
    });

    test('keeps a quantity that was set since', () => {
        const records = createRecords([{ itemId: 'it_1', quantity: 4 }]);
        expect(createUndoEdits(markedOwned, records)).toMatchObject([{ quantity: 4 }]);
    });
});
