import type { Item } from '@boxling/contract';
import type { OwnershipRecords } from '@/features/ownership';
import { createBrand, createCatalogue, createSeriesFixture } from '@/test/catalogue-fixtures';
import { readSpreadsheet } from '../rules/columns';
import { buildImportPlan, type Choices, type ImportPlan } from '../rules/import-plan';
import { matchRows } from '../rules/match-rows';

function createNamedSeries(
    number: number,
    brandId: string,
    name: string,
    items: (string | Partial<Item>)[]
) {
    const itemFields = items.map((item) => (typeof item === 'string' ? { name: item } : item));
    return createSeriesFixture(number, itemFields, { brandId, name });
}

export const catalogue = createCatalogue(
    [
        createNamedSeries(1, 'br_1', 'Pomlet Little Bakery Series Figures', [
            'Butter Toast',
            'Salt & Pepper',
            { name: 'Golden Gâteau（Secret）', isSecret: true },
            { name: 'Head Baker', isSecret: true },
            { name: 'Old Bun', isArchived: true },
        ]),
        createNamedSeries(2, 'br_2', 'Animal Series', ['Rabbit', 'Panda', 'Panda (Secret)']),
        createNamedSeries(3, 'br_2', 'Animal Series 2', [
            'Rabbit',
            'Owl (Glow in the Dark)',
            'Fox',
        ]),
        createNamedSeries(4, 'br_1', '泡泡小小面包店系列盲盒', ['黄油吐司', '金蛋糕（隐藏款）']),
        createNamedSeries(5, 'br_2', '+Plus Series', [
            '=^.^=',
            '???',
            'Twin',
            'Twin',
            'メロンパン',
        ]),
    ],
    [
        createBrand({ id: 'br_1', name: 'Pomlet' }),
        createBrand({ id: 'br_2', name: 'Tinwick Works' }),
    ]
);

export const ITEM_IDS = {
    butterToast: 'it_101',
    saltAndPepper: 'it_102',
    goldenGateau: 'it_103',
    headBaker: 'it_104',
    archivedBun: 'it_105',
    firstRabbit: 'it_201',
    panda: 'it_202',
    secretPanda: 'it_203',
    secondRabbit: 'it_301',
    owl: 'it_302',
    fox: 'it_303',
    chineseToast: 'it_401',
    chineseSecret: 'it_402',
    questionMarks: 'it_502',
    secondTwin: 'it_504',
    melonBun: 'it_505',
};

export function planImport(
    csv: string,
    records: OwnershipRecords = new Map(),
    choices: Choices = new Map()
) {
    const rows = matchRows(readSpreadsheet(new TextEncoder().encode(csv)), catalogue);
    return buildImportPlan(
        rows,
        choices,
        (itemId) => records.get(itemId) ?? { status: 'none', quantity: 0, note: '' }
    );
}

/** Returns the new value of each item that `plan` adds or changes, by item id. */
export function getPlannedValues({ added, changed }: ImportPlan) {
    return Object.fromEntries([...added, ...changed].map(({ item, after }) => [item.id, after]));
}
