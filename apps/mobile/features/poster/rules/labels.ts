import type { TFunction } from 'i18next';
import type { SeriesProgress } from '@/features/catalogue';
import { shortenTitle } from './fit-text';
import { findPieceOfCommonSeries, groupPieces, type PosterPiece } from './pieces';
import type { PosterKind } from './poster';

export type Translate = TFunction<'poster'>;

function joinParts(parts: (string | number | null)[]): string {
    return parts.filter((part) => part !== null).join(' · ');
}

export function createDefaultTitle(kind: PosterKind, pieces: PosterPiece[], t: Translate): string {
    if (kind !== 'items' && kind !== 'series') return t(`defaultTitles.${kind}`);
    const piece = findPieceOfCommonSeries(pieces);
    if (!piece) return t('defaultTitles.items');
    if (kind === 'series' || pieces.length > 1) return shortenTitle(piece.series.name);
    // The caption and the subtitle already name a single piece and its series.
    if (piece.isOwned) return t('defaultTitles.ownedItem');
    return t(piece.isWanted ? 'defaultTitles.wantedItem' : 'defaultTitles.item');
}

export function createSubtitle(kind: PosterKind, pieces: PosterPiece[], t: Translate): string {
    const count = pieces.length;
    if (kind === 'trade') {
        const wantedCount = pieces.filter((piece) => piece.isWanted).length;
        const spareCount = pieces.reduce((total, piece) => total + piece.spareCount, 0);
        return joinParts([
            wantedCount > 0 ? t('subtitles.wantedCount', { count: wantedCount }) : null,
            spareCount > 0 ? t('subtitles.spareCount', { count: spareCount }) : null,
        ]);
    }
    const piece = findPieceOfCommonSeries(pieces);
    if (piece && kind === 'series') return joinParts([piece.brand.name, piece.series.releaseYear]);
    if (piece && (kind === 'items' || count === 1))
        return joinParts([piece.brand.name, piece.series.name]);
    const summary = t(`subtitles.${kind === 'series' ? 'items' : kind}`, { count });
    return joinParts([summary, piece?.series.name ?? null]);
}

export function formatProgress(
    { ownedCount, totalCount, isComplete }: SeriesProgress,
    t: Translate
): string {
    return t(isComplete ? 'progress.complete' : 'progress.collected', { ownedCount, totalCount });
}

/** Returns the rarity of `piece`, or an empty string for a regular piece without odds. */
export function formatRarity({ item }: PosterPiece, t: Translate): string {
    return joinParts([item.isSecret ? t('secret') : null, item.rarityText]);
}

function formatTradeLine({ item, series, brand, spareCount }: PosterPiece, t: Translate): string {
    const details = joinParts([brand.name, series.name, item.isSecret ? t('secret') : null]);
    return `• ${item.name}${spareCount > 1 ? ` ×${spareCount}` : ''} (${details})`;
}

/** Formats the two sections of a trade poster as text for a chat message. */
export function formatTradeList(pieces: PosterPiece[], t: Translate): string {
    return groupPieces('trade', pieces)
        .map((section) =>
            [
                t(`sections.${section.name}`),
                ...section.pieces.map((piece) => formatTradeLine(piece, t)),
            ].join('\n')
        )
        .join('\n\n');
}
