import { describe, expect, test } from 'vitest';
import { createSeries } from '@/test/catalogue-fixtures';
import { canGeneratePoster, createDraft } from '../rules/draft';
import { createDefaultTitle, formatTradeList } from '../rules/labels';
import { getItemIds, selectPieces } from '../rules/pieces';
import { createContent, createPiece, t } from './fixtures';

const wanted = createPiece({ id: 'it_1', name: 'Abyss Glow', isSecret: true }, { isWanted: true });
const spare = createPiece({ id: 'it_2', name: 'Octo Cap' }, { isOwned: true, spareCount: 2 });
const owned = createPiece({ id: 'it_3' }, { isOwned: true });
const otherSeriesPiece = createPiece({ id: 'it_4' }, { series: createSeries({ id: 'se_2' }) });

describe('the default title', () => {
    test.each([
        ['On my shelf', owned],
        ['On my wishlist', wanted],
        ['Current obsession', createPiece()],
    ])('of a single item follows its status: %s', (expected, piece) => {
        expect(createDefaultTitle('items', [piece], t)).toBe(expected);
    });

    test('is the name of the series that all pieces share', () => {
        expect(createDefaultTitle('items', [wanted, spare], t)).toBe('Deep Sea');
    });

    test('is generic for pieces of several series', () => {
        expect(createDefaultTitle('items', [wanted, otherSeriesPiece], t)).toBe('My favourites');
    });

    test('shortens a long series name', () => {
        const series = createSeries({
            name: 'Glubbo and the Midnight Aquarium Anniversary Series',
        });
        expect(createDefaultTitle('series', [createPiece({}, { series })], t)).toBe(
            'Glubbo and the Midnight Aquarium'
        );
    });
});

describe('a draft', () => {
    test('of one piece starts with the single layout', () => {
        expect(createDraft('wanted', [wanted], t).layout).toBe('single');
    });

    test('of a series shows progress only when a piece is owned', () => {
        expect(createDraft('series', [wanted, owned], t).showProgress).toBe(true);
        expect(createDraft('series', [wanted], t).showProgress).toBe(false);
    });

    test.each([
        [0, false],
        [1, true],
        [60, true],
        [61, false],
    ])('of %i pieces can be generated: %s', (pieceCount, expected) => {
        expect(canGeneratePoster('Title', pieceCount)).toBe(expected);
    });

    test('limits its title to 40 code points', () => {
        expect(canGeneratePoster('🎀'.repeat(40), 1)).toBe(true);
        expect(canGeneratePoster('a'.repeat(41), 1)).toBe(false);
    });

    test('skips unknown and repeated item ids', () => {
        const pieces = selectPieces({ kind: 'items', itemIds: ['it_2', 'it_9', 'it_1', 'it_2'] }, [
            wanted,
            spare,
        ]);
        expect(getItemIds(pieces)).toEqual(['it_2', 'it_1']);
    });
});

describe('the series name', () => {
    test('is only in the subtitle when all pieces share it', () => {
        const { subtitle, pieces } = createContent({ kind: 'owned', pieces: [spare, owned] });
        expect(subtitle).toBe('2 figures from my shelf · Deep Sea');
        expect(pieces[0]?.cell.seriesName).toBeNull();
    });

    test('is in each caption when the pieces are of several series', () => {
        const { pieces } = createContent({ pieces: [owned, otherSeriesPiece] });
        expect(pieces[0]?.cell.seriesName).not.toBeNull();
    });
});

describe('a trade poster', () => {
    const content = createContent({ kind: 'trade', pieces: [wanted, spare] });

    test('has the wanted pieces, then the spares, and nothing else', () => {
        const pieces = selectPieces({ kind: 'trade', itemIds: ['it_3', 'it_2', 'it_1'] }, [
            wanted,
            spare,
            owned,
        ]);
        expect(pieces).toEqual([wanted, spare]);
    });

    test('heads each section', () => {
        expect(content.headings.map(({ text }) => text)).toEqual(['Looking for', 'Up for trade']);
    });

    test('omits an empty section', () => {
        expect(createContent({ kind: 'trade', pieces: [spare] }).headings).toMatchObject([
            { text: 'Up for trade' },
        ]);
    });

    test('counts spare copies', () => {
        expect(content.subtitle).toBe('1 wanted · 2 spare');
        expect(content.pieces.map((piece) => piece.countLabel)).toEqual([null, '×2']);
    });

    test('has the same list as text', () => {
        expect(formatTradeList([wanted, spare], t).split('\n')).toEqual([
            'Looking for',
            '• Abyss Glow (Glubbo · Deep Sea · Secret)',
            '',
            'Up for trade',
            '• Octo Cap ×2 (Glubbo · Deep Sea)',
        ]);
    });
});

describe('a series poster', () => {
    const pieces = [wanted, owned];
    const progress = {
        ownedCount: 1,
        totalCount: 2,
        ownedSecretCount: 0,
        missingCount: 1,
        isComplete: false,
    };

    test('states the progress', () => {
        expect(createContent({ kind: 'series', pieces, progress }).progress).toEqual({
            label: '1 / 2 collected',
            fraction: 0.5,
        });
    });

    test('mutes unowned pieces when it shows progress', () => {
        expect(
            createContent({ kind: 'series', pieces, progress }).pieces.map((piece) => piece.isMuted)
        ).toEqual([true, false]);
    });

    test('mutes nothing without progress', () => {
        expect(
            createContent({ kind: 'series', pieces }).pieces.map((piece) => piece.isMuted)
        ).toEqual([false, false]);
    });
});
