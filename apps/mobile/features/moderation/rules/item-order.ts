import type { Item } from '@boxling/contract';

export type DraftOrder = {
    /** The order after the moderator's last move. */
    orderedIds: string[];
    movedIds: string[];
};

/**
 * Puts each moved item after the item that precedes it in the draft. The others keep their order
 * in `savedItems`, which another moderator can have changed.
 */
export function applyDraftOrder(
    savedItems: readonly Item[],
    { orderedIds, movedIds }: DraftOrder
): Item[] {
    const itemsById = new Map(savedItems.map((item) => [item.id, item]));
    const items = savedItems.filter(({ id }) => !movedIds.includes(id));
    let nextIndex = 0;
    for (const item of orderedIds.flatMap((id) => itemsById.get(id) ?? [])) {
        if (movedIds.includes(item.id)) items.splice(nextIndex, 0, item);
        nextIndex = items.indexOf(item) + 1;
    }
    return items;
}
