import type { TradeEntry, TradeList } from '@boxling/contract';
import type { ItemDetails } from '@/features/catalogue';

export type TradeItem = TradeEntry & ItemDetails;
export type TradeSection = { kind: keyof TradeList; items: TradeItem[] };

const SECTION_KINDS: TradeSection['kind'][] = ['spares', 'wanted'];

/** Joins a trade list with the catalogue. Deleted items and empty sections are left out. */
export function buildTradeSections(tradeList: TradeList, details: ItemDetails[]): TradeSection[] {
    const detailsById = new Map(details.map((itemDetails) => [itemDetails.item.id, itemDetails]));

    function joinEntry(entry: TradeEntry): TradeItem[] {
        const itemDetails = detailsById.get(entry.itemId);
        return itemDetails ? [{ ...entry, ...itemDetails }] : [];
    }

    return SECTION_KINDS.map((kind) => ({
        kind,
        items: tradeList[kind].flatMap(joinEntry),
    })).filter(({ items }) => items.length > 0);
}
