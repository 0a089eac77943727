import type { Post } from '@boxling/contract';
import type { TradeItem, TradeSection } from './trade-sections';

export const COLUMN_COUNT = 3;

/** A row of the list under a profile's tabs. */
export type GridRow = { key: string } & (
    | { type: 'posts'; posts: Post[] }
    | { type: 'heading'; section: TradeSection }
    | { type: 'items'; items: TradeItem[] }
);

function splitIntoRows<Cell>(cells: Cell[]): Cell[][] {
    return Array.from({ length: Math.ceil(cells.length / COLUMN_COUNT) }, (_, rowIndex) =>
        cells.slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)
    );
}

/** A post that was deleted after the list loaded has no photo, so it is left out. */
export function buildPostRows(allPosts: Post[]): GridRow[] {
    const visiblePosts = allPosts.filter((post) => !post.deleted);
    return splitIntoRows(visiblePosts).map((posts, index) => ({
        key: `posts ${index}`,
        type: 'posts',
        posts,
    }));
}

export function buildTradeRows(sections: TradeSection[]): GridRow[] {
    return sections.flatMap((section): GridRow[] => [
        { key: section.kind, type: 'heading', section },
        ...splitIntoRows(section.items).map(
            (items, index): GridRow => ({ key: `${section.kind} ${index}`, type: 'items', items })
        ),
    ]);
}
