import { expect, test } from 'vitest';
import { readSpreadsheet } from '../rules/columns';
import { matchRows } from '../rules/match-rows';
import { catalogue, ITEM_IDS } from './fixtures';

const MERGED_CELLS_CSV = 'Series,Figure\nAnimal,Panda\n,Rabbit\nAnimal 2,Fox\n,Rabbit';

function listMatches(repeatsSeries: boolean) {
    const spreadsheet = readSpreadsheet(new TextEncoder().encode(MERGED_CELLS_CSV));
    return matchRows({ ...spreadsheet, repeatsSeries }, catalogue).map(({ match }) =>
        match.kind === 'matched' ? match.item.id : match.kind
    );
}

test('without repeatsSeries, a shared name with a blank series cell is ambiguous', () => {
    expect(listMatches(false)).toEqual([ITEM_IDS.panda, 'ambiguous', ITEM_IDS.fox, 'ambiguous']);
});

test('with repeatsSeries, a blank series cell takes the nearest series above it', () => {
    expect(listMatches(true)).toEqual([
        ITEM_IDS.panda,
        ITEM_IDS.firstRabbit,
        ITEM_IDS.fox,
        ITEM_IDS.secondRabbit,
    ]);
});
