import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ImmutableMap } from '../immutable-map';

const IDS = ['', 'x', 'it_1', 'it_101', 'it_201', 'it_202'];
const updatesArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...IDS), fc.option(fc.record({ quantity: fc.nat() })))
);

type Versions = Record<'previous' | 'next', ImmutableMap<object>> & {
    expectedPrevious: Map<string, object | null>;
    expectedNext: Map<string, object | null>;
};

function checkVersions(check: (versions: Versions) => void) {
    const property = fc.property(updatesArbitrary, updatesArbitrary, (first, second) => {
        const previous = new ImmutableMap().applyUpdates(first);
        check({
            previous,
            next: previous.applyUpdates(second),
            expectedPrevious: new Map(first),
            expectedNext: new Map([...first, ...second]),
        });
    });
    fc.assert(property, { seed: 1 });
}

test('get returns the last value of each id', () => {
    checkVersions(({ next, expectedNext }) => {
        for (const id of IDS) expect(next.get(id)).toBe(expectedNext.get(id) ?? undefined);
    });
});

test('an update leaves the previous version unchanged', () => {
    checkVersions(({ previous, expectedPrevious }) => {
        for (const id of IDS) expect(previous.get(id)).toBe(expectedPrevious.get(id) ?? undefined);
    });
});

test('size and values omit deleted ids', () => {
    checkVersions(({ next, expectedNext }) => {
        const expectedValues = [...expectedNext.values()].filter((value) => value !== null);
        expect(next.size).toBe(expectedValues.length);
        expect(new Set(next.values())).toEqual(new Set(expectedValues));
    });
});

test('listChangedIds returns exactly the ids whose value differs', () => {
    checkVersions(({ previous, next }) => {
        const expectedIds = IDS.filter((id) => previous.get(id) !== next.get(id));
        expect(next.listChangedIds(previous, Object.is).sort()).toEqual(expectedIds.sort());
    });
});
